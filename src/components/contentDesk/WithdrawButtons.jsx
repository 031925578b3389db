import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteItem, useUnpublishItem } from '../../api/services/contentDesk.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { showToast } from '../../store/toast.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Button, Row } from '../ui/index.js';

const WithdrawButtons = ({ editor: { form, item, setItem } }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const unpublishing = useUnpublishItem();
  const deleting = useDeleteItem();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);

  // Leaves a render after the form is reset, so that nobody is asked about unsaved changes.
  useEffect(() => {
    if (deleting.isSuccess && !form.dirty) goBack();
  }, [deleting.isSuccess, form.dirty, goBack]);

  const onUnpublished = draft => {
    setItem(draft);
    close();
    showToast(t('content.editor.unpublished'));
  };

  const onDeleted = () => {
    form.resetForm();
    close();
    showToast(t('content.editor.deleted'));
  };

  return (
    <Row gap="sm" wrap>
      {item.status === 'published' && (
        <Button
          small
          variant="outline"
          icon="eye-off-outline"
          label={t('content.editor.unpublish')}
          disabled={form.isSubmitting}
          onPress={() => setAsking('unpublish')}
        />
      )}
      <Button
        small
        variant="danger"
        icon="trash-outline"
        label={t('content.editor.delete')}
        disabled={form.isSubmitting}
        onPress={() => setAsking('delete')}
      />
      {asking === 'unpublish' && (
        <ConfirmSheet
          title={t('content.editor.unpublishTitle')}
          message={t('content.editor.unpublishMessage')}
          confirmLabel={t('content.editor.unpublish')}
          mutation={unpublishing}
          onConfirm={() => unpublishing.mutate(item.id, { onSuccess: onUnpublished })}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('content.editor.deleteTitle')}
          message={t('content.editor.deleteMessage')}
          confirmLabel={t('content.editor.delete')}
          mutation={deleting}
          onConfirm={() => deleting.mutate(item.id, { onSuccess: onDeleted })}
          onClose={close}
        />
      )}
    </Row>
  );
};

export default WithdrawButtons;
