import { isAdult } from '../../rules/age.js';
import { msg } from '../../rules/text.js';
import { checkMayWrite } from '../access/access.js';
import { audit } from '../access/audit.js';
import { checkNotKeptFrom, requireChartToWriteIn } from '../access/records.js';
import { latestClinicDate } from '../children/children.js';
import { diagnosisColumns } from '../diagnoses/catalogue.js';
import { attachFile } from '../files/attachments.js';
import { invalid, Refusal } from '../http/refusal.js';
import {
  correctRecord,
  fieldsThatDiffer,
  storedRecord,
  takenVitals,
  updateRecord,
  vitalsColumn,
} from './correct.js';
import { checkRecordDate } from './dates.js';
import { pageColumns, pagesOf, savedFilesOf } from './pages.js';
import { findRecord, recordView } from './view.js';

const usedForAnotherChild = () => invalid({ clientId: msg('This id was used for another child.') });

async function checkAppointment(trx, childId, appointmentId) {
  const appointment = await trx
    .selectFrom('appointments')
    .select('id')
    .where(eb => eb.and({ id: appointmentId, childId }))
    .executeTakeFirst();
  if (!appointment) throw invalid({ appointmentId: msg("Choose one of this child's visits.") });
}

// All that the author says, with null for what is left out, so that a correction can clear it.
async function contentOf(context, fields) {
  const { kind, title, body = null, appointmentId = null } = fields;
  const { diagnosisCode = null, diagnosisTitle = null } = {
    ...fields,
    ...(await diagnosisColumns(context, fields)),
  };
  const vitals = takenVitals(fields.vitals);
  return {
    kind,
    title,
    body,
    diagnosisCode,
    diagnosisTitle,
    vitals,
    appointmentId,
    ...pageColumns(pagesOf(fields)),
  };
}

async function insertRecord(trx, actor, row) {
  const { id } = await trx
    .insertInto('records')
    .values({
      ...row,
      vitals: vitalsColumn(row.vitals),
      authorId: actor.id,
      authorRole: actor.role,
      clinicId: actor.clinicId,
      createdAt: new Date(Date.now()),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(usedForAnotherChild);
  await audit(trx, actor, 'record.added', { childId: row.childId, subjectId: id });
  const record = await findRecord(trx, id);
  await trx.publish('record.added', { actor, record });
  return record;
}

async function repeatSave(trx, actor, earlier, content, attempt) {
  if ((attempt ?? 0) < earlier.attempt) return findRecord(trx, earlier.id);
  if (attempt) await updateRecord(trx, earlier, { attempt });
  return correctRecord(trx, actor, earlier, content);
}

// Repeating the save of an entry that has since been withdrawn does not bring it back. If the content
// differs, the old entry gives up its `clientId`, so that a new entry can be saved.
async function releaseClientId(trx, withdrawn, content, attempt) {
  if (attempt < withdrawn.attempt || fieldsThatDiffer(withdrawn, content).length === 0) {
    throw new Refusal('not_found', msg('This entry was saved, and has since been withdrawn.'));
  }
  await updateRecord(trx, withdrawn, { clientId: null });
}

// A file from a message is saved to the chart once, whoever tries again. Leaves the pages that are
// there already out of `content`. If that is all of them, gives the id of their record.
async function dropSavedPages(trx, actor, childId, content) {
  const { kind, fileKey, body, vitals, diagnosisCode, diagnosisTitle } = content;
  if (kind !== 'document' || !fileKey || body || vitals || diagnosisCode || diagnosisTitle) return;
  const saved = await savedFilesOf(trx, actor, childId);
  const recordIdOf = key => saved.find(file => file.fileKey === key)?.recordId;
  const newPages = pagesOf(content).filter(key => !recordIdOf(key));
  if (newPages.length === 0) return recordIdOf(fileKey);
  Object.assign(content, pageColumns(newPages));
}

// One `clientId` makes one record. A repeat with other content is its author's correction after a
// lost reply, and replaces the first.
export async function addRecord(context, actor, childId, { clientId, attempt, ...fields }) {
  checkMayWrite(actor, { ...fields, vitals: takenVitals(fields.vitals) });
  checkNotKeptFrom(actor, fields);
  const content = await contentOf(context, fields);
  const { record, isRepeat = false } = await context.transaction(async trx => {
    const child = await requireChartToWriteIn(trx, actor, childId);
    const earlier = clientId && (await storedRecord(trx, { authorId: actor.id, clientId }));
    if (earlier && earlier.childId !== child.id) throw usedForAnotherChild();
    const today = await latestClinicDate(trx, actor.clinicId);
    const isKeptByDefault = actor.role === 'doctor' && isAdult(child.dateOfBirth, today);
    content.keptFromFamily = fields.keptFromFamily ?? earlier?.keptFromFamily ?? isKeptByDefault;
    const { occurredOn = earlier?.occurredOn } = fields;
    content.occurredOn = occurredOn ?? today;
    if (fields.occurredOn) checkRecordDate(content, child, today);
    if (content.appointmentId) await checkAppointment(trx, child.id, content.appointmentId);
    for (const key of pagesOf(content)) await attachFile(trx, actor, key, { childId });
    if (earlier && !earlier.withdrawnAt) {
      return { record: await repeatSave(trx, actor, earlier, content, attempt), isRepeat: true };
    }
    const savedId = await dropSavedPages(trx, actor, child.id, content);
    if (savedId) return { record: await findRecord(trx, savedId), isRepeat: true };
    if (earlier) await releaseClientId(trx, earlier, content, attempt);
    const row = { ...content, childId: child.id, clientId, attempt };
    return { record: await insertRecord(trx, actor, row) };
  });
  return { record: recordView(record), isRepeat };
}
