// Calls between real browsers, judged by what each side's WebRTC says it received.
import { setTimeout as pause } from 'node:timers/promises';
import { tap } from './browser.js';

const PATIENCE_MS = 60_000;

export const CAMERA_AND_MICROPHONE = ['camera', 'microphone'];

// Runs in the page. It only takes note of what the app makes.
const watchMedia = () => {
  if (location.href === 'about:blank') return;
  const watched = (window.watched = { connections: [], tracks: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      watched.connections.push(this);
    }
  };
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async wish => {
    const stream = await getUserMedia(wish);
    watched.tracks.push(...stream.getTracks());
    return stream;
  };
};

/** The options of `openApp` for a device that can make calls, and whose media is watched. */
export const caller = (person, path, options) => ({
  as: person,
  path,
  permissions: CAMERA_AND_MICROPHONE,
  initScript: watchMedia,
  ...options,
});

export const enter = page => tap(page, 'Join now');

/** The statistics of the page's newest peer connection. */
export const statisticsOf = page =>
  page.evaluate(async () => [
    ...((await window.watched.connections.at(-1)?.getStats()) ?? []).values(),
  ]);

export const liveTracks = page =>
  page.evaluate(() =>
    window.watched.tracks.filter(track => track.readyState === 'live').map(track => track.kind),
  );

const grows = (kind, counter) => async page => {
  const read = async () =>
    (await statisticsOf(page)).find(entry => entry.type === 'inbound-rtp' && entry.kind === kind)?.[
      counter
    ] ?? 0;
  const deadline = Date.now() + PATIENCE_MS;
  let before = await read();
  while (Date.now() < deadline) {
    await pause(100);
    const now = await read();
    if (now > before) return;
    before = now;
  }
  throw new Error(`The ${counter} of incoming ${kind} did not grow.`);
};

export const decodesFrames = grows('video', 'framesDecoded');
export const hearsSound = grows('audio', 'totalAudioEnergy');
export const seeAndHearEachOther = pages =>
  Promise.all(pages.flatMap(page => [decodesFrames(page), hearsSound(page)]));
