import { useEffect, useMemo, useRef } from 'react';

const isShown = element => element !== document.body && element?.getClientRects().length > 0;

// A focus whose element was covered or removed goes to the first of these that is on screen.
function rescueFocus(...elements) {
  if (!isShown(document.activeElement)) elements.find(isShown)?.focus({ preventScroll: true });
}

// Props for a screen's box. The keyboard starts at its top, and after Back is where it last was.
export function useScreenFocus(isOpen) {
  const ref = useRef(null);
  const last = useRef(null);
  useEffect(() => {
    if (isOpen) rescueFocus(last.current, ref.current);
  }, [isOpen]);

  function onFocus({ target }) {
    if (ref.current?.contains(target)) last.current = target;
  }
  return { ref, onFocus, tabIndex: -1, dataSet: { screen: true } };
}

// Gives the focus back to what opened a sheet. That is noted before a field in it can take over.
export function useFocusReturn(isOpen) {
  const opener = useMemo(() => (isOpen ? document.activeElement : null), [isOpen]);
  useEffect(() => {
    if (!opener) return;
    const screens = () => [...document.querySelectorAll('[data-screen]')].reverse();
    return () => queueMicrotask(() => rescueFocus(opener, ...screens()));
  }, [opener]);
}
