// Someone who has been still for this long has paused.
export const PAUSE_MS = 4000;
// The time that a person's own change gets to reach the screen.
const OWN_CHANGE_MS = 300;

// Knows whether someone is at work in a list. `props` go on the View around it.
export function createHold() {
  const listeners = new Set();
  const workListeners = new Set();
  let wasAtWork = false;
  let heldBy = null;
  let isDragging = false;
  let freeUntil = 0;
  let pause;

  const catchUp = () => listeners.forEach(listener => listener());

  function reportWork() {
    const isAtWork = isDragging || heldBy !== null;
    if (isAtWork !== wasAtWork) workListeners.forEach(listener => listener(isAtWork));
    wasAtWork = isAtWork;
  }

  function release() {
    clearTimeout(pause);
    heldBy = null;
    reportWork();
    catchUp();
  }

  function holdBy(means) {
    clearTimeout(pause);
    heldBy = means;
    reportWork();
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
    // Calls `listener(isAtWork)` when someone starts or stops.
    onWork(listener) {
      workListeners.add(listener);
      return () => void workListeners.delete(listener);
    },
    release,
    showOwnChange() {
      freeUntil = performance.now() + OWN_CHANGE_MS;
      catchUp();
    },
    setDragging(value) {
      isDragging = value;
      reportWork();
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
