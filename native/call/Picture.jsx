import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

export const Picture = ({ stream, mirrored = false, whole, onTop }) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={mirrored}
    objectFit={whole ? 'contain' : 'cover'}
    // Android draws each picture on a surface of its own, which the order of views does not stack.
    zOrder={onTop ? 1 : 0}
    style={StyleSheet.absoluteFill}
  />
);
