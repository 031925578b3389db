import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button, Placeholder } from '../ui/index.js';

const LoadFailure = ({ query: { error, refetch, isFetching } }) => {
  const { t } = useTranslation();
  const offline = error.code === 'offline';
  const title = t(offline ? 'common.needsConnection' : 'common.loadFailed');
  useAnnouncement(title);
  return (
    <Placeholder
      role="alert"
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={title}
      hint={offline ? t('common.loadsOnReconnect') : describeError(error)}
    >
      <Button variant="outline" label={t('common.retry')} busy={isFetching} onPress={refetch} />
    </Placeholder>
  );
};

export default LoadFailure;
