import { tzOffset } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const utcDate = instant => new Date(instant).toISOString().slice(0, 10);

// The calendar date, as YYYY-MM-DD, that a zone's clocks show at an instant.
export function dateIn(timezone, instant) {
  const moment = new Date(instant);
  return utcDate(moment.getTime() + tzOffset(timezone, moment) * MINUTE);
}

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

// 0 is Sunday.
export const weekdayOf = date => new Date(date).getUTCDay();
