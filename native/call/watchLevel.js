import { RTCPeerConnection } from 'react-native-webrtc';

const LEVEL_EVERY_MS = 150;

const connect = async (sender, receiver) => {
  await sender.setLocalDescription();
  await receiver.setRemoteDescription(sender.localDescription);
  await receiver.setLocalDescription();
  await sender.setRemoteDescription(receiver.localDescription);
};

/**
 * react-native-webrtc measures a microphone only while it is being sent, so this sends it to a
 * silent second connection on the same phone. Nothing leaves the device.
 */
export const watchLevel = ({ track, stream }, listener) => {
  const [sender, receiver] = [new RTCPeerConnection({}), new RTCPeerConnection({})];
  let watching = true;
  const report = error => watching && console.warn('The microphone could not be measured.', error);

  sender.addTrack(track, stream);
  receiver.addEventListener('track', event => (event.track.enabled = false));
  const connected = connect(sender, receiver).catch(report);

  const passCandidates = (from, to) =>
    from.addEventListener('icecandidate', ({ candidate }) =>
      connected.then(() => to.addIceCandidate(candidate)).catch(report),
    );
  passCandidates(sender, receiver);
  passCandidates(receiver, sender);

  const measure = async () => {
    const entries = [...(await sender.getStats()).values()];
    listener(entries.find(entry => entry.type === 'media-source')?.audioLevel ?? 0);
  };
  const timer = setInterval(() => measure().catch(report), LEVEL_EVERY_MS);

  return () => {
    watching = false;
    clearInterval(timer);
    sender.close();
    receiver.close();
  };
};
