// Which row holds the headings, and which column holds which field.
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { searchKey } from '../../rules/search-key.js';
import { MAX_HEADING_ROW } from './sheets.js';

const GUARDIAN = '(?:guardian|parent|mother|father|carer|caregiver|guarantor|responsible party)s?';
const CHILD = '(?:child|patient|kid)s?';
const OWNER = `(?:(?:${GUARDIAN} )+(?:1 )?|contact |primary |home )?`;
const NAME = '(?: (?:(?:full|first|given) ?)?name)?';
const LAST_NAME = '(?:last ?name|surname|family name)';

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
  allergies: ['(?!no ).*allerg.*'],
}).map(([field, forms]) => [field, forms.map(form => new RegExp(`^${form}$`))]);

const headingKey = heading =>
  searchKey(heading.slice(0, 80).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));

function matchHeadings(cells) {
  const keys = cells.map(headingKey);
  const columns = {};
  for (const [field, forms] of HEADINGS) {
    const found = forms.map(form => keys.findIndex(key => form.test(key))).find(at => at >= 0);
    if (found !== undefined) columns[field] = found;
  }
  return columns;
}

const filledCells = cells => cells.filter(cell => cell.trim()).length;

// The table is where the most headings are known or, failing that, the first of the fullest rows.
// Gives { rows, headingIndex, columns }, or undefined for a file with nothing in it.
export function findTable(sheets) {
  const candidates = sheets.flatMap(rows =>
    rows.slice(0, MAX_HEADING_ROW).map((cells, headingIndex) => {
      const columns = matchHeadings(cells);
      const known = Object.keys(columns).length;
      return { rows, headingIndex, columns, known, filled: filledCells(cells) };
    }),
  );
  // One known word may be chance, as in a title.
  const weight = ({ known }) => (known > 1 ? known : 0);
  return candidates
    .filter(({ filled }) => filled > 0)
    .sort((one, other) => weight(other) - weight(one) || other.filled - one.filled)[0];
}

export const missingFields = columns =>
  Object.keys(IMPORT_FIELDS).filter(
    field => IMPORT_FIELDS[field].required && columns[field] === undefined,
  );
