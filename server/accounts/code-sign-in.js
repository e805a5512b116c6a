// Signing in with a mailed code. An address may have been mistyped, so holding its mailbox is not
// enough to be given a child: a first sign-in also asks a child's name and birth date.
import { MAX_WRONG_ANSWERS } from '../../rules/invitations.js';
import { MAX_NAME_LENGTH } from '../../rules/limits.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { lockAccessChanges } from '../access/gate.js';
import { childrenOf } from '../children/children.js';
import { Refusal } from '../http/refusal.js';
import {
  grantOf,
  invitationsTo,
  matchAnswers,
  useInvitation,
  whileAccepting,
} from '../invitations/accept.js';
import { childNamedBy, wrongAnswerMessage } from '../invitations/answers.js';
import { handOverChildren, openPlace } from '../invitations/guardianships.js';
import { holdBackLateEntries } from '../invitations/late-entries.js';
import { countWrongAnswer } from '../invitations/store.js';
import { endSessions } from '../users/end-sessions.js';
import {
  checkActive,
  findUserByEmail,
  insertUser,
  lockUser,
  lockUserByEmail,
  updateUser,
} from '../users/users.js';
import { checkAuthenticator } from './authenticator.js';
import { WrongTry } from './codes.js';

const proven = passwordHash => ({ emailProvenAt: new Date(Date.now()), passwordHash });

async function openAccount(trx, email, passwordHash) {
  // A placeholder, until the app asks for the real name in its next step.
  const fullName = email.split('@')[0].slice(0, MAX_NAME_LENGTH);
  const user = await insertUser(trx, {
    role: 'guardian',
    fullName,
    email,
    ...proven(passwordHash),
  });
  await audit(trx, user, 'account.created', { subjectId: user.id });
  return { user, arrival: 'new' };
}

// Whoever set the earlier password of an unproven address may not have been its owner.
async function enterAccount(trx, before, passwordHash, language) {
  const arrival = before.emailProvenAt ? 'known' : 'first';
  if (arrival === 'known' && !passwordHash) return { user: before, arrival };
  const action = arrival === 'first' ? 'account.taken_over' : 'account.password_reset';
  await audit(trx, before, action, { subjectId: before.id });
  await endSessions(trx, before.id);
  if (passwordHash)
    await trx.publish('account.password_changed', { before, language, isReset: true });
  const user = await updateUser(trx, before.id, {
    passwordHash,
    emailProvenAt: before.emailProvenAt ?? new Date(Date.now()),
    mustChangePassword: false,
  });
  return { user, arrival };
}

// The address goes to its owner. The account that only claimed it keeps its children and devices,
// and can give another address in Settings.
async function releaseAddress(trx, claimant) {
  await updateUser(trx, claimant.id, { email: null });
  const detail = { from: claimant.email };
  await audit(trx, null, 'account.address_released', { subjectId: claimant.id, detail });
  await trx.publish('account.changed', { userId: claimant.id });
}

// The desk's entry for a family becomes its account.
async function enterRegisteredFamily(
  trx,
  { invitation, namedChild, place, claimant, passwordHash },
) {
  const grant = grantOf(invitation, place);
  await holdBackLateEntries(trx, { invitation, place, inviteeId: place.id, namedChild });
  if (claimant?.children.length > 0) await releaseAddress(trx, claimant);
  else if (claimant) await handOverChildren(trx, place, { ...claimant, email: null }, place, grant);
  const columns = { email: invitation.email, imported: false, ...proven(passwordHash) };
  const user = await updateUser(trx, place.id, columns);
  await audit(trx, user, 'account.taken_over', { subjectId: user.id });
  await openPlace(trx, user, grant);
}

async function refuseWrongAnswers(trx, claimant, invitations) {
  const triesLeft = [await countWrongAnswer(trx, invitations)];
  if (claimant?.mayBeAsked) {
    await updateUser(trx, claimant.id, { wrongAnswers: claimant.wrongAnswers + 1 });
    triesLeft.push(MAX_WRONG_ANSWERS - claimant.wrongAnswers - 1);
  }
  const message = wrongAnswerMessage(Math.max(...triesLeft));
  throw new WrongTry('needs_birth_date', message, { fields: { childDateOfBirth: message } });
}

// An account that has this address and never confirmed it.
async function claimantOf(trx, user) {
  if (!user || user.emailProvenAt) return null;
  const children = await childrenOf(trx, user.id);
  const mayBeAsked = children.length > 0 && user.wrongAnswers < MAX_WRONG_ANSWERS;
  return { ...user, children, mayBeAsked };
}

async function enterWithAnswers(
  trx,
  { email, user, claimant, invitations, answers, passwordHash, language },
) {
  const ownsAccount = claimant?.mayBeAsked && childNamedBy(claimant.children, answers);
  const { invitation, namedChild } = matchAnswers(invitations, answers);
  if (!ownsAccount && !invitation) await refuseWrongAnswers(trx, claimant, invitations);

  const keepsAccount = user && (!claimant || ownsAccount);
  if (!keepsAccount && invitation?.kind === 'family') {
    const place = await lockUser(trx, invitation.guardianId);
    await whileAccepting(trx, place, invitation, () =>
      enterRegisteredFamily(trx, { invitation, namedChild, place, claimant, passwordHash }),
    );
    return { user: await lockUser(trx, place.id), arrival: 'first' };
  }
  const isAnothers = !keepsAccount && claimant?.children.length > 0;
  if (isAnothers) await releaseAddress(trx, claimant);
  const entry = await (user && !isAnothers
    ? enterAccount(trx, user, passwordHash, language)
    : openAccount(trx, email, passwordHash));
  if (invitation) await useInvitation(trx, entry.user, invitation, namedChild);
  return { ...entry, user: await lockUser(trx, entry.user.id) };
}

async function enter(context, trx, input, passwordHash) {
  const { email, newAccount, childName, childDateOfBirth, authenticatorCode, language } = input;
  const hasAnswers = Boolean(childName && childDateOfBirth);
  // Most sign-ins change nobody's access, and need not wait for those that do.
  const isKnown = Boolean((await findUserByEmail(trx, email))?.emailProvenAt);
  if (!isKnown || hasAnswers) await lockAccessChanges(trx);
  const user = await lockUserByEmail(trx, email);
  if (user) checkActive(user);
  await checkAuthenticator(context, trx, user, authenticatorCode);
  if (user && (user.role !== 'guardian' || (user.emailProvenAt && !hasAnswers))) {
    return enterAccount(trx, user, passwordHash, language);
  }

  const claimant = await claimantOf(trx, user);
  const invitations = (await invitationsTo(trx, email, user?.id)).filter(one => one.isUsable);
  if (hasAnswers && (claimant?.mayBeAsked || invitations.length > 0)) {
    const answers = { childName, childDateOfBirth };
    return enterWithAnswers(trx, {
      email,
      user,
      claimant,
      invitations,
      answers,
      passwordHash,
      language,
    });
  }
  const isClaimed = claimant?.children.length > 0;
  if (!newAccount) {
    if (claimant?.mayBeAsked || invitations.some(({ guardianId }) => guardianId)) {
      const message = msg("To be sure it is you, enter one child's name and date of birth.");
      throw new Refusal('needs_birth_date', message);
    }
    if (isClaimed) {
      const message = msg(
        'A code no longer opens this account. Sign in with its password, or ask the front desk.',
      );
      throw new Refusal('forbidden', message);
    }
    if (!user && passwordHash) {
      throw new Refusal('no_account', msg('No account has this email. Do you want to make one?'));
    }
  }
  if (isClaimed) await releaseAddress(trx, claimant);
  if (user && !isClaimed) return enterAccount(trx, user, passwordHash, language);
  return openAccount(trx, email, passwordHash);
}

// Signs in whoever holds the address's mailbox; with a `newPassword`, sets that too. Gives the user,
// and `arrival`: "new" for an account made now, "first" at an address's first proof, or "known".
export async function enterByCode(context, { code, newPassword, ...input }, language) {
  const { codes, passwords } = context;
  const { email } = input;
  const passwordHash = newPassword ? await passwords.hash(newPassword) : null;
  const entry = await codes.redeem({ email, code }, trx =>
    enter(context, trx, { ...input, language }, passwordHash),
  );
  if (passwordHash || entry.arrival !== 'known') await passwords.forgetWrongTries(email);
  return entry;
}
