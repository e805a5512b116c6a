// The one gate for changes of access. A change does its work and decides nothing. The gate measures
// who can reach which child before and after. From the difference it asks an admin, or it writes
// the audit trail and has the guardians told.
//
// A change is `{ kind, details, work }`. Its `details` hold the ids that it is about, and its
// `work(trx, actor, details, grant)` may give `{ doubts }`, which need an admin whatever the effect.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { tryOut } from '../database/savepoint.js';
import { Refusal } from '../http/refusal.js';
import { holdInvitations, NOT_ASKED, requestApproval } from './approvals.js';
import { audit } from './audit.js';
import { effectOf, isSameEffect } from './effects.js';
import { registeredChildIdsOf } from './guardians.js';
import { isRemovalOf, rememberRemoval, removalsFrom } from './removals.js';
import { differenceOf, measureAccess } from './ways-in.js';

// Changes of who has access are rare, so they take turns: none decides on what another is changing.
// Take it before any row's lock.
export const lockAccessChanges = trx =>
  sql`select pg_advisory_xact_lock(hashtext('access changes'))`.execute(trx);

export const changeAccess = (context, work) =>
  context.transaction(async trx => {
    await lockAccessChanges(trx);
    return work(trx);
  });

// The children and families that `details` name, and every child whom those families have or are
// invited to.
async function scopeOf(db, details) {
  const named = (...names) => names.flatMap(name => details[name] ?? []);
  const guardianIds = named('guardianId', 'guardianIds', 'intoGuardianId');
  const { rows } = await sql`
    select unnest(${registeredChildIdsOf(sql.ref('family.id'))}) as id
    from unnest(${guardianIds}::uuid[]) family (id)
    union select unnest(child_ids) from invitations
    where invitee_id = any(${guardianIds}) and ended_at is null`.execute(db);
  const childIds = [...named('childId', 'childIds', 'intoChildId'), ...rows.map(({ id }) => id)];
  return { childIds, guardianIds };
}

// Someone who was removed may only be invited to the child again. Accepting that clears the removal.
function checkNobodyReturns({ gained, removals }) {
  for (const { chartId, person, email, invitation } of gained) {
    const removal = removals.find(
      one => one.childId === chartId && isRemovalOf(one, { id: person?.id, email }),
    );
    if (!removal || invitation?.childIds) continue;
    throw new Refusal(
      'wrong_status',
      msg(
        '{{name}} was removed as a guardian of this child. To come back, they need a new invitation that is made for their email.',
        { name: removal.fullName },
      ),
    );
  }
}

async function measure(trx, actor, { kind, details, work }, grant = { addedBy: actor.id }) {
  const scope = await scopeOf(trx, details);
  const before = await measureAccess(trx, scope);
  const doubts = (await work(trx, actor, details, grant))?.doubts ?? [];
  const after = await measureAccess(trx, scope, [...before.people.keys()]);
  const chartIds = [...after.charts.values()].map(chart => chart.chartId);
  const removals = await removalsFrom(trx, chartIds);
  const change = { kind, details, before, after, doubts, removals, ...differenceOf(before, after) };
  checkNobodyReturns(change);
  return change;
}

// Whether a guardian of the same name still has the child.
const hasNamesake = ({ after }, { childId, person }) =>
  after.charts
    .get(childId)
    .links.some(({ id }) => after.people.get(id).searchName === person.searchName);

const wasMerged = ({ after }, { person }) => Boolean(after.people.get(person.id).mergedInto);

// The ways in that the desk may not open or close alone.
function waysForAdmin(change) {
  const { before, after } = change;
  // An account itself counts as protected, and so does a child who had been deleted.
  const isProtected = ({ childId }) =>
    !childId ||
    before.charts.get(childId).deletedAt ||
    [before, after].some(({ charts }) => charts.get(childId).isProtected);
  // Inviting an imported parent needs no admin just because the other parent joined first. It does
  // once a doctor has written in the chart.
  function wasPromised({ childId, invitation, email, hasDoctorsEntry }) {
    const family = before.ways.get(`${childId} ${invitation?.guardianId}`)?.person;
    return family?.imported && family.email === email && !hasDoctorsEntry;
  }
  const wasListedTwice = way =>
    way.via !== 'account' && !way.email && wasMerged(change, way) && hasNamesake(change, way);
  return [
    ...change.gained.filter(way => way.via !== 'contact' && !wasPromised(way)),
    ...change.lost.filter(way => !wasListedTwice(way)),
  ].filter(isProtected);
}

// An invitation can be kept while it waits for an admin, since it opens nothing until then.
const onlyInvites = ({ gained, lost }) =>
  lost.length === 0 && gained.every(way => way.via === 'invitation');

const mayStand = change =>
  change.doubts.length === 0 && (onlyInvites(change) || waysForAdmin(change).length === 0);

// One for each guardian and chart. A merge shows the same link under both of its children.
const linksAmong = ways => [
  ...new Map(
    ways.filter(way => way.link).map(way => [`${way.chartId} ${way.person.id}`, way]),
  ).values(),
];

async function recordGain(trx, actor, way) {
  const { chartId: childId, person: guardian, link } = way;
  const detail = { addedBy: link.addedBy, approvedBy: link.approvedBy };
  await audit(trx, actor, 'guardian.added', { childId, subjectId: guardian.id, detail });
  // An import adds thousands of parents to children who have nobody to tell.
  if (!way.hasGuardianOnApp) return;
  await trx.publish('access.changed', { actor, change: 'added', childId, guardian });
}

async function recordLoss(trx, actor, change, way, grant) {
  const { chartId: childId, deletedAt } = change.after.charts.get(way.childId);
  const { person: guardian } = way;
  const [hadAccount, isOwnAct] = [way.via === 'account', guardian.id === actor.id];
  // A deletion has its own audit entry. When a family takes over the entry that the desk kept for
  // it, that entry closes, but nobody has lost access.
  if (deletedAt || (!hadAccount && (isOwnAct || wasMerged(change, way)))) return;
  // Moving a child away from a family that never signed in only corrects a mistake, so it is not
  // remembered as a removal.
  const isShutOut =
    !isOwnAct && !wasMerged(change, way) && (hadAccount || change.kind === 'removal');
  if (isShutOut) await rememberRemoval(trx, childId, guardian);
  const what = isOwnAct ? 'left' : 'removed';
  await audit(trx, actor, `guardian.${what}`, { childId, subjectId: guardian.id, detail: grant });
  // The other guardians hear neither of an old removal again, nor of a second entry of one of them.
  const wasOut = change.removals.some(one => one.childId === childId && isRemovalOf(one, guardian));
  const isNews = !wasOut && (hadAccount || !hasNamesake(change, way));
  await trx.publish('access.changed', { actor, change: what, childId, guardian, isNews });
}

async function record(trx, actor, change, grant) {
  for (const way of linksAmong(change.lost)) await recordLoss(trx, actor, change, way, grant);
  await Promise.all(linksAmong(change.gained).map(way => recordGain(trx, actor, way)));
}

// One request for each invitation, with only the access that this invitation would give.
const requestsFor = (change, invitations) =>
  [...new Set(invitations)].map(invitation => {
    const gained = change.gained.filter(way => way.invitation === invitation);
    const details = { guardianId: invitation.guardianId };
    return { invitationId: invitation.id, effect: effectOf({ ...change, details, gained }) };
  });

// Call it under `lockAccessChanges`. Gives `{ approvalId }`, which is null if the change is done.
// If it waits for an admin, the request's `summary` comes too.
export async function passGate(trx, actor, asked) {
  if (actor.role !== 'staff') {
    await record(trx, actor, await measure(trx, actor, asked));
    return NOT_ASKED;
  }
  const change = await tryOut(trx, () => measure(trx, actor, asked), mayStand);
  if (!mayStand(change)) return requestApproval(trx, actor, { ...asked, effect: effectOf(change) });
  await record(trx, actor, change);
  const waiting = waysForAdmin(change).map(way => way.invitation);
  return holdInvitations(trx, actor, requestsFor(change, waiting));
}

// Gives `(context, actor, details)`, which takes `work` through the gate in a transaction of its own.
export const gated = (kind, work) => (context, actor, details) =>
  changeAccess(context, trx => passGate(trx, actor, { kind, details, work }));

// Makes an invitation that was usable wait for an admin.
export async function askAboutInvitation(trx, { id, invitedBy, childIds, guardianId }) {
  const now = await measureAccess(trx, await scopeOf(trx, { childIds, guardianId }));
  const gained = [...now.ways.values()].filter(way => way.invitation?.id === id);
  const removals = await removalsFrom(trx, [...now.charts.keys()]);
  const change = { before: now, after: now, gained, lost: [], doubts: [], removals };
  await holdInvitations(trx, { id: invitedBy }, requestsFor(change, [gained[0].invitation]));
}

// What a change would do. Nothing of it is kept.
export const foreseeEffect = async (trx, requester, asked, grant) =>
  effectOf(
    await tryOut(
      trx,
      () => measure(trx, requester, asked, grant),
      () => false,
    ),
  );

const voidRequest = () =>
  new Refusal(
    'wrong_status',
    msg(
      'These families have changed since the desk asked. Decline it, and have the desk ask again.',
    ),
  );

// Carries out what an admin approved, if its effect is still the one that they read.
export async function passWithApproval(trx, requester, asked, grant) {
  const change = await measure(trx, requester, asked, grant).catch(error => {
    // These two would tell the admin to mend what the desk typed.
    throw ['invalid', 'not_found'].includes(error.code) ? voidRequest() : error;
  });
  if (!isSameEffect(asked.effect, effectOf(change))) throw voidRequest();
  await record(trx, requester, change, grant);
}
