import { sql } from 'kysely';
import { searchKey } from '../../rules/search-key.js';
import { wordPattern } from '../../rules/search.js';

export { searchKey };

// The columns that store a name as typed and as it is searched.
export const nameColumns = fullName =>
  fullName === undefined ? {} : { fullName, searchName: searchKey(fullName) };

// The search indexes are trigram indexes: they need three characters, or the start of a word.
export const SHORTEST_INDEXED = 3;

const isInLatinScript = text => /^[\p{Script=Latin}\P{L}]*$/u.test(text);

const wordsOf = query => searchKey(query).split(' ').filter(Boolean).slice(0, 6);

const allOf = conditions =>
  conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`false`;

// The search indexes hold each name without its spaces, and then with a space on both sides of each
// word: "delacruz de la cruz ".
const indexHolds = (name, text) =>
  sql`(replace(${name}, ' ', '') || ' ' || ${name} || ' ') like ${`%${text}%`}`;

// Matches a `searchName` column that holds every word of the query, in any order, with or without
// the spaces inside a name such as De La Cruz.
export function nameMatches(column, query) {
  const name = sql.ref(column);

  function holds(word, index, words) {
    // In some scripts one or two letters are a whole syllable.
    if (word.length >= SHORTEST_INDEXED || !isInLatinScript(query)) {
      return sql`(${indexHolds(name, word)}
        and (strpos(${name}, ${word}) > 0 or ${name} ~ ${wordPattern(word)}))`;
    }
    // Otherwise they start a word, or carry on the word that was typed before them.
    const carriesOn = index > 0 ? indexHolds(name, words[index - 1] + word) : sql`false`;
    return sql`(${indexHolds(name, ` ${word}`)} or ${carriesOn})`;
  }
  return allOf(wordsOf(query).map(holds));
}

// Ever looser matches: the name itself, its whole words, and parts of words. A search that reads
// only so many rows asks for each, or a crowd of loose matches would hide the close one.
export function nameMatchesByCloseness(column, query) {
  const [name, words] = [sql.ref(column), wordsOf(query)];
  return [
    sql`${name} in (${words.join(' ') || null}, ${words.toReversed().join(' ') || null})`,
    allOf(words.map(word => indexHolds(name, ` ${word} `))),
    nameMatches(column, query),
  ];
}
