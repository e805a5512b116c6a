// Who sees and writes the entries of a chart, among those who may open it.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { forbidden, notFound } from '../http/refusal.js';
import { checkAuthor, hasAppointmentWith, requireChild } from './access.js';

const seesKeptEntries = actor => actor.role === 'doctor';

export const isSharedWithFamily = record => !record.keptFromFamily;

// A SQL condition on a query of `records`.
export const isRecordShownTo = actor =>
  seesKeptEntries(actor) ? sql`true` : sql`not records.kept_from_family`;

// For a record, or the holder of a file.
export function checkNotKeptFrom(actor, thing) {
  if (thing?.keptFromFamily && !seesKeptEntries(actor)) throw forbidden();
  return thing;
}

// Its author removes a record. The main guardian also deletes what a former guardian uploaded.
export function checkMayRemoveRecord(actor, record, child) {
  const isLeftBehind =
    record.authorRole === 'guardian' && !child.guardianIds.includes(record.authorId);
  if (!(isLeftBehind && actor.role === 'guardian' && actor.id === child.guardianId))
    checkAuthor(actor, record);
}

// Locks the child. A doctor who saw the child still files the note after the family has deleted
// the profile: it joins what the clinic retains, and is as hidden as the rest. A note begun for
// a profile that has since been merged goes to the one that remains.
export async function requireChartToWriteIn(trx, actor, childId) {
  if (actor.role !== 'doctor') return requireChild(trx, actor, childId, 'records', { lock: true });
  const child = await trx
    .selectFrom('children')
    .selectAll()
    .select(hasAppointmentWith(actor.id).as('hasAppointment'))
    .where('id', '=', childId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (child?.mergedInto) return requireChartToWriteIn(trx, actor, child.mergedInto);
  if (child?.hasAppointment) return child;
  throw !child || child.deletedAt ? notFound(msg('This child could not be found.')) : forbidden();
}
