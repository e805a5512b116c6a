import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../testing/client.js';
import { addStaff } from '../testing/guardians.js';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

const person = (id, name, role = 'guardian') =>
  `('${id}', '${role}', '${name}', '', '${name}@example.org', 'x', now())`;

test("2.0.0's removals are remembered through its merges, and its requests can still be decided", async t => {
  const [mother, father, heir, aunt, clerk, child, double, request, stale] = Array.from(
    { length: 9 },
    () => randomUUID(),
  );
  const removalOf = (id, guardianId) =>
    `('${id}', 'removal', '${JSON.stringify({ childId: child, guardianId })}', 'As 2.0.0 put it.', '${clerk}', '2027-02-28', '2027-03-14')`;
  const rows = `
    insert into users (id, role, full_name, search_name, email, password_hash, created_at)
      values ${[person(mother, 'Pat'), person(father, 'Robin'), person(heir, 'Rob'), person(aunt, 'Kim'), person(clerk, 'Sam', 'admin')]};
    insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at, merged_into, deleted_at)
      values ('${child}', '${mother}', 'Mia Rivera', 'mia rivera', '2020-04-05', 'f', now(), null, null),
        ('${double}', '${mother}', 'Mia Rivera', 'mia rivera', '2020-04-05', 'f', now(), '${child}', now());
    insert into guardianships (child_id, guardian_id, added_by, since)
      values ('${child}', '${mother}', '${mother}', now()), ('${child}', '${aunt}', '${mother}', now());
    insert into invitations (child_ids, by_desk, created_at) values ('{${child}}', false, now());
    insert into audit_events (at, action, child_id, subject_id, detail) values
      ('2027-01-15T15:00Z', 'guardian.removed', '${double}', '${father}', null),
      ('2027-01-16T15:00Z', 'guardian.removed', '${child}', '${aunt}', null),
      (now(), 'guardian.merged', null, '${father}', '{"into": "${heir}"}');
    insert into approvals (id, kind, details, summary, requested_by, created_at, expires_at)
      values ${[removalOf(request, aunt), removalOf(stale, father)]}`;
  const storage = await newReleasedStorage(db => sql.raw(rows).execute(db), '022');
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const { desk, admin, approve } = await addStaff(practice);

  const { items } = await admin.ok.get('/approvals');
  assert.deepEqual(
    [request, stale].map(id => items.find(item => item.id === id).summary),
    [
      'As 2.0.0 put it. Robin was removed as a guardian of M. R. on Jan 15, 2027.',
      'As 2.0.0 put it.',
    ],
  );
  const access = () => desk.ok.get(`/children/${child}/guardians`);
  assert.equal((await access()).invitations[0].kind, 'guardian');
  await approve({ approvalId: request });
  await admin.ok.delete(`/approvals/${stale}`);
  assert.deepEqual(
    (await access()).items.map(({ id }) => id),
    [mother],
  );
  assertRefused(
    await desk.post(`/children/${child}/move`, { intoGuardianId: heir }),
    409,
    'wrong_status',
  );
});

test('an admin is asked about each removed guardian whom a merge in 2.0.0 brought back', async t => {
  const [mother, father, aunt, child, double] = Array.from({ length: 5 }, () => randomUUID());
  const rows = `
    insert into users (id, role, full_name, search_name, email, password_hash, created_at)
      values ${[person(mother, 'Pat'), person(father, 'Robin'), person(aunt, 'Kim')]};
    insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at, merged_into, deleted_at)
      values ('${double}', '${father}', 'Mia Rivera', 'mia rivera', '2020-04-05', 'f', now(), null, null),
        ('${child}', '${mother}', 'Mia Rivera', 'mia rivera', '2020-04-05', 'f', now(), '${double}', now());
    insert into guardianships (child_id, guardian_id, added_by, since)
      select '${double}', id, id, now() from users;
    insert into audit_events (at, actor_id, action, child_id, subject_id) values
      ('2027-01-15', '${mother}', 'guardian.removed', '${child}', '${father}'),
      ('2027-01-15', '${mother}', 'guardian.removed', '${child}', '${aunt}'),
      ('2027-01-16', '${aunt}', 'guardian.added', '${child}', '${aunt}'),
      ('2027-01-17', null, 'child.merged', '${double}', '${child}')`;
  const storage = await newReleasedStorage(db => sql.raw(rows).execute(db), '022');
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const { desk, admin, approve } = await addStaff(practice);

  const { items: requests } = await admin.ok.get('/approvals');
  assert.equal(requests.length, 1);
  assert.match(requests[0].summary, /^Remove Robin as a guardian of M\. R\. again\./);
  await approve({ approvalId: requests[0].id });
  const { items, removed } = await desk.ok.get(`/children/${double}/guardians`);
  const namesOf = people => people.map(({ fullName }) => fullName).sort();
  assert.deepEqual([namesOf(items), namesOf(removed)], [['Kim', 'Pat'], ['Robin']]);
});
