// From a file's bytes to its sheets, each a list of rows of text.
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { formatBytes } from '../../rules/files.js';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from '../../rules/imports.js';
import { invalid, Refusal } from '../http/refusal.js';

// Room for a title and the headings above the most rows that are taken.
export const MAX_HEADING_ROW = 20;

export const tooManyRows = () =>
  new Refusal(
    'too_large',
    `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Import it in parts.`,
  );

const unreadable = () =>
  invalid({ file: 'This file is damaged or not a spreadsheet. Save it again as CSV or xlsx.' });

// The reader unpacks no more of an entry than the size that the archive states for it.
function checkUnpackedSize(bytes) {
  let total = 0;
  unzipSync(bytes, { filter: entry => void (total += Math.max(entry.originalSize, entry.size)) });
  if (total > MAX_UNPACKED_BYTES) {
    const limit = formatBytes(MAX_UNPACKED_BYTES);
    throw new Refusal('too_large', `This file unpacks to more than ${limit}. Import it in parts.`);
  }
}

const cellText = cell => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''));

async function readWorkbook(bytes) {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ data }) => data.map(row => row.map(cellText)));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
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
  const preview = MAX_HEADING_ROW + MAX_IMPORT_ROWS + 1;
  const { data, errors, meta } = Papa.parse(text, { preview });
  if (meta.truncated) throw tooManyRows();
  // Everything after a stray quotation mark would be read as one cell.
  const strayQuote = errors.find(({ type }) => type === 'Quotes');
  if (strayQuote) {
    const file = `Row ${strayQuote.row + 1} has a quotation mark that is not closed. Correct it and try again.`;
    throw invalid({ file });
  }
  return data;
}

export async function readSheets(bytes) {
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'xlsx' || type?.ext === 'zip') return readWorkbook(bytes);
  // The byte order mark of UTF-16 text also starts MPEG audio.
  if (type && !type.mime.startsWith('audio/')) {
    const message =
      'This kind of file cannot be imported. Save it as CSV or xlsx, without a password.';
    throw new Refusal('unsupported_type', message);
  }
  return [readDelimited(bytes)];
}
