import { readFileSync } from 'node:fs';
import { msg } from '../../rules/text.js';
import { catalogs, translate } from '../../server/http/language.js';

const { expo } = JSON.parse(readFileSync(new URL('../../app/app.json', import.meta.url)));
const SPANISH = { ...catalogs.es.app, ...catalogs.es.server };
const VALUE = /\{\{.*?\}\}/g;

export const es = (sentence, values) => translate('es', msg(sentence, values));

// Finds a sentence of the catalog in `language`, whatever its values. Other text is found as it is.
export function patternOf(language, text) {
  if (text instanceof RegExp) return text;
  const sentence = (language === 'es' && (SPANISH[text] ?? SPANISH[`${text}_other`])) || text;
  const parts = sentence.split(VALUE).map(part => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(parts.join('.+'));
}

// Emails, links and the symbol for inches are the same in every language.
const wordsIn = text =>
  text
    .replace(VALUE, ' ')
    .replace(/\S+@\S+|https?:\S+|\d in(?=\)|$)/g, ' ')
    .toLowerCase()
    .match(/[\p{L}\d-]{2,}/gu) ?? [];

// Dates and lists come from the locale, so the catalog may lack their words.
const LOCALE_WORDS = `am pm and or at ago yesterday today tomorrow
  monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
  january february march april june july august september october november december jan apr aug dec`;

// Every word that the English sentences use and the Spanish ones do not.
const translations = Object.entries(SPANISH).filter(([english, spanish]) => english !== spanish);
const spanishWords = new Set(translations.flatMap(([, spanish]) => wordsIn(spanish)));
const englishWords = new Set([
  ...translations.flatMap(([english]) => wordsIn(english)).filter(word => !spanishWords.has(word)),
  ...wordsIn(LOCALE_WORDS),
]);

const INITIALS = /^\p{Lu}{2}$/u;
const NAMES = [expo.name, catalogs.en.name];

// The texts with an English word in them, outside what users have `written`.
export function englishAmong(texts, written = []) {
  return texts.flatMap(text => {
    const rest = [...NAMES, ...written].reduce((left, part) => left.replaceAll(part, ' '), text);
    const found = wordsIn(rest).filter(word => englishWords.has(word));
    return found.length > 0 && !INITIALS.test(text) ? [`${found.join(', ')} in "${text}"`] : [];
  });
}

// The texts that show a message or a value that was never put into words.
export const unwordedAmong = texts =>
  texts.filter(text => /\[object Object\]|\{\{|\b(undefined|NaN|Invalid Date)\b/.test(text));

// All that the page shows or gives to a screen reader.
export const textsOn = page =>
  page.evaluate(() => {
    const attributes = ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'];
    const texts = [...document.querySelectorAll('body *')]
      .filter(element => element.checkVisibility())
      .flatMap(element => [
        ...[...element.childNodes].filter(node => node instanceof Text).map(node => node.data),
        ...attributes.map(name => element.getAttribute(name)),
      ]);
    return [...new Set([document.title, ...texts.filter(Boolean)])];
  });
