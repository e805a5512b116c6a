import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { sql } from 'kysely';
import { pathOfFile } from '../../server/files/disk.js';

// Each query finds rows left by a partly applied change.
const PARTIAL_WRITE_QUERIES = {
  'a visit with no trace in the audit trail': sql`
    select id from appointments except select subject_id from audit_events`,
  'a cancellation with no time': sql`
    select id from appointments where status = 'cancelled' and cancelled_at is null`,
  'a thread with a gap': sql`
    select id from conversations c
    where last_seq <> (select count(*) from messages where conversation_id = c.id)`,
  'a wrong count of stored bytes': sql`
    select uploader_id, sum(size)::bigint from files group by 1
    except select uploader_id, bytes from file_usage`,
};

// Every acknowledged write is stored, and no write is partly stored.
export async function checkLedger({ context: { db, settings } }, ledger) {
  const expected = {
    booked: db.selectFrom('appointments').select('id'),
    cancelled: db.selectFrom('appointments').select('id').where('status', '=', 'cancelled'),
    messages: db.selectFrom('messages').select('id'),
    records: db.selectFrom('records').select('id'),
  };
  for (const [kind, query] of Object.entries(expected)) {
    const stored = new Set((await query.execute()).map(({ id }) => id));
    const lost = ledger[kind].filter(id => !stored.has(id));
    assert.deepEqual(lost, [], `Lost among the ${kind}`);
  }

  const files = await db.selectFrom('files').select(['key', 'size']).execute();
  const keys = new Set(files.map(({ key }) => key));
  for (const { key, size } of files) {
    assert.equal((await stat(pathOfFile(settings.DATA_DIR, key))).size, size);
  }
  for (const { fileKey, bytes } of ledger.files) {
    assert.ok(keys.has(fileKey), 'An upload is lost');
    assert.ok(bytes.equals(await readFile(pathOfFile(settings.DATA_DIR, fileKey))));
  }

  for (const [fault, query] of Object.entries(PARTIAL_WRITE_QUERIES)) {
    assert.deepEqual((await query.execute(db)).rows, [], `Found ${fault}`);
  }
}
