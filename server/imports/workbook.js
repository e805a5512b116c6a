// The filled cells of an xlsx file. Spreadsheet libraries build the whole grid, so one stray cell in
// a far corner would cost a million rows. This keeps only what the file holds.
import { posix } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';
import { formatBytes } from '../../rules/files.js';
import { MAX_IMPORT_COLUMNS, MAX_UNPACKED_BYTES } from '../../rules/imports.js';
import { msg } from '../../rules/text.js';
import { Refusal } from '../http/refusal.js';
import { dateOfSerial } from './birth-dates.js';

const BUILT_IN_DATE_FORMAT = /^(1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;
const LITERALS_OF_FORMAT = /"[^"]*"|\[[^[\]]*\]|\\./g;

const isTrue = flag => ['1', 'true', 'on'].includes(flag?.trim().toLowerCase());

// The standard spells a control character as "_x000D_".
const unescaped = text =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

// fflate unpacks no more of an entry than the size that the archive states for it.
function unpack(bytes) {
  let total = 0;
  unzipSync(bytes, { filter: entry => void (total += Math.max(entry.originalSize, entry.size)) });
  if (total <= MAX_UNPACKED_BYTES) return unzipSync(bytes);
  const limit = formatBytes(MAX_UNPACKED_BYTES);
  throw new Refusal(
    'too_large',
    msg('This file unpacks to more than {{limit}}. Import it in parts.', { limit }),
  );
}

// At the end of each element, calls `handlers[name](attributes, text, parentName)`. `text` is what
// the values and strings inside it hold, without formulas and pronunciation guides.
function walk(part, handlers) {
  if (!part) return;
  const open = [{ text: '' }];
  const parser = new Parser();
  function addText(text) {
    const element = open.at(-1);
    if (element.name === 'v' || element.name === 't') element.text += text;
  }
  parser.on('openTag', (tag, attributesOf, decode) => {
    const name = tag.slice(tag.indexOf(':') + 1);
    const attributes = Object.hasOwn(handlers, name) ? { ...attributesOf() } : null;
    for (const key in attributes) attributes[key] = decode(attributes[key]);
    open.push({ name, attributes, text: '' });
  });
  parser.on('text', (text, decode) => addText(decode(text)));
  parser.on('cdata', addText);
  parser.on('closeTag', () => {
    const { name, attributes, text } = open.pop();
    if (attributes) handlers[name](attributes, text, open.at(-1).name);
    else if (name !== 'rPh') open.at(-1).text += text;
  });
  parser.parse(strFromU8(part));
}

// The parts that the one at `path` refers to, as [{ id, type, path }].
function relationsOf(parts, path) {
  const folder = posix.dirname(path);
  const relations = [];
  walk(parts[posix.join(folder, '_rels', `${posix.basename(path)}.rels`)], {
    Relationship({ Id, Type, Target }) {
      const target = posix.resolve('/', folder, Target).slice(1);
      relations.push({ id: Id, type: posix.basename(Type), path: target });
    },
  });
  return relations;
}

// For each cell style, whether it shows a number as a date.
function readDateStyles(part) {
  const [isDateFormat, isDateStyle] = [new Map(), []];
  walk(part, {
    numFmt({ numFmtId, formatCode }, _text, parent) {
      if (parent !== 'numFmts') return;
      isDateFormat.set(numFmtId, /[dy]/i.test(formatCode.replace(LITERALS_OF_FORMAT, '')));
    },
    xf({ numFmtId }, _text, parent) {
      if (parent !== 'cellXfs') return;
      isDateStyle.push(isDateFormat.get(numFmtId) ?? BUILT_IN_DATE_FORMAT.test(numFmtId));
    },
  });
  return isDateStyle;
}

function cellText({ t: type = 'n', s: style = 0 }, value, { strings, isDateStyle, is1904 }) {
  if (value === '') return '';
  if (type === 's') return strings[Number(value)];
  if (type === 'b') return String(isTrue(value));
  // The day is the one that is written, whatever time or zone follows it.
  if (type === 'd') return value.split('T')[0];
  if (type !== 'n') return unescaped(value);
  return (isDateStyle[style] && dateOfSerial(value, is1904)) || value.replace(/.*[.e].*/i, Number);
}

// "C7" is column 2. All columns past the limit count as one.
function columnOf(address) {
  let number = 0;
  for (const letter of /^[A-Z]*/.exec(address)[0]) number = number * 26 + letter.charCodeAt() - 64;
  return Math.min(number - 1, MAX_IMPORT_COLUMNS);
}

const rowOf = address => Number(address.replace(/\D/g, ''));

function readRows(part, workbook) {
  const rows = new Map();
  let [cells, column, row] = [[], -1, 0];
  walk(part, {
    c(cell, value) {
      column = cell.r ? columnOf(cell.r) : Math.min(column + 1, MAX_IMPORT_COLUMNS);
      const text = cellText(cell, value, workbook);
      if (text) cells[column] = text;
    },
    row({ r }) {
      row = Number(r ?? row + 1);
      if (cells.length > 0) rows.set(row, cells);
      [cells, column] = [[], -1];
    },
    // A parent's name is often one tall cell beside the rows of their children.
    mergeCell({ ref }) {
      const [first, last = first] = ref.split(':');
      const text = rows.get(rowOf(first))?.[columnOf(first)];
      for (let next = rowOf(first) + 1; text && next <= rowOf(last); next++) {
        const below = rows.get(next);
        if (!below || below[columnOf(first)]) break;
        below[columnOf(first)] = text;
      }
    },
  });
  return Array.from(rows, ([number, filled]) => ({
    row: number,
    cells: Array.from(filled, text => text ?? ''),
  }));
}

// Gives [{ name, rows: [{ row, cells }], is1904, isHidden }], or null for another kind of archive.
export function readWorkbook(bytes) {
  const parts = unpack(bytes);
  const main = relationsOf(parts, '').find(({ type }) => type === 'officeDocument');
  const path = main?.path ?? 'xl/workbook.xml';
  const sheets = [];
  let is1904 = false;
  walk(parts[path], {
    workbookPr: ({ date1904 }) => (is1904 ||= isTrue(date1904)),
    sheet: sheet => sheets.push(sheet),
  });
  if (sheets.length === 0) return null;

  const relations = relationsOf(parts, path);
  const partOfType = wanted =>
    parts[relations.find(({ type }) => type === wanted)?.path ?? `xl/${wanted}.xml`];
  const strings = [];
  walk(partOfType('sharedStrings'), { si: (_, text) => strings.push(unescaped(text)) });
  const workbook = { strings, isDateStyle: readDateStyles(partOfType('styles')), is1904 };

  // Each part is read once, however many sheets name it.
  const pathOfId = new Map(relations.map(relation => [relation.id, relation.path]));
  return sheets.map(sheet => {
    const sheetPath = pathOfId.get(sheet[Object.keys(sheet).find(key => key.endsWith(':id'))]);
    const rows = readRows(parts[sheetPath], workbook);
    delete parts[sheetPath];
    return { name: sheet.name, rows, is1904, isHidden: /hidden/i.test(sheet.state) };
  });
}
