import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { copyFolder } from './copy-folder.js';
import { openEmbedded } from './open.js';

const log = { warn() {}, error() {} };

const TRANSFER = `
  with taken as (update shelves set boxes = boxes - 1 where id % 500 = $1 returning id)
  insert into moved select id, repeat(md5(random()::text), 20) from taken`;
const TOTALS = `
  select (select sum(boxes) from shelves) + (select count(*) from moved) as boxes,
    (select count(*) from moved) as moved`;

test('a copy taken during writes holds one moment, no earlier than its start', async t => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'copy-'));
  t.after(() => fs.rmSync(root, { recursive: true }));
  const [folder, copy] = [path.join(root, 'live'), path.join(root, 'copy')];
  const live = await openEmbedded({ folder, log });
  await live.query(`
    create table shelves as select id, 100 as boxes from generate_series(1, 20000) id;
    create table moved (shelf int, note text);
    create index on moved (note)`);

  let moved = 0;
  let copying = true;
  const writer = (async () => {
    for (let turn = 0; copying; turn += 1) {
      const { rowCount } = await live.query(TRANSFER, [turn % 500]);
      moved += rowCount;
      if (turn % 20 === 0) await live.query('vacuum shelves');
    }
  })();

  try {
    for (let round = 0; round < 3; round += 1) {
      const movedBefore = moved;
      await copyFolder(folder, copy);
      const copied = await openEmbedded({ folder: copy, log });
      const [totals] = (await copied.query(TOTALS).finally(copied.end)).rows;
      assert.equal(totals.boxes, 2_000_000);
      assert.ok(totals.moved >= movedBefore);
    }
  } finally {
    copying = false;
    await writer;
    await live.end();
  }
  assert.ok(moved > 0);
});
