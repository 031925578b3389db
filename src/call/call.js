import { createStore } from 'zustand/vanilla';
import { createChat } from './chat.js';
import { isSending } from './devices.js';
import { keepLink, NO_LINK } from './linkKeeper.js';
import { openSignalling } from './signalling.js';

const BEFORE_JOINING = {
  /** Our line to the room: 'joining', 'joined' or 'dropped'. */
  line: 'joining',
  /** The other person: 'absent', 'present', 'dropped' or 'left'. */
  peer: 'absent',
  peerSending: { audio: true, video: true },
  ...NO_LINK,
  messages: [],
  /** Why the server ended the call, once it has. */
  refusal: null,
};

/** What stands between the person and a conversation, or 'live' when nothing does. */
export const situationOf = ({ line, peer, connected }) => {
  if (connected) return 'live';
  if (line !== 'joined') return line === 'joining' ? 'entering' : 'offline';
  return { absent: 'waiting', present: 'connecting', dropped: 'peerDropped', left: 'peerLeft' }[
    peer
  ];
};

/** One stay in a room. `room` and `media` are ports; `devices` is from createDevices. */
export const createCall = ({ room, media, devices, ticket }) => {
  const store = createStore(() => BEFORE_JOINING);
  const onChange = store.setState;
  let signalling;
  let stopFollowingDevices;
  let offers;

  const send = frame => signalling.send(frame);
  const eachDevice = read => {
    const { audio, video } = devices.store.getState();
    return { audio: read(audio), video: read(video) };
  };
  const tracks = () => eachDevice(device => device.capture?.track ?? null);
  const sayWhatIsSent = () => send({ type: 'sending', ...eachDevice(isSending) });

  const link = keepLink({ media, ticket, tracks, send, onChange });
  const chat = createChat({ send, onChange });

  const reactions = {
    joined: frame => {
      const { peer } = store.getState();
      offers = frame.offers;
      // If they are still there, 'peer-joined' follows at once.
      onChange({ line: 'joined', peer: peer === 'present' ? 'dropped' : peer });
    },
    'peer-joined': ({ visit }) => {
      onChange({ peer: 'present' });
      link.meet(visit, { offers });
      sayWhatIsSent();
      chat.repeatUndelivered();
    },
    'peer-left': ({ dropped }) => {
      onChange({ peer: dropped ? 'dropped' : 'left' });
      link.loseTouch();
      if (!dropped) link.drop();
    },
    offer: link.hear,
    answer: link.hear,
    ice: link.hear,
    renegotiate: link.renegotiate,
    sending: ({ audio, video }) => onChange({ peerSending: { audio, video } }),
    chat: chat.hear,
    'chat-received': chat.confirm,
  };

  return {
    store,

    join: () => {
      signalling = openSignalling(room, ticket, {
        onFrame: frame => reactions[frame.type]?.(frame),
        onDrop: () => {
          link.loseTouch();
          onChange({ line: 'dropped' });
        },
        onRefusal: refusal => {
          link.drop();
          onChange({ refusal });
        },
      });
      stopFollowingDevices = devices.store.subscribe(() => {
        link.sendCurrentTracks();
        sayWhatIsSent();
      });
    },

    leave: () => {
      stopFollowingDevices();
      signalling.leave();
      link.drop();
    },

    say: chat.say,

    /** The socket belongs to the old network. Meeting again on a new one restarts ICE. */
    noteNetworkChange: () => {
      if (!store.getState().refusal) signalling.redial();
    },
  };
};
