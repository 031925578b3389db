import { SECOND } from '@alento/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useRequestCode } from '../../api/services/signIn.js';
import { useByClock } from '../../hooks/useNow.js';
import { showToast } from '../../store/toast.js';
import { Button } from '../ui/index.js';

// Mail takes a moment, and asking again voids the code that is on its way.
const PAUSE = 30 * SECOND;

const SendCodeButton = ({ email, justSent }) => {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(justSent ? Date.now() : 0);
  const wait = useByClock(() => Math.max(0, Math.ceil((sentAt + PAUSE - Date.now()) / SECOND)));
  const label = t(sentAt ? 'accounts.code.sendAgain' : 'accounts.code.send');

  const onSuccess = () => {
    setSentAt(Date.now());
    showToast(t('accounts.code.sent'));
  };

  return (
    <Button
      small
      variant="tinted"
      icon="mail-outline"
      label={wait > 0 ? t('accounts.code.sendAgainIn', { seconds: wait }) : label}
      disabled={wait > 0}
      busy={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess, onError: showError })}
    />
  );
};

export default SendCodeButton;
