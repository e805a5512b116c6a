import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { now } from '../utils/clock';
import { useSocketEvent } from './useConnection';
import { useStableCallback } from './useStableCallback';

function useTicks(tick, intervalMs = 10_000) {
  useSocketEvent('ready', () => queueMicrotask(tick));
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [tick, intervalMs]);
}

// The server's time in ms. The component renders again at each interval.
export function useNow(intervalMs) {
  const [time, tick] = useReducer(now, undefined, now);
  useTicks(tick, intervalMs);
  return time;
}

// The plain data that `valueAt(time)` gives now. It suits the rows of a long list, because the
// component renders again only when that value changes.
export function useValueNow(valueAt) {
  const [, redraw] = useReducer(count => count + 1, 0);
  const value = valueAt(now());
  useTicks(useStableCallback(() => replaceEqualDeep(value, valueAt(now())) !== value && redraw()));
  return value;
}
