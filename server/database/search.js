import { searchKey } from '../../rules/search-key.js';

export { searchKey };

// The columns that store a name as typed and as it is searched.
export const nameColumns = fullName =>
  fullName === undefined ? {} : { fullName, searchName: searchKey(fullName) };

// The search indexes are trigram indexes: they need three characters, or the start of a word.
export const SHORTEST_INDEXED = 3;

const isInLatinScript = text => /^[\p{Script=Latin}\P{L}]*$/u.test(text);

// Matches a `searchName` column that holds every word of the query, in any order. One or two
// letters stand for the start of a word, except in scripts where they can be a whole syllable.
export function nameMatches(column, query) {
  const words = searchKey(query).split(' ').filter(Boolean).slice(0, 6);
  const patternsOf = word =>
    word.length < SHORTEST_INDEXED && isInLatinScript(query)
      ? [`${word}%`, `% ${word}%`]
      : [`%${word}%`];
  const holds = (eb, word) => eb.or(patternsOf(word).map(pattern => eb(column, 'like', pattern)));
  return eb => (words.length > 0 ? eb.and(words.map(word => holds(eb, word))) : eb.lit(false));
}
