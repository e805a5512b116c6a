import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { newStorage } from '../testing/storage.js';
import { openDatabase } from './open.js';

const storage = await newStorage();
const { db } = await openDatabase(storage.variables, createLog('silent'));
after(() => db.destroy().then(storage.remove));
await sql`create table notes (text text check (text <> 'bad'))`.execute(db);

const write = (on, text) => sql`insert into notes values (${text})`.execute(on);
const takeNotes = async on =>
  (await sql`delete from notes returning text`.execute(on)).rows.map(({ text }) => text);
const inTransaction = work => db.transaction().execute(work);

test('a value that cannot be sent fails at once, so the rest is not committed', async () => {
  const work = async trx => {
    await write(trx, 'before');
    await write(trx, { count: 1n });
  };
  await assert.rejects(inTransaction(work), TypeError);
  assert.deepEqual(await takeNotes(db), []);
});

test('statements that are still on their way when a transaction fails store nothing', async () => {
  let writes;
  const work = trx => {
    writes = ['bad', 'a', 'b', 'c', 'd'].map(text => write(trx, text));
    return Promise.all(writes);
  };
  await assert.rejects(inTransaction(work), { code: '23514' });
  await Promise.allSettled(writes);
  assert.deepEqual(await takeNotes(db), []);
});
