// Dates as spreadsheets write them.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { searchKey } from '../../rules/search-key.js';

const SERIAL = /^\d{5}(\.\d+)?$/;
const SERIAL_ZERO = new Date(1899, 11, 30);
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d.*$/;

// Each shape of a date, with its separators as spaces, and how date-fns reads it.
const SHAPES = [
  [/^\d{4} \d\d? \d\d?$/, { any: 'yyyy M d' }],
  [/^(19|20)\d{6}$/, { any: 'yyyyMMdd' }],
  [/^\d\d? \d\d? \d{4}$/, { mdy: 'M d yyyy', dmy: 'd M yyyy' }],
  [/^\d\d? \d\d? \d\d$/, { mdy: 'M d yy', dmy: 'd M yy' }],
  [/^\d\d? [a-z]{3,} \d{4}$/, { any: 'd MMMM yyyy' }],
  [/^\d\d? [a-z]{3,} \d\d$/, { any: 'd MMMM yy' }],
  [/^[a-z]{3,} \d\d? \d{4}$/, { any: 'MMMM d yyyy' }],
];

const isoDate = date => (isValid(date) ? format(date, 'yyyy-MM-dd') : null);

// What the text means if months come first, and if days do: { mdy, dmy }, null where it is no date.
// A year of two digits is the one nearest to `today`.
export function dateReadings(text, today) {
  if (SERIAL.test(text)) {
    const date = isoDate(addDays(SERIAL_ZERO, Math.floor(text)));
    return { mdy: date, dmy: date };
  }
  const words = searchKey(text.replace(TIME_OF_DAY, ''))
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep');
  const [, patterns] = SHAPES.find(([shape]) => shape.test(words)) ?? [];
  if (!patterns) return { mdy: null, dmy: null };
  const read = pattern => isoDate(parse(words, pattern, new Date(today)));
  return { mdy: read(patterns.mdy ?? patterns.any), dmy: read(patterns.dmy ?? patterns.any) };
}

// The order that the dates themselves show, or null where they could be read either way.
export function dateOrderOf(readings) {
  const showsMdy = readings.some(({ mdy, dmy }) => mdy && !dmy);
  const showsDmy = readings.some(({ mdy, dmy }) => dmy && !mdy);
  if (showsMdy !== showsDmy) return showsMdy ? 'mdy' : 'dmy';
  return readings.every(({ mdy, dmy }) => mdy === dmy) ? 'mdy' : null;
}
