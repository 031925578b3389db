import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { mediaDevices } from 'react-native-webrtc';

const { ANDROID, IOS } = PERMISSIONS;

// The first is needed. Without Bluetooth, Android passes over a headset and uses the loudspeaker.
const PERMISSIONS_FOR = Platform.select({
  ios: { audio: [IOS.MICROPHONE], video: [IOS.CAMERA] },
  android: { audio: [ANDROID.RECORD_AUDIO, ANDROID.BLUETOOTH_CONNECT], video: [ANDROID.CAMERA] },
});

const FRONT = 'user';
const SOURCES = { audio: [], video: [{ id: FRONT }, { id: 'environment' }] };

export const listSources = async kind => SOURCES[kind];

// Asked once only: on Android even a request that shows nothing sends the app to the background,
// and coming back opens the devices again.
const asked = new Set();

const permissionFor = async kind => {
  const permissions = PERMISSIONS_FOR[kind];
  const ask = asked.has(kind) ? checkMultiple : requestMultiple;
  asked.add(kind);
  return (await ask(permissions))[permissions[0]];
};

const captureOf = (stream, sourceId) => {
  const [track] = stream.getTracks();
  return {
    stream,
    track,
    sourceId,
    mirrored: sourceId === FRONT,
    stop: () => {
      // Here `stop` only disables the track; `release` gives the hardware back.
      track.stop();
      stream.release();
    },
  };
};

export const open = async (kind, facingMode = FRONT) => {
  const wish = kind === 'video' ? { facingMode, width: 960, height: 540, frameRate: 24 } : true;
  try {
    const answer = await permissionFor(kind);
    if (answer !== RESULTS.GRANTED)
      return { problem: answer === RESULTS.UNAVAILABLE ? 'missing' : 'denied' };
    return { capture: captureOf(await mediaDevices.getUserMedia({ [kind]: wish }), facingMode) };
  } catch (error) {
    console.warn('A device did not open.', error);
    return { problem: 'busy' };
  }
};
