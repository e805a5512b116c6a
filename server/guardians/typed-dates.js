import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { dateWords } from './date-words.js';

// Each shape of a date, with its separators as spaces, and the ways in which it can be meant.
const SHAPES = [
  [/^\d{4} \d\d? \d\d?$/, ['yyyy/M/d']],
  [/^\d\d? \d\d? \d{4}$/, ['M/d/yyyy', 'd/M/yyyy']],
  [/^\d\d? \d\d? \d\d$/, ['M/d/yy', 'd/M/yy']],
  [/^\d{8}$/, ['MMddyyyy', 'ddMMyyyy', 'yyyyMMdd']],
  [/^\d{6}$/, ['MMddyy', 'ddMMyy']],
  [/^\d\d? [a-z]{3,} \d{4}$/, ['d/MMMM/yyyy']],
  [/^\d\d? [a-z]{3,} \d\d$/, ['d/MMMM/yy']],
  [/^[a-z]{3,} \d\d? \d{4}$/, ['MMMM/d/yyyy']],
  [/^[a-z]{3,} \d\d? \d\d$/, ['MMMM/d/yy']],
];

// Every date that the text can stand for, as year-month-day. "4/5/20" gives two.
export function datesMeantBy(typed) {
  const words = dateWords(typed);
  const [, patterns = []] = SHAPES.find(([shape]) => shape.test(words)) ?? [];
  return patterns
    .map(pattern => parse(words.replaceAll(' ', '/'), pattern, new Date(Date.now())))
    .filter(isValid)
    .map(date => format(date, 'yyyy-MM-dd'));
}
