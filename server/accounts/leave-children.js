// What becomes of the children when a guardian deletes their account.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { passGate } from '../access/gate.js';
import { hasStatus } from '../appointments/statuses.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { lockChild } from '../children/children.js';
import { hideChild } from '../children/deletion.js';
import { lockUsers } from '../clinics/doctors.js';
import { Refusal } from '../http/refusal.js';
import { keepInRegister } from '../invitations/guardianships.js';
import { takeGuardianOff } from '../invitations/removal.js';
import { childrenOffered, endInvitations, offersPlaceOf } from '../invitations/store.js';
import { cancelFamilyAppointments } from '../queue/steps.js';

// The doctors stay locked, so that no consult starts after this.
async function checkNoConsultIsRunning(trx, childIds) {
  const upcoming = trx
    .selectFrom('appointments as a')
    .select('a.doctorId')
    .where(sql`a.child_id = any(${childIds})`)
    .where(await upcomingCondition(trx));
  await lockUsers(
    trx,
    (await upcoming.execute()).map(({ doctorId }) => doctorId),
  );
  if (await upcoming.where(hasStatus(['in_consult'])).executeTakeFirst()) {
    const message = msg('A visit is in progress. You can delete your account once it is over.');
    throw new Refusal('has_appointments', message);
  }
}

// A child with another guardian stays with them, and one whom the desk added and this guardian never
// accepted stays in the register. The rest are deleted, and their visits cancelled.
export async function leaveChildren(trx, guardian) {
  const children = await childrenOffered(trx, { guardianId: guardian.id });
  const idsWhere = fits => children.filter(fits).map(child => child.id);
  await checkNoConsultIsRunning(
    trx,
    idsWhere(child => child.guardianIds.length > 0),
  );
  await cancelFamilyAppointments(
    trx,
    guardian,
    idsWhere(child => child.guardianIds.length === 1),
  );
  await endInvitations(trx, offersPlaceOf(guardian.id));
  for (const child of children) {
    await lockChild(trx, child.id);
    const details = { childId: child.id, guardianId: guardian.id };
    const leaving = { kind: 'removal', details, work: takeGuardianOff };
    if (child.guardianIds.length === 0) await keepInRegister(trx, guardian, child.id);
    else if (child.guardianIds.length > 1) await passGate(trx, guardian, leaving);
    // A visit that is booked in this very moment makes it refuse, rather than be left behind.
    else await hideChild(trx, guardian, child);
  }
}
