import { audit } from '../access/audit.js';
import { cancelFamilyAppointments } from '../appointments/steps.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { childrenOf } from '../children/children.js';
import { hideChild } from '../children/deletion.js';
import { Refusal } from '../http/refusal.js';
import { endSessions, lockOwnAccount } from './sessions.js';
import { updateUser } from '../users/users.js';

async function removeFamily(trx, actor) {
  const childIds = (await childrenOf(trx, actor.id)).map(child => child.id);
  await cancelFamilyAppointments(trx, actor, childIds);
  const children = await trx
    .selectFrom('children')
    .selectAll()
    .where('guardianId', '=', actor.id)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  // A visit that is booked in this very moment makes it refuse, rather than be left behind.
  for (const child of children) await hideChild(trx, actor, child);
}

async function checkNoPatientIsLeftWaiting(trx, doctor) {
  if (await hasUpcomingAppointment(trx, 'a.doctorId', doctor.id)) {
    const message = 'You have upcoming visits. Ask the front desk to move or cancel them first.';
    throw new Refusal('has_appointments', message);
  }
}

async function checkAnAdminRemains(trx) {
  const admins = await trx
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ role: 'admin', active: true }))
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (admins.length < 2) {
    throw new Refusal('forbidden', 'You are the only admin. Make someone else an admin first.');
  }
}

export async function deleteAccount(context, actor) {
  await context.transaction(async trx => {
    if (actor.role === 'admin') await checkAnAdminRemains(trx);
    const before = await lockOwnAccount(trx, actor);
    if (actor.role === 'doctor') await checkNoPatientIsLeftWaiting(trx, actor);
    if (actor.role === 'guardian') await removeFamily(trx, actor);
    await updateUser(trx, actor.id, {
      deletedAt: new Date(Date.now()),
      active: false,
      passwordHash: null,
    });
    await audit(trx, actor, 'account.deleted', { subjectId: actor.id });
    await endSessions(trx, actor.id);
    await trx.publish('account.deleted', { before });
  });
}
