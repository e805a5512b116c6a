import { NativeModules } from 'react-native';
import { withSystemDialog } from '../../utils/systemDialog';

// Importing the library throws in a build without its native module, such as Expo Go.
const library = () => require('react-native-webrtc');
const audioRouter = () => require('react-native-incall-manager').default;

let openCalls = 0;

export const hasWebRtc = () => Boolean(NativeModules.WebRTCModule);

export const createConnection = config => new (library().RTCPeerConnection)(config);

export const streamOf = track => new (library().MediaStream)([track]);

export const capture = constraints =>
  withSystemDialog(() => library().mediaDevices.getUserMedia(constraints));

// In react-native-webrtc, only `release` frees the camera or microphone; stopping a track does not.
export function release(stream) {
  stream.getTracks().forEach(track => track.stop());
  stream.release();
}

// The library's 'video' mode routes sound to the loudspeaker or a headset, so that parent and child
// can both listen, and keeps the screen on. Returns the function that ends the session.
export function startAudioSession() {
  if (openCalls++ === 0) audioRouter().start({ media: 'video' });
  return () => {
    if (--openCalls === 0) audioRouter().stop();
  };
}
