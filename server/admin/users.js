import { sql } from 'kysely';
import { APPOINTMENT_TYPES } from '../../rules/schemas/common.js';
import { audit } from '../access/audit.js';
import { idOfNewRow } from '../database/ids.js';
import { findUser, insertUser, updateUser } from '../users/users.js';
import { endSessions } from '../accounts/sessions.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { childrenOf } from '../children/children.js';
import { forbidden, invalid, notFound, Refusal } from '../http/refusal.js';

const USUAL_SPECIALTY = 'Pediatrics';

async function clinicIdFor(trx, clinicId) {
  const clinics = await trx
    .selectFrom('clinics')
    .select('id')
    .$if(Boolean(clinicId), query => query.where('id', '=', clinicId))
    .limit(2)
    .execute();
  if (clinics.length !== 1) throw invalid({ clinicId: 'Choose the clinic where they work.' });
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

export async function insertByAdmin(trx, actor, { id, fullName, email, passwordHash, ...fields }) {
  const user = await insertUser(trx, {
    id,
    ...(await roleColumns(trx, fields)),
    fullName,
    email,
    emailProvenAt: new Date(Date.now()),
    passwordHash,
  });
  await audit(trx, actor, 'user.added', { subjectId: user.id, detail: { role: user.role } });
  return user;
}

// A repeated `clientId` corrects the account that it added. An admin changes nobody's address.
export async function addUser(context, actor, { clientId, password, ...fields }) {
  const id = idOfNewRow('user', actor, clientId);
  const earlier = await findUser(context.db, id);
  if (earlier?.email === fields.email)
    return changeUser(context, actor, id, { ...fields, password });
  if (earlier) {
    const email = `This person was already added, as ${earlier.email}. Switch that account off, and add them again.`;
    throw invalid({ email });
  }
  const passwordHash = await context.passwords.hash(password);
  return context.transaction(trx => insertByAdmin(trx, actor, { ...fields, id, passwordHash }));
}

async function checkMayLeavePost(trx, user) {
  if (user.role === 'guardian' && (await childrenOf(trx, user.id)).length > 0) {
    throw invalid({ role: "This is a family's account. Add them with a work address instead." });
  }
  if (user.role !== 'doctor') return;
  if (await hasUpcomingAppointment(trx, 'a.doctorId', user.id)) {
    const message = 'This doctor has upcoming visits. Have the desk move or cancel them first.';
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
    if (!before) throw notFound('account');
    const post = await roleColumns(trx, { ...before, ...fields });
    const changesPost = post.role !== before.role || post.clinicId !== before.clinicId;
    const losesAccess = changesPost || fields.active === false;
    if (losesAccess && userId === actor.id) {
      throw invalid({ role: 'Another admin must change your role or switch you off.' });
    }
    if (changesPost) await checkMayLeavePost(trx, before);
    const { fullName, active } = fields;
    const changed = await updateUser(trx, userId, { ...post, fullName, active, passwordHash });
    const detail = { role: post.role, active, passwordReset: Boolean(password) };
    await audit(trx, actor, 'user.changed', { subjectId: userId, detail });
    if (losesAccess || password) await endSessions(trx, userId, { except: actor.sessionId });
    if (password) await trx.publish('account.password_changed', { before, isReset: true });
    await trx.publish('user.changed', { before, user: changed });
    return changed;
  });
  if (password && user.email) await passwords.forgetWrongTries(user.email);
  return user;
}

// Families are not listed: an admin finds one only by its whole address.
export const listUsers = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(eb => (email ? eb('email', '=', email) : eb('role', '<>', sql.lit('guardian'))))
    .where('deletedAt', 'is', null)
    .orderBy('searchName')
    .execute();
