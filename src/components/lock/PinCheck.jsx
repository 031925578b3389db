import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useLockOut } from '../../hooks/accounts/useLockOut.js';
import { tryPin } from '../../store/pin.js';
import PinPad from './PinPad.jsx';

/** Asks for the present PIN, and signs the device out when the tries are spent. */
const PinCheck = ({ onPassed, ...pad }) => {
  const { t } = useTranslation();
  const lockOut = useLockOut();
  const { mutate, data, error } = useMutation({
    // One at a time, so that every try is counted.
    scope: { id: 'pin' },
    mutationFn: tryPin,
    onSuccess: ({ right, triesLeft }) =>
      right ? onPassed?.() : triesLeft === 0 && lockOut.mutateAsync(),
  });
  const wrong = data && !data.right ? t('privacy.lock.wrongPin', { count: data.triesLeft }) : null;
  return <PinPad problem={error ? describeError(error) : wrong} onEntered={mutate} {...pad} />;
};

export default PinCheck;
