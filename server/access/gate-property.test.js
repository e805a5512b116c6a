// Random days at a practice. The judge reads the tables itself, and shares no code with the gate.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { formWith } from '../testing/files.js';
import { addStaff, newAddress } from '../testing/guardians.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const { desk, admin, writeNote } = await addStaff(practice);
const rowsOf = async query => (await query.execute(practice.context.db)).rows;

// For each child ever entered: the chart that now holds their records, and the ways to it.
const lookAt = ({ dateOfBirth }) =>
  rowsOf(sql`
    select entered.id, chart.id as chart_id, chart.full_name, chart.guardian_id,
      array(select users.id from guardianships join users on users.id = guardian_id
        where child_id = chart.id and users.deleted_at is null and not kept_by_desk) as readers,
      family.ids as family_ids,
      array(select id from invitations where ended_at is null
        and (chart.id = any(child_ids) or guardian_id = any(family.ids))) as invitation_ids,
      array(select id from users where imported and id = any(family.ids)) as imported_ids,
      exists (select from records where child_id = chart.id) as has_note
    from children entered
    join children chart on chart.id = coalesce(entered.merged_into, entered.id),
    lateral (select chart.guardian_id || array(
      select guardian_id from guardianships where child_id = chart.id) as ids) family
    where entered.date_of_birth = ${dateOfBirth} and chart.deleted_at is null
    order by entered.full_name, entered.created_at`);

const isProtected = child => child.hasNote || child.readers.length > 0;

let worlds = 0;
// Its children share a first name and a birth date, so any two can be merged, and each has initials
// of its own.
function newWorld() {
  const world = {
    dateOfBirth: new Date(Date.UTC(2015, 0, ++worlds)).toISOString().slice(0, 10),
    accounts: [],
    codes: new Map(),
    // These three hold pairs, as "<child's id> <id or address>".
    earlyWays: new Set(),
    approvedGains: new Set(),
    removals: new Set(),
  };
  let [children, people] = [0, 0];
  world.newChild = () => ({
    fullName: `Mia ${String.fromCharCode(65 + children++)}x`,
    dateOfBirth: world.dateOfBirth,
    sex: 'f',
  });
  world.newPerson = () => ({ fullName: `Parent ${worlds}-${++people}`, email: newAddress() });
  world.signUp = async fields => {
    const columns = { ...world.newPerson(), emailProvenAt: new Date(Date.now()), ...fields };
    world.accounts.push(await practice.addGuardian(columns));
    return world.accounts.at(-1);
  };
  return world;
}

const importRow = (parent, child) =>
  desk.post(
    '/imports/families',
    formWith(
      Buffer.from(
        `Guardian,Email,Phone,Child,Date of birth,Sex\n${parent.fullName},${parent.email},212 555 0142,${child.fullName},${child.dateOfBirth},f`,
      ),
    ),
  );

// Whoever can use the invitation does: the owner of its mailbox, or anyone who is handed its code.
async function acceptOne({ world, child, account, pick }) {
  const invitation = pick(
    await rowsOf(
      sql`select * from invitations where id = any(${child.invitationIds}) order by created_at`,
    ),
  );
  if (!invitation) return undefined;
  const { id, email, inviteeId } = invitation;
  const code = world.codes.get(id);
  const owner = world.accounts.find(one => one.email === email || one.id === inviteeId);
  const person = code ? account : (owner ?? (await world.signUp(email && { email })));
  const answers = { childName: 'Mia', childDateOfBirth: world.dateOfBirth };
  return {
    ...(await person.post('/invitations/accept', { code, invitationId: id, ...answers })),
    invitation,
  };
}

async function decideOne({ pick }, isApproved) {
  const { items } = await admin.ok.get('/approvals');
  const request = pick(items);
  if (!request) return undefined;
  if (!isApproved) return admin.delete(`/approvals/${request.id}`);
  return { ...(await admin.post(`/approvals/${request.id}/approve`)), request };
}

const ACTIONS = {
  addOwnChild: ({ world, account }) => account.post('/children', world.newChild()),
  async register({ world, pick }) {
    const family = await desk.ok.post('/guardians', {
      ...world.newPerson(),
      ...pick([{}, { email: null }]),
    });
    return desk.post('/children', { ...world.newChild(), guardianId: family.id });
  },
  enterChild: ({ world, familyId }) =>
    desk.post('/children', { ...world.newChild(), guardianId: familyId }),
  importFamily: ({ world }) => importRow(world.newPerson(), world.newChild()),
  importParent: ({ world, child, account, pick }) =>
    importRow(pick([account, world.newPerson()]), { ...child, dateOfBirth: world.dateOfBirth }),
  inviteImported: () => desk.post('/imports/invitations/printed', {}),
  writeNote: ({ child }) => writeNote({ id: child.chartId, guardianId: child.guardianId }),
  guardianInvites: ({ main, child }) => main?.post('/invitations', { childIds: [child.chartId] }),
  deskInvites: ({ child }) => desk.post('/invitations', { childIds: [child.chartId] }),
  deskOffersPlace: ({ guardianId }) => desk.post('/invitations', { guardianId }),
  correctAddress: ({ guardianId }) =>
    desk.patch(`/guardians/${guardianId}`, { email: newAddress() }),
  guardianRemoves: ({ main, child, guardianId }) =>
    main?.delete(`/children/${child.chartId}/guardians/${guardianId}`),
  deskRemoves: ({ child, guardianId }) =>
    desk.delete(`/children/${child.chartId}/guardians/${guardianId}`),
  move: ({ child, familyId }) =>
    desk.post(`/children/${child.chartId}/move`, { intoGuardianId: familyId }),
  mergeChildren: ({ child, other }) =>
    desk.post(`/children/${child.chartId}/merge`, { intoChildId: other.chartId }),
  mergeFamilies: ({ guardianId, familyId }) =>
    desk.post(`/guardians/${guardianId}/merge`, { intoGuardianId: familyId }),
  accept: acceptOne,
  approve: cast => decideOne(cast, true),
  decline: cast => decideOne(cast, false),
};

function castOf(world, children, [first, second, third]) {
  const at = (list, index) => list[index % list.length];
  const [child, other] = [at(children, first), at(children, second)];
  const account = at(world.accounts, second);
  return {
    world,
    child,
    other,
    account,
    main: world.accounts.find(({ id }) => id === child.guardianId),
    guardianId: at(child.familyIds, third),
    familyId: at([other.guardianId, account.id], third),
    pick: list => at(list, third),
  };
}

// Remembers whom the approved text said would get which child.
function readApproval(world, request, children) {
  for (const line of request.lines) {
    const [, who, named] = /^(.*) will get access to (.*)$/.exec(line) ?? [];
    const holder = /[\w-]+@example\.org/.exec(who)?.[0] ?? 'a code';
    for (const child of children) {
      if (named?.includes(`M. ${child.fullName[4]}.`))
        world.approvedGains.add(`${child.id} ${holder}`);
    }
  }
}

function reasonFor(world, child, reader, { request, invitation }) {
  const wasApproved = holder => world.approvedGains.has(`${child.id} ${holder}`);
  if (request) return wasApproved(reader.email) && 'approval';
  if (!invitation) return false;
  if (!invitation.byDesk) return invitation.childIds.includes(child.chartId) && 'guardian';
  // Before a child is protected, the desk's word counts.
  if ([invitation.id, invitation.guardianId].some(id => world.earlyWays.has(`${child.id} ${id}`)))
    return 'early';
  return (
    wasApproved(invitation.email ?? (invitation.inviteeId ? reader.email : 'a code')) &&
    'approved invitation'
  );
}

const reasons = new Set();

function judge(world, action, before, now, outcome) {
  if (outcome.request && outcome.status === 204) readApproval(world, outcome.request, now);
  for (const was of before) {
    const child = now.find(({ id }) => id === was.id);
    if (!isProtected(was)) {
      for (const id of [...was.invitationIds, ...was.importedIds])
        world.earlyWays.add(`${was.id} ${id}`);
    }
    for (const reader of world.accounts) {
      const pair = `${was.id} ${reader.id}`;
      const [couldRead, canRead] = [was, child].map(one => one.readers.includes(reader.id));
      if (couldRead && !canRead) {
        const wasApproved = outcome.request || outcome.invitation?.kind === 'recovery';
        assert.ok(wasApproved || action === 'guardianRemoves', `${action} shut a guardian out`);
        const byMain = action === 'guardianRemoves' && reader.id !== was.guardianId;
        if (byMain || outcome.request?.kind === 'removal') world.removals.add(pair);
      }
      if (couldRead || !canRead) continue;
      const reason = reasonFor(world, was, reader, outcome);
      assert.ok(reason, `${action} let ${reader.fullName} in to ${was.fullName}`);
      reasons.add(reason);
      if (!world.removals.delete(pair)) continue;
      assert.equal(outcome.invitation?.kind, 'guardian');
      assert.equal(outcome.invitation.email, reader.email);
    }
  }
}

async function play(steps) {
  const world = newWorld();
  const [mother, father] = [await world.signUp(), await world.signUp(), await world.signUp()];
  const { id } = await mother.ok.post('/children', world.newChild());
  const { code } = await mother.ok.post('/invitations', { childIds: [id] });
  await father.ok.post('/invitations/accept', {
    code,
    childName: 'Mia',
    childDateOfBirth: world.dateOfBirth,
  });

  let children = await lookAt(world);
  const opening = ['register', 'importFamily', 'addOwnChild'].map(action => [action, [0, 1, 0]]);
  for (const [action, numbers] of [...opening, ...steps]) {
    const outcome = (await ACTIONS[action](castOf(world, children, numbers))) ?? {};
    assert.ok(!(outcome.status >= 500), `${action} failed`);
    for (const made of outcome.body?.items ?? [outcome.body])
      if (made?.code) world.codes.set(made.id, made.code);
    const before = children;
    children = await lookAt(world);
    judge(world, action, before, children, outcome);
  }
}

test("nobody gains a protected child except by a guardian's invitation, or an approval that said so", async () => {
  const often = ['accept', 'accept', 'accept', 'approve', 'approve', 'approve', 'mergeChildren'];
  const number = fc.nat(59);
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), ...often),
    fc.tuple(number, number, number),
  );
  const days = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), play);
  const closeRequests = () =>
    rowsOf(sql`update approvals set closed_at = created_at where closed_at is null`);
  await fc.assert(days.afterEach(closeRequests), {
    seed: 19,
    numRuns: 10,
    endOnFailure: true,
    unbiased: true,
  });
  assert.deepEqual([...reasons].sort(), ['approval', 'approved invitation', 'early', 'guardian']);
});
