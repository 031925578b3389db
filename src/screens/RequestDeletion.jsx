import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestDeletion, useWithdrawDeletion } from '../api/services/privacy.js';
import ActionFailure from '../components/layout/ActionFailure.jsx';
import ConfirmSheet from '../components/layout/ConfirmSheet.jsx';
import Screen from '../components/layout/Screen.jsx';
import DeletionTerms from '../components/privacy/DeletionTerms.jsx';
import ExportMenu from '../components/privacy/ExportMenu.jsx';
import PendingDeletion from '../components/privacy/PendingDeletion.jsx';
import { Button } from '../components/ui/index.js';
import { useUser } from '../store/account.js';
import { showToast } from '../store/toast.js';

const ConfirmRequest = ({ onClose }) => {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const onSuccess = () => {
    showToast(t('privacy.deletion.received'));
    onClose();
  };
  return (
    <ConfirmSheet
      destructive
      title={t('privacy.deletion.confirmTitle')}
      message={t('privacy.deletion.confirmMessage')}
      confirmLabel={t('privacy.deletion.confirm')}
      keepLabel={t('privacy.deletion.keep')}
      mutation={request}
      onConfirm={() => request.mutate(null, { onSuccess })}
      onClose={onClose}
    />
  );
};

const RequestDeletion = () => {
  const { t } = useTranslation();
  const { role, deletionRequestedAt } = useUser();
  const withdrawal = useWithdrawDeletion();
  const [confirming, setConfirming] = useState(false);

  const withdraw = () =>
    withdrawal.mutate(null, { onSuccess: () => showToast(t('privacy.deletion.withdrawn')) });

  const footer = deletionRequestedAt ? (
    <>
      <ActionFailure error={withdrawal.error} />
      <Button
        label={t('privacy.deletion.withdraw')}
        busy={withdrawal.isPending}
        onPress={withdraw}
      />
    </>
  ) : (
    <Button
      variant="destructive"
      label={t('privacy.deletion.request')}
      onPress={() => setConfirming(true)}
    />
  );

  return (
    <Screen title={t('accounts.rows.RequestDeletion')} footer={footer}>
      {deletionRequestedAt && <PendingDeletion requestedAt={deletionRequestedAt} />}
      <DeletionTerms audience={role} />
      <ExportMenu title={t('privacy.deletion.copyFirst')} />
      {confirming && <ConfirmRequest onClose={() => setConfirming(false)} />}
    </Screen>
  );
};

export default RequestDeletion;
