// From one row's cells to a guardian and a child, by the rules of the desk's own forms.
import { birthDateProblem } from '../../rules/age.js';
import { withTypedAllergies } from '../../rules/allergies.js';
import { listProblem } from '../../rules/schemas/children.js';
import { email, fullName } from '../../rules/schemas/common.js';
import { searchKey } from '../../rules/search-key.js';
import { Refusal } from '../http/refusal.js';
import { readPhone } from '../users/phone.js';

// Parting a list takes time that grows with the square of its length.
const MAX_ALLERGIES_LENGTH = 5000;

const SEXES = [
  ['f', /^(f|female|girl)$/],
  ['m', /^(m|male|boy)$/],
  ['other', /^(o|x|other|intersex|non ?binary)$/],
];
const NOT_FILLED_IN = /^(|n ?a|unk|unknown|not recorded|null)$/;
const NO_CONTACT = /^(no|none|nil|no (e ?mail|phone))$/;
const NO_ALLERGIES =
  /^(n|no|false|n ?k ?d? ?a|(none|nil)( known| reported)?|no (known )?(drug )?allerg(y|ies)( known| reported)?)$/;
const SOME_ALLERGY = /^(y|yes|true)$/;

export const cleanCell = (cell = '') =>
  cell
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const refuse = message => {
  throw new Refusal('invalid', message);
};

const quoted = text => `"${text.length > 40 ? `${text.slice(0, 40).toWellFormed()}…` : text}"`;

const unlessBlank = text => (NOT_FILLED_IN.test(searchKey(text)) ? null : text);

const unlessNoContact = text => (NO_CONTACT.test(searchKey(text)) ? null : unlessBlank(text));

// A column of last names may stand beside one of whole names.
function readName(name, lastName, whenMissing) {
  if (!/[\p{L}\p{N}]/u.test(name)) refuse(whenMissing);
  const isWhole = name.endsWith(` ${lastName}`) || name.startsWith(`${lastName},`);
  const { data, error } = fullName.safeParse(isWhole ? name : `${name} ${lastName}`);
  return data ?? refuse(`The name ${quoted(name)} cannot be saved. ${error.issues[0].message}`);
}

const readEmail = text =>
  text && (email.safeParse(text).data ?? refuse(`${quoted(text)} is not an e-mail address.`));

function readPhoneCell(text, settings) {
  try {
    return readPhone(text, settings);
  } catch {
    return refuse(`${quoted(text)} is not a whole phone number. Start a foreign one with +.`);
  }
}

function readBirthDate(text, { dateOf, today }) {
  if (!text) refuse('The date of birth is missing.');
  const date = dateOf(text) ?? refuse(`${quoted(text)} is not a date of birth that can be read.`);
  const problem = birthDateProblem(date, today);
  return problem ? refuse(`The date of birth is ${date}. ${problem}`) : date;
}

function readSex(text) {
  if (!text) refuse("The child's sex is missing. Write F, M or Other.");
  const [sex] = SEXES.find(([, form]) => form.test(searchKey(text))) ?? [];
  return sex ?? refuse(`The sex ${quoted(text)} is not understood. Write F, M or Other.`);
}

function readAllergies(cells) {
  const lines = cells.flatMap(cell => cell.split('\n').map(cleanCell)).join('\n');
  if (lines.length > MAX_ALLERGIES_LENGTH) refuse('The allergies are too long to be saved.');
  const noted = withTypedAllergies([], lines).filter(unlessBlank);
  const present = noted.filter(allergy => !NO_ALLERGIES.test(searchKey(allergy)));
  const named = present.filter(allergy => !SOME_ALLERGY.test(searchKey(allergy)));
  // A bare "Yes" must still warn the doctor.
  const allergies = present.length > 0 && named.length === 0 ? ['Unnamed allergy'] : named;
  const problem = listProblem('allergies', allergies);
  if (problem) refuse(`The allergies cannot be saved. ${problem}`);
  // "None" under food says nothing about an empty cell under drugs.
  const isRecorded = noted.length > 0 && cells.every(unlessBlank);
  return { allergies, noKnownAllergies: isRecorded && allergies.length === 0 };
}

// Throws a Refusal that names the row's first fault.
export function readRow(cells, { fields, width, settings, ...dates }) {
  // A comma in a cell without quotation marks shifts the cells, or cuts a list of allergies short.
  if (cells.slice(width).some(cleanCell))
    refuse('This row has more cells than there are headings.');
  const text = field => cleanCell(cells[fields.indexOf(field)]);
  const nameOf = (person, whenMissing) =>
    readName(text(`${person}Name`), text(`${person}LastName`), whenMissing);
  return {
    guardian: {
      fullName: nameOf('guardian', "The guardian's name is missing."),
      email: readEmail(unlessNoContact(text('email'))),
      phone: readPhoneCell(unlessNoContact(text('phone')), settings),
    },
    child: {
      fullName: nameOf('child', "The child's name is missing."),
      dateOfBirth: readBirthDate(text('dateOfBirth'), dates),
      sex: readSex(text('sex')),
      ...readAllergies(
        fields.flatMap((field, at) => (field === 'allergies' ? (cells[at] ?? '') : [])),
      ),
    },
  };
}
