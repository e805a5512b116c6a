import { t } from '../../utils/i18n';

export const hasWebRtc = () => typeof RTCPeerConnection === 'function';

export const createConnection = config => new RTCPeerConnection(config);

export const streamOf = track => new MediaStream([track]);

export async function capture(constraints) {
  if (!isSecureContext) throw new DOMException(t('Calls need HTTPS.'), 'InsecurePageError');
  return navigator.mediaDevices.getUserMedia(constraints);
}

export const release = stream => stream.getTracks().forEach(track => track.stop());

// A browser routes the sound itself.
export const startAudioSession = () => () => {};
