import assert from 'node:assert/strict';
import { test } from 'node:test';
import { xlsxOfXml } from '../testing/spreadsheets.js';
import { readFamilies } from './read-families.js';
import { readSheets } from './sheets.js';

const text = value => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
const rowsOf = (...rows) =>
  `<sheetData>${rows.map(row => `<row>${row}</row>`).join('')}</sheetData>`;

test('a date is the same day in every zone and date system, however it is spelled', () => {
  const spellings = [
    ['<c s="1"><v>43538</v></c>', 'date1904="false"'],
    ['<c s="1"><v>43538.99</v></c>'],
    ['<c s="1"><v>43537.999999999</v></c>'],
    ['<c s="1"><f>A1+1</f><v>4.3538E4</v></c>'],
    ['<c s="1"><v>42076</v></c>', 'date1904="1"'],
    ['<x:c s="1"><x:v>42076</x:v></x:c>', "date1904='true'"],
    ['<c><v>42076</v></c>', 'date1904=" true "'],
    ['<c t="d"><v>2019-03-14</v></c>', 'date1904="1"'],
    ['<c t="d"><v>2019-03-14T00:00:00</v></c>'],
    ['<c t="d" s="1"><v>2019-03-14T23:30:00-08:00</v></c>'],
  ];
  for (const zone of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
    process.env.TZ = zone;
    for (const [cell, properties] of spellings) {
      const bytes = xlsxOfXml(rowsOf(text('Child') + text('DOB'), text('Ada') + cell), properties);
      const { families } = readFamilies(bytes, { today: '2027-03-01' });
      assert.equal(families[0].children[0].dateOfBirth, '2019-03-14', cell);
    }
  }
});

test('only filled rows are kept, with rich text joined and a tall cell in each of its rows', () => {
  const rich =
    '<c r="A1" t="inlineStr"><is><r><t>A &amp; </t></r><r><t>B</t></r><rPh><t>x</t></rPh></is></c>';
  const sheet = `<sheetData><row r="1">${rich}</row><row r="2"><c r="B2"><v>2.125550153E9</v></c></row>
    <row r="9"><c r="A9" s="1"/></row><row r="1048576"><c r="B1048576"><v>1</v></c></row></sheetData>
    <mergeCells><mergeCell ref="A1:A1048576"/></mergeCells>`;
  assert.deepEqual(readSheets(xlsxOfXml(sheet))[0].rows, [
    { row: 1, cells: ['A & B'] },
    { row: 2, cells: ['A & B', '2125550153'] },
    { row: 1048576, cells: ['', '1'] },
  ]);
});
