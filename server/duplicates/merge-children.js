// Makes one child of two entries. It keeps every visit, record, message and file.
import { sql } from 'kysely';
import { QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { requireChild } from '../access/access.js';
import { anyIsProtected, changeAccess, initialsOf, requestApproval } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { addGuardianships, guardiansOfChild } from '../access/guardians.js';
import { hasStatus } from '../appointments/statuses.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { moveListChanges } from '../children/list-changes.js';
import { movePaperwork } from '../children/paperwork.js';
import { releaseFile } from '../files/attachments.js';
import { invalid, Refusal } from '../http/refusal.js';
import { settleMainGuardian } from '../invitations/guardianships.js';
import { inviteFamilyToChild, isReachable } from '../invitations/issue.js';
import { endInvitations, namesAnyOf } from '../invitations/store.js';
import { findUser } from '../users/users.js';
import { mergeThreads } from './merge-threads.js';

function joinedList(first, second) {
  const listed = new Set(first.map(item => item.toLowerCase()));
  return [...first, ...second.filter(item => !listed.has(item.toLowerCase()))];
}

// A listed allergy beats "None known". Otherwise the entry that stays wins where both say something.
function joinedProfile(from, into) {
  const allergies = joinedList(into.allergies, from.allergies);
  return {
    allergies,
    medicines: joinedList(into.medicines, from.medicines),
    interpreterLanguage: into.interpreterLanguage ?? from.interpreterLanguage,
    noKnownAllergies: allergies.length === 0 && (into.noKnownAllergies || from.noKnownAllergies),
    bloodGroup: into.bloodGroup ?? from.bloodGroup,
    primaryDoctorId: into.primaryDoctorId ?? from.primaryDoctorId,
    photoKey: into.photoKey ?? from.photoKey,
  };
}

async function lockBoth(trx, actor, { childId, intoChildId }) {
  if (childId === intoChildId) throw invalid({ intoChildId: 'Choose another child.' });
  const locked = new Map();
  for (const id of [childId, intoChildId].sort()) {
    const child = await requireChild(trx, actor, id, 'register', { lock: true });
    locked.set(id, { ...child, guardians: await guardiansOfChild(trx, id) });
  }
  return [locked.get(childId), locked.get(intoChildId)];
}

async function checkNotBothQueued(trx, childIds) {
  const queued = await trx
    .selectFrom('appointments as a')
    .select('a.childId')
    .distinct()
    .where('a.childId', 'in', childIds)
    .where(hasStatus(QUEUED_STATUSES))
    .where(await upcomingCondition(trx))
    .execute();
  if (queued.length < 2) return;
  throw new Refusal('child_busy', 'Both entries are in a queue. Cancel one of the visits first.');
}

// The guardians of one entry who do not have the other.
const onlyOf = (one, other) => one.guardians.filter(({ id }) => !other.guardianIds.includes(id));

async function givesAccess(trx, from, into) {
  if (!(await anyIsProtected(trx, [from.id, into.id]))) return false;
  for (const guardian of [...onlyOf(from, into), ...onlyOf(into, from)]) {
    if (await isReachable(trx, guardian)) return true;
  }
  return false;
}

// The earlier codes ended, since they were given for another chart.
async function inviteAgain(trx, actor, child) {
  const family = await findUser(trx, child.guardianId);
  const needsApproval = await anyIsProtected(trx, [child.id]);
  await inviteFamilyToChild(trx, actor, { family, child, needsApproval });
}

async function merge(trx, actor, from, into, grant) {
  await checkNotBothQueued(trx, [from.id, into.id]);
  await endInvitations(trx, namesAnyOf([from.id, into.id]));
  const newcomers = onlyOf(from, into);
  await addGuardianships(
    trx,
    newcomers.map(({ id }) => ({ childId: into.id, guardianId: id, ...grant })),
  );
  await sql`update appointments set child_id = ${into.id} where child_id = ${from.id}`.execute(trx);
  await sql`update records set child_id = ${into.id} where child_id = ${from.id}`.execute(trx);
  await moveListChanges(trx, from.id, into.id);
  await movePaperwork(trx, 'childId', from.id, into.id);
  const joinedThreads = await mergeThreads(trx, from.id, into.id);

  const update = (id, columns) => trx.updateTable('children').set(columns).where('id', '=', id);
  await update(into.id, joinedProfile(from, into)).execute();
  const closed = { deletedAt: new Date(Date.now()), mergedInto: into.id, photoKey: null };
  await update(from.id, closed).execute();
  if (from.photoKey && into.photoKey) await releaseFile(trx, from.photoKey);
  await sql`update children set merged_into = ${into.id} where merged_into = ${from.id}`.execute(
    trx,
  );
  await settleMainGuardian(trx, into.id);
  const awaitsFamily = from.guardians.length + into.guardians.length === 0;
  if (awaitsFamily && !into.uninvited) await inviteAgain(trx, actor, into);

  const detail = { ...grant, newGuardianIds: newcomers.map(({ id }) => id) };
  await audit(trx, actor, 'child.merged', { childId: into.id, subjectId: from.id, detail });
  await trx.publish('child.merged', { childId: into.id, mergedId: from.id, joinedThreads });
}

const described = child =>
  `${initialsOf(child)} (${child.guardians.map(({ fullName }) => fullName).join(', ') || 'no guardian yet'})`;

const wasMerged = (trx, { childId, intoChildId }) =>
  trx
    .selectFrom('children')
    .select('id')
    .where('id', '=', childId)
    .where('mergedInto', '=', intoChildId)
    .executeTakeFirst();

// Gives the id of the approval that the merge waits for, or null if it is done.
export const mergeChildren = (context, actor, details) =>
  changeAccess(context, async trx => {
    if (await wasMerged(trx, details)) return null;
    const [from, into] = await lockBoth(trx, actor, details);
    if (await givesAccess(trx, from, into)) {
      const summary = `Merge ${described(from)} into ${described(into)}. Every guardian named will read the whole chart.`;
      return requestApproval(trx, actor, { kind: 'child_merge', details, summary });
    }
    await merge(trx, actor, from, into, { addedBy: actor.id });
    return null;
  });

export async function carryOutChildMerge(trx, requester, details, grant) {
  await merge(trx, requester, ...(await lockBoth(trx, requester, details)), grant);
}
