import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSoundLevel } from '../../hooks/call/useDevices.js';
import { radius, themedStyles } from '../../theme/index.js';

const BAR_HEIGHTS = [8, 12, 16, 20, 24];

const SoundMeter = ({ capture }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = useSoundLevel(capture, BAR_HEIGHTS.length);
  return (
    <View
      accessible
      role="meter"
      aria-label={t('call.soundLevel')}
      aria-valuemin={0}
      aria-valuemax={BAR_HEIGHTS.length}
      aria-valuenow={level}
      style={styles.meter}
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View key={height} style={[styles.bar, { height }, index < level && styles.lit]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.fieldBorder, opacity: 0.35 },
  lit: { backgroundColor: colors.success, opacity: 1 },
}));

export default SoundMeter;
