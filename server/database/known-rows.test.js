import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createLog } from '../log.js';
import { newStorage } from '../testing/storage.js';
import { digestsOf, unknownRows, withKnownRows } from './known-rows.js';
import { openDatabase } from './open.js';

const storage = await newStorage();
const { db } = await openDatabase(storage.variables, createLog('silent'));
after(() => db.destroy().then(storage.remove));

async function read(known, texts) {
  const query = sql`(
    select * from unnest(${texts}::text[]) with ordinality listed (text, id) order by id desc)`;
  const { rows } = await sql`select ${unknownRows(query, digestsOf(known))} as sent`.execute(db);
  const [{ sent }] = rows;
  return { known: withKnownRows(known, sent), sentCount: sent.filter(([, row]) => row).length };
}

test('each read gives the rows as they are now, and only those that changed are sent', () => {
  const texts = fc.array(fc.constantFrom('a', 'b', '', `"O'Hara" \\ 小明 🙂`), { maxLength: 6 });
  const holds = async versions => {
    let known;
    let before = [];
    for (const version of versions) {
      const found = await read(known, version);
      const rows = version.map((text, index) => ({ text, id: index + 1 }));
      assert.deepEqual([...found.known.values()], rows.toReversed());
      assert.equal(found.sentCount, version.filter((text, at) => text !== before[at]).length);
      [known, before] = [found.known, version];
    }
  };
  return fc.assert(fc.asyncProperty(fc.array(texts, { maxLength: 5 }), holds), {
    seed: 1,
    numRuns: 40,
  });
});
