import { howToAllow } from './permissionHelp';

function deviceTrouble(device, fault) {
  if (fault === 'denied') {
    return { title: `The ${device} is not allowed`, message: howToAllow(device), denied: true };
  }
  const message =
    fault === 'insecure'
      ? 'A browser shares it only with an https:// address. Ask the clinic for that address.'
      : `Check that this device has a ${device} and that no other app is using it.`;
  return { title: `The ${device} could not be used`, message };
}

const STOPS = {
  microphone: fault => deviceTrouble('microphone', fault),
  refused: message => ({ title: 'You are not in the call', message }),
  elsewhere: () => ({
    title: 'You joined somewhere else',
    message: 'The call goes on there. Join again to bring it back here.',
  }),
};

// The one thing that most needs saying, with the `offers` that may help. A message always may.
export function troubleOf(call) {
  const { phase, stoppedBy, cameraFault } = call;
  if (stoppedBy) {
    return { ...STOPS[stoppedBy.cause](stoppedBy.detail), tone: 'bad', offers: ['rejoin'] };
  }
  if (phase === 'placeholder') {
    const message = 'This version of the app cannot make calls. Nobody can see or hear you.';
    return { title: 'This is not a live call', message, offers: [] };
  }
  const hasPicture = !call.audioOnly && (call.cameraOn || call.other?.cameraOn);
  const lighten = hasPicture ? ['audioOnly'] : [];
  if (call.stalled) {
    const message = 'The two devices cannot reach each other. Another network may help.';
    return { title: 'The call is not connecting', message, tone: 'bad', offers: lighten };
  }
  if (cameraFault) {
    return { ...deviceTrouble('camera', cameraFault), offers: ['withoutCamera', 'camera'] };
  }
  if (phase === 'live' && call.slow) {
    const message = hasPicture ? 'Sound is clearer without video.' : 'Sound may break up.';
    return { title: 'The connection is slow', message, offers: lighten };
  }
  return null;
}
