import { StyleSheet } from 'react-native';

// Loaded only once there is a stream: a build with no WebRTC cannot import the library.
export function StreamView({ stream, label, mirror, inset }) {
  const { RTCView } = require('react-native-webrtc');
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={stream.toURL()}
      mirror={mirror}
      objectFit={inset ? 'cover' : 'contain'}
      zOrder={inset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

// A phone plays a received track by itself.
export const StreamSound = () => null;
