import { createCallState, flipped, watchQuality } from './callState';

// For tests and for builds with no WebRTC. It reaches nobody, and the screen says so.
export function createPlaceholderMedia({ video }) {
  const state = createCallState({ video });
  return {
    state,
    join: async () =>
      state.setState(({ wantsCamera }) => ({ phase: 'placeholder', cameraOn: wantsCamera })),
    setMuted: muted => state.setState({ muted }),
    setCamera: on => state.setState({ wantsCamera: on, cameraOn: on, audioOnly: false }),
    setAudioOnly: () => state.setState({ wantsCamera: false, cameraOn: false, audioOnly: true }),
    flip: () => state.setState(flipped),
    leave: () => state.setState({ phase: 'stopped' }),
    onQuality: handler => watchQuality(state, handler),
  };
}
