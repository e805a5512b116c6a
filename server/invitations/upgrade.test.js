import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { hash } from '../accounts/password-worker.js';
import { assertRefused } from '../testing/client.js';
import { addStaff, answersFor, childIdsOf, MIA } from '../testing/guardians.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

test("1.0.0's families keep their children, and what staff set for them opens nothing", async t => {
  const [registered, tampered, reset, clerk] = Array.from({ length: 4 }, () => randomUUID());
  const storage = await newReleasedStorage(db =>
    sql
      .raw(
        `insert into users (id, role, full_name, search_name, email, password_hash, created_at) values
          ('${clerk}', 'admin', 'Sam', 'sam', 'sam@example.org', null, now()),
          ('${registered}', 'guardian', 'Pat', 'pat', 'pat@example.org', null, now()),
          ('${tampered}', 'guardian', 'Kim', 'kim', 'desk@example.org', '${hash(PASSWORD)}', now());
        insert into users (id, role, full_name, search_name, email, email_proven_at, password_hash, created_at)
          values ('${reset}', 'guardian', 'Lee', 'lee', 'lee@example.org', now(), '${hash(PASSWORD)}', now());
        insert into audit_events (at, action, subject_id, detail)
          values (now(), 'user.changed', '${reset}', '{"passwordReset": true}');
        insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
          select id, id, 'Mia Rivera', 'mia rivera', '2020-04-05', 'f', now() from users where role = 'guardian';
        insert into sessions (user_id, created_at, last_used_at) values ('${tampered}', now(), now());
        insert into audit_events (at, actor_id, action, child_id, subject_id) values
          (now(), '${clerk}', 'child.added', '${tampered}', null),
          (now(), '${clerk}', 'account.address_corrected', null, '${tampered}')`,
      )
      .execute(db),
  );
  const mailbox = await startMailbox();
  const practice = await startPractice({ storage, variables: mailbox.variables });
  t.after(() => practice.stop().then(storage.remove).then(mailbox.stop));
  const { signInByCode } = await addStaff(practice, mailbox);

  const parent = await signInByCode('pat@example.org', answersFor(MIA));
  assert.deepEqual([parent.id, await childIdsOf(parent)], [registered, [registered]]);

  assert.equal((await signInByCode('lee@example.org', answersFor(MIA))).id, reset);
  const adminsTry = { email: 'lee@example.org', password: PASSWORD };
  assertRefused(await practice.stranger.post('/auth/login', adminsTry), 401, 'unauthorized');

  assertRefused(await signInByCode('desk@example.org', answersFor(MIA)), 403, 'forbidden');
  const signIn = { email: 'desk@example.org', password: PASSWORD };
  const { ok } = practice.as((await practice.stranger.ok.post('/auth/login', signIn)).token);
  const [guardian] = (await ok.get(`/children/${tampered}/guardians`)).items;
  assert.deepEqual([guardian.id, guardian.isMain, guardian.addedByName], [tampered, true, 'Sam']);
  assert.equal((await ok.get('/account/sessions')).items.length, 1);
});

test('a family whose invitation 2.0.0 never mailed can be invited again once it runs out', async t => {
  const [expired, waiting, mailed] = ['2027-02-20', '2027-03-05', '2027-02-21'];
  const rows = `
    insert into users (role, full_name, search_name, email, created_at)
      select 'guardian', day, '', day || '@example.org', now()
      from unnest('{${[expired, waiting, mailed]}}'::text[]) day;
    insert into invitations (guardian_id, email, by_desk, created_at, expires_at)
      select id, email, true, now(), full_name::timestamptz from users;
    insert into mails (key, next_try_at, expires_at, sent_at)
      select 'secret:' || id, now(), full_name::timestamptz,
        case when full_name = '${mailed}' then now() end from users`;
  const storage = await newReleasedStorage(db => sql.raw(rows).execute(db), '022');
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const desk = await practice.addDesk();
  async function uninvited() {
    await practice.context.takeBackUnsentInvitations();
    return (await desk.ok.get('/imports/uninvited')).withAddress;
  }

  assert.equal(await uninvited(), 1);
  practice.clock.advance(5 * DAY);
  assert.equal(await uninvited(), 2);
});
