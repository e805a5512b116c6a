// Dates as spreadsheets write them.
/* eslint-disable catalog/no-loose-text -- These patterns match what files say. */
import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { msg } from '../../rules/text.js';
import { dateWords } from '../guardians/date-words.js';
import { invalid } from '../http/refusal.js';
import { asDigits, shortened } from './cells.js';

const SERIAL = /^\d{5}([.,]\d+)?$/;
const TIME_OR_ZONE = /[T ]\d{1,2}:\d\d.*$|(?<=\d)T\d+.*$|(?<=^\d{4}-\d\d-\d\d)(Z|[+-]\d\d:\d\d)$/i;
// A calculated midnight can fall a moment short of its day.
const HALF_A_SECOND = 0.5 / 86_400;

// Each shape of a date, with its separators as spaces, and how date-fns reads it.
const SHAPES = [
  [/^\d{4} \d\d? \d\d?$/, { any: 'yyyy M d' }],
  [/^(19|20)\d\d(0\d|1[0-2])\d\d$/, { any: 'yyyyMMdd' }],
  [/^\d{8}$/, { mdy: 'MMddyyyy', dmy: 'ddMMyyyy' }],
  [/^\d{4} [a-z]{3,} \d\d?$/, { any: 'yyyy MMMM d' }],
  [/^\d\d? \d\d? \d{4}$/, { mdy: 'M d yyyy', dmy: 'd M yyyy' }],
  [/^\d\d? \d\d? \d\d$/, { mdy: 'M d yy', dmy: 'd M yy' }],
  [/^\d\d? [a-z]{3,} \d{4}$/, { any: 'd MMMM yyyy' }],
  [/^\d\d? [a-z]{3,} \d\d$/, { any: 'd MMMM yy' }],
  [/^[a-z]{3,} \d\d? \d{4}$/, { any: 'MMMM d yyyy' }],
  [/^[a-z]{3,} \d\d? \d\d$/, { any: 'MMMM d yy' }],
];

const isoDate = date => (isValid(date) ? format(date, 'yyyy-MM-dd') : null);

// A workbook counts days from 1900 or, if it says so, from 1904.
export function dateOfSerial(serial, is1904) {
  const days = Math.floor(Number(serial) + HALF_A_SECOND);
  return isoDate(is1904 ? new UTCDate(1904, 0, 1 + days) : new UTCDate(1899, 11, 30 + days));
}

// What the text means if months come first, and if days do: { mdy, dmy }, null where it is no date.
// A year of two digits is the one nearest to `today`.
export function dateReadings(text, today, is1904) {
  if (SERIAL.test(text)) {
    const date = dateOfSerial(text.replace(',', '.'), is1904);
    return { mdy: date, dmy: date };
  }
  const words = dateWords(asDigits(shortened(text)).replace(TIME_OR_ZONE, ''));
  const [, patterns] = SHAPES.find(([shape]) => shape.test(words)) ?? [];
  if (!patterns) return { mdy: null, dmy: null };
  const read = pattern => isoDate(parse(words, pattern, new UTCDate(today)));
  return { mdy: read(patterns.mdy ?? patterns.any), dmy: read(patterns.dmy ?? patterns.any) };
}

// In a real list, three dates in five have a day past the 12th, which shows the order. If far fewer
// do, those few may be typing mistakes.
const isEnough = (showing, unclear) =>
  unclear.length === 0 || showing.length >= Math.max(2, unclear.length / 4);

// The order that the dates themselves show. If they do not, it asks.
function dateOrderOf(dates) {
  const monthFirst = dates.filter(({ mdy, dmy }) => mdy && !dmy);
  const dayFirst = dates.filter(({ mdy, dmy }) => dmy && !mdy);
  const unclear = dates.filter(({ mdy, dmy }) => mdy && dmy && mdy !== dmy);
  const [fewer, more] = [dayFirst, monthFirst].sort((one, other) => one.length - other.length);
  if (fewer.length === 0 && isEnough(more, unclear)) return more === dayFirst ? 'dmy' : 'mdy';
  const { row, text } = fewer[0] ?? more[0] ?? unclear[0];
  throw invalid({
    dateOrder: msg(
      'It is not clear whether the month or the day comes first, as in {{cell}} in row {{row}}. Choose the order.',
      { cell: shortened(text), row },
    ),
  });
}

// Gives `dateOf(text)` for a column's `cells`, [{ row, text }]. Dates repeat, so each is read once.
export function dateReader(cells, { dateOrder, today, is1904 }) {
  const dates = new Map();
  for (const { row, text } of cells) {
    if (!dates.has(text)) dates.set(text, { row, text, ...dateReadings(text, today, is1904) });
  }
  const order = dateOrder ?? dateOrderOf([...dates.values()]);
  return text => dates.get(text)[order];
}
