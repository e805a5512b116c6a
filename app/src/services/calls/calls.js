import { api } from '../api';
import { createPeerMedia } from './peerMedia';
import { createPlaceholderMedia } from './placeholderMedia';
import { hasWebRtc } from './webRtc';

export const requestCallToken = appointmentId =>
  api.post(`/appointments/${appointmentId}/call-token`);

// The media layer of one call: join(token, room), setMuted, setCamera, setAudioOnly, flip, leave
// and onQuality, with a `state` store for the screen.
export const createCallMedia = options =>
  hasWebRtc() ? createPeerMedia(options) : createPlaceholderMedia(options);
