import anyAscii from 'any-ascii';

// Folds case, accents, script and punctuation the same way under every database locale.
export const searchKey = text =>
  anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

// The columns that store a name as typed and as it is searched.
export const nameColumns = fullName =>
  fullName === undefined ? {} : { fullName, searchName: searchKey(fullName) };

// Matches a `searchName` column that holds every word of the query, in any order.
export function nameMatches(column, query) {
  const words = searchKey(query).split(' ').filter(Boolean).slice(0, 6);
  return eb =>
    words.length > 0 ? eb.and(words.map(word => eb(column, 'like', `%${word}%`))) : eb.lit(false);
}
