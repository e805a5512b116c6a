// Who can reach which child. A way in is `via` one of these:
//
// account     A guardian who signs in.
// invitation  An open code or mailbox that waits for no admin.
// awaited     A family that only awaits its invitation, or has yet to accept it.
// contact     Any other entry that the desk keeps. By itself it opens nothing.
//
// An account is guarded like a child, so it has ways in too. Their `childId` is null.
import { sql } from 'kysely';
import { byId } from '../database/batching.js';
import { usesApp } from './families.js';
import { hasGuardianOnApp } from './guardians.js';

const hasDoctorsEntry = childId => sql`exists (select from records
  where child_id = ${childId} and author_role = 'doctor' and withdrawn_at is null)`;

// A condition on a query of `invitations`.
export const isOpenInvitation = () => sql`(invitations.ended_at is null
  and (invitations.expires_at is null or invitations.expires_at > ${new Date(Date.now())}))`;

// The records of a merged child are in the chart that stayed, which is `chartId`. It takes an admin
// to let someone in to a child who `isProtected`, or to shut someone out.
export async function chartsOf(db, childIds) {
  const chartId = sql.ref('chart.id');
  const { rows } = await sql`
    select asked.id as child_id, chart.id as chart_id, chart.full_name as child_name,
      chart.guardian_id, chart.deleted_at, ${hasDoctorsEntry(chartId)} as has_doctors_entry,
      ${hasGuardianOnApp(chartId)} as has_guardian_on_app,
      (select coalesce(json_agg(json_build_object('id', guardian_id, 'since', since,
          'addedBy', added_by, 'approvedBy', approved_by)), '[]')
        from guardianships where child_id = chart.id) as links
    from children asked join children chart on chart.id = coalesce(asked.merged_into, asked.id)
    where asked.id = any(${childIds})`.execute(db);
  return rows.map(row => ({
    ...row,
    isProtected: row.hasDoctorsEntry || row.hasGuardianOnApp,
  }));
}

export async function protectedAmong(db, childIds) {
  const charts = childIds.length > 0 ? await chartsOf(db, childIds) : [];
  return new Set(charts.filter(chart => chart.isProtected).map(chart => chart.childId));
}

async function usableInvitations(db, childIds, guardianIds) {
  const { rows } = await sql`
    select id, child_ids, guardian_id, invitee_id, email, code_digest is not null as has_code
    from invitations
    where ${isOpenInvitation()}
      and (child_ids && ${childIds}::uuid[] or guardian_id = any(${guardianIds}))
      and (approval_id is null
        or (select approved_by is not null from approvals where id = approval_id))`.execute(db);
  return rows;
}

export async function peopleAmong(db, ids) {
  const { rows } = await sql`
    select id, role, full_name, search_name, email, kept_by_desk, imported, deleted_at, merged_into
    from users where id = any(${ids.filter(Boolean)})`.execute(db);
  return byId(rows);
}

const familyIdsOf = chart => [...new Set([chart.guardianId, ...chart.links.map(({ id }) => id)])];

function viaOf(person, link) {
  if (!link || person.imported) return 'awaited';
  return usesApp(person) ? 'account' : 'contact';
}

// Gives the `charts` by child's id, the `people` by id, and the `ways` by a key of their own.
export async function measureAccess(db, { childIds, guardianIds }, otherPeopleIds = []) {
  const charts = await chartsOf(db, childIds);
  const chartIds = charts.map(chart => chart.chartId);
  const familyIds = [...guardianIds, ...charts.flatMap(familyIdsOf)];
  const invitations = await usableInvitations(db, chartIds, familyIds);
  const inviteeIds = invitations.map(invitation => invitation.inviteeId);
  const people = await peopleAmong(db, [...familyIds, ...inviteeIds, ...otherPeopleIds]);

  // By the id of each child or family that they offer.
  const offers = new Map();
  for (const invitation of invitations) {
    for (const id of invitation.childIds ?? [invitation.guardianId]) {
      offers.set(id, [...(offers.get(id) ?? []), invitation]);
    }
  }
  const ways = new Map();
  const add = (id, way) => ways.set(`${way.childId} ${id}`, way);
  function addOffers(target, offeredIds) {
    for (const invitation of offeredIds.flatMap(id => offers.get(id) ?? [])) {
      const email = invitation.email ?? people.get(invitation.inviteeId)?.email ?? null;
      add(invitation.id, { ...target, via: 'invitation', invitation, email });
    }
  }
  const open = ids => ids.map(id => people.get(id)).filter(person => person && !person.deletedAt);

  for (const chart of charts.filter(({ deletedAt }) => !deletedAt)) {
    for (const person of open(familyIdsOf(chart))) {
      const link = chart.links.find(({ id }) => id === person.id);
      add(person.id, { ...chart, via: viaOf(person, link), person, link, email: person.email });
    }
    addOffers(chart, [chart.chartId, ...familyIdsOf(chart)]);
  }
  for (const person of open(guardianIds).filter(usesApp)) {
    add(person.id, { childId: null, via: 'account', person, email: person.email });
    addOffers({ childId: null }, [person.id]);
  }
  return { charts: new Map(charts.map(chart => [chart.childId, chart])), people, ways };
}

const RANK = { contact: 0, awaited: 1, invitation: 1, account: 2 };

function isGain(was, now) {
  if (!was || RANK[now.via] > RANK[was.via]) return true;
  // A recovered account is linked anew, since someone else may hold it now.
  if (now.via === 'account')
    return now.chartId === was.chartId && now.link?.since !== was.link?.since;
  return now.via !== 'contact' && now.email !== was.email;
}

// The end of an invitation is not a loss, since nobody had access through it yet.
const isLoss = (was, now) =>
  was.via !== 'invitation' && (!now || (was.via === 'account' && now.via !== 'account'));

const waysWhere = (ways, fits) => [...ways].filter(fits).map(([, way]) => way);

export const differenceOf = (before, after) => ({
  gained: waysWhere(after.ways, ([key, way]) => isGain(before.ways.get(key), way)),
  lost: waysWhere(before.ways, ([key, way]) => isLoss(way, after.ways.get(key))),
});
