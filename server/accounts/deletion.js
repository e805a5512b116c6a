import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { lockAccessChanges } from '../access/gate.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { Refusal, signedOut } from '../http/refusal.js';
import { closeAccount } from '../users/close-account.js';
import { findUser } from '../users/users.js';
import { leaveChildren } from './leave-children.js';
import { checkCurrentPassword, hasJustSignedIn, withOwnCode } from './ownership.js';
import { lockOwnAccount } from './sessions.js';

async function checkNoPatientIsLeftWaiting(trx, doctor) {
  if (await hasUpcomingAppointment(trx, 'a.doctorId', doctor.id)) {
    const message = msg(
      'You have upcoming visits. Ask the front desk to move or cancel them first.',
    );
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
    throw new Refusal(
      'forbidden',
      msg('You are the only admin. Make someone else an admin first.'),
    );
  }
}

async function removeAccount(trx, actor) {
  if (actor.role === 'guardian') await lockAccessChanges(trx);
  if (actor.role === 'admin') await checkAnAdminRemains(trx);
  const before = await lockOwnAccount(trx, actor);
  if (actor.role === 'doctor') await checkNoPatientIsLeftWaiting(trx, actor);
  if (actor.role === 'guardian') await leaveChildren(trx, before);
  await closeAccount(trx, before);
  await audit(trx, actor, 'account.deleted', { subjectId: actor.id });
  await trx.publish('account.deleted', { before, language: actor.language });
}

// It takes the password, a code mailed to the account's address, or a sign-in of the last ten minutes.
export async function deleteAccount(context, actor, { currentPassword, code }) {
  const remove = trx => removeAccount(trx, actor);
  const user = await findUser(context.db, actor.id);
  if (!user) throw signedOut();
  if (code) return withOwnCode(context, user, code, remove);
  const hasTypedPassword = currentPassword && user.passwordHash;
  if (hasTypedPassword || !(await hasJustSignedIn(context.db, actor))) {
    await checkCurrentPassword(context, user, currentPassword);
  }
  await context.transaction(remove);
}
