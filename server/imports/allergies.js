// Allergies in the words of clinical systems. A text that is not known to mean something else is an
// allergy, since losing one does the most harm.
/* eslint-disable catalog/no-loose-text -- These patterns match what files say. */
import { UNNAMED_ALLERGY, withTypedAllergies } from '../../rules/allergies.js';
import { withoutRepeats } from '../../rules/list-edits.js';
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';
import { cleanCell, isPlaceholder, shortened } from './cells.js';

const anyOf = (...forms) => new RegExp(`^(?:${forms.join('|')})$`);

const KIND =
  '(?:drug|medication|medicine|med|food|environment(?:al)?|seasonal|latex|insect|contrast|non-?drug|other)s?';
const KINDS = `${KIND}(?:(?:,? (?:or|and|&) |, ?| ?/ ?)${KIND}){0,5}`;
const WRITTEN_DOWN = '(?:on file|on record|recorded|documented|listed|entered|specified)';
const SPEAKER = '(?:patient|pt|parent|mother|mom|father|dad|guardian|family)';
const UNTIL_NOW = '(?:at this time|at present|to date|so far|currently)';
// As in "Food: none" or "Drug allergies: NKDA".
const KIND_LABEL = `\\b${KIND}(?: allerg(?:y|ies))?: ?`;

// A phrase that rules allergies out. It may stand beside a real one, as in "NKDA, but peanuts".
const DENIAL = new RegExp(
  [
    `\\b(?:${SPEAKER} )?(?:has |reports |states )?(?:no|denies|denied|nil|none)` +
      `(?: (?:any|known|active|current|reported|history of|${WRITTEN_DOWN})){0,3}` +
      `(?: ${KINDS}| \\w+)? (?:allerg(?:y|ies|ens?)(?! info)|adverse (?:drug )?reactions)` +
      `(?:(?: or | and |/)(?:intolerances|sensitivities|adverse reactions))?` +
      `(?: to (?:${KINDS}|\\w+))?(?: (?:known|reported|noted|${WRITTEN_DOWN}))?\\b`,
    `\\b(?:no known ${KINDS}|not allergic to (?:${KINDS}|\\w+))\\b`,
    '\\bn[./]? ?k[./]? ?(?:[dfemlo][./]? ?){0,3}a\\b',
    `\\bnegative for ${KINDS} allergies\\b|\\bno known intolerances\\b`,
    '\\bnone(?=,? (?:except|but|other than) )',
    '\\b(?:sin|niega|no tiene) alergias?(?: conocidas?)?(?: a (?:l[aeo]s? )?[a-zá-ú]+| alimentarias?)?',
  ]
    .map(phrase => `(?:${KIND_LABEL})?(?:${phrase})`)
    .concat(`${KIND_LABEL}(?:none|no|nil|denies|negative)(?: known)?(?= ?(?:$|[;,.|/\\n]))`)
    .join('|'),
  'gi',
);
const JOINING_WORDS =
  /^(?:[\s.:/&+)\]–—-]|(?:but|and|except(?: for)?|other than|has)\b)+|[\s.:/&+([–—-]+$/gi;

// These are tested on a `searchKey`.
const NO = anyOf(
  'n|no|0|false|neg|negative|none yet',
  'ningun[ao](?: conocid[ao])?|no tiene|niega|nada',
  `(?:${SPEAKER} )?(?:denies|denied)(?: any| all)?`,
  '(?:none|nil|no|nothing)(?: (?:known|reported|noted|active|stated|identified|(?:that )?(?:we|i) know of))?',
);
const NONE_AT_ALL = anyOf(
  'n ?k ?a|not allergic(?: to anything)?|negative for allergies',
  '(?:sin|niega|no tiene) alergias?(?: conocidas?)?',
  `(?:${SPEAKER} )?(?:has |reports |states )?(?:no|denies|denied|nil|none)(?: (?:any|known|active|current|reported|history of))* allerg\\w+(?: (?:or |and )?(?:intolerances|sensitivities|adverse reactions))?(?: known| reported| noted)?`,
);
const NOT_RECORDED = anyOf(
  `(?:not|never|none|nothing|no allerg\\w+)(?: yet)? (?:${WRITTEN_DOWN}|asked|assessed|reviewed|obtained|verified|sure)`,
  `no ${WRITTEN_DOWN} allerg\\w+|not reported|n ?k`,
  `no (?:allergy )?(?:information|info|data)(?: available| about allergies| ${WRITTEN_DOWN})?`,
  `(?:allerg\\w+ )?(?:status |history )?(?:unknown|unavailable|not ${WRITTEN_DOWN})`,
  'unable to (?:assess|obtain|verify|determine)|unobtainable|unassessed|unspecified|undocumented|unsure|pending',
  '(?:do not|dont|does not|doesnt) know|did not ask|(?:declined|refused) to answer|not tested',
  'desconocid[ao]s?|no se|no sabe',
);
const YES = anyOf(
  'y|yes|si|x|1|true|positive|has allergies|see (?:chart|notes?|list|attached|below)',
);
const NUMBER_OR_DATE =
  '\\d[\\d tz]*(?: ?[ap]m)?|(?:\\d+ )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|[tem]*o?ber)? \\d[\\d ]*';
const ENDED = anyOf('inactive|resolved|refuted|entered in error|deleted|outgrown');
const REMARK = anyOf(
  `(?:active|current|(?:un)?confirmed|(?:un)?verified|reviewed|as of|situation|finding|no changes?|${UNTIL_NOW}|per ${SPEAKER})(?: (?:on )?(?:${NUMBER_OR_DATE}))?`,
);
const ONLY_DIGITS = anyOf(NUMBER_OR_DATE);
// A severity by itself, or a spreadsheet's error such as #REF!.
const STRAY_WORD = anyOf('mild|moderate|severe|ref|value|name|div 0');
const TYPE = anyOf(`(?:${KIND} ?)?(?:allergy|intolerance|ingredient|class)?`);

const LABEL_OR_SOURCE = new RegExp(`^allergies (?=no)| (?:per ${SPEAKER}|${UNTIL_NOW})$`);

const MEANINGS = Object.entries({
  no: NO,
  noneAtAll: NONE_AT_ALL,
  yes: YES,
  blank: { test: key => isPlaceholder(key) || NOT_RECORDED.test(key) },
  remark: REMARK,
  unclear: { test: key => [ENDED, ONLY_DIGITS, STRAY_WORD].some(form => form.test(key)) },
});

function itemOf(text, otherwise) {
  const key = searchKey(text).replace(LABEL_OR_SOURCE, '');
  return { text, meaning: MEANINGS.find(([, form]) => form.test(key))?.[0] ?? otherwise };
}

const linesOf = cell => cell.split('\n').map(cleanCell).join('\n');

// Gives [{ text, meaning }]. Beyond MEANINGS, a meaning is "allergy" or "noneOfAKind".
function itemsIn(cell) {
  const denials = [];
  const rest = linesOf(cell)
    .replace(/^allerg(y|ies): ?/i, '')
    .replace(DENIAL, phrase => {
      denials.push(itemOf(phrase, 'noneOfAKind'));
      return ';';
    });
  const parts = withTypedAllergies([], rest.replaceAll('|', ';').replace(/^yes ?[:–-] ?/i, 'yes;'));
  const bare = part => part.replace(JOINING_WORDS, '').replace(/^\(([^()]*)\)$/, '$1');
  const items = parts.map(part => (denials.length > 0 ? bare(part) : part)).filter(Boolean);
  return [...denials, ...items.map(text => itemOf(text, 'allergy'))];
}

// Under a heading like "Food allergies" or "Latex allergy", a yes or a no is about that kind alone.
function underHeading({ text, meaning }, kind) {
  if (kind && meaning === 'no') return { text: `${kind}: ${text}`, meaning: 'noneOfAKind' };
  return kind && meaning === 'yes' ? { text: kind, meaning: 'yesToAKind' } : { text, meaning };
}

// Each of `cells` is { cell, kind }, where `kind` is a heading that names one kind of allergy.
export function readAllergies(cells, warn) {
  const items = cells.flatMap(({ cell, kind }) => {
    const own = itemsIn(cell);
    const namesOne = own.some(({ meaning }) => meaning === 'allergy');
    return namesOne ? own : own.map(item => underHeading(item, kind));
  });
  const texts = (...meanings) =>
    items.filter(({ meaning }) => meanings.includes(meaning)).map(({ text }) => text);

  const allergies = withoutRepeats(texts('allergy', 'yesToAKind'));
  // A bare "Yes" must still warn the doctor.
  if (allergies.length === 0 && texts('yes').length > 0) allergies.push(UNNAMED_ALLERGY);
  const noKnownAllergies = allergies.length === 0 && texts('no', 'noneAtAll').length > 0;
  const isOpen = allergies.length === 0 && !noKnownAllergies;
  const ruledOut = isOpen ? texts('noneOfAKind') : [];
  if (ruledOut.length > 0) {
    warn(
      msg('"{{cell}}" rules out only some allergies, so it is not saved as None known.', {
        cell: shortened(ruledOut.join('; ')),
      }),
    );
  }
  for (const text of texts('unclear', isOpen && ruledOut.length === 0 && 'remark')) {
    warn(msg('"{{cell}}" is not an allergy, so it is left out.', { cell: shortened(text) }));
  }
  return { allergies, noKnownAllergies, rulesOutSome: ruledOut.length > 0 };
}

// Whether a status column says that the allergy no longer holds.
export const saysEnded = cell => ENDED.test(searchKey(cell));

// What version 2.0.0 may have stored as allergies from these cells: every part of an allergy cell,
// and the words of the status, type and date columns beside it.
export function wordsOnceStored(allergyCells, cellsBeside) {
  const partsOf = cells => withTypedAllergies([], linesOf(cells.join('\n')));
  const isNoAllergy = text => itemOf(text).meaning || TYPE.test(searchKey(text));
  return [...partsOf(allergyCells), ...partsOf(cellsBeside).filter(isNoAllergy)];
}
