// Times and days in words. A visit's are always the clinic's, wherever the reader is.
import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { dateIn, daysBetween } from './calendar.js';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatIn = (instant, timezone, pattern) =>
  format(new TZDate(new Date(instant).getTime(), timezone), pattern);

// "9:00 AM"
export const formatTime = (instant, timezone) => formatIn(instant, timezone, 'h:mm a');

// "9:00 AM", from "09:00".
export const formatClock = time => formatTime(`2000-01-01T${time}:00Z`, 'UTC');

export function partOfDay(instant, timezone) {
  const hour = Number(formatIn(instant, timezone, 'H'));
  return hour < 12 ? 'Morning' : hour < 17 ? 'Afternoon' : 'Evening';
}

const DATE = 'MMM d, yyyy';

// A calendar date is the same day in every zone. `pattern` is date-fns's.
export const formatDate = (date, pattern = DATE) => formatIn(`${date}T12:00:00Z`, 'UTC', pattern);

// "Monday, March 8"
export const formatFullDay = date => formatDate(date, 'EEEE, MMMM d');

// The reader's own date at an instant, for what belongs to no clinic.
export const formatLocalDate = instant => format(new Date(instant), DATE);

// "Tomorrow" or "Mon, Mar 8". Without `today` it is absolute, for what is read later, like mail.
export function formatDay(date, today) {
  const near = today ? NEAR_DAYS[daysBetween(today, date)] : null;
  const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
  return near ?? formatDate(date, isThisYear ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

// "New York time"
export const zoneName = timezone => `${timezone.split('/').at(-1).replaceAll('_', ' ')} time`;

// The zone's name if this device's clock would show another time at that instant, else null.
export function foreignZoneName(timezone, instant) {
  const moment = new Date(instant);
  return tzOffset(timezone, moment) === -moment.getTimezoneOffset() ? null : zoneName(timezone);
}

// "9:00 AM", or "9:00 AM (New York time)" on a device that is elsewhere.
export function formatClinicTime(instant, timezone) {
  const zone = foreignZoneName(timezone, instant);
  return formatTime(instant, timezone) + (zone ? ` (${zone})` : '');
}

// "Tomorrow at 9:00 AM", with the zone's name on a device that is elsewhere.
export const formatWhen = (instant, timezone, now) =>
  `${formatDay(dateIn(timezone, instant), dateIn(timezone, now))} at ${formatClinicTime(instant, timezone)}`;
