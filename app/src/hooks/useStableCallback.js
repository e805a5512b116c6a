import { useCallback, useEffect, useRef } from 'react';

// One function that always calls the newest `callback`, so that a subscription outlives renders.
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}
