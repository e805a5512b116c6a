import { searchKey } from '../../rules/search-key.js';
import { isStandInName } from '../../rules/stand-in-name.js';

// Narrower than other placeholders, since "Na", "No" and "Nil" are names.
const NO_NAME = /^([^\p{L}\p{N}]*|#?n[/.] ?a\.?)$/iu;
const NOBODY =
  /^(none|null|unk|unknown|deceased|self|same|tbd|not (listed|given|provided|known|applicable|on file))( \1)?$/;
// Taken as names, these would make one parent of all who are "Mom" on the office's own number.
const NOT_A_NAME =
  /^(mom|mother|dad|father|parents?|guardian|foster parents?|ditto|(same as|see) (above|patient|mom|mother|dad|father))$/;

export const isBlankName = text => NO_NAME.test(text);

const isNobody = key => NOBODY.test(key) || NOT_A_NAME.test(key);

export const isRealName = name =>
  !isBlankName(name) && name !== 'NA' && !isStandInName(name) && !isNobody(searchKey(name));

// A column of last names may stand beside one of whole names.
export function joinName(name, lastName) {
  const [lower, last] = [name.toLowerCase(), lastName.toLowerCase()];
  const isWhole = lower.endsWith(` ${last}`) || lower.startsWith(`${last},`);
  return isWhole ? name : `${name} ${lastName}`.trim();
}
