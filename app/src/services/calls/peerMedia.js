import { createCallState, flipped, watchQuality } from './callState';
import { enterRoom } from './room';
import { capture, holdCallAudio, release } from './webRtc';

const PICTURE = { width: 1280, height: 720, frameRate: 30 };

// A browser says NotAllowedError; react-native-webrtc says SecurityError.
const FAULTS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  InsecurePageError: 'insecure',
};
const faultOf = error => FAULTS[error.name] ?? 'unavailable';

// The device was unplugged or its permission withdrawn. Our own release does not count.
const whenLost = (stream, handler) => stream.getTracks()[0].addEventListener('ended', handler);

// A real call, straight between the two devices.
export function createPeerMedia({ role, video }) {
  const state = createCallState();
  let inRoom = null;
  let releaseAudio = null;
  let cameraSteps = Promise.resolve();
  let wantsCamera = video;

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
    releaseAudio?.();
  }

  // A phone runs one camera at a time, so the old one is given back first.
  async function reopenCamera() {
    const { camera: old, facing } = state.getState();
    const needed = () => wantsCamera && !hasStopped();
    change({ camera: null, cameraOn: Boolean(old) && needed(), cameraFault: null });
    if (old) release(old);
    if (!needed()) return;
    try {
      const camera = await capture({ video: { ...PICTURE, facingMode: facing } });
      if (!needed()) return release(camera);
      whenLost(camera, () => setCamera(false).then(() => change({ cameraFault: 'unavailable' })));
      change({ camera, cameraOn: true });
    } catch (error) {
      change({ cameraOn: false, cameraFault: faultOf(error) });
    }
  }

  const applyCamera = () => (cameraSteps = cameraSteps.then(reopenCamera));

  function setCamera(on) {
    wantsCamera = on;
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
        stop({ cause: 'microphone', detail: faultOf(error) }),
      );
      if (!microphone) return;
      if (hasStopped()) return release(microphone);
      whenLost(microphone, () => stop({ cause: 'microphone', detail: 'unavailable' }));
      releaseAudio = holdCallAudio();
      change({ microphone });
      setMuted(state.getState().muted);
      inRoom = enterRoom({ token, room, role, state, onLost: stop });
      await applyCamera();
    },

    // Stops the picture both ways, until this side turns its camera on again.
    setAudioOnly() {
      change({ audioOnly: true });
      return setCamera(false);
    },

    flip() {
      change(flipped);
      return applyCamera();
    },

    leave: () => stop(null),
    onQuality: handler => watchQuality(state, handler),
  };
}
