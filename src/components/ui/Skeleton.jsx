import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { radius, space, themedStyles } from '../../theme/index.js';

const Skeleton = ({ rows = 3, height = 96 }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return undefined;
    const fadeTo = toValue =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, { opacity }]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { height }]} />
      ))}
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  rows: { gap: space.md },
  row: { borderRadius: radius.lg, backgroundColor: colors.track },
}));

export default Skeleton;
