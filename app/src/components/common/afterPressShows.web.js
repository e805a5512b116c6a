import { flushSync } from 'react-dom';

const PRESSED_OPACITY = '0.7';

// Chromium shows no pressed look for a quick touch, so a slow phone would show nothing until the
// next screen is ready. There, the look gets one frame before `work`. A mouse's press has shown
// already, and Safari, which has no `sourceCapabilities`, opens its keyboard only within the click.
export function afterPressShows(event, work) {
  if (!event?.nativeEvent?.sourceCapabilities?.firesTouchEvents) return work();

  const { style } = event.currentTarget;
  const waiting = new AbortController();
  function run() {
    if (waiting.signal.aborted) return;
    waiting.abort();
    style.opacity = '';
    flushSync(work);
  }
  style.opacity = PRESSED_OPACITY;
  requestAnimationFrame(() => setTimeout(run));
  // The next input must meet the result, also when it comes before the frame.
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, run, { capture: true, signal: waiting.signal });
  }
}
