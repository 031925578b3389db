import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecovery } from '../../hooks/useRecovery.js';
import { useOffline } from '../../store/connection.js';
import { GUTTER, themedStyles } from '../../theme/index.js';
import { Button, Placeholder } from '../ui/index.js';

const CrashNotice = ({ onRetry }) => {
  const { t } = useTranslation();
  const recovery = useRecovery(onRetry);
  const words = useOffline()
    ? {
        icon: 'cloud-offline-outline',
        tone: 'warning',
        title: t('common.needsConnection'),
        hint: t('errors.offline'),
      }
    : { icon: 'leaf-outline', title: t('common.crashTitle'), hint: t('common.crashHint') };
  return (
    <View role="alert" style={useStyles().page}>
      <Placeholder {...words}>
        <Button
          label={t('common.retry')}
          busy={recovery.isPending}
          onPress={() => recovery.mutate()}
        />
      </Placeholder>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flexGrow: 1, justifyContent: 'center', padding: GUTTER, backgroundColor: colors.page },
}));

export default CrashNotice;
