// A view of a picture is { scale, x, y }: how much it is enlarged, and how far its middle lies
// from the middle of its frame.
export const MAX_SCALE = 8;
export const INITIAL_VIEW = { scale: 1, x: 0, y: 0 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export function fitInside(frame, { width, height }) {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

// Scales about the frame's middle, then moves, and never lets an edge come inside the frame.
export function applyGesture(view, { factor = 1, dx = 0, dy = 0 }, frame, picture) {
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  function along(offset, shift, side) {
    const room = Math.max(0, (picture[side] * scale - frame[side]) / 2);
    return clamp((offset * scale) / view.scale + shift, -room, room);
  }
  return { scale, x: along(view.x, dx, 'width'), y: along(view.y, dy, 'height') };
}

// The gesture between two readings of the touches: a drag, and with two fingers also a pinch.
export function gestureBetween(before, after) {
  if (before.length !== after.length) return {};
  const mean = (touches, axis) => (touches[0][axis] + touches.at(-1)[axis]) / 2;
  const spread = ([a, b]) => (b ? Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) : 1);
  return {
    factor: spread(after) / spread(before),
    dx: mean(after, 'x') - mean(before, 'x'),
    dy: mean(after, 'y') - mean(before, 'y'),
  };
}
