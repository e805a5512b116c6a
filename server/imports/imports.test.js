import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { MAX_FILE_BYTES } from '../../rules/files.js';
import { assertRefused } from '../testing/client.js';
import { formWith } from '../testing/files.js';
import { startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { sample } from '../testing/samples.js';
import { csvOf, HEADINGS, xlsxOf } from '../testing/spreadsheets.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});
const desk = await practice.addDesk();
const { db, settings } = practice.context;

const send = (bytes, query = '') => desk.post(`/imports/families?${query}`, formWith(bytes));
const importRows = async (rows, query) => (await send(csvOf([HEADINGS, ...rows]), query)).body;
const countsOf = ({ families, children, unchanged }) => [families, children, unchanged];
const search = async q => (await desk.ok.get(`/guardians?q=${encodeURIComponent(q)}`)).items;
const childNamed = fullName =>
  db.selectFrom('children').selectAll().where('fullName', '=', fullName).executeTakeFirst();

const shared = sample('import/families.csv');

test('the sample is previewed, imported, and then already there', shared, async () => {
  const bytes = await readFile(shared.path);
  const preview = (await send(bytes, 'dryRun=true')).body;
  assert.deepEqual([...countsOf(preview), preview.rejected], [4, 5, 0, []]);
  assert.deepEqual(await search('rosa'), []);
  assert.deepEqual((await send(bytes)).body, preview);
  assert.deepEqual(countsOf((await send(bytes)).body), [0, 0, 5]);

  const allergiesOf = async name => {
    const { allergies, noKnownAllergies } = await childNamed(name);
    return [allergies, noKnownAllergies];
  };
  assert.deepEqual(await allergiesOf('Inés Núñez'), [['Penicillin', 'Peanuts'], false]);
  assert.deepEqual(await allergiesOf('Tomás Núñez'), [[], false]);
  assert.deepEqual(await allergiesOf("Finn O'Keeffe"), [[], true]);
  assert.deepEqual(await readdir(path.join(settings.DATA_DIR, 'incoming')), []);
});

test('an imported family has no access and no mail until it is invited', async () => {
  const email = 'ida@example.org';
  await send(await xlsxOf([HEADINGS, ['Ida Berg', email, '', 'Nils Berg', '2020-01-31', 'M']]));
  const owner = await practice.addGuardian({ email, emailProvenAt: new Date(Date.now()) });
  assert.deepEqual((await owner.ok.get('/invitations')).items, []);
  assert.deepEqual((await owner.ok.get('/children')).items, []);
  assert.deepEqual(await db.selectFrom('mails').selectAll().execute(), []);

  await desk.ok.post('/imports/invitations');
  const [code] = /\w{4}-\w{4}-\w{4}/.exec((await mailbox.next(email)).text);
  const answers = { code, childName: 'nils', childDateOfBirth: '2020-01-31' };
  const { items } = await owner.ok.post('/invitations/accept', answers);
  assert.equal(items[0].fullName, 'Nils Berg');
});

test('families with no address are invited on paper, each once', async () => {
  await importRows([['Oda Vik', '', '2125550170', 'Tor Vik', '2020-01-31', 'M']]);
  const request = { clientId: randomUUID() };
  const lost = await desk.ok.post('/imports/invitations/printed', request);
  const { items } = await desk.ok.post('/imports/invitations/printed', request);
  const familiesOn = slips => slips.map(({ code, ...slip }) => slip);
  assert.deepEqual(familiesOn(items), familiesOn(lost.items));
  assert.deepEqual((await desk.ok.post('/imports/invitations/printed')).items, []);
  const { code } = items.find(({ fullName }) => fullName === 'Oda Vik');
  const parent = await practice.addGuardian();
  const answers = { code, childName: 'Tor', childDateOfBirth: '2020-01-31' };
  assert.equal((await parent.ok.post('/invitations/accept', answers)).items.length, 1);
});

test('a run after corrections adds only what is new, to the same family', async () => {
  const row = name => ['Eva Stone', '', '2125550171', name, '2019-05-06', 'F'];
  await importRows([row('Jeen Stone'), row('Mistake Stone')]);
  await desk.ok.patch(`/children/${(await childNamed('Jeen Stone')).id}`, { fullName: 'Jean' });
  await desk.ok.delete(`/children/${(await childNamed('Mistake Stone')).id}`);
  const again = await importRows([row('Jeen Stone'), row('Mistake Stone'), row('Kit Stone')]);
  assert.deepEqual(countsOf(again), [0, 1, 2]);
  const [family, ...others] = await search('eva stone');
  assert.deepEqual([family.children.map(c => c.fullName), others], [['Jean', 'Kit Stone'], []]);
});

test('a family on the app is left as it is, and gets a new child only by invitation', async () => {
  const family = await practice.addFamily({ child: { allergies: ['Egg'] } });
  const report = await importRows([
    ['Rivera, Pat', family.email, '', 'Rivera, Mia', '2020-04-05', 'F', 'None'],
    ['Rivera, Pat', family.email, '', 'Ben Rivera', '2022-04-05', 'M', ''],
    ['Lee Other', '', '2125550172', 'Mia Rivera', '2020-04-05', 'F', ''],
  ]);
  assert.deepEqual(countsOf(report), [1, 2, 1]);
  assert.match(report.warnings.find(({ row }) => row === 3).message, /already uses the app/);
  assert.match(report.warnings.find(({ row }) => row === 4).message, /Possible duplicates/);
  const { items } = await family.ok.get('/children');
  assert.deepEqual(
    items.map(({ fullName, allergies }) => [fullName, allergies]),
    [['Mia Rivera', ['Egg']]],
  );
  const { children } = await desk.ok.get(`/guardians/${family.id}`);
  assert.equal(children.find(child => child.awaitsInvitation).fullName, 'Ben Rivera');
});

test("a stranger's sign-up with a parent's name and address gets no child", async () => {
  const stranger = await practice.addGuardian({ fullName: 'Noa Wolf' });
  await importRows([['Noa Wolf', stranger.email, '', 'Ari Wolf', '2020-01-31', 'M']]);
  assert.notEqual((await childNamed('Ari Wolf')).guardianId, stranger.id);
});

test('two runs at once add each family once, and report their progress', async () => {
  const rows = Array.from({ length: 250 }, (_, n) => [
    `Parent ${n}`,
    `parent${n}@example.org`,
    '',
    `Kid ${n}`,
    '2020-01-31',
    'F',
  ]);
  const socket = await desk.connect();
  const [one, other] = await Promise.all([importRows(rows), importRows(rows)]);
  assert.deepEqual([one.families + other.families, one.unchanged + other.unchanged], [250, 250]);
  await socket.next('import.progress', ({ done, total }) => done === 1 && total === 3);
  socket.close();
});

test('the order of dates and the columns can be given', async () => {
  const bytes = csvOf([
    ['A', 'B', 'Note', 'C', 'D'],
    ['Gus Hart', 'Ivy Hart', '=1+1', '03/04/2020', 'F'],
  ]);
  const { items } = await desk.ok.post('/imports/families/columns', formWith(bytes));
  assert.deepEqual(items[1], { heading: 'B', example: 'Ivy Hart', field: null });
  assert.ok(assertRefused(await send(bytes), 400, 'invalid').fields.columns);
  const columns = 'columns=guardianName,childName,,dateOfBirth,sex';
  assert.ok(assertRefused(await send(bytes, columns), 400, 'invalid').fields.dateOrder);
  await send(bytes, `${columns}&dateOrder=dmy`);
  assert.equal((await childNamed('Ivy Hart')).dateOfBirth, '2020-04-03');
});

test('a file past the limit of bytes is refused', async () => {
  assertRefused(await send(Buffer.alloc(MAX_FILE_BYTES + 1, 'a')), 413, 'too_large');
});

test('a small workbook with a cell in the far corner costs that one row, and the next is read', async () => {
  const parts = unzipSync(await xlsxOf([HEADINGS]));
  const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']).replace('</sheetData>', corner);
  const bytes = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) });
  const { rejected } = (await send(bytes)).body;
  assert.deepEqual(rejected, [{ row: 1048576, message: "The child's name is missing." }]);
  const next = await importRows([['Al Dahl', '', '', 'Bo Dahl', '2020-01-31', 'M']]);
  assert.equal(next.children, 1);
});

test('refused rows come back as a file with no formula, which can be mended', async () => {
  const { rejectedCsv } = await importRows([
    ['Ola Rud', '', '+1 212 555 0190', 'Siv Rud', 'soon', '=1+1\n2', ' @Egg'],
  ]);
  const [, cells] = Papa.parse(rejectedCsv).data;
  assert.deepEqual(cells.slice(3), ["'+1 212 555 0190", 'Siv Rud', 'soon', "'=1+1\n2", "' @Egg"]);
  const { examples } = (await send(Buffer.from(rejectedCsv.replace(',"soon"', ',2020-01-31'))))
    .body;
  assert.deepEqual(examples.added[0].guardians[0].phones, ['+12125550190']);
});

const manyRows = (length, name) =>
  Array.from({ length }, (_, n) => [`${name} ${n}`, '', '', `${name} Jr ${n}`, '2020-01-31', 'F']);

test('an import that is cut off says how many rows are in, and goes on', async () => {
  await sql`create function fill_disk() returns trigger language plpgsql as
    $$ begin raise exception 'full' using errcode = '53100'; end $$`.execute(db);
  await sql`create trigger full_disk before insert on children for each row
    when (new.full_name = 'Cut Jr 120') execute function fill_disk()`.execute(db);
  const { error } = await importRows(manyRows(150, 'Cut'));
  assert.match(error.message, /100 of 150 rows in.*out of space/);
  await sql`drop function fill_disk cascade`.execute(db);
  assert.deepEqual(countsOf(await importRows(manyRows(150, 'Cut'))), [50, 50, 100]);
});

test('the preview reaches every row', async () => {
  const first = await importRows(manyRows(510, 'Long'), 'dryRun=true');
  const rest = await importRows(manyRows(510, 'Long'), `dryRun=true&fromRow=${first.nextRow}`);
  assert.deepEqual(
    [first.examples.added.length, rest.examples.added.length, rest.nextRow],
    [500, 10, null],
  );
});
