// From a spreadsheet's bytes to families and refused rows. It reads no database.
import { IMPORT_FIELDS, MAX_IMPORT_ROWS } from '../../rules/imports.js';
import { invalid, Refusal } from '../http/refusal.js';
import { dateOrderOf, dateReadings } from './birth-dates.js';
import { groupFamilies } from './families.js';
import { findTable, missingFields } from './headings.js';
import { cleanCell, readRow } from './rows.js';
import { readSheets, tooManyRows } from './sheets.js';

const MAX_COLUMNS = 200;
const SHOWN_LENGTH = 60;

const byRow = (one, other) => one.row - other.row;

// `records` are the rows under the headings that hold anything, numbered as a spreadsheet shows.
async function readTable(bytes) {
  const table = findTable(await readSheets(bytes));
  if (!table) throw invalid({ file: 'This file is empty.' });
  const { rows, headingIndex, fields } = table;
  const records = rows
    .map((cells, index) => ({ cells, row: index + 1 }))
    .filter(({ cells, row }) => row > headingIndex + 1 && cells.some(cell => cell.trim()));
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const headings = { cells: rows[headingIndex], row: headingIndex + 1 };
  if (headings.cells.findLastIndex(cell => cell.trim()) >= MAX_COLUMNS) {
    const message = `This file has more than ${MAX_COLUMNS} columns. Delete those not needed.`;
    throw new Refusal('too_large', message);
  }
  return { headings, records, fields };
}

// Gives [{ heading, example, field }]: what the desk needs to check how columns were matched.
export async function readColumns(bytes) {
  const { headings, records, fields } = await readTable(bytes);
  const shown = cell => cleanCell(cell).slice(0, SHOWN_LENGTH).toWellFormed();
  return headings.cells.slice(0, MAX_COLUMNS).map((heading, index) => ({
    heading: shown(heading),
    example: shown(records.find(({ cells }) => cells[index]?.trim())?.cells[index]),
    field: fields[index],
  }));
}

function checkColumns(fields) {
  const labels = missingFields(fields).map(field => IMPORT_FIELDS[field].label);
  if (labels.length === 0) return;
  throw invalid({ columns: `No column is matched to: ${labels.join(', ')}.` });
}

// Gives `dateOf(text)`. Birth dates repeat, so each is read once.
function dateReader(texts, givenOrder, today) {
  const readings = new Map([...new Set(texts)].map(text => [text, dateReadings(text, today)]));
  const order = givenOrder ?? dateOrderOf([...readings.values()]);
  if (order) return text => readings.get(text)[order];
  const [example] = [...readings].find(([, { mdy, dmy }]) => mdy !== dmy);
  throw invalid({
    dateOrder: `The file does not show whether the month or the day comes first, as in ${example.slice(0, SHOWN_LENGTH)}. Choose the order.`,
  });
}

// `options.fields` names each column's field in turn, in place of the match by headings.
export async function readFamilies(bytes, options) {
  const { dateOrder, today, settings } = options;
  const { headings, records, ...table } = await readTable(bytes);
  const fields = options.fields ?? table.fields;
  checkColumns(fields);
  const birthDateIn = ({ cells }) => cleanCell(cells[fields.indexOf('dateOfBirth')]);
  const { mdy, dmy } = dateReadings(birthDateIn(headings), today);
  const hasHeadings = !mdy && !dmy;
  if (!hasHeadings) records.unshift(headings);
  if (records.length === 0) throw invalid({ file: 'This file has no rows under its headings.' });

  const dateOf = dateReader(records.map(birthDateIn), dateOrder, today);
  const rowOptions = { fields, width: headings.cells.length, settings, dateOf, today };
  const [accepted, rejected] = [[], []];
  for (const { row, cells } of records) {
    try {
      accepted.push({ row, ...readRow(cells, rowOptions) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ row, message: error.message });
    }
  }
  const grouped = groupFamilies(accepted);
  return { ...grouped, rejected: rejected.concat(grouped.rejected).sort(byRow) };
}
