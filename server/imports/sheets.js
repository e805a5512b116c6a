// From a file's bytes to its sheets.
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from '../../rules/imports.js';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from '../http/refusal.js';
import { readWorkbook } from './workbook.js';

// Room for a title and the headings above the most rows that are taken.
export const MAX_HEADING_ROW = 20;

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 3, 4]);

export const tooManyRows = () =>
  new Refusal(
    'too_large',
    msg('This file has more than {{limit, number}} rows. Import it in parts.', {
      limit: MAX_IMPORT_ROWS,
    }),
  );

const unreadable = () =>
  invalid({
    file: msg('This file is damaged or not a spreadsheet. Save it again as CSV or xlsx.'),
  });

const otherKind = () =>
  new Refusal(
    'unsupported_type',
    msg('This kind of file cannot be imported. Save it as CSV or xlsx, without a password.'),
  );

function readArchive(bytes) {
  let sheets;
  try {
    sheets = readWorkbook(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
  if (!sheets) throw otherKind();
  // A workbook stores a text once, however many cells show it.
  let length = 0;
  for (const { cells } of sheets.flatMap(sheet => sheet.rows)) {
    for (const cell of cells) length += cell.length;
  }
  if (length <= MAX_UNPACKED_BYTES) return sheets;
  throw new Refusal('too_large', msg('This file holds too much to read. Import it in parts.'));
}

// Judged by the content, since a list may start with any letters, such as another format's mark.
function isPlainText(text) {
  const controls = [...text.slice(0, 1000)].filter(character => character < '\t');
  return controls.length < 3 && !(text.startsWith('%PDF-') && text.includes('%%EOF'));
}

// Excel saves a line of bare separators for every formatted row, often down to the sheet's end.
function withoutEmptyTail(text) {
  let end = text.length;
  while (end > 0 && '\n\t ,;'.includes(text[end - 1])) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

function readDelimited(bytes) {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw unreadable();
  const text = withoutEmptyTail(iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n'));
  if (!isPlainText(text)) throw otherKind();
  const preview = MAX_HEADING_ROW + MAX_IMPORT_ROWS + 1;
  const { data, errors, meta } = Papa.parse(text, { preview });
  if (meta.truncated) throw tooManyRows();
  // Everything after a stray quotation mark would be read as one cell.
  const strayQuote = errors.find(({ type }) => type === 'Quotes');
  if (strayQuote) {
    throw invalid({
      file: msg('Row {{row}} has a quotation mark that is not closed. Correct it and try again.', {
        row: strayQuote.row + 1,
      }),
    });
  }
  return { rows: data.map((cells, index) => ({ row: index + 1, cells })) };
}

// A sheet's `rows` are [{ row, cells }]: those that hold anything, numbered as a spreadsheet shows.
export function readSheets(bytes) {
  const isArchive = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const isFilled = ({ cells }) => cells.some(cell => cell.trim());
  return (isArchive ? readArchive(bytes) : [readDelimited(bytes)])
    .map(sheet => ({ ...sheet, rows: sheet.rows.filter(isFilled) }))
    .filter(({ rows }) => rows.length > 0);
}
