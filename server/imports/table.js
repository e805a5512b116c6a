// Finds the list in a file: its sheet, its headings and the rows under them.
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../rules/imports.js';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from '../http/refusal.js';
import { cleanCell } from './cells.js';
import { matchHeadings, namesPerson } from './headings.js';
import { MAX_HEADING_ROW, readSheets, tooManyRows } from './sheets.js';

const countFilled = cells => cells.filter(Boolean).length;

// "Mother" above "Name" and "Email" makes them "Mother Name" and "Mother Email".
function withGroupNames(headings, above) {
  let group = '';
  return headings.map((heading, index) => {
    if (above[index]?.trim()) group = namesPerson(above[index]) ? cleanCell(above[index]) : '';
    const joined = `${group} ${heading}`;
    return group && heading && !namesPerson(heading) && matchHeadings([joined])[0]
      ? joined
      : heading;
  });
}

function candidateAt(sheet, index) {
  const cells = sheet.rows[index].cells.slice(0, MAX_IMPORT_COLUMNS).map(cleanCell);
  const headings = withGroupNames(cells, sheet.rows[index - 1]?.cells ?? []);
  const fields = matchHeadings(headings);
  const known = new Set(fields.filter(Boolean)).size;
  // One known word may be chance, as in a title.
  return {
    sheet,
    index,
    headings,
    fields,
    known: known > 1 ? known : 0,
    filled: countFilled(cells),
  };
}

// The headings are the row with the most known ones or, failing that, the first of the fullest.
// `above` are the rows down to the headings, and `records` those under them.
export function readTable(bytes) {
  const sheets = readSheets(bytes);
  const [best] = sheets
    .filter(({ isHidden }) => !isHidden)
    .flatMap(sheet => sheet.rows.slice(0, MAX_HEADING_ROW).map((_, at) => candidateAt(sheet, at)))
    .sort((one, other) => other.known - one.known || other.filled - one.filled);
  if (!best) throw invalid({ file: msg('This file is empty.') });

  const { sheet, index, headings, fields } = best;
  const records = sheet.rows.slice(index + 1);
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (sheet.rows[index].cells.slice(MAX_IMPORT_COLUMNS).some(cell => cell.trim())) {
    throw new Refusal(
      'too_large',
      msg('This file has more than {{limit}} columns. Delete those not needed.', {
        limit: MAX_IMPORT_COLUMNS,
      }),
    );
  }
  return {
    headings,
    fields,
    above: sheet.rows.slice(0, index + 1),
    records,
    is1904: sheet.is1904,
    isWorkbook: 'name' in sheet,
    otherSheets: sheets.filter(other => other !== sheet).map(({ name }) => cleanCell(name)),
  };
}
