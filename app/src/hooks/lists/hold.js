// Someone who has been still for this long has paused.
export const PAUSE_MS = 4000;
// The time that a person's own change gets to reach the screen.
const OWN_CHANGE_MS = 300;

// Knows whether someone is at work in a list. `props` go on the View around it.
export function createHold() {
  const listeners = new Set();
  let heldBy = null;
  let isDragging = false;
  let freeUntil = 0;
  let pause;

  const catchUp = () => listeners.forEach(listener => listener());

  function release() {
    clearTimeout(pause);
    heldBy = null;
    catchUp();
  }

  function holdBy(means) {
    clearTimeout(pause);
    heldBy = means;
    pause = setTimeout(release, PAUSE_MS);
  }

  const onPointer = ({ nativeEvent }) =>
    holdBy(nativeEvent.pointerType === 'mouse' ? 'mouse' : 'finger');
  const onTouch = () => holdBy('finger');

  return {
    isOn: () => isDragging || (heldBy !== null && performance.now() >= freeUntil),
    onCatchUp(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    showOwnChange() {
      freeUntil = performance.now() + OWN_CHANGE_MS;
      catchUp();
    },
    setDragging(value) {
      isDragging = value;
      catchUp();
    },
    props: {
      onPointerEnter: onPointer,
      onPointerMove: onPointer,
      // A finger leaves after every tap, so only a pause ends its hold.
      onPointerLeave: () => heldBy === 'mouse' && release(),
      onWheel: () => holdBy('mouse'),
      onTouchStart: onTouch,
      onTouchMove: onTouch,
      onKeyDownCapture: () => holdBy('keyboard'),
      onFocus: () => holdBy(heldBy ?? 'keyboard'),
      onBlur({ currentTarget, relatedTarget }) {
        const hasLeft = relatedTarget && !currentTarget.contains(relatedTarget);
        if (hasLeft && heldBy === 'keyboard') release();
      },
    },
  };
}
