import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { newStorage } from '../testing/storage.js';
import { DEFERRED } from './connection.js';
import { openDatabase } from './open.js';

const storage = await newStorage();
const { db } = await openDatabase(storage.variables, createLog('silent'));
after(() => db.destroy().then(storage.remove));
await sql`create table notes (text text check (text <> 'bad'))`.execute(db);

const write = (on, text) => sql`insert into notes values (${text})`.execute(on);
const writeLater = (on, text) =>
  sql`insert into notes values (${text}) ${sql.raw(DEFERRED)}`.execute(on);
const takeNotes = async on =>
  (await sql`delete from notes returning text`.execute(on)).rows.map(({ text }) => text);
const inTransaction = work => db.transaction().execute(work);

test('a deferred statement runs before the next one, or before the commit', async () => {
  await inTransaction(async trx => {
    await writeLater(trx, 'first');
    assert.deepEqual(await takeNotes(trx), ['first']);
    await writeLater(trx, 'last');
  });
  assert.deepEqual(await takeNotes(db), ['last']);
});

test('outside a transaction nothing is deferred', async () => {
  await inTransaction(async () => {});
  await writeLater(db, 'alone');
  await assert.rejects(writeLater(db, 'bad'), { code: '23514' });
  assert.deepEqual(await takeNotes(db), ['alone']);
});

for (const [next, goOn] of [
  ['statement', trx => write(trx, 'after')],
  ['commit', async () => {}],
]) {
  test(`a deferred statement that fails undoes everything, at the next ${next}`, async () => {
    const work = async trx => {
      await write(trx, 'before');
      await writeLater(trx, 'bad');
      await writeLater(trx, 'good');
      await goOn(trx);
    };
    await assert.rejects(inTransaction(work), { code: '23514' });
    assert.deepEqual(await takeNotes(db), []);
  });
}

test('a value that cannot be sent fails at once, so the rest is not committed', async () => {
  const work = async trx => {
    await write(trx, 'before');
    await writeLater(trx, { count: 1n });
  };
  await assert.rejects(inTransaction(work), TypeError);
  assert.deepEqual(await takeNotes(db), []);
});

test('work that throws keeps its own error, and stores nothing that it deferred', async () => {
  const work = async trx => {
    await writeLater(trx, 'good');
    await writeLater(trx, 'bad');
    throw new RangeError('No.');
  };
  await assert.rejects(inTransaction(work), RangeError);
  assert.deepEqual(await takeNotes(db), []);
});
