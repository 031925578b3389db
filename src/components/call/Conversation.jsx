import { check } from '@alento/domain/schemas/problems.js';
import { chatSchema } from '@alento/domain/schemas/rooms.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import TextField from '../forms/TextField.jsx';
import { IconButton, Row, Stack, Text } from '../ui/index.js';

const Message = ({ message: { text, mine, delivered }, author }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="xs" align={mine ? 'flex-end' : 'flex-start'}>
      {author && (
        <Text variant="caption" color="secondary">
          {author}
        </Text>
      )}
      <View style={[styles.bubble, mine && styles.mine]}>
        <Text selectable color="onStage">
          {text}
        </Text>
      </View>
      {!delivered && (
        <Text variant="caption" color="secondary">
          {t('call.chat.undelivered')}
        </Text>
      )}
    </Stack>
  );
};

const Composer = ({ draft, onDraft, onSend }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, problems } = check(chatSchema, { text: draft });
  const send = () => {
    if (problems) return;
    onSend(data.text);
    onDraft('');
  };
  return (
    <Row gap="sm" align="flex-start">
      <TextField
        grow
        autoFocus
        aria-label={t('call.chat.message')}
        placeholder={t('call.chat.message')}
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft}
        problem={draft.trim() ? problems?.text : undefined}
        onChange={onDraft}
        onSubmitEditing={send}
      />
      <IconButton
        icon="arrow-up"
        color="onPrimary"
        label={t('call.chat.send')}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
};

const Conversation = ({ call, peer, draft, onDraft, onClose, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const messages = useStore(call.store, state => state.messages);
  const newest = messages.at(-1);
  useAnnouncement(newest && !newest.mine && newest.text);
  const authorOf = ({ mine }) => (mine ? t('call.chat.you') : peer.displayName);
  return (
    <Stack gap="sm" style={[styles.panel, style]}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong" color="onStage" heading={2}>
            {t('call.chat.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('call.chat.neverStored')}
          </Text>
        </Stack>
        <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        ref={list}
        role="log"
        aria-label={t('call.chat.title')}
        tabIndex={0}
        contentContainerStyle={styles.messages}
        onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
      >
        {messages.map((message, index) => (
          <Message
            key={message.id}
            message={message}
            author={message.mine !== messages[index - 1]?.mine && authorOf(message)}
          />
        ))}
      </ScrollView>
      <Composer draft={draft} onDraft={onDraft} onSend={call.say} />
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  panel: { padding: space.md, borderRadius: radius.lg, backgroundColor: colors.stageCard },
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.stageControl,
  },
  mine: { backgroundColor: colors.brand },
  send: { width: 52, height: 52, backgroundColor: colors.primary },
}));

export default Conversation;
