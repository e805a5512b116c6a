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
