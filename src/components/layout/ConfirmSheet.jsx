import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../ui/index.js';
import ActionFailure from './ActionFailure.jsx';

/** Asks before acting. Given the action's `mutation`, it shows its progress and its failure. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  keepLabel,
  destructive,
  mutation,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionFailure error={mutation?.error} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        busy={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button variant="plain" label={keepLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message && <Text color="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
};

export default ConfirmSheet;
