import anyAscii from 'any-ascii';
import { normalizeWords } from './search.js';

// Folds case, accents, punctuation and script: "Søren" becomes "soren", and "Иван" "ivan".
// any-ascii's table is over 500 kB, so the app loads this module only through `useSearchKey`.
export const searchKey = text => normalizeWords(anyAscii(text));
