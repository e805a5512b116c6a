import { sql } from 'kysely';
import { checkAuthor, checkMayWrite, requireChild } from '../access/access.js';
import { audit, auditChartRead } from '../access/audit.js';
import { diagnosisColumns } from '../diagnoses/catalogue.js';
import { attachFile, releaseFile } from '../files/attachments.js';
import { pageOf } from '../http/paging.js';
import { invalid, notFound } from '../http/refusal.js';
import { recordView, selectRecords } from './view.js';

export async function listRecords(db, actor, childId, { kind, cursor, limit }) {
  await requireChild(db, actor, childId, 'records');
  const rows = await selectRecords(db)
    .where('childId', '=', childId)
    .$if(Boolean(kind), query => query.where('kind', '=', kind))
    .$if(Boolean(cursor), query =>
      query.where(sql`(records.created_at, seq) < (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('records.createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  await auditChartRead(db, actor, childId);
  const page = pageOf(rows, limit, row => [row.createdAt, row.seq]);
  return { ...page, items: page.items.map(recordView) };
}

async function findRecord(db, recordId) {
  const record = await selectRecords(db).where('records.id', '=', recordId).executeTakeFirst();
  if (!record) throw notFound('record');
  return record;
}

export async function readRecord(db, actor, recordId) {
  const record = await findRecord(db, recordId);
  await requireChild(db, actor, record.childId, 'records');
  await auditChartRead(db, actor, record.childId, recordId);
  return recordView(record);
}

async function checkAppointment(trx, childId, appointmentId) {
  const appointment = await trx
    .selectFrom('appointments')
    .select('id')
    .where(eb => eb.and({ id: appointmentId, childId }))
    .executeTakeFirst();
  if (!appointment) throw invalid({ appointmentId: "Choose one of this child's visits." });
}

async function earlierRecord(trx, { authorId, clientId, childId }) {
  const earlier = await trx
    .selectFrom('records')
    .select(['id', 'childId'])
    .where(eb => eb.and({ authorId, clientId }))
    .executeTakeFirstOrThrow();
  if (earlier.childId !== childId)
    throw invalid({ clientId: 'This id was used for another child.' });
  return findRecord(trx, earlier.id);
}

function vitalsColumn(vitals) {
  const taken = Object.entries(vitals ?? {}).filter(([, value]) => value != null);
  return taken.length > 0 ? JSON.stringify(Object.fromEntries(taken)) : null;
}

// A repeated `clientId` gives the record that it made the first time.
export async function addRecord(context, actor, childId, fields) {
  const vitals = vitalsColumn(fields.vitals);
  checkMayWrite(actor, { ...fields, vitals });
  const row = {
    ...fields,
    ...(await diagnosisColumns(context, fields)),
    vitals,
    childId,
    authorId: actor.id,
    authorRole: actor.role,
    createdAt: new Date(Date.now()),
  };
  const { record, isRepeat = false } = await context.transaction(async trx => {
    await requireChild(trx, actor, childId, 'records', { lock: true });
    if (row.appointmentId) await checkAppointment(trx, childId, row.appointmentId);
    if (row.fileKey) await attachFile(trx, actor, row.fileKey);
    const added = await trx
      .insertInto('records')
      .values(row)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return { record: await earlierRecord(trx, row), isRepeat: true };
    await audit(trx, actor, 'record.added', { childId, subjectId: added.id });
    const record = await findRecord(trx, added.id);
    await trx.publish('record.added', { actor, record });
    return { record };
  });
  return { record: recordView(record), isRepeat };
}

// A family's upload is erased. A doctor's entry is hidden, and retained.
export async function removeRecord(context, actor, recordId) {
  await context.transaction(async trx => {
    const record = await findRecord(trx, recordId);
    const child = await requireChild(trx, actor, record.childId, 'records', { lock: true });
    checkAuthor(actor, record);
    const erases = actor.role === 'guardian';
    const change = erases
      ? trx.deleteFrom('records')
      : trx.updateTable('records').set({ withdrawnAt: new Date(Date.now()) });
    await change
      .where('id', '=', recordId)
      .where('withdrawnAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('record'));
    if (erases && record.fileKey) await releaseFile(trx, record.fileKey);
    const action = erases ? 'record.deleted' : 'record.withdrawn';
    await audit(trx, actor, action, { childId: child.id, subjectId: recordId });
    await trx.publish('record.removed', { actor, record });
  });
}
