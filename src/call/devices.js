import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

export const KINDS = ['audio', 'video'];

export const isSending = device => device.on && device.capture !== null;
export const canChoose = ({ sources }) => sources.length > 1 && Boolean(sources[0].label);
export const canFlip = ({ sources }) => sources.length > 1 && !sources[0].label;

const unopened = on => ({ on, capture: null, problem: null, sourceId: undefined, sources: [] });

/** The microphone and camera of ports/media.js. `store` holds the state of each under its kind. */
export const createDevices = (media, switches = { audio: true, video: true }) => {
  const store = createStore(() => ({
    audio: unopened(switches.audio),
    video: unopened(switches.video),
  }));
  const deviceOf = kind => store.getState()[kind];
  const update = (kind, change) => store.setState({ [kind]: { ...deviceOf(kind), ...change } });

  const releases = { audio: 0, video: 0 };
  // One opening at a time: Android refuses a permission request while another is showing.
  const inTurn = pLimit(1);

  const release = kind => {
    const { capture } = deviceOf(kind);
    releases[kind] += 1;
    update(kind, { capture: null, problem: null });
    capture?.stop();
  };

  const adopt = async (kind, capture) => {
    capture.track.enabled = deviceOf(kind).on;
    // Unplugged, or taken away by the system: go on with whatever is the default now.
    capture.track.addEventListener('ended', () => open(kind));
    update(kind, { capture, sourceId: capture.sourceId });
    update(kind, { sources: await media.listSources(kind) });
  };

  const open = (kind, sourceId) => {
    release(kind);
    const releasesSoFar = releases[kind];
    const stillWanted = () => releases[kind] === releasesSoFar;
    return inTurn(async () => {
      if (!stillWanted()) return;
      const { capture, problem } = await media.open(kind, sourceId);
      if (!stillWanted()) capture?.stop();
      else if (capture) await adopt(kind, capture);
      else update(kind, { problem, sourceId: undefined });
    });
  };

  const reopen = kind => open(kind, deviceOf(kind).sourceId);

  return {
    store,
    start: () => Promise.all([reopen('audio'), deviceOf('video').on && reopen('video')]),
    stop: () => KINDS.forEach(release),
    choose: open,

    flipCamera: () => {
      const { sources, sourceId } = deviceOf('video');
      return open('video', sources.find(source => source.id !== sourceId).id);
    },

    turnOn: async kind => {
      const { capture } = deviceOf(kind);
      update(kind, { on: true });
      if (capture) capture.track.enabled = true;
      else await reopen(kind);
    },

    /** The camera is let go, so that its light goes out. A microphone must come back at once. */
    turnOff: kind => {
      const { capture } = deviceOf(kind);
      if (kind === 'video') release(kind);
      else if (capture) capture.track.enabled = false;
      update(kind, { on: false });
    },
  };
};
