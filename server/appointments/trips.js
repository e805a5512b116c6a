// The visits that a family makes together (rules/trips.js), as rows of `selectAppointments`.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { visitsAlongWith } from '../../rules/trips.js';
import { registeredChildIdsOf } from '../access/guardians.js';
import { invalid } from '../http/refusal.js';
import { requireAppointment, selectAppointments } from './view.js';

// A child whom the desk entered may be under the wrong family, until a guardian accepts the child.
export const isAccepted = ({ guardianIds }) => guardianIds.length > 0;

// The guardians who may bring the child. Until an invitation is accepted, that is the contact that
// the desk entered.
export const travelersOf = row => (isAccepted(row) ? row.guardianIds : [row.guardianId]);

export async function visitsOfGuardian(db, guardianId, date) {
  const rows = await selectAppointments(db)
    .where(sql`a.child_id = any(${registeredChildIdsOf(guardianId)})`)
    .where('a.date', '=', date)
    .execute();
  return rows.filter(row => travelersOf(row).includes(guardianId));
}

async function isOneTrip(db, actor, rows) {
  // A visit that was just canceled passes here, so that the action can refuse it with a clear reason.
  const named = rows.map(row => ({ ...row, status: 'booked' }));
  const isNamed = ({ id }) => named.some(row => row.id === id);
  const links = others =>
    visitsAlongWith(named[0], [...named, ...others]).filter(isNamed).length === named.length - 1;
  const guardianIds = travelersOf(rows[0])
    .filter(id => rows.every(row => travelersOf(row).includes(id)))
    .filter(id => actor.role !== 'guardian' || id === actor.id);
  if (guardianIds.length > 0 && links([])) return true;
  // A visit that the user left out may lie between two others, and so make them one trip.
  for (const guardianId of guardianIds) {
    const visits = await visitsOfGuardian(db, guardianId, rows[0].date);
    if (links(visits.filter(visit => !isNamed(visit)))) return true;
  }
  return false;
}

// Gives the row of a visit and then those that a request names `alongWith` it, or refuses.
export async function requireTrip(db, actor, appointmentId, alongWith = []) {
  const first = await requireAppointment(db, actor, appointmentId);
  const otherIds = [...new Set(alongWith)].filter(id => id !== first.id);
  const rows = [
    first,
    ...(await Promise.all(otherIds.map(id => requireAppointment(db, actor, id)))),
  ];
  if (rows.length === 1 || (await isOneTrip(db, actor, rows))) return rows;
  throw invalid({
    alongWith: msg('These visits are not on the same trip. Check their times, and try again.'),
  });
}
