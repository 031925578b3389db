import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.js';
import { pulsingView } from './pulsingView.jsx';

const Fading = pulsingView({
  styleAt: opacity => ({ opacity }),
  from: 1,
  to: 0.5,
  outMs: 800,
  backMs: 800,
});

const Skeleton = ({ rows = 3, height = 96 }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Fading accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { height }]} />
      ))}
    </Fading>
  );
};

const useStyles = themedStyles(colors => ({
  rows: { gap: space.md },
  row: { borderRadius: radius.lg, backgroundColor: colors.track },
}));

export default Skeleton;
