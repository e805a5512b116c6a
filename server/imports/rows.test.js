import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { translateAll } from '../http/language.js';
import { sample } from '../testing/samples.js';
import { readColumns, readFamilies } from './read-families.js';

// Each child's guardians as "name email phones", with the last four digits of each phone.
function read(...lines) {
  const options = { today: '2027-03-01', settings: { PHONE_REGION: 'US' } };
  const file = translateAll('en', readFamilies(Buffer.from(lines.join('\n')), options));
  const inWords = ({ fullName, email, phones }) =>
    [fullName, email, ...phones.map(number => number.slice(-4))].filter(Boolean).join(' ');
  const children = file.families.flatMap(family =>
    family.children.map(child => ({
      ...child,
      guardians: child.guardians.map(at => inWords(family.guardians[at])),
    })),
  );
  const warnings = children.flatMap(child => child.warnings.map(({ message }) => message));
  return { ...file, children, warnings, guardians: children.map(child => child.guardians) };
}

const readOne = (headings, cells) => read(`Child,DOB,${headings}`, `Leo,2020-01-31,${cells}`);

test('each contact goes to its own parent, however the columns are laid out', () => {
  for (const headings of [
    'PARENT_1_NAME,PARENT_1_EMAIL,PARENT_2_NAME,PARENT_2_EMAIL',
    "Mother's Name,Mom E-mail,Father,Father's email address",
    'Mother,Email,Father,Email',
    'Parent/Guardian 1,Email 1,Parent/Guardian 2,Email 2',
    'Guardian name,Guardian email,Second guardian,Second guardian email',
    'Parent,Email,Parent2,Email2',
    'contact1Name,contact1Email,contact2Name,contact2Email',
    'Parent #1,Parent #1 Email,Parent #2,Parent #2 Email',
  ]) {
    const { guardians } = readOne(headings, 'Ana,a@example.org,Bo,b@example.org');
    assert.deepEqual(guardians, [['Ana a@example.org', 'Bo b@example.org']], headings);
  }
  const grouped = read(
    'Patient,,Mother,,Father,',
    'Name,DOB,Name,Email,Name,Email',
    'Leo,2020-01-31,Ana,,Bo,b@example.org',
  );
  assert.deepEqual(grouped.guardians, [['Bo b@example.org', 'Ana']]);
});

test("a name is never paired with the other parent's email, or with one that may be", () => {
  assert.deepEqual(readOne("Mother,Father's email", 'Ana,b@example.org').guardians, [
    ['b@example.org', 'Ana'],
  ]);
  for (const headings of [
    'Parent 2 name,Parent 1 email',
    'Mother,Guarantor email',
    'MOTHERSNAME,FATHEREMAIL',
  ]) {
    assert.deepEqual(
      readOne(headings, 'Ana,b@example.org').guardians,
      [['b@example.org', 'Ana']],
      headings,
    );
  }
  const other = readOne('Parent,Phone,Emergency contact,Phone', 'Ana,2125550101,Bo,2125550102');
  assert.deepEqual(
    [other.guardians, other.leftOut.columns],
    [[['Ana 0101']], ['Emergency contact', 'Phone']],
  );
  const unclear = readOne('Mother,Father,Email,Phone', 'Ana,Bo,c@example.org,2125550101');
  assert.deepEqual(unclear.guardians, [['Ana 0101', 'Bo']]);
  assert.match(unclear.warnings[0], /whose email c@example.org is/);
  assert.deepEqual(readOne('Mother,Father,Email', 'N/A,Bo,c@example.org').guardians, [
    ['Bo c@example.org'],
  ]);
});

test('a cell that cannot be saved costs only itself, and is named', () => {
  const { guardians, children, warnings } = readOne(
    'Parent,Email,Phone,Sex,MRN,Language',
    'Ana,ana cruz@example.org,2.12555E+09,W?,1.2E+11,Urdu',
  );
  assert.deepEqual([guardians, children[0].sex, children[0].chartNumber], [[['Ana']], null, null]);
  assert.deepEqual(
    warnings.map(message => /"(.*)"/.exec(message)[1]),
    ['W?', '1.2E+11', 'ana cruz@example.org', '2.12555E+09', 'Urdu'],
  );
});

test('contacts are read as offices write them', () => {
  for (const [cells, expected, warning] of [
    ['none@none.com,000-000-0000,(999) 999-9999', 'Na'],
    ['noemail@clinic.example,n/a,none', 'Na'],
    ['Na <NA@school.example>,2125550101,2125550102.0', 'Na na@school.example 0102 0101'],
    ['mailto:a@example.org (work),212/555-0101,', 'Na a@example.org 0101'],
    ['a@example.org b@example.org,,', 'Na a@example.org', /b@example.org is left out/],
    [',2125550101,2125550102 / 2125550103', 'Na 0102 0103', /0101 is left out/],
    [',,2125550102 or 555', 'Na 0102', /"555" is not a whole/],
  ]) {
    const { guardians, warnings } = readOne('Parent,Email,Home phone,Cell', `Na,${cells}`);
    assert.deepEqual(guardians, [[expected]]);
    assert.match(warnings.join(), warning ?? /^$/);
  }
});

test("a clinical system's columns are told from those that only look like them", () => {
  const expected = {
    'Patient ID': null,
    MRN: 'chartNumber',
    PAT_LAST_NAME: 'childLastName',
    PAT_FIRST_NAME: 'childName',
    'Preferred Name': null,
    'DOB (MM/DD/YYYY)': 'dateOfBirth',
    'Legal Sex': 'sex',
    'Guarantor Name': 'guardianName',
    'Guarantor DOB': null,
    'Patient Home Phone #': 'phone',
    'Emergency Contact Name': null,
    'Emergency Contact Phone': null,
    'PCP Email': null,
    'Allergies/Reactions': 'allergies',
    'Allergy Type': null,
    'Allergy Status': null,
    'Allergy Onset Date': null,
    'Address 1': 'homeAddress',
    ZIP: 'homeAddress',
    'Preferred Pharmacy': 'pharmacy',
    'Preferred Language': 'language',
  };
  const columns = readColumns(Buffer.from(Object.keys(expected).join()));
  assert.deepEqual(
    Object.fromEntries(columns.map(({ heading, field }) => [heading, field])),
    expected,
  );
});

test('who is who does not depend on the order of the rows', () => {
  const rows = [
    'Baby Park,2020-01-31,M,,Min,,2125550101,',
    'Baby Park,2020-01-31,F,,Min,,2125550101,Egg',
    'Baby Park,2020-01-31,,,Min,,2125550101,Unclear whose',
    'Leo,2020-01-31,M,,Ana,a@example.org,,Soy',
    'Leo,2020-01-31,M,,Ana,,2125550102,',
    'Eva,2020-01-31,F,7,Kim,k@example.org,2125550103,',
    'Eva,2020-01-31,F,007,Jo,,,Latex',
    'Eva,2020-01-31,F,8,Kim,kim@example.org,2125550103,',
  ];
  const orders = fc.shuffledSubarray(rows, { minLength: rows.length });
  const isReadAlike = shuffled => {
    const { children, families, rejected } = read(
      'Child,DOB,Sex,Chart,Parent,Email,Phone,Allergies',
      ...shuffled,
    );
    assert.deepEqual([families.length, rejected.length], [5, 1]);
    assert.deepEqual(
      children
        .map(
          child => `${child.fullName} ${child.sex} [${child.allergies}] ${child.guardians.sort()}`,
        )
        .sort(),
      [
        'Baby Park f [Egg] Min 0101',
        'Baby Park m [] Min 0101',
        'Eva f [Latex] Jo,Kim k@example.org 0103',
        'Eva f [] Kim kim@example.org 0103',
        'Leo m [Soy] Ana a@example.org',
        'Leo m [] Ana 0102',
      ],
    );
  };
  fc.assert(fc.property(orders, isReadAlike), { seed: 1, numRuns: 40 });
});

const untidy = sample('import/untidy-contacts.csv');

test('the untidy sample is read as it is meant', untidy, async () => {
  const { families, guardians, warnings } = read(await readFile(untidy.path));
  assert.equal(families.length, 5);
  assert.deepEqual(guardians.flat(), [
    'Lena Quist lena@example.org 0152 0151',
    'Lena Quist lena@example.org 0152 0151',
    'Tess Marsh tess@example.org 0153',
    'Ama Osei ama@example.org 0154 0155',
    'Jon Falk 0156',
    'Kim Greer 0157',
  ]);
  assert.deepEqual(warnings, [
    'ama.work@example.org is left out, because each parent has one email.',
  ]);
});

test('a word in place of a name does not join two families on one phone', () => {
  for (const word of ['Mom', 'same as above']) {
    const { families, warnings } = read(
      'Child,DOB,Parent,Phone',
      `Al Lee,2020-01-31,${word},2125550101`,
      `Ed Fox,2021-01-31,${word},2125550101`,
    );
    assert.equal(families.length, 2);
    assert.equal(warnings[0], `"${word}" is not a name, so it is left out.`);
  }
});

test('two phones with only a space between them are both kept', () => {
  for (const cell of [
    '212-555-0153 212-555-0154',
    'C: 212-555-0153 H: (212) 555-0154',
    '2125550153 (cell) 2125550154 (home)',
  ]) {
    assert.deepEqual(readOne('Parent,Phone', `Ana,${cell}`).guardians, [['Ana 0153 0154']], cell);
  }
});

test('a yes or no in a status column says nothing about allergies', () => {
  for (const cells of ['NKDA,N,', ',Y,2020-02-01']) {
    const [child] = readOne('Allergies,Allergy Active,Allergy Noted', cells).children;
    assert.deepEqual([child.allergies, child.noKnownAllergies], [[], false]);
  }
});

test('cells may be in Spanish', () => {
  const {
    children: [child],
    families,
    warnings,
  } = read('Child,DOB,Sex,Idioma', 'Ana,4 de marzo de 2020,Niña,Inglés');
  assert.deepEqual(
    [child.dateOfBirth, child.sex, families[0].guardians[0].language, warnings],
    ['2020-03-04', 'f', 'en', []],
  );
});
