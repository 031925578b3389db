import { useTranslation } from 'react-i18next';
import { useLockOut } from '../../hooks/accounts/useLockOut.js';
import ActionFailure from '../layout/ActionFailure.jsx';
import { Button, Placeholder } from '../ui/index.js';

const ForgottenPin = () => {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useLockOut();
  return (
    <>
      <Placeholder
        icon="key-outline"
        title={t('privacy.lock.forgottenTitle')}
        hint={t('privacy.lock.forgottenHint')}
      />
      <ActionFailure error={error} />
      <Button label={t('accounts.signOut.action')} busy={isPending} onPress={mutate} />
    </>
  );
};

export default ForgottenPin;
