// Times and days as messages. A visit at the clinic is told by the clinic's clock, and a call by the
// reader's own. The app's utils/dates gives the same in words.
import { dateIn, daysBetween, MINUTE, offsetAt, utcDate } from './calendar.js';
import { dateMessage } from './date-styles.js';
import { msg } from './text.js';
import { isInClinic } from './visit-type.js';

const NEAR_DAYS = { '-1': msg('Yesterday'), 0: msg('Today'), 1: msg('Tomorrow') };

const ownOffsetAt = instant => -new Date(instant).getTimezoneOffset() * MINUTE;

// By a zone's clock, or by this device's without one.
const wallClockAt = (instant, timezone) =>
  +new Date(instant) + (timezone ? offsetAt(timezone, instant) : ownOffsetAt(instant));

// "9:00 AM"
export const formatTime = (instant, timezone) =>
  dateMessage(wallClockAt(instant, timezone), 'time');

export const formatOwnTime = instant => formatTime(instant);

// "9:00 AM", from "09:00".
export const formatClock = time => dateMessage(Date.parse(`2000-01-01T${time}:00Z`), 'time');

// "10:40"
export const formatHourAndMinute = (instant, timezone) =>
  dateMessage(wallClockAt(instant, timezone), 'bareTime');

export function partOfDay(instant, timezone) {
  const hour = new Date(wallClockAt(instant, timezone)).getUTCHours();
  return hour < 12 ? msg('Morning') : hour < 17 ? msg('Afternoon') : msg('Evening');
}

// A calendar date is the same day in every zone. `style` is one of date-styles.js.
export const formatDate = (date, style = 'date') => dateMessage(Date.parse(date), style);

// "Monday, March 8"
export const formatFullDay = date => formatDate(date, 'fullDay');

// "Monday", from 1. January 3, 2027 is a Sunday.
export const formatWeekday = (weekday, style = 'weekday') =>
  dateMessage(Date.UTC(2027, 0, 3 + weekday), style);

// The date that this device shows at an instant, as YYYY-MM-DD.
export const ownDate = instant => utcDate(wallClockAt(instant));

// The reader's own date at an instant, for what belongs to no clinic.
export const formatLocalDate = instant => formatDate(ownDate(instant));

const formatPlainDay = (date, today) =>
  formatDate(date, date.slice(0, 4) === today?.slice(0, 4) ? 'day' : 'dayAndYear');

// "Tomorrow" or "Mon, Mar 8". Without `today` it is absolute, for what is read later, like mail.
export const formatDay = (date, today) =>
  (today ? NEAR_DAYS[daysBetween(today, date)] : null) ?? formatPlainDay(date, today);

// "New York time"
export const zoneName = timezone =>
  msg('{{city}} time', { city: timezone.split('/').at(-1).replaceAll('_', ' ') });

// The zone's name if this device's clock would show another time at that instant, else null.
export const foreignZoneName = (timezone, instant) =>
  offsetAt(timezone, instant) === ownOffsetAt(instant) ? null : zoneName(timezone);

// "9:00 AM", or "9:00 AM (New York time)" on a device that is elsewhere.
export function formatClinicTime(instant, timezone) {
  const [time, zone] = [formatTime(instant, timezone), foreignZoneName(timezone, instant)];
  return zone ? msg('{{time}} ({{zone}})', { time, zone }) : time;
}

// The clinic's day of an instant. It reads "Today" or "Tomorrow" only where it is that for the reader too.
function formatClinicDay(instant, timezone, now) {
  const [date, today] = [dateIn(timezone, instant), dateIn(timezone, now)];
  const isShared = daysBetween(today, date) === daysBetween(ownDate(now), ownDate(instant));
  return isShared ? formatDay(date, today) : formatPlainDay(date, today);
}

const dayAt = (day, time) => msg('{{day}} at {{time}}', { day, time });

// "Tomorrow at 9:00 AM", with the zone's name on a device that is elsewhere.
export const formatWhen = (instant, timezone, now) =>
  dayAt(formatClinicDay(instant, timezone, now), formatClinicTime(instant, timezone));

// "11:00 PM (9:00 AM New York time)" on a device that is elsewhere, else "9:00 AM".
export function formatCallTime(instant, timezone) {
  const [time, zone] = [formatOwnTime(instant), foreignZoneName(timezone, instant)];
  if (!zone) return time;
  const clinicTime = formatTime(instant, timezone);
  return msg('{{time}} ({{clinicTime}} {{zone}})', { time, clinicTime, zone });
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
  dayAt(formatAppointmentDay(appointment, now), formatAppointmentTime(appointment));
