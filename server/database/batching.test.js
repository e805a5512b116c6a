import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { newStorage } from '../testing/storage.js';
import { batchedInsert, createGroupCommit } from './batching.js';
import { DatabaseDown } from './connection.js';
import { openDatabase } from './open.js';
import { precompiled } from './precompiled.js';
import { createTransactions } from './transaction.js';

const storage = await newStorage();
const { db } = await openDatabase(storage.variables, createLog('silent'));
after(() => db.destroy().then(storage.remove));
await sql`create table notes (note_text text check (note_text <> 'bad'), batch bigint)`.execute(db);

const insertNote = batchedInsert('notes');

const groupCommit = createGroupCommit(createTransactions(db));
const committed = [];

const writeNote = noteText =>
  groupCommit(async trx => {
    const { rows } = await sql`select txid_current() as batch`.execute(trx);
    trx.afterCommit(() => committed.push(noteText));
    await insertNote(trx, { noteText, ...rows[0] });
    if (noteText === 'refused') throw new RangeError('No.');
    return noteText.length;
  });

const takeNotes = async () => (await sql`delete from notes returning *`.execute(db)).rows;

test('writes of one moment share a transaction, and each gets its own result', async () => {
  const texts = ['a', `"O'Hara" \\ {1,2}`, '小明 🙂'];
  const results = await Promise.all(texts.map(writeNote));
  assert.deepEqual(
    results,
    texts.map(text => text.length),
  );
  const notes = await takeNotes();
  assert.deepEqual(
    notes.map(note => note.noteText),
    texts,
  );
  assert.equal(new Set(notes.map(note => note.batch)).size, 1);
});

test('a write that the database refuses fails alone, and the others are stored once', async () => {
  committed.length = 0;
  const outcomes = await Promise.allSettled(['a', 'bad', 'c'].map(writeNote));
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.code),
    [1, '23514', 1],
  );
  assert.deepEqual((await takeNotes()).map(note => note.noteText).sort(), ['a', 'c']);
  assert.deepEqual(committed, ['a', 'c']);
});

test('work that is refused after it wrote stores nothing, and the rest share a transaction', async () => {
  committed.length = 0;
  const outcomes = await Promise.allSettled(['a', 'refused', 'c'].map(writeNote));
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.message),
    [1, 'No.', 1],
  );
  const notes = await takeNotes();
  assert.deepEqual(
    [notes.map(note => note.noteText), committed],
    [
      ['a', 'c'],
      ['a', 'c'],
    ],
  );
  assert.equal(new Set(notes.map(note => note.batch)).size, 1);
});

test('rows with different fields each keep their own', async () => {
  await Promise.all(
    [{ noteText: 'a' }, { noteText: 'b', batch: 7 }].map(row => insertNote(db, row)),
  );
  assert.deepEqual(await takeNotes(), [
    { noteText: 'a', batch: null },
    { noteText: 'b', batch: 7 },
  ]);
});

test('a group that met an outage is not run again, since it may have committed', async () => {
  let runs = 0;
  const write = () =>
    groupCommit(() => {
      runs++;
      throw new DatabaseDown('lost');
    });
  await Promise.all([write(), write()].map(written => assert.rejects(written, DatabaseDown)));
  assert.equal(runs, 2);
});

test('a precompiled statement that reads the clock fails', async () => {
  const frozen = precompiled(() => sql`select ${Date.now()}::bigint`);
  await assert.rejects(frozen(db), /take the time as an argument/);
  assert.ok(Date.now() > 0);
});
