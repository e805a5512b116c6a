// Linking guardians to children and unlinking them. Call these inside `passGate`, which records what
// they change. A `grant` is `{ addedBy, approvedBy? }`, both user ids.
import { sql } from 'kysely';
import { MAX_GUARDIANS } from '../../rules/invitations.js';
import { standInName } from '../../rules/stand-in-name.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { usesApp } from '../access/families.js';
import { addGuardianships, childIdsOf, guardiansOfChild } from '../access/guardians.js';
import { lockChild } from '../children/children.js';
import { deletePaperwork, movePaperwork } from '../children/paperwork.js';
import { Refusal } from '../http/refusal.js';
import { closeAccount } from '../users/close-account.js';
import { insertUser, updateUser } from '../users/users.js';
import { childrenOffered, endInvitations, namesAnyOf, offersPlaceOf } from './store.js';

export const setMainGuardian = (trx, childId, guardianId) =>
  sql`update children
    set guardian_id = ${guardianId}, first_guardian_id = coalesce(first_guardian_id, guardian_id)
    where id = ${childId}`.execute(trx);

// The main guardian invites the others, so it is someone on the app wherever the child has one.
export async function settleMainGuardian(trx, childId) {
  const { guardianId } = await lockChild(trx, childId);
  const guardians = await guardiansOfChild(trx, childId);
  const main = guardians.find(guardian => guardian.id === guardianId);
  if (guardians.length === 0 || (main && usesApp(main) === usesApp(guardians[0]))) return;
  await setMainGuardian(trx, childId, guardians[0].id);
}

export async function linkGuardian(trx, childId, guardian, grant) {
  const { guardianIds } = await lockChild(trx, childId);
  if (guardianIds.includes(guardian.id)) return;
  if (guardianIds.length >= MAX_GUARDIANS) {
    throw new Refusal(
      'limit_reached',
      msg('A child can have up to {{max}} parents or guardians.', { max: MAX_GUARDIANS }),
    );
  }
  await addGuardianships(trx, [{ childId, guardianId: guardian.id, ...grant }]);
  await settleMainGuardian(trx, childId);
}

export async function dropLink(trx, childId, guardianId) {
  await sql`delete from guardianships
    where child_id = ${childId} and guardian_id = ${guardianId}`.execute(trx);
  await deletePaperwork(trx, { childId, guardianId });
}

// A child with nobody left stays in the register, for the desk to invite the right person.
export async function keepInRegister(trx, actor, childId) {
  const fullName = standInName(await lockChild(trx, childId));
  const family = await insertUser(trx, { role: 'guardian', fullName });
  await addGuardianships(trx, [{ childId, guardianId: family.id, addedBy: actor.id }]);
  await setMainGuardian(trx, childId, family.id);
}

// Every open invitation to the child ends too: the one who goes may hold its code.
export async function unlinkGuardian(trx, actor, childId, guardian) {
  const { guardianIds } = await lockChild(trx, childId);
  await dropLink(trx, childId, guardian.id);
  await endInvitations(trx, namesAnyOf([childId]));
  if (guardianIds.every(id => id === guardian.id)) await keepInRegister(trx, actor, childId);
  await settleMainGuardian(trx, childId);
}

// What `to` lacks comes from `from`, and no phone number is lost.
function joinedDetails(from, to) {
  const numbers = [to, from].flatMap(one => [one.phone, one.secondPhone, ...one.otherPhones]);
  const [phone, secondPhone = null, ...otherPhones] = new Set(numbers.filter(Boolean));
  return {
    phone,
    secondPhone,
    otherPhones,
    homeAddress: to.homeAddress ?? from.homeAddress,
    language: to.language ?? from.language,
  };
}

// Whoever was removed from a child as `from` stays removed as `to`.
const carryRemovals = (trx, from, to) =>
  sql`update removals set guardian_id = ${to.id}
    where guardian_id = ${from.id} and child_id <> all(${childIdsOf(to.id)}
      || array(select child_id from removals where guardian_id = ${to.id}))`.execute(trx);

// `to` takes every child of `from`, whose entry in the register closes. A child who awaits an
// invitation goes on waiting, now under `to`.
export async function handOverChildren(trx, actor, from, to, grant) {
  await endInvitations(trx, offersPlaceOf(from.id));
  await sql`update invitations set invitee_id = ${to.id}
    where invitee_id = ${from.id} and ended_at is null`.execute(trx);
  await trx.publish('family.handed_over', { from, to });
  await carryRemovals(trx, from, to);
  await sql`update follow_links set made_by = ${to.id} where made_by = ${from.id}`.execute(trx);
  await movePaperwork(trx, 'guardianId', from.id, to.id);
  for (const { id: childId } of await childrenOffered(trx, { guardianId: from.id })) {
    const { guardianId, guardianIds } = await lockChild(trx, childId);
    if (guardianId === from.id) await setMainGuardian(trx, childId, to.id);
    if (!guardianIds.includes(from.id)) continue;
    await dropLink(trx, childId, from.id);
    if (usesApp(from)) await endInvitations(trx, namesAnyOf([childId]));
    await addGuardianships(trx, [{ childId, guardianId: to.id, ...grant }]);
    await settleMainGuardian(trx, childId);
  }
  await updateUser(trx, to.id, joinedDetails(from, to));
  await trx.publish('account.changed', { userId: to.id });
  await updateUser(trx, from.id, { mergedInto: to.id });
  await closeAccount(trx, from);
  if (usesApp(from)) await trx.publish('account.deleted', { before: from });
  const detail = { into: to.id, ...grant };
  await audit(trx, actor, 'guardian.merged', { subjectId: from.id, detail });
}

// Someone can now sign in as `family`, by an invitation to its place.
export async function openPlace(trx, family, grant) {
  await endInvitations(trx, offersPlaceOf(family.id));
  const { rows: links } = await sql`
    update guardianships set added_by = ${grant.addedBy}, approved_by = ${grant.approvedBy},
      since = ${new Date(Date.now())}
    where guardian_id = ${family.id}
      and (select deleted_at is null from children where id = child_id)
    returning child_id`.execute(trx);
  for (const { childId } of links) await settleMainGuardian(trx, childId);
}
