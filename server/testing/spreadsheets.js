import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export const HEADINGS = [
  'Guardian name',
  'Email',
  'Phone',
  'Child name',
  'Date of birth',
  'Sex',
  'Allergies',
];

export const csvOf = (rows, options) =>
  Buffer.from(Papa.unparse(rows, { newline: '\n', ...options }));

const excelCell = cell => (cell instanceof Date ? { value: cell, format: 'mm/dd/yyyy' } : cell);

export const xlsxOf = (...sheets) =>
  writeExcelFile(
    sheets.map(rows => ({ data: rows.map(row => row.map(cell => excelCell(cell || null))) })),
  ).toBuffer();

// A workbook from raw XML, for what the standard allows and the writer above never makes. Style 1 is
// a date.
export function xlsxOfXml(sheet, workbookProperties = '') {
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr ${workbookProperties}/><sheets><sheet name="List" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="a" Type="x/worksheet" Target="/xl/list.xml"/></Relationships>',
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/list.xml': `<worksheet>${sheet}</worksheet>`,
  };
  const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
