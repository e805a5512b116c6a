import { msg } from '../../../../rules/text.js';
import { t } from '../../utils/i18n';
import { HOW_TO_ALLOW } from './permissionHelp';

const DEVICE_TEXTS = {
  camera: {
    denied: msg('The camera is not allowed'),
    failed: msg('The camera could not be used'),
    advice: msg('Check that this device has a camera and that no other app is using it.'),
  },
  microphone: {
    denied: msg('The microphone is not allowed'),
    failed: msg('The microphone could not be used'),
    advice: msg('Check that this device has a microphone and that no other app is using it.'),
  },
};

function deviceProblem(device, errorKind) {
  const { denied, failed, advice } = DEVICE_TEXTS[device];
  if (errorKind === 'denied') {
    return { title: t(denied), message: t(HOW_TO_ALLOW[device]), denied: true };
  }
  const message =
    errorKind === 'insecure'
      ? t('A browser allows this only on an https:// website. Ask the clinic for that link.')
      : t(advice);
  return { title: t(failed), message };
}

const STOP_CAUSES = {
  microphone: errorKind => deviceProblem('microphone', errorKind),
  refused: message => ({ title: t('You are not in the call'), message }),
  elsewhere: () => ({
    title: t('You joined somewhere else'),
    message: t('The call is still on there. Join again to bring it back here.'),
  }),
  occupied: name => ({
    title: t('{{name}} is in this call', { name }),
    message: t(
      'Only one parent or guardian can be on the call. If you take over, it ends for them.',
    ),
    tone: 'note',
    actions: ['takeOver'],
  }),
};

// The call's most urgent problem, or null. `actions` names the buttons that may fix it.
export function describeCallProblem(call) {
  const { phase, stoppedBy, cameraError } = call;
  if (stoppedBy) {
    return { tone: 'bad', actions: ['rejoin'], ...STOP_CAUSES[stoppedBy.cause](stoppedBy.detail) };
  }
  if (phase === 'placeholder') {
    const message = t('This version of the app cannot make calls. Nobody can see or hear you.');
    return { title: t('This is not a live call'), message, actions: [] };
  }
  const hasVideo = !call.audioOnly && (call.cameraOn || call.other?.cameraOn);
  const audioOnlyAction = hasVideo ? ['audioOnly'] : [];
  if (call.stalled) {
    const message = t('The two devices cannot reach each other. Another network may help.');
    return {
      title: t('The call is not connecting'),
      message,
      tone: 'bad',
      actions: audioOnlyAction,
    };
  }
  if (cameraError) {
    return { ...deviceProblem('camera', cameraError), actions: ['withoutCamera', 'camera'] };
  }
  if (phase === 'live' && call.slow) {
    const message = hasVideo ? t('Sound is clearer without video.') : t('Sound may break up.');
    return { title: t('The connection is slow'), message, actions: audioOnlyAction };
  }
  return null;
}
