import { useEffect, useReducer } from 'react';
import { now } from '../utils/clock';
import { useSocketEvent } from './useConnection';

// The server's time in ms. The component renders again at each interval.
export function useNow(intervalMs = 10_000) {
  const [time, tick] = useReducer(now, undefined, now);
  useSocketEvent('ready', () => queueMicrotask(tick));
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
