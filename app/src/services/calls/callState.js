import { createStore } from 'zustand/vanilla';

export const NO_LINK = { remoteAudio: null, remoteVideo: null, quality: null, slow: false };

// What the Call screen draws.
export const createCallState = ({ video }) =>
  createStore(() => ({
    // 'starting', 'waiting', 'connecting', 'live', 'reconnecting', 'placeholder' or 'stopped'
    phase: 'starting',
    // Why it stopped: { cause: 'microphone' | 'refused' | 'elsewhere' | 'occupied', detail }
    stoppedBy: null,
    // It has been trying to connect for too long.
    stalled: false,
    muted: false,
    wantsCamera: video,
    cameraOn: false,
    // 'denied', 'insecure' or 'unavailable'
    cameraError: null,
    facing: 'user',
    audioOnly: false,
    // The other side's userId, fullName, muted, cameraOn and audioOnly, while they are in the room.
    other: null,
    // The name of the one who hung up, until someone joins.
    leftBy: null,
    microphone: null,
    camera: null,
    ...NO_LINK,
  }));

export const flipped = ({ facing }) => ({ facing: facing === 'user' ? 'environment' : 'user' });

// Calls `handler` with 'good', 'fair', 'poor' or null at each change, until the result is called.
export const watchQuality = (state, handler) =>
  state.subscribe(({ quality }, before) => quality !== before.quality && handler(quality));
