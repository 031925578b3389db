import { useTranslation } from 'react-i18next';
import { useOffline } from '../../store/connection.js';
import { GUTTER, space, themedStyles } from '../../theme/index.js';
import { Icon, Row, Text } from '../ui/index.js';

const OfflineStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useOffline()) return null;
  return (
    <Row role="alert" aria-live="polite" gap="sm" justify="center" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="smallStrong" color="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
    backgroundColor: colors.warningTint,
  },
}));

export default OfflineStrip;
