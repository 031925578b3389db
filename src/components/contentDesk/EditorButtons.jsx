import { useTranslation } from 'react-i18next';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import SendingBar from '../forms/SendingBar.jsx';
import { failureOf } from '../forms/SubmitButton.jsx';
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
  const size = useWideWindow() ? {} : { small: true, grow: true };
  if (upload.progress !== null) return <UploadProgress upload={upload} />;

  return (
    <>
      <ActionFailure error={failureOf(form)} />
      <Row justify="flex-end" gap="sm" wrap>
        {item?.status === 'published' ? (
          <Button
            {...size}
            label={t('content.editor.saveChanges')}
            busy={form.isSubmitting}
            onPress={save}
          />
        ) : (
          <>
            <Button
              {...size}
              variant="outline"
              label={t('content.editor.saveDraft')}
              onPress={save}
            />
            <Button
              {...size}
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
