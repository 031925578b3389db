import { useTranslation } from 'react-i18next';
import { useLockOut } from '../../hooks/accounts/useLockOut.js';
import ActionFailure from '../layout/ActionFailure.jsx';
import Intro from '../layout/Intro.jsx';
import { Button } from '../ui/index.js';

const ForgottenPin = () => {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useLockOut();
  return (
    <>
      <Intro
        icon="key-outline"
        title={t('privacy.lock.forgottenTitle')}
        message={t('privacy.lock.forgottenHint')}
      />
      <ActionFailure error={error} />
      <Button label={t('accounts.signOut.action')} busy={isPending} onPress={mutate} />
    </>
  );
};

export default ForgottenPin;
