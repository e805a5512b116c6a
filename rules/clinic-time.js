// Times and days in words. A visit at the clinic is told by the clinic's clock, and a call by the
// reader's own.
import { tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { dateIn, daysBetween, offsetAt } from './calendar.js';
import { isInClinic } from './visit-type.js';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatIn = (instant, timezone, pattern) =>
  format(new UTCDateMini(+new Date(instant) + offsetAt(timezone, instant)), pattern);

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

const formatPlainDay = (date, today) =>
  formatDate(date, date.slice(0, 4) === today?.slice(0, 4) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');

// "Tomorrow" or "Mon, Mar 8". Without `today` it is absolute, for what is read later, like mail.
export const formatDay = (date, today) =>
  (today ? NEAR_DAYS[daysBetween(today, date)] : null) ?? formatPlainDay(date, today);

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

// The date, as YYYY-MM-DD, and the time that this device shows at an instant.
export const ownDate = instant => format(new Date(instant), 'yyyy-MM-dd');
export const formatOwnTime = instant => format(new Date(instant), 'h:mm a');

// "10:40", by a zone's clock, or by this device's without one.
export const formatHourAndMinute = (instant, timezone) =>
  timezone ? formatIn(instant, timezone, 'h:mm') : format(new Date(instant), 'h:mm');

// The clinic's day of an instant. It reads "Today" or "Tomorrow" only where it is that for the reader too.
function formatClinicDay(instant, timezone, now) {
  const [date, today] = [dateIn(timezone, instant), dateIn(timezone, now)];
  const isShared = daysBetween(today, date) === daysBetween(ownDate(now), ownDate(instant));
  return isShared ? formatDay(date, today) : formatPlainDay(date, today);
}

// "Tomorrow at 9:00 AM", with the zone's name on a device that is elsewhere.
export const formatWhen = (instant, timezone, now) =>
  `${formatClinicDay(instant, timezone, now)} at ${formatClinicTime(instant, timezone)}`;

// "11:00 PM (9:00 AM New York time)" on a device that is elsewhere, else "9:00 AM".
export function formatCallTime(instant, timezone) {
  const zone = foreignZoneName(timezone, instant);
  return formatOwnTime(instant) + (zone ? ` (${formatTime(instant, timezone)} ${zone})` : '');
}

// The next three take an appointment, or any `{ type, startsAt, clinic: { timezone } }`.
export const formatAppointmentDay = ({ type, startsAt, clinic }, now) =>
  isInClinic(type)
    ? formatClinicDay(startsAt, clinic.timezone, now)
    : formatDay(ownDate(startsAt), ownDate(now));

export const formatAppointmentTime = ({ type, startsAt, clinic }) =>
  (isInClinic(type) ? formatClinicTime : formatCallTime)(startsAt, clinic.timezone);

// "Today at 11:00 PM (9:00 AM New York time)"
export const formatAppointmentWhen = (appointment, now) =>
  `${formatAppointmentDay(appointment, now)} at ${formatAppointmentTime(appointment)}`;
