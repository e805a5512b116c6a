import { searchKey } from '../database/search.js';
import { printedCode } from './code-file.js';
import { COMMON_DIAGNOSES } from './common.js';
import { indexWords } from './word-index.js';

const MAX_RESULTS = 20;
const MAX_TERMS = 12;

const withoutDot = code => code.replace('.', '');
const wordsIn = text => searchKey(text).split(' ').filter(Boolean);
const wordsOf = ({ code, title, names = [] }) =>
  wordsIn([withoutDot(code), title, ...names].join(' '));

function termsOf(query) {
  const typed = query.split(/\s+/).map(word => (printedCode(word) ? withoutDot(word) : word));
  return wordsIn(typed.join(' ')).slice(0, MAX_TERMS);
}

// A later year's file may reword a common code, or retire it by splitting it into longer ones.
function commonUnder(imported) {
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
  const common = commonUnder(imported);
  const byCode = new Map(common.map(entry => [entry.code, entry]));
  const rest = [...imported]
    .filter(([code]) => !byCode.has(code))
    .map(([code, title]) => ({ code, title }))
    .sort((a, b) => a.title.length - b.title.length);
  for (const entry of rest) byCode.set(entry.code, entry);
  const byName = new Map(
    common.toReversed().flatMap(entry => entry.names.map(name => [searchKey(name), entry])),
  );
  const finders = [await indexWords(common, wordsOf), await indexWords(rest, wordsOf)];

  function search(query) {
    const terms = termsOf(query);
    if (terms.length === 0) return query ? [] : common.slice(0, MAX_RESULTS);
    const exact = byCode.get(printedCode(terms.join(''))) ?? byName.get(terms.join(' '));
    const found = new Set(exact && [exact]);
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
