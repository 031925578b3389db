import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useOffline } from '../../store/connection.js';
import { GUTTER, space, themedStyles } from '../../theme/index.js';
import { Icon, Row, Text } from '../ui/index.js';

const OfflineStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOffline();
  useAnnouncement(useIsFocused() && offline && t('common.offline'));
  if (!offline) return null;
  return (
    <Row role="alert" gap="sm" justify="center" style={styles.strip}>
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
