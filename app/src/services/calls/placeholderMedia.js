import { createCallState, flipped, watchQuality } from './callState';

// For tests and for builds with no WebRTC. It reaches nobody, and the screen says so.
export function createPlaceholderMedia({ video }) {
  const state = createCallState();
  return {
    state,
    join: async () => state.setState({ phase: 'placeholder', cameraOn: video }),
    setMuted: muted => state.setState({ muted }),
    setCamera: cameraOn => state.setState({ cameraOn, audioOnly: false }),
    setAudioOnly: () => state.setState({ cameraOn: false, audioOnly: true }),
    flip: () => state.setState(flipped),
    leave: () => state.setState({ phase: 'stopped' }),
    onQuality: handler => watchQuality(state, handler),
  };
}
