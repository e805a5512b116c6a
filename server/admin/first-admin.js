import { createHmac, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from '../http/refusal.js';
import { insertByAdmin } from './users.js';

export const needsFirstAdmin = async db =>
  !(await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', sql.lit('admin'))
    .limit(1)
    .executeTakeFirst());

// Derived from the signing key, so every server of a practice shows and takes the same code.
export const setupCodeOf = ({ signingKey }) =>
  createHmac('sha256', signingKey)
    .update('first admin')
    .digest('hex')
    .slice(0, 20)
    .match(/.{4}/g)
    .join('-');

function isSetupCode(context, typed) {
  const [given, wanted] = [typed, setupCodeOf(context)].map(code =>
    Buffer.from(code.toLowerCase().replace(/[^0-9a-z]/g, '')),
  );
  return given.length === wanted.length && timingSafeEqual(given, wanted);
}

async function addFirstAdmin(context, { password, ...fields }) {
  const passwordHash = await context.passwords.hash(password);
  return context.transaction(async trx => {
    await sql`select pg_advisory_xact_lock(hashtext('first admin'))`.execute(trx);
    if (!(await needsFirstAdmin(trx))) return null;
    return insertByAdmin(trx, null, { ...fields, role: 'admin', passwordHash });
  });
}

export async function setUpByCode(context, { setupCode, ...fields }) {
  const alreadySetUp = new Refusal('forbidden', msg('This practice is already set up. Sign in.'));
  if (!(await needsFirstAdmin(context.db))) throw alreadySetUp;
  if (!isSetupCode(context, setupCode)) {
    throw invalid({
      setupCode: msg('This is not the code that the server showed when it started.'),
    });
  }
  const admin = await addFirstAdmin(context, fields);
  if (!admin) throw alreadySetUp;
  return admin;
}

export async function setUpFromSettings(context) {
  const { ADMIN_EMAIL: email, ADMIN_PASSWORD: password } = context.settings;
  if (!email || !password || !(await needsFirstAdmin(context.db))) return;
  // eslint-disable-next-line catalog/no-loose-text -- a stored name, which its owner can change
  await addFirstAdmin(context, { fullName: 'Administrator', email, password });
}
