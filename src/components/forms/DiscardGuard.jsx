import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';

/** Asks before leaving a screen whose form has unsaved changes. Submitting may leave freely. */
const DiscardGuard = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        destructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        keepLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};

export default DiscardGuard;
