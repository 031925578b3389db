import { CONTENT_TYPES } from '@alento/domain/content.js';
import { MAX_SUMMARY } from '@alento/domain/schemas/contentRequests.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { languageOptions, topicOptions } from '../content/options.js';
import ChipsField from '../forms/ChipsField.jsx';
import TextField from '../forms/TextField.jsx';
import { Card } from '../ui/index.js';
import VideoField from './VideoField.jsx';

const EditorFields = ({ editor: { form, item } }) => {
  const { t } = useTranslation();
  const isVideo = form.values.type === 'video';
  // A save ends by resetting the form, which would drop whatever was typed during a long upload.
  const editable = !form.isSubmitting;
  return (
    <Card gap="xl" style={!editable && styles.frozen}>
      {!item && (
        <ChipsField
          label={t('content.format')}
          options={CONTENT_TYPES.map(type => ({ value: type, label: t(`content.type.${type}`) }))}
          {...form.field('type')}
        />
      )}
      <TextField label={t('content.editor.title')} editable={editable} {...form.field('title')} />
      <TextField
        label={t('content.editor.summary')}
        hint={t('content.editor.summaryHint')}
        limit={MAX_SUMMARY}
        multiline
        editable={editable}

        {...form.field('summary')}
      />
      {isVideo && <VideoField videoUrl={item?.videoUrl} {...form.field('video')} />}
      <TextField
        label={t(isVideo ? 'content.transcript' : 'content.editor.text')}
        hint={t('content.editor.markdownHint')}
        multiline
        editable={editable}
        style={styles.body}
        {...form.field('body')}
      />
      <ChipsField
        label={t('content.topics')}
        hint={t('content.editor.topicsHint')}
        options={topicOptions(t)}
        {...form.field('topics')}
      />
      <ChipsField
        label={t('content.language')}
        options={languageOptions(t)}
        {...form.field('language')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },

  body: { height: 360 },
});

export default EditorFields;
