import { readingMinutes } from '@alento/domain/content.js';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import ItemPage from '../content/ItemPage.jsx';
import { Card, Row, Segments, Stack } from '../ui/index.js';
import EditorFields from './EditorFields.jsx';

const Preview = ({ editor }) => {
  const { t } = useTranslation();
  const draft = useDeferredValue(editor.form.values);
  const item = {
    ...draft,
    title: draft.title || t('content.editor.untitled'),
    readingMinutes: readingMinutes(draft.body),
    durationSec: (draft.video ?? editor.item)?.durationSec,
  };
  return (
    <Card role="region" aria-label={t('content.editor.preview')}>
      <ItemPage item={item} />
    </Card>
  );
};

/** The fields and the preview: side by side in a wide window, one at a time in a narrow one. */
const EditorPanes = ({ editor }) => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const [previewing, setPreviewing] = useState(false);
  const preview = <Preview editor={editor} />;
  const panes = [
    { value: false, label: t('content.editor.write') },
    { value: true, label: t('content.editor.preview') },
  ];
  return (
    <>
      {!wide && (
        <Segments
          label={t('content.editor.view')}
          options={panes}
          value={previewing}
          onChange={setPreviewing}
        />
      )}
      <Row align="stretch" gap="xl">
        <Stack grow>{previewing && !wide ? preview : <EditorFields editor={editor} />}</Stack>
        {wide && (
          <Stack grow>
            <ScrollView tabIndex={0} nestedScrollEnabled style={StyleSheet.absoluteFill}>
              {preview}
            </ScrollView>
          </Stack>
        )}
      </Row>
    </>
  );
};

export default EditorPanes;
