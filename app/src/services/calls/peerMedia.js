import { createCallState, flipped, watchQuality } from './callState';
import { enterRoom } from './room';
import { capture, startAudioSession, release } from './webRtc';

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };

// A browser says NotAllowedError; react-native-webrtc says SecurityError.
const ERROR_KINDS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  InsecurePageError: 'insecure',
};
const errorKindOf = error => ERROR_KINDS[error.name] ?? 'unavailable';

// 'ended' fires when the device is unplugged or its permission is revoked, but not when we stop the
// track.
const onTrackEnded = (stream, handler) => stream.getTracks()[0].addEventListener('ended', handler);

// A real call, straight between the two devices.
export function createPeerMedia({ user, video, takesOver }) {
  const state = createCallState({ video });
  let inRoom = null;
  let stopAudioSession = null;
  let pendingCameraChange = Promise.resolve();

  const hasStopped = () => state.getState().phase === 'stopped';

  function change(values) {
    state.setState(values);
    inRoom?.update();
  }

  function stop(stoppedBy) {
    if (hasStopped()) return;
    const { microphone, camera } = state.getState();
    inRoom?.leave();
    inRoom = null;
    change({ phase: 'stopped', stoppedBy, microphone: null, camera: null, cameraOn: false });
    [microphone, camera].filter(Boolean).forEach(release);
    stopAudioSession?.();
  }

  // A phone runs one camera at a time, so the old one is released first.
  async function reopenCamera() {
    const { camera: old, facing } = state.getState();
    const needed = () => state.getState().wantsCamera && !hasStopped();
    change({ camera: null, cameraOn: Boolean(old) && needed(), cameraError: null });
    if (old) release(old);
    if (!needed()) return;
    try {
      const camera = await capture({ video: { ...VIDEO_CONSTRAINTS, facingMode: facing } });
      if (!needed()) return release(camera);
      onTrackEnded(camera, () =>
        setCamera(false).then(() => change({ cameraError: 'unavailable' })),
      );
      change({ camera, cameraOn: true });
    } catch (error) {
      change({ cameraOn: false, cameraError: errorKindOf(error) });
    }
  }

  const applyCamera = () => (pendingCameraChange = pendingCameraChange.then(reopenCamera));

  function setCamera(on) {
    state.setState({ wantsCamera: on });
    if (on) change({ audioOnly: false });
    return applyCamera();
  }

  function setMuted(muted) {
    for (const track of state.getState().microphone?.getTracks() ?? []) track.enabled = !muted;
    change({ muted });
  }

  return {
    state,
    setMuted,
    setCamera,

    // The call does not wait for the camera: sound comes first.
    async join(token, room) {
      if (hasStopped()) return;
      const microphone = await capture({ audio: true }).catch(error =>
        stop({ cause: 'microphone', detail: errorKindOf(error) }),
      );
      if (!microphone) return;
      if (hasStopped()) return release(microphone);
      onTrackEnded(microphone, () => stop({ cause: 'microphone', detail: 'unavailable' }));
      stopAudioSession = startAudioSession();
      change({ microphone });
      setMuted(state.getState().muted);
      inRoom = enterRoom({ token, room, user, takesOver, state, onLost: stop });
      await applyCamera();
    },

    // Stops video in both directions, until this side turns its camera on again.
    setAudioOnly() {
      change({ audioOnly: true });
      return setCamera(false);
    },

    flip() {
      change(flipped);
      return applyCamera();
    },

    dropOther: () => inRoom?.dropOther(),
    leave: () => stop(null),
    onQuality: handler => watchQuality(state, handler),
  };
}
