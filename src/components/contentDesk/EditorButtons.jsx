import { useTranslation } from 'react-i18next';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import SendingBar from '../applications/SendingBar.jsx';
import ActionFailure from '../layout/ActionFailure.jsx';
import { Button, Row, Stack } from '../ui/index.js';

const UploadProgress = ({ upload }) => (
  <Row>
    <Stack grow>
      <SendingBar progress={upload.progress} />
    </Stack>
    <Button
      small
      variant="outline"
      label={useTranslation().t('content.editor.stopUpload')}
      onPress={upload.stop}
    />
  </Row>
);

const EditorButtons = ({ editor: { form, item, upload, save, publish } }) => {
  const { t } = useTranslation();
  const grow = !useWideWindow();
  if (upload.progress !== null) return <UploadProgress upload={upload} />;

  const fieldsAreWrong = form.submitCount > 0 && !form.isValid;
  return (
    <>
      <ActionFailure
        error={fieldsAreWrong ? { code: 'invalid_input' } : !form.failure?.fields && form.failure}
      />
      <Row justify="flex-end" gap="sm" wrap>
        {item?.status === 'published' ? (
          <Button
            grow={grow}
            label={t('content.editor.saveChanges')}
            busy={form.isSubmitting}
            onPress={save}
          />
        ) : (
          <>
            <Button
              grow={grow}
              variant="outline"
              label={t('content.editor.saveDraft')}
              onPress={save}
            />
            <Button
              grow={grow}
              label={t('content.editor.publish')}
              busy={form.isSubmitting}
              onPress={publish}
            />
          </>
        )}
      </Row>
    </>
  );
};

export default EditorButtons;
