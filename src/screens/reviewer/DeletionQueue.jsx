import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteDeletion, useDeletionQueue } from '../../api/services/privacy.js';
import ConfirmSheet from '../../components/layout/ConfirmSheet.jsx';
import List from '../../components/layout/List.jsx';
import Screen from '../../components/layout/Screen.jsx';
import DeletionCard from '../../components/privacy/DeletionCard.jsx';
import { IconButton, Placeholder, Text } from '../../components/ui/index.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { showToast } from '../../store/toast.js';

const ConfirmErasure = ({ request, onClose }) => {
  const { t } = useTranslation();
  const completion = useCompleteDeletion();
  const onSuccess = () => {
    showToast(t('privacy.queue.erased'));
    onClose();
  };
  return (
    <ConfirmSheet
      destructive
      title={t('privacy.queue.confirmTitle', { name: request.displayName })}
      message={t('privacy.queue.confirmMessage', { email: request.email })}
      confirmLabel={t('privacy.queue.confirm')}
      mutation={completion}
      onConfirm={() => completion.mutate(request.id, { onSuccess })}
      onClose={onClose}
    />
  );
};

const DeletionQueue = ({ navigation }) => {
  const { t } = useTranslation();
  const queue = useDeletionQueue();
  const wide = useWideWindow();
  const [chosen, setChosen] = useState(null);
  return (
    <Screen
      width="wide"
      scroll={false}
      title={t('privacy.queue.title')}
      actions={
        <IconButton
          icon="receipt-outline"
          label={t('privacy.staff.title')}
          onPress={() => navigation.navigate('StaffRecord')}
        />
      }
    >
      <List
        width="wide"
        columns={wide ? 2 : 1}
        query={queue}
        header={queue.data?.length > 0 && <Text color="secondary">{t('privacy.queue.hint')}</Text>}
        renderItem={request => (
          <DeletionCard request={request} onComplete={() => setChosen(request)} />
        )}
        empty={
          <Placeholder
            icon="checkmark-done-outline"
            title={t('privacy.queue.emptyTitle')}
            hint={t('privacy.queue.emptyHint')}
          />
        }
      />
      {chosen && <ConfirmErasure request={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
};

export default DeletionQueue;
