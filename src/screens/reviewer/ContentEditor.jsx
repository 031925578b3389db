import { useTranslation } from 'react-i18next';
import { useItemToEdit } from '../../api/services/contentDesk.js';
import EditorButtons from '../../components/contentDesk/EditorButtons.jsx';
import EditorPanes from '../../components/contentDesk/EditorPanes.jsx';
import ItemTags from '../../components/contentDesk/ItemTags.jsx';
import WithdrawButtons from '../../components/contentDesk/WithdrawButtons.jsx';
import DiscardGuard from '../../components/forms/DiscardGuard.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Callout, Row } from '../../components/ui/index.js';
import { useContentEditor } from '../../hooks/content/useContentEditor.js';

const Editor = ({ opened }) => {
  const { t } = useTranslation();
  const editor = useContentEditor(opened);
  const { form, item } = editor;
  return (
    <Screen
      title={t('content.editor.screenTitle')}
      width="wide"
      footer={<EditorButtons editor={editor} />}
    >
      {/* Saving does not leave this screen, and leaving would stop an upload: ask then too. */}
      <DiscardGuard form={{ dirty: form.dirty }} />
      {item && (
        <Row justify="space-between" wrap>
          <ItemTags item={item} />
          <WithdrawButtons editor={editor} />
        </Row>
      )}
      {item?.modelWritten && item.status === 'draft' && (
        <Callout tone="warning" message={t('content.editor.checkFirst')} />
      )}
      <EditorPanes editor={editor} />
    </Screen>
  );
};

/** Edits the item of the `id` parameter, or starts a new one. */
const ContentEditor = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useItemToEdit(id);
  if (!id || query.data) return <Editor key={id} opened={query.data} />;
  return (
    <Screen title={t('content.editor.screenTitle')} width="wide">
      <Loaded query={query} />
    </Screen>
  );
};

export default ContentEditor;
