// What holds for the text of any cell.
/* eslint-disable catalog/no-loose-text -- These patterns match what files say. */
import { searchKey } from '../../rules/search-key.js';

// What offices and their programs write where they have nothing, as a `searchKey`.
const PLACEHOLDER = new RegExp(
  `^(${[
    '|0|x+|n ?a|nan|no|none|nil|null|unk|unknown|tbd|tba|blank|missing|declined|refused',
    '(not|none) (applicable|available|given|provided|known|listed|recorded|specified|stated|on file)',
    'no (e ?mail|phone|cell|number|address|pharmacy)( address| number)?( on file)?',
  ].join('|')})$`,
);

export const isPlaceholder = text => text === '' || PLACEHOLDER.test(searchKey(text));

// The apostrophe in "'+1 212…" only keeps a spreadsheet from running the cell as a formula.
const tidied = cell =>
  cell
    .toWellFormed()
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[\u200b\u2060\u00ad]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^' ?(?=[=+\-@])/, '')
    .replace(/^="(.*)"$/, '$1');

// Most cells are plain ASCII with single spaces, and need none of that.
const MAY_BE_UNTIDY = /[^ -~]|^[ '=]| {2}| $/;

export const cleanCell = (cell = '') => (MAY_BE_UNTIDY.test(cell) ? tidied(cell) : cell);

const SHOWN_LENGTH = 60;

// A cell as a message quotes it.
export const shortened = text =>
  text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH).toWellFormed()}…` : text;

// A program that takes digits for a quantity writes "2125550153.0" or "2.125550153E+9". Where it has
// rounded digits away, as in "2.12555E+9", the text stays as it is.
export function asDigits(text) {
  const [, first, rest, power] = /^(\d)\.(\d+)e\+?(\d+)$/i.exec(text) ?? [];
  return rest?.length === Number(power) ? first + rest : text.replace(/^(\d+)[.,]00?$/, '$1');
}
