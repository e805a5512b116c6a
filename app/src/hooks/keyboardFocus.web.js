import { useEffect, useMemo, useRef } from 'react';

// A covered screen may keep its layout, so only its `aria-hidden` gives it away.
const isShown = element =>
  element !== document.body &&
  !element?.closest('[aria-hidden=true]') &&
  element?.getClientRects().length > 0;

// If the focused element was hidden or removed, focuses the first visible one of `elements`.
function restoreFocus(...elements) {
  if (!isShown(document.activeElement)) elements.find(isShown)?.focus({ preventScroll: true });
}

// Props for a screen's container. Keyboard focus starts at its top, and returns to its last element
// after Back.
export function useScreenFocus(isOpen) {
  const ref = useRef(null);
  const last = useRef(null);
  useEffect(() => {
    if (isOpen) restoreFocus(last.current, ref.current);
  }, [isOpen]);

  function onFocus({ target }) {
    if (ref.current?.contains(target)) last.current = target;
  }
  return { ref, onFocus, tabIndex: -1, dataSet: { screen: true } };
}

// Returns focus to the element that opened a sheet. That element is read during render, before a
// field's autoFocus moves the focus.
export function useFocusReturn(isOpen) {
  const opener = useMemo(() => (isOpen ? document.activeElement : null), [isOpen]);
  useEffect(() => {
    if (!opener) return;
    const screens = () => [...document.querySelectorAll('[data-screen]')].reverse();
    return () => queueMicrotask(() => restoreFocus(opener, ...screens()));
  }, [opener]);
}
