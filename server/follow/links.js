// Links that let someone without an account follow a family's wait. Only their hashes are stored.
import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { isOver, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { addDays, earliestToday } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { isInClinic } from '../../rules/visit-type.js';
import { audit } from '../access/audit.js';
import { requireTrip } from '../appointments/trips.js';
import { appointmentView, requireAppointment, selectAppointments } from '../appointments/view.js';
import { Refusal } from '../http/refusal.js';

const hashOf = token => createHash('sha256').update(token).digest('base64url');

const hasEnded = row => !isInClinic(row.type) || isOver(appointmentView(row), Date.now());

const auditEach = (trx, actor, action, rows) =>
  Promise.all(rows.map(({ id, childId }) => audit(trx, actor, action, { childId, subjectId: id })));

// Gives the new link's `token`, and the rows of its visits.
export async function addLink(trx, actor, appointmentId, alongWith) {
  const rows = await requireTrip(trx, actor, appointmentId, alongWith);
  if (hasEnded(rows[0]) || !rows.some(({ status }) => OPEN_STATUSES.includes(status))) {
    throw new Refusal(
      'wrong_status',
      msg('You can share the wait only for a visit at the clinic that is not over yet.'),
    );
  }
  const token = randomBytes(24).toString('base64url');
  const link = { tokenHash: hashOf(token), madeBy: actor.id };
  await trx
    .insertInto('followLinks')
    .values(rows.map(({ id, date }) => ({ ...link, appointmentId: id, date })))
    .execute();
  await auditEach(trx, actor, 'follow_link.made', rows);
  return { token, rows };
}

// Ends each whole link that covers this visit: a guardian's own, or all of them for the desk.
export async function endLinks(trx, actor, appointmentId) {
  const appointment = await requireAppointment(trx, actor, appointmentId);
  let hashes = trx
    .selectFrom('followLinks')
    .select('tokenHash')
    .where('appointmentId', '=', appointmentId);
  if (actor.role === 'guardian') hashes = hashes.where('madeBy', '=', actor.id);
  await trx.deleteFrom('followLinks').where('tokenHash', 'in', hashes).execute();
  await auditEach(trx, actor, 'follow_link.ended', [appointment]);
}

const makerStillHasVisit = sql`maker.active and maker.deleted_at is null and case maker.role
  when 'staff' then maker.clinic_id = a.clinic_id
  else exists (select from guardianships where guardian_id = maker.id and child_id = a.child_id) end`;

// The rows of the visits that a token covers now, soonest first, each with the link's `madeBy`.
export async function requireFollowed(db, token) {
  const rows = await selectAppointments(db)
    .innerJoin('followLinks as shared', 'shared.appointmentId', 'a.id')
    .innerJoin('users as maker', 'maker.id', 'shared.madeBy')
    .select('shared.madeBy')
    .where('shared.tokenHash', '=', hashOf(token))
    .whereRef('shared.date', '=', 'a.date')
    .where(makerStillHasVisit)
    .orderBy('a.startsAt')
    .orderBy('a.id')
    .execute();
  const current = rows.filter(row => !hasEnded(row));
  if (current.length === 0) {
    throw new Refusal(
      'unauthorized',
      msg('This link has ended. Ask the person who shared it for a new one.'),
    );
  }
  // The page gives one address, so it leaves out a visit that has since moved to another clinic.
  return current.filter(row => row.clinicId === current[0].clinicId);
}

// A visit that is in the queue at midnight lasts into the next day.
export const forgetOldLinks = ({ db }) =>
  db
    .deleteFrom('followLinks')
    .where('date', '<', addDays(earliestToday(Date.now()), -1))
    .execute();
