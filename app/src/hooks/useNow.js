import { useEffect, useReducer } from 'react';
import { now } from '../utils/clock';
import { useFrame } from './useConnection';

// The server's time in ms. The component is drawn again at each interval.
export function useNow(intervalMs = 10_000) {
  const [time, tick] = useReducer(now, undefined, now);
  useFrame('ready', () => queueMicrotask(tick));
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
