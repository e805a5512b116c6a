// A promise of the lock, while one is held or asked for.
let lock = null;

// Safari grants the first lock only during a tap, so the Join button calls this too.
export function requestWakeLock() {
  if (lock || !navigator.wakeLock || document.hidden) return;
  const forget = () => {
    if (lock === asked) lock = null;
  };
  const asked = navigator.wakeLock.request('screen').then(held => {
    held.addEventListener('release', forget);
    return held;
  }, forget);
  lock = asked;
}

// A browser takes the lock away whenever the tab is hidden. Returns the function that lets go.
export function keepScreenOn() {
  const ended = new AbortController();
  for (const type of ['visibilitychange', 'click']) {
    document.addEventListener(type, requestWakeLock, { capture: true, signal: ended.signal });
  }
  requestWakeLock();
  return () => {
    ended.abort();
    lock?.then(held => held?.release());
    lock = null;
  };
}
