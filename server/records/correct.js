import { isDeepStrictEqual } from 'node:util';
import { audit } from '../access/audit.js';
import { releaseFile } from '../files/attachments.js';
import { pagesOf } from './pages.js';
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

export function takenVitals(vitals) {
  const taken = Object.entries(vitals ?? {}).filter(([, value]) => value != null);
  return taken.length > 0 ? Object.fromEntries(taken) : null;
}

export const vitalsColumn = vitals => vitals && JSON.stringify(vitals);

// The family may have read what a doctor first wrote, so that is retained as a withdrawn entry.
function retainEarlierVersion(trx, { id, seq, clientId, attempt, vitals, ...version }) {
  const copy = {
    ...version,
    versionOf: id,
    vitals: vitalsColumn(vitals),
    withdrawnAt: new Date(Date.now()),
  };
  return trx.insertInto('records').values(copy).execute();
}

// Who sees an entry, and which visit it is filed under, are not part of what it says.
const isAmendment = changed =>
  changed.some(name => !['keptFromFamily', 'appointmentId'].includes(name));

// Changes the stored row `before` to `fields`. The caller holds the child's lock.
export async function correctRecord(trx, actor, before, fields) {
  const changed = fieldsThatDiffer(before, fields);
  if (changed.length === 0) return findRecord(trx, before.id);
  const isDoctors = before.authorRole === 'doctor';
  if (isDoctors) await retainEarlierVersion(trx, before);
  await updateRecord(trx, before, {
    ...fields,
    vitals: vitalsColumn(fields.vitals),
    ...(isDoctors && isAmendment(changed) && { amendedAt: new Date(Date.now()) }),
  });
  const pages = pagesOf({ ...before, ...fields });
  for (const key of pagesOf(before)) if (!pages.includes(key)) await releaseFile(trx, key);
  const subject = { childId: before.childId, subjectId: before.id };
  await audit(trx, actor, 'record.corrected', { ...subject, detail: { fields: changed } });
  const record = await findRecord(trx, before.id);
  await trx.publish('record.corrected', { actor, record, before });
  return record;
}
