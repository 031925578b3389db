import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { IconButton } from '../ui/index.js';

/** A header's bin, which asks first. `mutation` does the deleting. */
const DeleteRecord = ({ label, question, mutation, onDeleted }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={question}
          message={t('wellbeing.deleteWarning')}
          confirmLabel={t('wellbeing.delete')}
          mutation={mutation}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: onDeleted })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default DeleteRecord;
