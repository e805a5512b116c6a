import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTapLimits';

let lastTap = null;

// Whether a press counts. The second tap of a double tap does not, whatever is under the finger by
// then. A screen reader's press has no position, and always counts.
export function acceptTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  if (pageX === undefined) return true;
  const isSecondTap =
    lastTap !== null &&
    Math.abs(timestamp - lastTap.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) lastTap = { pageX, pageY, timestamp };
  return !isSecondTap;
}
