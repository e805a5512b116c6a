import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from '../../rules/imports.js';
import { listProblem } from '../../rules/schemas/children.js';
import { translateAll } from '../http/language.js';
import { pdfOf } from '../testing/files.js';
import { csvOf, HEADINGS, xlsxOf } from '../testing/spreadsheets.js';
import { dateReadings } from './birth-dates.js';
import { readColumns, readFamilies } from './read-families.js';

const today = '2027-03-01';

const ROWS = [
  ['José Peña', 'jose@example.org', '(212) 555-0151', 'Zoë Peña', '2018-04-23', 'F', 'Latex; Soy'],
  ["Una O'Hara", '', '212-555-0152', "Cian O'Hara", '2015-08-27', 'M', 'None known'],
  ['José Peña', 'jose@example.org', '(212) 555-0151', 'Iñigo Peña', '2022-12-03', 'M', ''],
  ['Park, Min', 'min@example.org', '', 'Ara', '2024-01-09', 'F', 'Egg'],
];
const TABLE = [HEADINGS, ...ROWS];

const child = (fullName, dateOfBirth, sex, allergies, noKnownAllergies = false) => ({
  fullName,
  dateOfBirth,
  sex,
  allergies,
  noKnownAllergies,
});

const FAMILIES = [
  {
    guardian: { fullName: 'José Peña', email: 'jose@example.org', phone: '+12125550151' },
    children: [
      child('Zoë Peña', '2018-04-23', 'f', ['Latex', 'Soy']),
      child('Iñigo Peña', '2022-12-03', 'm', []),
    ],
  },
  {
    guardian: { fullName: "Una O'Hara", email: null, phone: '+12125550152' },
    children: [child("Cian O'Hara", '2015-08-27', 'm', [], true)],
  },
  {
    guardian: { fullName: 'Park, Min', email: 'min@example.org', phone: null },
    children: [child('Ara', '2024-01-09', 'f', ['Egg'])],
  },
];

async function read(bytes, options) {
  const settings = { PHONE_REGION: 'US' };
  const { families, rejected } = readFamilies(Buffer.from(await bytes), {
    today,
    settings,
    ...options,
  });
  const asFamily = ({ guardians: [{ fullName, email, phones }], children }) => ({
    guardian: { fullName, email, phone: phones[0] ?? null },
    children: children.map(one =>
      child(one.fullName, one.dateOfBirth, one.sex, one.allergies, one.noKnownAllergies),
    ),
  });
  return { families: families.map(asFamily), rejected: translateAll('en', rejected) };
}

const readRows = (rows, options) => read(csvOf([HEADINGS, ...rows]), options);
const withColumn = (name, change) => [
  HEADINGS,
  ...ROWS.map(row => row.map((cell, at) => (HEADINGS[at] === name ? change(cell) : cell))),
];
const withDates = pattern =>
  csvOf(withColumn('Date of birth', date => format(`${date}T00:00`, pattern)));
const withHeadings = headings => csvOf([headings.split(','), ...ROWS]);
const serialOf = date => Date.parse(date) / 86_400_000 + 25569;
const TEXT = String(csvOf(TABLE));

const SAVED_AS = {
  'clean CSV': TEXT,
  'UTF-8 with a byte order mark': `\ufeff${TEXT}`,
  'Windows-1252': iconv.encode(TEXT, 'windows-1252'),
  "Excel's Unicode text": iconv.encode(String(csvOf(TABLE, { delimiter: '\t' })), 'utf-16'),
  'accents as separate characters': TEXT.normalize('NFD'),
  'no-break spaces and curly apostrophes': TEXT.replaceAll(' ', '\u00a0').replaceAll("'", '’'),
  'Windows line ends': TEXT.replaceAll('\n', '\r\n'),
  'old Mac line ends': TEXT.replaceAll('\n', '\r'),
  'mixed line ends': TEXT.replace('\n', '\r\n'),
  'blank lines and bare separators': `${TEXT.replace('\n', '\n\n  \n')}\n,,,,,,\n\n`,
  'more empty rows than the limit': TEXT + '\n,'.repeat(MAX_IMPORT_ROWS + 100),
  semicolons: csvOf(TABLE, { delimiter: ';' }),
  'a line that names the separator': `sep=;\n${csvOf(TABLE, { delimiter: ';' })}\n`,
  'quotation marks around every cell': csvOf(TABLE, { quotes: true }),
  'spaces around cells': csvOf(TABLE.map(row => row.map(cell => ` ${cell} `))),
  'a title above the table': `Patients\nExported,2027-02-28\n\n${TEXT}`,
  'group names above the headings': `Guardian,,,Child,,,\n${TEXT}`,
  'columns in reverse': csvOf(TABLE.map(row => row.toReversed())),
  ...Object.fromEntries(
    ['BMI', 'MZ', 'ID3', 'PAR1', 'GIF', 'PK', '%PDF-'].map(start => [
      `text that starts with ${start}`,
      csvOf(TABLE.map(row => [start, ...row])),
    ]),
  ),
  'more columns': csvOf(TABLE.map((row, at) => [at || 'Chart no.', ...row, ''])),
  'other headings': withHeadings(
    "Parent/Guardian,E-MAIL ADDRESS,Cell phone,Patient's name,D.O.B.,Gender,Known allergies",
  ),
  "a program's headings": withHeadings(
    'guardianName,guardian_email,phone_number,childName,dateOfBirth,sex,allergy',
  ),
  'sexes in words': csvOf(withColumn('Sex', sex => ({ F: 'female', M: 'Male' })[sex])),
  'stand-ins for empty cells': csvOf(TABLE.map(row => row.map(cell => cell || 'N/A'))),
  '"None" for no address or number': csvOf(
    TABLE.map(row => row.map((cell, at) => cell || (at < 3 ? 'None' : ''))),
  ),
  'dates as serial numbers': csvOf(withColumn('Date of birth', serialOf)),
  ...Object.fromEntries(
    ['M/d/yyyy', 'dd/MM/yyyy', 'dd.MM.yy', 'M/d/yy h:mm a', 'yyyy/MM/dd', 'yyyyMMdd']
      .concat(['d MMM yyyy', 'dd-MMM-yy', 'MMMM do, yyyy', 'yyyy-MM-dd HH:mm:ss'])
      .map(pattern => [`dates as ${pattern}`, withDates(pattern)]),
  ),
  'xlsx with date cells': xlsxOf(withColumn('Date of birth', date => new Date(date))),
  'xlsx with phone numbers as numbers': xlsxOf(
    withColumn('Phone', phone => Number(phone.replace(/\D/g, ''))),
  ),
  'xlsx with a cover sheet': xlsxOf([['Notes'], ['Exported on', 'Friday']], TABLE),
};

for (const [name, bytes] of Object.entries(SAVED_AS)) {
  test(`the same families are read from ${name}`, async () => {
    assert.deepEqual(await read(bytes), { families: FAMILIES, rejected: [] });
  });
}

test('first and last names are joined, and a whole name is not doubled', async () => {
  const { families } = await read(
    'Parent first name,Parent last name,First name,Last name,DOB,Sex\nAna,Cruz,Leo Cruz,Cruz,2020-01-31,M',
  );
  const [{ guardian, children }] = families;
  assert.deepEqual([guardian.fullName, children[0].fullName], ['Ana Cruz', 'Leo Cruz']);
});

test('every column of allergies is read, and a yes or no is no allergy', async () => {
  const headings = ['Has allergies?', 'Drug allergies', 'Food allergies', 'Allergy severity'];
  const cases = [
    [['', 'None', 'Peanuts', 'Severe'], ['Peanuts'], false],
    [['Y', 'Penicillin', 'Egg; Soy', ''], ['Penicillin', 'Egg', 'Soy'], false],
    [['Yes', '', '', ''], ['Unnamed allergy'], false],
    [['', '', 'None', ''], [], false],
    [['N', 'N.K.D.A.', 'None reported', ''], [], true],
    [['', 'Unk', '', ''], [], false],
  ];
  const bytes = csvOf([
    ['Parent', 'Child', 'DOB', 'Sex', ...headings],
    ...cases.map(([cells], at) => [`Parent ${at}`, 'Leo', '2020-01-31', 'M', ...cells]),
  ]);
  const { families } = await read(bytes);
  assert.deepEqual(
    families.map(({ children: [leo] }) => [leo.allergies, leo.noKnownAllergies]),
    cases.map(([, ...expected]) => expected),
  );
  const fields = (await readColumns(bytes)).map(({ field }) => field);
  assert.deepEqual((await read(bytes, { fields })).families, families, 'as the screen sends them');
});

test('unknown headings are shown with an example, and can be matched', async () => {
  const bytes = withHeadings('Tutor,Correo,Móvil,Menor,Nacimiento,Sexo,Alergias');
  await assert.rejects(read(bytes), { code: 'invalid', message: /Child's name and Date of birth/ });
  const [first] = await readColumns(bytes);
  assert.deepEqual(first, { heading: 'Tutor', example: 'José Peña', field: null });
  const fields = ['guardianName', 'email', 'phone', 'childName', 'dateOfBirth', 'sex', 'allergies'];
  assert.deepEqual((await read(bytes, { fields })).families, FAMILIES);
  assert.deepEqual((await read(csvOf(ROWS), { fields })).families, FAMILIES, 'with no headings');
});

test('dates that could be read either way are asked about', async () => {
  const rowsOf = (...dates) => dates.map(date => ['Ana', '', '', 'Leo', date, 'M']);
  const datesIn = async (rows, dateOrder) =>
    (await readRows(rows, { dateOrder })).families.map(({ children }) => children[0].dateOfBirth);
  const asks = example => error =>
    Boolean(error.fields.dateOrder) && error.message.includes(example);
  await assert.rejects(readRows(rowsOf('05/05/2020', '03/04/2020')), asks('03/04/2020 in row 3'));
  await assert.rejects(
    readRows(rowsOf('03/04/2020', '13/04/2020', '04/14/2020')),
    asks('13/04/2020 in row 3'),
  );
  await assert.rejects(readRows(rowsOf('3/4/2019', '13/4/2020', '13/4/2020')), asks('row 3'));
  await assert.rejects(readRows(rowsOf('3/4/2019', '6/7/2021', '4/13/2020')), asks('row 4'));
  assert.deepEqual(await datesIn(rowsOf('03/04/2020'), 'mdy'), ['2020-03-04']);
  assert.deepEqual(await datesIn(rowsOf('03/04/2020'), 'dmy'), ['2020-04-03']);
  assert.deepEqual(await datesIn(rowsOf('05/05/2020')), ['2020-05-05']);
});

test('any birth date is read back in the order that it was written', () => {
  const days = fc.date({ min: new Date(2005, 0), max: new Date(2027, 2), noInvalidDate: true });
  const forms = fc.constantFrom(['mdy', 'M/d/yy'], ['dmy', 'dd.MM.yyyy'], ['dmy', 'd MMMM yyyy']);
  const isReadBack = (day, [order, pattern]) =>
    dateReadings(format(day, pattern), today)[order] === format(day, 'yyyy-MM-dd');
  fc.assert(fc.property(days, forms, isReadBack), { seed: 1 });
});

test('a refused row has its number and its cause, and the others are read', async () => {
  const good = ['Ana Cruz', 'ana@example.org', '2125550160', 'Leo', '2020-01-31', 'M', ''];
  const faults = [
    [3, ' ', /child's name is missing/],
    [3, 'x'.repeat(121), /at most 120/],
    [4, '2020-02-30', /"2020-02-30" is not a date/],
    [4, '2019', /"2019" is not a date/],
    [4, '2027-03-02', /future/],
    [4, '2009-03-01', /under 18/],
    [6, 'a,'.repeat(50_000), /allergies are too long/],
    [7, 'Peanuts', /more cells than/],
  ];
  const rows = faults.map(([at, cell]) => Object.assign([...good], { [at]: cell }));
  const { families, rejected } = await readRows([[], ...rows, good]);
  assert.deepEqual([families.length, rejected.length], [1, faults.length]);
  rejected.forEach(({ row, message }, index) => {
    assert.equal(row, index + 3);
    assert.match(message, faults[index][2]);
  });
});

test('a shared name or address alone makes no family, and a repeated child is one', async () => {
  const { families } = await readRows([
    ['Ana Cruz', 'desk@example.org', '', 'Leo', '2020-01-31', 'M', 'None'],
    ['Bo Lind', 'desk@example.org', '', 'Liv', '2020-01-31', 'F', ''],
    ['Ana Cruz', 'other@example.org', '', 'Eva', '2021-01-31', 'F', ''],
    ['Cruz, Ana', 'desk@example.org', '', 'LEO', '2020-01-31', 'M', 'Egg\nSoy'],
  ]);
  assert.deepEqual(
    families.map(({ children }) => children.map(({ fullName }) => fullName)),
    [['Leo'], ['Liv'], ['Eva']],
  );
  assert.deepEqual(families[0].children, [child('Leo', '2020-01-31', 'm', ['Egg', 'Soy'])]);
});

test("a child's rows add up to no more allergies than a profile holds", async () => {
  const rowWith = (_, at) => ['Ana', '', '2125550160', 'Leo', '2020-01-31', 'M', `Food ${at}`];
  const { families, rejected } = await readRows(Array.from({ length: 100 }, rowWith));
  const [{ allergies }] = families[0].children;
  assert.equal(listProblem('allergies', allergies), undefined);
  assert.equal(allergies.length + rejected.length, 100);
  assert.match(rejected[0].message, /on an earlier row too/);
});

test('a file that cannot be read is refused with its cause', async () => {
  const workbook = await xlsxOf(TABLE);
  const padding = [new Uint8Array(MAX_UNPACKED_BYTES), { level: 1 }];
  const refusals = [
    ['', 'invalid', /empty/],
    [csvOf([HEADINGS]), 'invalid', /no rows/],
    [TEXT.replace('Ara', '"Ara'), 'invalid', /Row 5 has a quotation mark/],
    [workbook.subarray(0, -200), 'invalid', /damaged/],
    ['\x1b$)C\x0eabc\x0f'.repeat(30), 'invalid', /damaged/],
    [pdfOf(), 'unsupported_type', /CSV or xlsx/],
    [TEXT + '\na,b'.repeat(MAX_IMPORT_ROWS), 'too_large', /100,000 rows/],
    [zipSync({ ...unzipSync(workbook), 'xl/big.xml': padding }), 'too_large', /80 MB/],
  ];
  for (const [bytes, code, message] of refusals) {
    await assert.rejects(read(bytes), { code, message });
  }
});
