import { MAX_NAME_LENGTH } from '../../rules/limits.js';
import { audit } from '../access/audit.js';
import { childrenOf } from '../children/children.js';
import { Refusal } from '../http/refusal.js';
import { WrongTry } from './codes.js';
import { endSessions } from './sessions.js';
import { checkActive, insertUser, lockUserByEmail, updateUser } from '../users/users.js';

// The address may have been mistyped, so holding its mailbox is not enough to be given a family.
async function checkKnowsAChild(trx, user, childDateOfBirth) {
  const children = await childrenOf(trx, user.id);
  if (children.length === 0) return;
  if (!childDateOfBirth) {
    throw new Refusal('needs_birth_date', "To be sure it is you, enter one child's date of birth.");
  }
  if (!children.some(child => child.dateOfBirth === childDateOfBirth)) {
    const message = 'This date does not match our records. Check it, or call the clinic.';
    throw new WrongTry('needs_birth_date', message, { fields: { childDateOfBirth: message } });
  }
}

async function openAccount(trx, email, passwordHash) {
  const user = await insertUser(trx, {
    role: 'guardian',
    // Stands until the app asks for the name, in its next step.
    fullName: email.split('@')[0].slice(0, MAX_NAME_LENGTH),
    email,
    emailProvenAt: new Date(Date.now()),
    passwordHash,
  });
  await audit(trx, user, 'account.created', { subjectId: user.id });
  return user;
}

// Signs in whoever holds the address's mailbox; with a `newPassword`, sets that too. Gives the user,
// and `arrival`: "new" for an account made now, "first" at an address's first proof, or "known".
export async function enterByCode(context, { email, code, childDateOfBirth, newPassword }) {
  const { codes, passwords } = context;
  const passwordHash = newPassword ? await passwords.hash(newPassword) : null;

  const { replacedPassword, ...entry } = await codes.redeem({ email, code }, async trx => {
    const user = await lockUserByEmail(trx, email);
    if (!user) return { user: await openAccount(trx, email, passwordHash), arrival: 'new' };
    checkActive(user);
    const arrival = user.emailProvenAt ? 'known' : 'first';
    if (arrival === 'known' && !passwordHash) return { user, arrival };
    if (arrival === 'first') await checkKnowsAChild(trx, user, childDateOfBirth);

    // Whoever set the earlier password of an unproven address may not have been its owner.
    const emailProvenAt = user.emailProvenAt ?? new Date(Date.now());
    const action = arrival === 'first' ? 'account.taken_over' : 'account.password_reset';
    await audit(trx, user, action, { subjectId: user.id });
    await endSessions(trx, user.id);
    if (passwordHash)
      await trx.publish('account.password_changed', { before: user, isReset: true });
    return {
      user: await updateUser(trx, user.id, { emailProvenAt, passwordHash }),
      arrival,
      replacedPassword: true,
    };
  });

  if (replacedPassword) await passwords.forgetWrongTries(email);
  return entry;
}
