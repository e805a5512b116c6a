import { sql } from 'kysely';
import { APPOINTMENT_TYPES } from '../../rules/schemas/common.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { isAccount, usesApp } from '../access/families.js';
import { clearAuthenticator } from '../accounts/authenticator.js';
import { idOfNewRow } from '../database/ids.js';
import { findUser, insertUser, updateUser } from '../users/users.js';
import { endSessions } from '../users/end-sessions.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { forbidden, invalid, notFound, Refusal } from '../http/refusal.js';
import { childrenOffered } from '../invitations/store.js';

// eslint-disable-next-line catalog/no-loose-text -- stored as if the admin had typed it
const USUAL_SPECIALTY = 'Pediatrics';

async function clinicIdFor(trx, clinicId) {
  const clinics = await trx
    .selectFrom('clinics')
    .select('id')
    .$if(Boolean(clinicId), query => query.where('id', '=', clinicId))
    .limit(2)
    .execute();
  if (clinics.length !== 1) throw invalid({ clinicId: msg('Choose the clinic where they work.') });
  return clinics[0].id;
}

// Each role keeps only the columns that mean something for it.
async function roleColumns(trx, { role, clinicId, specialty, consultTypes }) {
  const isDoctor = role === 'doctor';
  const offered = APPOINTMENT_TYPES.filter(type => consultTypes?.includes(type) ?? true);
  return {
    role,
    clinicId: isDoctor || role === 'staff' ? await clinicIdFor(trx, clinicId) : null,
    specialty: isDoctor ? (specialty ?? USUAL_SPECIALTY) : null,
    consultTypes: isDoctor ? offered : null,
  };
}

export async function insertByAdmin(
  trx,
  actor,
  { id, fullName, email, passwordHash, mustChangePassword, ...fields },
) {
  const user = await insertUser(trx, {
    id,
    ...(await roleColumns(trx, fields)),
    fullName,
    email,
    emailProvenAt: new Date(Date.now()),
    passwordHash,
    mustChangePassword,
  });
  await audit(trx, actor, 'user.added', { subjectId: user.id, detail: { role: user.role } });
  return user;
}

// A repeated `clientId` corrects the account that it added.
export async function addUser(context, actor, { clientId, password, ...fields }) {
  if (fields.role === 'guardian') {
    throw invalid({ role: msg('A family signs up by itself, or the front desk registers it.') });
  }
  const id = idOfNewRow('user', actor, clientId);
  if (await findUser(context.db, id))
    return changeUser(context, actor, id, { ...fields, password });
  const passwordHash = await context.passwords.hash(password);
  return context.transaction(async trx => {
    const user = await insertByAdmin(trx, actor, { ...fields, id, passwordHash });
    await trx.publish('user.added', { user });
    await trx.publish('user.password_set', { user });
    return user;
  });
}

const hasChildren = async (trx, user) =>
  user.role === 'guardian' && (await childrenOffered(trx, { guardianId: user.id })).length > 0;

// An admin acting alone must not be able to take over a family's account, or lock the family out.
async function checkLeavesFamilyAlone(trx, before, { role, email, password, active }) {
  const isMoved = email !== undefined && email !== before.email;
  if (role === 'guardian' && (password || isMoved)) {
    const message = msg(
      "An admin cannot set a family's password or email. A family that is locked out should ask the front desk.",
    );
    throw new Refusal('forbidden', message, {
      fields: { [password ? 'password' : 'email']: message },
    });
  }
  if (active === false && before.active && (await hasChildren(trx, before))) {
    const message = msg(
      "An admin cannot turn off a family's account. The front desk can ask to remove a guardian.",
    );
    throw new Refusal('forbidden', message);
  }
}

// An address that an admin typed counts as confirmed only for staff. When staff become a guardian it
// is unconfirmed again, so their first sign-in by code ends any password that the admin may know.
function signInColumns(actor, before, { role, email, passwordHash }) {
  if (role === 'guardian') {
    const mayKnowPassword = before.role !== role && before.passwordHash;
    return mayKnowPassword ? { emailProvenAt: null, mustChangePassword: false } : {};
  }
  return {
    ...(email && email !== before.email && { email, emailProvenAt: new Date(Date.now()) }),
    ...(passwordHash && { passwordHash, mustChangePassword: before.id !== actor.id }),
  };
}

async function checkMayLeavePost(trx, user) {
  if (await hasChildren(trx, user)) {
    throw invalid({
      role: msg("This is a family's account. Add them with a work email instead."),
    });
  }
  if (user.role !== 'doctor') return;
  if (await hasUpcomingAppointment(trx, 'a.doctorId', user.id)) {
    const message = msg(
      'This doctor has upcoming visits. Have the desk move or cancel them first.',
    );
    throw new Refusal('has_appointments', message);
  }
}

// Both rows are locked, so two admins cannot switch each other off and leave none.
async function lockBoth(trx, actor, userId) {
  const users = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', [actor.id, userId])
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const admin = users.find(user => user.id === actor.id);
  if (admin?.role !== 'admin' || !admin.active) throw forbidden();
  return users.find(user => user.id === userId);
}

export async function changeUser(context, actor, userId, { password, ...fields }) {
  const { passwords } = context;
  const passwordHash = password && (await passwords.hash(password));
  const user = await context.transaction(async trx => {
    const before = await lockBoth(trx, actor, userId);
    if (!before || !usesApp(before)) throw notFound(msg('This account could not be found.'));
    const post = await roleColumns(trx, { ...before, ...fields });
    const changesPost = post.role !== before.role || post.clinicId !== before.clinicId;
    const losesAccess = changesPost || fields.active === false;
    if (losesAccess && userId === actor.id) {
      throw invalid({ role: msg('Another admin must change your role or turn off your account.') });
    }
    if (changesPost) await checkMayLeavePost(trx, before);
    const { fullName, active, email } = fields;
    await checkLeavesFamilyAlone(trx, before, { role: post.role, email, password, active });
    const signIn = signInColumns(actor, before, { role: post.role, email, passwordHash });
    if (post.role === 'guardian') await clearAuthenticator(trx, actor, before);
    const changed = await updateUser(trx, userId, { ...post, fullName, active, ...signIn });
    const isMoved = changed.email !== before.email;
    const detail = {
      role: post.role,
      active,
      passwordReset: Boolean(password),
      email: signIn.email,
    };
    await audit(trx, actor, 'user.changed', { subjectId: userId, detail });
    if (losesAccess || password || isMoved)
      await endSessions(trx, userId, { except: actor.sessionId });
    if (isMoved) await trx.publish('account.address_changed', { before });
    if (password) await trx.publish('user.password_set', { user: changed });
    await trx.publish('user.changed', { before, user: changed });
    return changed;
  });
  if (password && user.email) await passwords.forgetWrongTries(user.email);
  return user;
}

// Admins cannot clear their own here. That takes a code, so that nobody can do it at an open screen.
export const clearColleaguesAuthenticator = (context, actor, userId) =>
  context.transaction(async trx => {
    const user = await lockBoth(trx, actor, userId);
    if (!user || !usesApp(user)) throw notFound(msg('This account could not be found.'));
    if (user.id === actor.id) {
      throw new Refusal('forbidden', msg('Remove your own authenticator app in Settings.'));
    }
    await clearAuthenticator(trx, actor, user);
  });

// Families are not listed: an admin finds one only by its whole address.
export const listUsers = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(eb => (email ? eb('email', '=', email) : eb('role', '<>', sql.lit('guardian'))))
    .where('deletedAt', 'is', null)
    .where(isAccount())
    .orderBy('searchName')
    .execute();
