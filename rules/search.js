// Lower-case words with single spaces. An apostrophe is dropped, so "obrien" finds "O'Brien".
export const normalizeWords = text =>
  text
    .toLowerCase()
    .replace(/['`’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

// Agrees with `searchKey` on European Latin letters and leaves other scripts as they are. A
// parent's screens use it, to spare them the download of searchKey's table.
export const latinSearchKey = text =>
  normalizeWords(text.normalize('NFD').replace(/\p{M}/gu, '')).replace(
    /[^ -~]/g,
    letter => PLAIN_LETTERS[letter] ?? letter,
  );

// A regular expression for a folded word: anywhere as it is, or from the start of a word with spaces
// inside it. So "delacruz" finds "de la cruz", but "mia" does not find "naomi adams".
export const wordPattern = word => `${word}|(^| )${[...word].join(' ?')}`;

// Whether each word of `search` occurs somewhere in `texts`, once both are folded.
export function matchesEveryWord(texts, search, fold = latinSearchKey) {
  const folded = fold(texts.join(' '));
  return fold(search)
    .split(' ')
    .every(word => new RegExp(wordPattern(word)).test(folded));
}
