import { searchKey } from '../database/search.js';
import { printedCode } from './code-file.js';
import { COMMON_DIAGNOSES } from './common.js';
import { indexWords } from './word-index.js';

const MAX_RESULTS = 20;
const MAX_TERMS = 12;

const withoutDot = code => code.replace('.', '');
const wordsIn = text => searchKey(text).split(' ').filter(Boolean);

// A rough stemmer, applied to both queries and titles. It leaves "otitis" and "virus" alone.
const singular = word =>
  word
    .replace(/(?<=..)ies$/, 'y')
    .replace(/(?<=sh|x)es$/, '')
    .replace(/(?<=[a-z]{2}[^isu\d])s$/, '');

const singularsIn = text => wordsIn(text).map(singular);

// The plural is indexed too, so that a half-typed plural still matches as a prefix.
const wordsOf = ({ code, title, names = [] }) => [
  withoutDot(code).toLowerCase(),
  ...wordsIn([title, ...names].join(' ')).flatMap(word => [word, singular(word)]),
];

const FILLER_WORDS = /,? ?(unspecified|without complications?|uncomplicated|initial encounter)/gi;
const IS_AFTERCARE = /sequela$|subsequent encounter/;

const specificityOf = title =>
  title.replace(FILLER_WORDS, '').length + (IS_AFTERCARE.test(title) ? 1000 : 0);

function termsOf(query) {
  return query
    .split(/\s+/)
    .flatMap(word => (printedCode(word) ? withoutDot(word).toLowerCase() : singularsIn(word)))
    .slice(0, MAX_TERMS);
}

// A later year's file may reword a common code, or retire it by splitting it into longer ones.
function currentCommonCodes(imported) {
  const codes = [...imported.keys()];
  const isSplit = code => !imported.has(code) && codes.some(other => other.startsWith(code));
  return COMMON_DIAGNOSES.filter(({ code }) => !isSplit(code)).map(entry => ({
    ...entry,
    title: imported.get(entry.code) ?? entry.title,
  }));
}

// `imported` is a Map from code to title. Best first: the very code or everyday name, the common
// codes, then the rest from the most general title; whole words come before beginnings of words.
export async function buildSearch(imported) {
  const common = currentCommonCodes(imported);
  const byCode = new Map(common.map(entry => [entry.code, entry]));
  const rest = [...imported]
    .filter(([code]) => !byCode.has(code))
    .map(([code, title]) => ({ code, title, specificity: specificityOf(title) }))
    .sort((a, b) => a.specificity - b.specificity);
  for (const entry of rest) byCode.set(entry.code, entry);
  const byName = new Map();
  for (const entry of common) {
    for (const name of entry.names) {
      const key = singularsIn(name).join(' ');
      byName.set(key, [...(byName.get(key) ?? []), entry]);
    }
  }
  const finders = [await indexWords(common, wordsOf), await indexWords(rest, wordsOf)];

  function search(query) {
    const terms = termsOf(query);
    if (terms.length === 0) return query ? [] : common.slice(0, MAX_RESULTS);
    const exactCodeMatch = byCode.get(printedCode(terms.join('')));
    const found = new Set(exactCodeMatch ? [exactCodeMatch] : byName.get(terms.join(' ')));
    for (const find of finders) {
      for (const asPrefixes of [false, true]) {
        if (found.size >= MAX_RESULTS) break;
        for (const entry of find(terms, { asPrefixes, limit: MAX_RESULTS })) found.add(entry);
      }
    }
    return [...found].slice(0, MAX_RESULTS);
  }

  return { search, titleOf: code => byCode.get(code)?.title };
}
