import { NativeModules } from 'react-native';
import { onErrand } from '../../utils/errand';

// Importing the library throws in a build without its native half, such as Expo Go.
const library = () => require('react-native-webrtc');
const audioRouter = () => require('react-native-incall-manager').default;

let openCalls = 0;

export const hasWebRtc = () => Boolean(NativeModules.WebRTCModule);

export const createConnection = config => new (library().RTCPeerConnection)(config);

export const streamOf = track => new (library().MediaStream)([track]);

export const capture = constraints =>
  onErrand(() => library().mediaDevices.getUserMedia(constraints));

// Stopping a track only silences it here. Releasing gives the camera or microphone back.
export function release(stream) {
  stream.getTracks().forEach(track => track.stop());
  stream.release();
}

// Sound goes to the loudspeaker or a headset, since parent and child both listen, and the screen
// stays on. The library calls that "video". Gives the step that undoes it.
export function holdCallAudio() {
  if (openCalls++ === 0) audioRouter().start({ media: 'video' });
  return () => {
    if (--openCalls === 0) audioRouter().stop();
  };
}
