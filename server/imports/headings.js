// Which row holds the headings, and which column holds which field.
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { searchKey } from '../../rules/search-key.js';
import { MAX_HEADING_ROW } from './sheets.js';

const GUARDIAN = '(?:guardian|parent|mother|father|carer|caregiver|guarantor|responsible party)s?';
const CHILD = '(?:child|patient|kid)s?';
const OWNER = `(?:(?:${GUARDIAN} )+(?:1 )?|contact |primary |home )?`;
const NAME = '(?: (?:(?:full|first|given) ?)?name)?';
const LAST_NAME = '(?:last ?name|surname|family name)';
const ABOUT_ALLERGIES =
  '(?:allergist.*|allerg\\w+ (?:reactions?|severity|date|reviewed.*|updated.*))';

// For each field, the headings that stand for it, likeliest first.
const HEADINGS = Object.entries({
  guardianName: [`${GUARDIAN}(?: (?:or )?${GUARDIAN})?(?: 1)?${NAME}`, `name of ${GUARDIAN}`],
  guardianLastName: [`(?:${GUARDIAN} )+(?:1 )?${LAST_NAME}`],
  email: [`${OWNER}e ?mail(?: address)?`],
  phone: [
    `${OWNER}(?:mobile|cell)(?: ?phone)?(?: number| no)?`,
    `${OWNER}(?:phone|telephone|tel)(?: number| no| 1)?`,
  ],
  childName: [`${CHILD}${NAME}`, `name of ${CHILD}`, '(?:first|given) ?name', '(?:full )?name'],
  childLastName: [`${CHILD} ${LAST_NAME}`, LAST_NAME],
  dateOfBirth: [`(?:${CHILD} )?(?:date of birth|birth ?date|birthday|dob|d o b|born)(?: [dmy ]+)?`],
  sex: [`(?:${CHILD} )?(?:sex|gender)(?: m f| f m| at birth)?`],
  allergies: [`(?!no |${ABOUT_ALLERGIES}$).*allerg.*`],
}).map(([field, forms]) => [field, forms.map(form => new RegExp(`^${form}$`))]);

const headingKey = heading =>
  searchKey(heading.slice(0, 80).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));

// Gives each column's field, or null.
function matchHeadings(cells) {
  const keys = cells.map(headingKey);
  const fields = cells.map(() => null);
  for (const [field, forms] of HEADINGS) {
    const found = forms.flatMap(form => [...keys.keys()].filter(at => form.test(keys[at])));
    const taken = IMPORT_FIELDS[field].manyColumns ? found : found.slice(0, 1);
    for (const at of taken) fields[at] ??= field;
  }
  return fields;
}

const filledCells = cells => cells.filter(cell => cell.trim()).length;

// The table is where the most headings are known or, failing that, the first of the fullest rows.
// Gives { rows, headingIndex, fields }, or undefined for a file with nothing in it.
export function findTable(sheets) {
  const candidates = sheets.flatMap(rows =>
    rows.slice(0, MAX_HEADING_ROW).map((cells, headingIndex) => {
      const fields = matchHeadings(cells);
      const known = new Set(fields.filter(Boolean)).size;
      return { rows, headingIndex, fields, known, filled: filledCells(cells) };
    }),
  );
  // One known word may be chance, as in a title.
  const weight = ({ known }) => (known > 1 ? known : 0);
  return candidates
    .filter(({ filled }) => filled > 0)
    .sort((one, other) => weight(other) - weight(one) || other.filled - one.filled)[0];
}

export const missingFields = fields =>
  Object.keys(IMPORT_FIELDS).filter(
    field => IMPORT_FIELDS[field].required && !fields.includes(field),
  );
