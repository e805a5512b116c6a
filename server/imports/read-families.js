// From a spreadsheet's bytes to families, refused rows and warnings. It reads no database.
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';
import { dateReader, dateReadings } from './birth-dates.js';
import { cleanCell, shortened } from './cells.js';
import { groupFamilies } from './families.js';
import { RowProblem, rowReader } from './rows.js';
import { readTable } from './table.js';

// Each column with its first filled cell. In a workbook, a column may have no heading.
function columnsOf({ headings, fields, records, isWorkbook }) {
  const examples = headings.map(() => '');
  for (const { cells } of records) {
    const width = isWorkbook ? cells.length : headings.length;
    for (let index = 0; index < width; index++) examples[index] ||= cells[index]?.trim();
  }
  return examples.map((example, index) => ({
    heading: shortened(headings[index] ?? ''),
    example: shortened(cleanCell(example)),
    field: fields[index] || null,
  }));
}

// Gives [{ heading, example, field }]: what the desk needs to check how columns were matched.
export const readColumns = bytes => columnsOf(readTable(bytes));

function checkColumns(fields) {
  const labelsWhere = fits =>
    Object.entries(IMPORT_FIELDS)
      .filter(([field, rules]) => fits(rules, fields.filter(matched => matched === field).length))
      .map(([, { label }]) => label);
  const missing = labelsWhere(({ required }, count) => required && count === 0);
  if (missing.length > 0) {
    throw invalid({ columns: msg('No column is matched to: {{missing, list}}.', { missing }) });
  }
  const repeated = labelsWhere(({ manyColumns }, count) => !manyColumns && count > 1);
  if (repeated.length > 0) {
    throw invalid({ columns: msg('Match only one column to: {{repeated, list}}.', { repeated }) });
  }
}

// `options.fields` names each column's field in turn, in place of the match by headings.
export function readFamilies(bytes, { dateOrder, today, settings, ...options }) {
  const table = readTable(bytes);
  const fields = options.fields ?? table.fields;
  checkColumns(fields);

  // Where a birth date stands in place of its heading, the file has no headings.
  const birthDateIn = ({ row, cells }) => ({
    row,
    text: cleanCell(cells[fields.indexOf('dateOfBirth')]),
  });
  const hasBirthDate = record =>
    Object.values(dateReadings(birthDateIn(record).text, today)).some(Boolean);
  const hasHeadings = !hasBirthDate(table.above.at(-1));
  const records = hasHeadings ? table.records : [...table.above, ...table.records];
  if (records.length === 0)
    throw invalid({ file: msg('This file has no rows under its headings.') });

  const columns = columnsOf({ ...table, fields, records });
  const headings = columns.map(({ heading }) => (hasHeadings ? heading : ''));
  const dateOf = dateReader(records.map(birthDateIn), { dateOrder, today, is1904: table.is1904 });
  const readRow = rowReader({ headings, fields }, { settings, dateOf, today });
  const [accepted, rejected] = [[], []];
  for (const record of records) {
    try {
      accepted.push(readRow(record));
    } catch (problem) {
      if (!(problem instanceof RowProblem)) throw problem;
      rejected.push({ ...record, message: problem.message });
    }
  }

  const unread = columns.flatMap(({ field, example }, index) =>
    example && !field ? headings[index] || msg('Column {{number}}', { number: index + 1 }) : [],
  );
  const grouped = groupFamilies(accepted);
  return {
    families: grouped.families,
    rejected: rejected.concat(grouped.rejected),
    headings,
    leftOut: { columns: unread, sheets: table.otherSheets },
    totalRows: records.length,
  };
}
