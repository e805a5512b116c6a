import { searchKey } from '../../rules/search-key.js';
import { LANGUAGES } from '../http/language.js';

const nameOf = (language, options, month, day) =>
  searchKey(new Date(2027, month, day).toLocaleDateString(language, options));

// From each word that a date may hold, in any of our languages, to what date-fns should read.
const REPLACEMENTS = new Map(
  Object.entries({ sept: 'sep', setiembre: 'sep', of: '', de: '', del: '' }),
);
for (const language of LANGUAGES) {
  for (let day = 1; day <= 7; day++) {
    REPLACEMENTS.set(nameOf(language, { weekday: 'long' }, 0, day), '');
  }
  for (let month = 0; month < 12; month++) {
    const english = nameOf('en', { month: 'short' }, month, 1);
    for (const length of ['long', 'short']) {
      REPLACEMENTS.set(nameOf(language, { month: length }, month, 1), english);
    }
  }
}

// A typed date as plain numbers and an English month: "1ro de abril de 2020" gives "1 apr 2020".
export const dateWords = typed =>
  searchKey(typed.replace(/\.?[º°]/g, ' '))
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /, '')
    .replace(/(\d)(st|nd|rd|th|e?ro|o)\b/, '$1')
    .match(/\d+|[a-z]+/g)
    ?.map(word => REPLACEMENTS.get(word) ?? word)
    .filter(Boolean)
    .join(' ') ?? '';
