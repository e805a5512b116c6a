import { isDeepStrictEqual } from 'node:util';
import { audit } from '../access/audit.js';
import { releaseFile } from '../files/attachments.js';
import { findRecord } from './view.js';

export const fieldsThatDiffer = (row, fields) =>
  Object.keys(fields).filter(name => !isDeepStrictEqual(fields[name], row[name]));

export const storedRecord = (trx, columns) =>
  trx
    .selectFrom('records')
    .selectAll()
    .where(eb => eb.and(columns))
    .executeTakeFirst();

export const updateRecord = (trx, { id }, columns) =>
  trx.updateTable('records').set(columns).where('id', '=', id).execute();

export const vitalsColumn = vitals => vitals && JSON.stringify(vitals);

// The family may have read what a doctor first wrote, so that is retained as a withdrawn entry.
function retainEarlierVersion(trx, { id, seq, clientId, attempt, vitals, ...version }) {
  const copy = { ...version, vitals: vitalsColumn(vitals), withdrawnAt: new Date(Date.now()) };
  return trx.insertInto('records').values(copy).execute();
}

// Changes the stored row `before` to `fields`. The caller holds the child's lock.
export async function correctRecord(trx, actor, before, fields) {
  const changed = fieldsThatDiffer(before, fields);
  if (changed.length === 0) return findRecord(trx, before.id);
  if (before.authorRole === 'doctor') await retainEarlierVersion(trx, before);
  await updateRecord(trx, before, { ...fields, vitals: vitalsColumn(fields.vitals) });
  if (before.fileKey && changed.includes('fileKey')) await releaseFile(trx, before.fileKey);
  const subject = { childId: before.childId, subjectId: before.id };
  await audit(trx, actor, 'record.corrected', { ...subject, detail: { fields: changed } });
  const record = await findRecord(trx, before.id);
  await trx.publish('record.corrected', { actor, record, before });
  return record;
}
