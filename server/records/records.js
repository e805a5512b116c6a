import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { checkAuthor, checkMayWrite, requireChild } from '../access/access.js';
import { audit, auditChartRead } from '../access/audit.js';
import { checkMayRemoveRecord, checkNotKeptFrom } from '../access/records.js';
import { latestClinicDate } from '../children/children.js';
import { diagnosisColumns } from '../diagnoses/catalogue.js';
import { releaseFile } from '../files/attachments.js';
import { pageOf } from '../http/paging.js';
import { notFound } from '../http/refusal.js';
import { correctRecord, storedRecord, takenVitals, updateRecord } from './correct.js';
import { checkRecordDate } from './dates.js';
import { pagesOf } from './pages.js';
import { earlierVersionsOf, findRecord, recordView, selectChart } from './view.js';

export async function listRecords(db, actor, childId, { kind, cursor, limit }) {
  await requireChild(db, actor, childId, 'records');
  const rows = await selectChart(db, actor, childId)
    .$if(Boolean(kind), query => query.where('kind', '=', kind))
    .$if(Boolean(cursor), query =>
      query.where(sql`(occurred_on, seq) < (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('occurredOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  await auditChartRead(db, actor, childId);
  const page = pageOf(rows, limit, row => [row.occurredOn, row.seq]);
  return { ...page, items: page.items.map(recordView) };
}

export async function readRecord(db, actor, recordId) {
  const record = await findRecord(db, recordId);
  await requireChild(db, actor, record.childId, 'records');
  checkNotKeptFrom(actor, record);
  await auditChartRead(db, actor, record.childId, recordId);
  return recordView(record);
}

export async function listVersions(db, actor, recordId) {
  const record = await readRecord(db, actor, recordId);
  return (await earlierVersionsOf(db, record)).map(recordView);
}

// A code brings its own title, and takes it along when it is cleared. Vitals are replaced whole.
async function columnsOf(context, fields) {
  return {
    ...(fields.diagnosisCode === null && { diagnosisTitle: null }),
    ...fields,
    ...(await diagnosisColumns(context, fields)),
    ...(fields.vitals !== undefined && { vitals: takenVitals(fields.vitals) }),
  };
}

export async function changeRecord(context, actor, recordId, fields) {
  const changes = await columnsOf(context, fields);
  return context.transaction(async trx => {
    const { childId } = await findRecord(trx, recordId);
    const child = await requireChild(trx, actor, childId, 'records', { lock: true });
    const before = await storedRecord(trx, { id: recordId });
    if (!before || before.withdrawnAt) throw notFound(msg('This record could not be found.'));
    checkAuthor(actor, before);
    checkMayWrite(actor, { ...changes, kind: before.kind });
    checkNotKeptFrom(actor, changes);
    // A title that comes without a code must not rename the code that the entry has.
    if (before.diagnosisCode && changes.diagnosisCode === undefined) delete changes.diagnosisTitle;
    if (changes.occurredOn) {
      checkRecordDate(
        { ...before, ...changes },
        child,
        await latestClinicDate(trx, actor.clinicId),
      );
    }
    // Raising `attempt` keeps a late repeat of the first save, which had none, from undoing this edit.
    if (!before.attempt) await updateRecord(trx, before, { attempt: 1 });
    return recordView(await correctRecord(trx, actor, before, changes));
  });
}

// A family's upload is erased. A doctor's entry is hidden, and retained.
export async function removeRecord(context, actor, recordId) {
  await context.transaction(async trx => {
    const record = await findRecord(trx, recordId);
    const child = await requireChild(trx, actor, record.childId, 'records', { lock: true });
    checkMayRemoveRecord(actor, record, child);
    const erases = actor.role === 'guardian';
    const change = erases
      ? trx.deleteFrom('records')
      : trx.updateTable('records').set({ withdrawnAt: new Date(Date.now()) });
    await change
      .where('id', '=', recordId)
      .where('withdrawnAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound(msg('This record could not be found.')));
    if (erases) for (const key of pagesOf(record)) await releaseFile(trx, key);
    const action = erases ? 'record.deleted' : 'record.withdrawn';
    await audit(trx, actor, action, { childId: child.id, subjectId: recordId });
    await trx.publish('record.removed', { actor, record });
  });
}
