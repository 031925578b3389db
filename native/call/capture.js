import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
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
  const permissions = PERMISSIONS_FOR[kind];
  const wish = kind === 'video' ? { facingMode, width: 960, height: 540, frameRate: 24 } : true;
  try {
    const { [permissions[0]]: answer } = await requestMultiple(permissions);
    if (answer !== RESULTS.GRANTED)
      return { problem: answer === RESULTS.UNAVAILABLE ? 'missing' : 'denied' };
    return { capture: captureOf(await mediaDevices.getUserMedia({ [kind]: wish }), facingMode) };
  } catch {
    return { problem: 'busy' };
  }
};
