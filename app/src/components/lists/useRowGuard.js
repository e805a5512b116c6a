import { useLayoutEffect, useRef } from 'react';
import { JUST_MOVED_MS } from './justMoved';

// Props for a row's View. Just after it has moved, it takes a touch itself, so no button gets it.
export function useRowGuard({ id, place }) {
  const movedAt = useRef(0);
  const top = useRef(null);
  useLayoutEffect(() => {
    movedAt.current = performance.now();
  }, [id, place]);

  return {
    onLayout({ nativeEvent: { layout } }) {
      if (top.current !== layout.y) movedAt.current = performance.now();
      top.current = layout.y;
    },
    onStartShouldSetResponderCapture: () => performance.now() - movedAt.current < JUST_MOVED_MS,
  };
}
