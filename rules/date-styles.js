// Dates and times as messages. Their words and their order come from the reader's locale.
import { memoized } from './memoized.js';

const date = { month: 'short', day: 'numeric', year: 'numeric' };
const fullDay = { weekday: 'long', month: 'long', day: 'numeric' };
const time = { hour: 'numeric', minute: '2-digit' };

const STYLES = {
  time, // 9:00 AM
  bareTime: time, // 9:00
  date, // Mar 8, 2027
  longDate: { ...date, month: 'long' }, // March 8, 2027
  day: { weekday: 'short', month: 'short', day: 'numeric' }, // Mon, Mar 8
  dayAndYear: { weekday: 'short', ...date }, // Mon, Mar 8, 2027
  fullDay, // Monday, March 8
  fullDayAndYear: { ...fullDay, year: 'numeric' }, // Monday, March 8, 2027
  weekday: { weekday: 'long' }, // Monday
  shortWeekday: { weekday: 'short' }, // Mon
  dayOfMonth: { day: 'numeric' }, // 8
  hour: { hour: 'numeric' }, // 9 AM
};

export const DATE_KEY = '{{date}}';

// `wallClock` is the time that a clock on the wall shows, in milliseconds, as if that were UTC.
export const dateMessage = (wallClock, style) => ({ key: DATE_KEY, values: { wallClock, style } });

// The practice is in the United States, where Spanish too is written with a 12-hour clock.
const formatOf = memoized(language =>
  memoized(
    style => new Intl.DateTimeFormat(`${language}-US`, { ...STYLES[style], timeZone: 'UTC' }),
  ),
);

export function wordDate(language, { wallClock, style }) {
  // Engines differ in the kind of space that they put before "AM".
  const words = formatOf(language)(style).format(wallClock).replace(/\s/g, ' ');
  return style === 'bareTime' ? words.replace(/^\P{N}+|\P{N}+$/gu, '') : words;
}
