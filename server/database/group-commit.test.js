import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { newStorage } from '../testing/storage.js';
import { batchedInsert } from './batched.js';
import { DatabaseDown } from './connection.js';
import { groupCommit, awaitAll } from './group-commit.js';
import { openDatabase } from './open.js';

const storage = await newStorage();
const { db } = await openDatabase(storage.variables, createLog('silent'));
after(() => db.destroy().then(storage.remove));
await sql`create table notes (note_text text check (note_text <> 'bad'), batch bigint)`.execute(db);

const insertNote = batchedInsert('notes');

async function writeNotes(trx, texts) {
  const { rows } = await sql`select txid_current() as batch`.execute(trx);
  await awaitAll(texts.map(noteText => insertNote(trx, { noteText, ...rows[0] })));
  return texts.map(text => text.length);
}

const takeNotes = async () => (await sql`delete from notes returning *`.execute(db)).rows;

test('writes of one moment share a transaction, and each gets its own result', async () => {
  const texts = ['a', `"O'Hara" \\ {1,2}`, '小明 🙂'];
  const results = await Promise.all(texts.map(groupCommit(db, writeNotes)));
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
  const outcomes = await Promise.allSettled(['a', 'bad', 'c'].map(groupCommit(db, writeNotes)));
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.code),
    [1, '23514', 1],
  );
  assert.deepEqual((await takeNotes()).map(note => note.noteText).sort(), ['a', 'c']);
});

test('a group that met an outage is not run again, since it may have committed', async () => {
  let runs = 0;
  const write = groupCommit(db, () => {
    runs++;
    throw new DatabaseDown('lost');
  });
  await Promise.all(['a', 'b'].map(text => assert.rejects(write(text), DatabaseDown)));
  assert.equal(runs, 1);
});
