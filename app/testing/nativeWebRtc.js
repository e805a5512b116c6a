import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

// Stands in for the native halves of react-native-webrtc and react-native-incall-manager, so that
// their real JavaScript runs. It carries no media.
const allowed = new Set();
const openTracks = new Map();
const sent = new Map();
let made = 0;
let lastConnection;

const trackInfo = (kind, more) => ({
  id: `${kind}-${++made}`,
  kind,
  enabled: true,
  readyState: 'live',
  ...more,
});
const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

function transceiverFor(peerConnectionId, kind, direction) {
  const track = trackInfo(kind, { remote: true, peerConnectionId });
  return {
    transceiverOrder: made,
    transceiver: {
      peerConnectionId,
      direction,
      sender: { peerConnectionId, id: kind, rtpParameters },
      receiver: { peerConnectionId, id: kind, track, rtpParameters },
    },
  };
}

const described = (sdpInfo, more) => ({ sdpInfo, transceiversInfo: [], ...more });
const emit = (name, event) => DeviceEventEmitter.emit(name, { pcId: lastConnection, ...event });

const WebRTCModule = {
  requestPermission: async name => allowed.has(name),
  getUserMedia({ video }, succeed) {
    const settings = { facingMode: video?.facingMode };
    const track = trackInfo(video ? 'video' : 'audio', { settings });
    openTracks.set(track.id, video ? `${video.facingMode} camera` : 'microphone');
    succeed(`stream-${made}`, [track]);
  },
  mediaStreamTrackRelease: id => openTracks.delete(id),
  peerConnectionInit(_config, id) {
    lastConnection = id;
    sent.clear();
    return true;
  },
  peerConnectionAddTransceiver: (id, { type, init }) => transceiverFor(id, type, init.direction),
  peerConnectionCreateOffer: async () => described({ type: 'offer', sdp: 'our offer' }),
  peerConnectionCreateAnswer: async () => described({ type: 'answer', sdp: 'our answer' }),
  peerConnectionSetLocalDescription: async (_id, description) => described(description),
  async peerConnectionSetRemoteDescription(id, description) {
    const kinds = description.type === 'offer' ? ['audio', 'video'] : [];
    const newTransceivers = kinds.map(kind => transceiverFor(id, kind, 'recvonly'));
    for (const { transceiver } of newTransceivers) {
      emit('peerConnectionOnTrack', { transceiver, receiver: transceiver.receiver, streams: [] });
    }
    return described(description, { newTransceivers });
  },
  peerConnectionGetStats: async () => '[]',
  senderReplaceTrack: async (_id, kind, trackId) => sent.set(kind, openTracks.get(trackId)),
  transceiverSetDirection: jest.fn(async () => {}),
};
for (const name of [
  'addListener',
  'removeListeners',
  'mediaStreamCreate',
  'mediaStreamAddTrack',
  'mediaStreamRemoveTrack',
  'mediaStreamRelease',
  'mediaStreamTrackSetEnabled',
  'peerConnectionClose',
]) {
  WebRTCModule[name] = jest.fn();
}

const InCallManager = { start: jest.fn(), stop: jest.fn() };
const DEVICE_OF = {
  [PermissionsAndroid.PERMISSIONS.CAMERA]: 'camera',
  [PermissionsAndroid.PERMISSIONS.RECORD_AUDIO]: 'microphone',
};

export function installWebRtc(permissions = ['microphone', 'camera']) {
  Object.assign(NativeModules, { WebRTCModule, InCallManager });
  allowed.clear();
  permissions.forEach(name => allowed.add(name));
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async name => (allowed.has(DEVICE_OF[name]) ? 'granted' : 'denied'));
  return {
    WebRTCModule,
    InCallManager,
    emit,
    unplug(device) {
      const [trackId] = [...openTracks].find(([, name]) => name === device);
      emit('mediaStreamTrackEnded', { trackId });
    },
    devicesInUse: () => [...openTracks.values()],
    devicesSent: () => [...sent.values()].filter(Boolean),
  };
}

export const removeWebRtc = () => (NativeModules.WebRTCModule = null);
