import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { startPractice } from '../testing/practice.js';
import { sample } from '../testing/samples.js';
import { parseCodeFile } from './code-file.js';
import { COMMON_DIAGNOSES } from './common.js';
import { importDiagnoses } from './import.js';
import { indexWords } from './word-index.js';

const practice = await startPractice();
after(practice.stop);
const { DATA_DIR } = practice.context.settings;
const doctor = await practice.addDoctor();
const cms = sample('icd10cm/icd10cm_codes_2026.txt.gz');

const search = async q => (await doctor.ok.get(`/diagnoses?q=${encodeURIComponent(q)}`)).items;
const codesFor = async q => (await search(q)).map(item => item.code);

async function importText(text) {
  const file = path.join(DATA_DIR, 'given.txt');
  await writeFile(file, text);
  return importDiagnoses(DATA_DIR, file);
}

async function assertEverydayWordsWork() {
  const firstFor = {
    otitis: 'H66.90',
    oti: 'H66.90',
    'Ear Infection': 'H66.90',
    'left ear inf': 'H66.92',
    'pink eye': 'H10.9',
    'strep throat': 'J02.0',
    'well-child': 'Z00.129',
    'ear infections': 'H66.90',
    'right acute otitis media': 'H66.91',
    'otitis externa': 'H60.90',
    'acute gastroenteritis': 'A08.4',
    'asthma exacerbation': 'J45.901',
    'hand, foot and mouth disease': 'B08.4',
    'food allergies': 'Z91.018',
    vaccines: 'Z23',
    rashes: 'R21',
    seizure: 'R56.9',
    ADHD: 'F90.2',
    flu: 'J11.1',
    uti: 'N39.0',
    'swimmer’s ear': 'H60.339',
    ' h66.91 ': 'H66.91',
    H6691: 'H66.91',
    'J45.': 'J45.909',
  };
  for (const [q, code] of Object.entries(firstFor)) assert.equal((await codesFor(q))[0], code, q);
}

test('common codes are found by everyday words and by code before any import', async () => {
  await assertEverydayWordsWork();
  const [first] = await search('otitis');
  assert.deepEqual(first, { code: 'H66.90', title: 'Otitis media, unspecified, unspecified ear' });
  assert.deepEqual([await search('zzzz'), await search('%_\\')], [[], []]);
});

test('a running server takes up an import, and drops a common code that it splits', async () => {
  const lines = [
    '\uFEFFH6701   Otitis of\u00A0a rare kind',
    '',
    'L220\tDiaper dermatitis, mild ',
    '',
  ];
  assert.equal(await importText(lines.join('\r\n')), 2);
  assert.deepEqual((await search('otitis')).at(-1), {
    code: 'H67.01',
    title: 'Otitis of a rare kind',
  });
  assert.deepEqual(await codesFor('diaper dermatitis'), ['L22.0']);
});

test('a wrong file is refused by its line, and the earlier import stays', async () => {
  await importText('A000    Cholera');
  await assert.rejects(importText('A001    Typhoid\nA002\n'), /Line 2 .*"A002"/);
  await assert.rejects(importText('00001 A00     0 Cholera'), /Line 1 /);
  await assert.rejects(importText(Buffer.from('A000    Chol\xe9ra', 'latin1')), /Line 1 /);
  await assert.rejects(importText('\n'), /no codes/);
  assert.deepEqual(await codesFor('cholera'), ['A00.0']);
});

test('the index finds what a plain scan finds', async () => {
  const words = fc.array(fc.stringMatching(/^[abc]{1,3}$/), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.array(words), words, fc.boolean(), async (...input) => {
    const [entries, terms, asPrefixes] = input;
    const fits = term => word => (asPrefixes ? word.startsWith(term) : word === term);
    const scanned = entries.filter(entry => terms.every(term => entry.some(fits(term))));
    const find = await indexWords(entries, entry => entry);
    assert.deepEqual(find(terms, { asPrefixes, limit: 5 }), scanned.slice(0, 5));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('each common code and title is in the CMS release', { skip: cms.skip }, async () => {
  const official = parseCodeFile(gunzipSync(await readFile(cms.path)).toString());
  for (const { code, title } of COMMON_DIAGNOSES) assert.equal(title, official.get(code), code);
  assert.equal(new Set(COMMON_DIAGNOSES.map(entry => entry.code)).size, COMMON_DIAGNOSES.length);
});

test('with the whole release, common codes still come first', { skip: cms.skip }, async () => {
  assert.equal(await importDiagnoses(DATA_DIR, cms.path), 74_719);
  await assertEverydayWordsWork();
  assert.equal((await codesFor('kawasaki'))[0], 'M30.3');
  assert.equal((await codesFor('mumps'))[0], 'B26.9');
  assert.doesNotMatch(JSON.stringify(await search('contusion')), /sequela/);
  assert.equal((await codesFor('qa00101'))[0], 'QA0.0101');
  assert.equal((await codesFor('a')).length, 20);
});
