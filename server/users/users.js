import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { isAccount } from '../access/families.js';
import { nameColumns } from '../database/search.js';
import { notFound, Refusal } from '../http/refusal.js';

export const userView = user => ({
  id: user.id,
  role: user.role,
  fullName: user.fullName,
  email: user.email,
  emailProven: Boolean(user.emailProvenAt),
  phone: user.phone,
  secondPhone: user.secondPhone,
  clinicId: user.clinicId,
  specialty: user.specialty,
  consultTypes: user.consultTypes,
  active: user.active,
  hasAuthenticator: Boolean(user.authenticatorAddedAt),
  createdAt: user.createdAt,
});

export const languageView = ({ language }) => ({
  language: language ?? 'en',
  languageKnown: Boolean(language),
});

// What a person sees of their own account.
export const accountView = user => ({
  ...userView(user),
  ...languageView(user),
  homeAddress: user.homeAddress,
  hasPassword: Boolean(user.passwordHash),
  mustChangePassword: user.mustChangePassword,
  mustAddAuthenticator: user.mustAddAuthenticator,
  offerAuthenticator: user.role !== 'guardian' && !user.authenticatorOffered,
  notifications: user.notifications,
  emailCorrection: user.emailCorrection,
});

// A column for a query of `users`.
export const mustAddAuthenticator = sql`(role <> 'guardian' and authenticator_added_at is null
  and (select requires_authenticator from practice))`.as('mustAddAuthenticator');

const liveUsers = db =>
  db.selectFrom('users').selectAll().select(mustAddAuthenticator).where('deletedAt', 'is', null);

export const findUser = (db, id) => liveUsers(db).where('id', '=', id).executeTakeFirst();

export const lockUser = (trx, id) =>
  liveUsers(trx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export async function lockFamily(trx, id) {
  const family = await lockUser(trx, id);
  if (family?.role !== 'guardian') throw notFound(msg('This family could not be found.'));
  return family;
}

// An address that the desk typed is a contact detail, and belongs to no account.
const accountAt = (db, email) => liveUsers(db).where('email', '=', email).where(isAccount());

export const findUserByEmail = (db, email) => accountAt(db, email).executeTakeFirst();

export const lockUserByEmail = (trx, email) =>
  accountAt(trx, email).forNoKeyUpdate().executeTakeFirst();

export function checkActive(user) {
  if (!user.active) {
    throw new Refusal('unauthorized', msg('This account is turned off. Ask the practice.'));
  }
}

export const emailTaken = (message = msg('This email already has an account.')) =>
  new Refusal('email_taken', message, { fields: { email: message } });

function explainTakenEmail(error) {
  throw error.constraint === 'users_email' ? emailTaken() : error;
}

export const insertUser = (db, { fullName, ...columns }) =>
  db
    .insertInto('users')
    .values({ ...columns, ...nameColumns(fullName), createdAt: new Date(Date.now()) })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainTakenEmail);

// Columns that are undefined stay as they are.
export const updateUser = (db, id, { fullName, ...columns }) =>
  db
    .updateTable('users')
    .set({ id, ...columns, ...nameColumns(fullName) })
    .where('id', '=', id)
    .returningAll()
    .returning(mustAddAuthenticator)
    .executeTakeFirstOrThrow()
    .catch(explainTakenEmail);
