import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTapLimits';

// An unseen disc lies under the finger for a moment and takes the second tap of a double tap. So it
// guards fields and links too, and a browser test's next click waits for it as for any cover.
function coverSpot(event) {
  const { clientX: x, clientY: y } = event.nativeEvent;
  const cover = document.createElement('div');
  cover.setAttribute('aria-hidden', 'true');
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${x - DOUBLE_TAP_RADIUS}px`,
    top: `${y - DOUBLE_TAP_RADIUS}px`,
    width: `${2 * DOUBLE_TAP_RADIUS}px`,
    height: `${2 * DOUBLE_TAP_RADIUS}px`,
    borderRadius: '50%',
    zIndex: 2 ** 31 - 1,
    cursor: 'pointer',
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
  });
  // Leaves the focus and the selection as they are.
  cover.onmousedown = event => event.preventDefault();
  cover.onwheel = () => cover.remove();
  document.body.append(cover);
  // Unlike a timer, an animation starts counting once the first tap's result is drawn.
  cover.animate(null, DOUBLE_TAP_MS).onfinish = () => cover.remove();
}

// Every press that gets past the cover counts. One by keyboard has no click count.
export function acceptTap(event) {
  if (event?.nativeEvent?.detail > 0) coverSpot(event);
  return true;
}
