// From one row's cells to a child and their guardians.
import { birthDateProblem } from '../../rules/age.js';
import { formatDate } from '../../rules/clinic-time.js';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../rules/limits.js';
import { listProblem } from '../../rules/schemas/children.js';
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';
import { catalogs, LANGUAGES } from '../http/language.js';
import { readAllergies, saysEnded, wordsOnceStored } from './allergies.js';
import { asDigits, cleanCell, isPlaceholder, shortened } from './cells.js';
import { readEmail, readPhones } from './contacts.js';
import { PARENT_FIELDS, traitsOf } from './headings.js';
import { contactsOf } from './identity.js';
import { isBlankName, isRealName, joinName } from './names.js';

// Splitting a list takes time that grows with the square of its length.
const MAX_ALLERGIES_LENGTH = 5000;
const MAX_CHART_NUMBER_LENGTH = 40;

const PHONE_FIELDS = ['phone', 'guardian2Phone', 'familyPhone'];
const CONTACT_FIELDS = [...PHONE_FIELDS, 'email', 'guardian2Email', 'familyEmail'];

const SEXES = [
  ['f', /^(f|female|girl|femenino|nina)$/],
  ['m', /^(m|male|boy|masculino|nino)$/],
  ['other', /^(o|x|other|intersex|non ?binary)$/],
];
const SEX_NOT_KNOWN = /^(u|un|unspecified|undetermined|undisclosed|prefer not to say)$/;

const LANGUAGE_OF_NAME = new Map(
  Object.entries(catalogs).flatMap(([code, { name }]) => {
    const nameIn = language => new Intl.DisplayNames(language, { type: 'language' }).of(code);
    const words = [code, name, ...LANGUAGES.map(nameIn), nameIn('en').slice(0, 3)];
    return words.map(word => [searchKey(word), code]);
  }),
);

// Not an Error, whose stack trace would cost more than reading the row.
export class RowProblem {
  constructor(message) {
    this.message = message;
  }
}

const refuse = message => {
  throw new RowProblem(message);
};

function readName(...parts) {
  const name = joinName(...parts.map(part => (isBlankName(part) ? '' : part)));
  if (!isRealName(name)) return null;
  if (name.length <= MAX_NAME_LENGTH) return name;
  return refuse(
    msg('The name "{{cell}}" is too long. Use at most {{limit}} characters.', {
      cell: shortened(name),
      limit: MAX_NAME_LENGTH,
    }),
  );
}

function readParentName(parts, warn) {
  const name = readName(...parts);
  const word = !name && parts.find(part => !isPlaceholder(part));
  if (word) warn(msg('"{{cell}}" is not a name, so it is left out.', { cell: shortened(word) }));
  return name;
}

function readBirthDate(text, { dateOf, today }) {
  if (!text) refuse(msg('The date of birth is missing.'));
  const date =
    dateOf(text) ??
    refuse(msg('"{{cell}}" is not a date of birth that can be read.', { cell: shortened(text) }));
  const problem = birthDateProblem(date, today);
  return problem
    ? refuse(msg('The date of birth is {{date}}. {{problem}}', { date: formatDate(date), problem }))
    : date;
}

function readSex(text, warn) {
  const key = searchKey(text);
  const [sex = null] = SEXES.find(([, form]) => form.test(key)) ?? [];
  if (!sex && !isPlaceholder(text) && !SEX_NOT_KNOWN.test(key)) {
    warn(msg('The sex "{{cell}}" is left out. Write F, M or Other.', { cell: shortened(text) }));
  }
  return sex;
}

function readChartNumber(cell, warn) {
  const text = asDigits(cell.normalize('NFKC').replace(/^# ?(?=\d)/, ''));
  if (isPlaceholder(text) || /^0+$/.test(text)) return null;
  const isSpoiled = /^\d[.,]\d+e\+?\d+$|^#.*[!?]$/i.test(text);
  if (!isSpoiled && text.length <= MAX_CHART_NUMBER_LENGTH)
    return text.replace(/(?<=\d)[ ,](?=\d{3})/g, '');
  warn(
    msg('"{{cell}}" is not a whole chart number, so it is left out.', { cell: shortened(text) }),
  );
  return null;
}

function readLanguage(text, warn) {
  if (isPlaceholder(text)) return null;
  // "es-MX" and "Spanish; Castilian" start with the language.
  const language = LANGUAGE_OF_NAME.get(searchKey(text.split(/[-_;(]/)[0]));
  if (!language)
    warn(
      msg('The app does not speak "{{cell}}", so the language is left out.', {
        cell: shortened(text),
      }),
    );
  return language ?? null;
}

// An address or a pharmacy, from the columns that hold its parts.
function readPlace(cells, warn) {
  const text = cells
    .map(cleanCell)
    .filter(part => !isPlaceholder(part))
    .join(', ');
  if (text.length <= MAX_ADDRESS_LENGTH) return text || null;
  warn(msg('"{{cell}}" is too long, so it is left out.', { cell: shortened(text) }));
  return null;
}

export function allergyProblem(allergies) {
  const problem = listProblem('allergies', allergies);
  return problem && msg('The allergies cannot be saved. {{problem}}', { problem });
}

function readAllergyCells({ columnsOf, cellsOf, besideAllergies }, warn) {
  const cells = cellsOf('allergies');
  if (cells.join('').length > MAX_ALLERGIES_LENGTH)
    refuse(msg('The allergies are too long to be saved.'));
  const kinds = columnsOf('allergies').map(({ allergyKind }) => allergyKind);
  const read = readAllergies(
    cells.map((cell, at) => ({ cell, kind: kinds[at] })),
    warn,
  );
  const problem = allergyProblem(read.allergies);
  if (problem) refuse(problem);
  const status = read.allergies.length > 0 && besideAllergies.find(saysEnded);
  if (status) {
    warn(
      msg(
        'The status "{{cell}}" is left out, so this counts as an allergy: {{allergies, list}}. A doctor can remove it.',
        { cell: status, allergies: read.allergies },
      ),
    );
  }
  const words = wordsOnceStored(cells, besideAllergies);
  return { otherWords: words.filter(word => !read.allergies.includes(word)), ...read };
}

// The first is the main guardian: the first with an email, or else with a phone, or else a name.
function readGuardians({ text, cellsOf }, settings, warn) {
  const parents = PARENT_FIELDS.map(fields => ({
    fields,
    fullName: readParentName([text(fields.name), text(fields.lastName)], warn),
    email: readEmail(cellsOf(fields.email)[0], warn),
    phones: readPhones(cellsOf(fields.phone), settings, warn),
  }));
  const reach = ({ email, phones }) => (email ? 2 : Math.min(phones.length, 1));
  const listed = parents
    .filter(parent => parent.fullName || reach(parent))
    .sort((one, other) => reach(other) - reach(one));
  const [main = parents[0], second] = listed;

  // What the row does not give to either parent goes to the main one. An email opens the child's
  // chart, so it is never paired with a name by guess.
  if (cellsOf('familyPhone').length > 0) {
    main.phones = readPhones(
      [...cellsOf(main.fields.phone), ...cellsOf('familyPhone')],
      settings,
      warn,
    );
  }
  const email = readEmail(cellsOf('familyEmail')[0], warn);
  if (!second) main.email ??= email;
  if (email && email !== main.email && email !== second?.email) {
    warn(
      msg(
        'The file does not say whose email {{email}} is, so it is left out. Match its column to one parent.',
        { email },
      ),
    );
  }
  const homeAddress = readPlace(cellsOf('homeAddress'), warn);
  const language = readLanguage(text('language'), warn);
  return [main, second].filter(Boolean).map(({ fullName, email: address, phones }, index) => ({
    fullName,
    email: address,
    phones,
    homeAddress: index === 0 ? homeAddress : null,
    language,
  }));
}

// Gives `readRow({ row, cells })`, which adds `child`, `guardians` and `warnings`, or throws a RowProblem.
export function rowReader({ headings, fields }, { settings, ...dates }) {
  const columns = headings.map((heading, index) => ({
    index,
    field: fields[index],
    ...traitsOf(heading),
  }));
  const columnsByField = new Map(
    fields.map(field => [field, columns.filter(column => column.field === field)]),
  );
  for (const field of PHONE_FIELDS) {
    columnsByField.get(field)?.sort((one, other) => one.phoneRank - other.phoneRank);
  }
  const columnsOf = field => columnsByField.get(field) ?? [];
  const beside = columns.filter(({ field, isOnAllergies }) => isOnAllergies && !field);

  return ({ row, cells }) => {
    // A comma in a cell without quotation marks shifts the cells, or cuts a list of allergies short.
    if (cells.slice(headings.length).some(cleanCell)) {
      refuse(msg('This row has more cells than there are headings.'));
    }
    const warnings = new Map();
    const warn = message => warnings.set(JSON.stringify(message), message);
    const cellsOf = field => columnsOf(field).map(({ index }) => cells[index] ?? '');
    const text = field => cleanCell(cellsOf(field)[0]);
    const besideAllergies = beside.map(({ index }) => shortened(cleanCell(cells[index])));

    const fullName =
      !isBlankName(text('childName')) && readName(text('childName'), text('childLastName'));
    const child = {
      fullName: fullName || refuse(msg("The child's name is missing.")),
      dateOfBirth: readBirthDate(text('dateOfBirth'), dates),
      sex: readSex(text('sex'), warn),
      chartNumber: readChartNumber(text('chartNumber'), warn),
      pharmacy: readPlace(cellsOf('pharmacy'), warn),
      ...readAllergyCells({ columnsOf, cellsOf, besideAllergies }, warn),
    };
    const guardians = readGuardians({ text, cellsOf }, settings, warn);
    const hasOnlyBadContacts =
      guardians.flatMap(contactsOf).length === 0 &&
      warnings.size > 0 &&
      !CONTACT_FIELDS.flatMap(cellsOf).every(isPlaceholder);
    // As typed, placeholders included: version 2.0.0 knew a row by one of them.
    const parentNames = PARENT_FIELDS.map(({ name, lastName }) =>
      joinName(text(name), text(lastName)),
    ).filter(Boolean);
    return {
      row,
      cells,
      child,
      guardians,
      parentNames,
      hasOnlyBadContacts,
      warnings: [...warnings.values()],
    };
  };
}
