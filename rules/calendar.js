import { tzOffset } from '@date-fns/tz/tzOffset';
import { memoized } from './memoized.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcDate = instant => new Date(instant).toISOString().slice(0, 10);

// Asking Intl is slow, and clocks change only on a quarter hour.
const QUARTER_HOUR = 15 * MINUTE;
const offsetsOf = memoized(timezone =>
  memoized(quarter => tzOffset(timezone, new Date(quarter * QUARTER_HOUR)) * MINUTE),
);

// How far a zone's clocks are ahead of UTC at an instant, in milliseconds.
export const offsetAt = (timezone, instant) =>
  offsetsOf(timezone)(Math.floor(new Date(instant) / QUARTER_HOUR));

// The calendar date, as YYYY-MM-DD, that a zone's clocks show at an instant.
export const dateIn = (timezone, instant) =>
  utcDate(+new Date(instant) + offsetAt(timezone, instant));

// No clinic's today is before yesterday in UTC.
export const earliestToday = now => utcDate(now - DAY);

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

// 0 is Sunday.
export const weekdayOf = date => new Date(date).getUTCDay();

// Minutes since midnight, from "09:30".
export const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
