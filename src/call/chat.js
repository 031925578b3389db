import { v4 as newId } from 'uuid';

/**
 * Messages live in this memory only. Each is `{ id, text, mine, delivered }`, and is sent again
 * until the other side confirms it: chat matters most when the connection is at its worst.
 */
export const createChat = ({ send, onChange }) => {
  let messages = [];
  const keep = changed => {
    messages = changed;
    onChange({ messages });
  };
  const post = ({ id, text }) => send({ type: 'chat', id, text });

  return {
    say: text => {
      const message = { id: newId(), text, mine: true, delivered: false };
      keep([...messages, message]);
      post(message);
    },

    hear: ({ id = newId(), text }) => {
      send({ type: 'chat-received', id });
      if (!messages.some(message => message.id === id))
        keep([...messages, { id, text, mine: false, delivered: true }]);
    },

    confirm: ({ id }) =>
      keep(
        messages.map(message => (message.id === id ? { ...message, delivered: true } : message)),
      ),

    repeatUndelivered: () => messages.filter(message => !message.delivered).forEach(post),
  };
};
