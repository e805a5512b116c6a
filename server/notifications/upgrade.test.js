import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

test("1.0.0's unseen notice and waiting mails open whole", async t => {
  const [clinic, doctor, parent, child, visit] = Array.from({ length: 5 }, () => randomUUID());
  const storage = await newReleasedStorage(db =>
    sql
      .raw(
        `insert into clinics values ('${clinic}', 'Riverside', 'America/New_York');
        insert into users (id, role, full_name, search_name, clinic_id, created_at) values
          ('${doctor}', 'doctor', 'Dr. Okafor', 'okafor', '${clinic}', now()),
          ('${parent}', 'guardian', 'Pat', 'pat', null, now());
        insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
          values ('${child}', '${parent}', 'Mia', 'mia', '2020-04-05', 'f', now());
        insert into appointments (id, child_id, guardian_id, doctor_id, clinic_id, booked_by, type,
            date, starts_at, ends_at, status, created_at)
          values ('${visit}', '${child}', '${parent}', '${doctor}', '${clinic}', '${parent}', 'clinic',
            '2027-03-03', '2027-03-03T15:00Z', '2027-03-03T15:15Z', 'booked', now());
        insert into notices values
          ('${randomUUID()}', '${visit}', '${parent}', 'moved', '2027-03-02T14:00Z', '2027-03-01T10:00Z');
        insert into mails (key, sealed, follows, next_try_at, expires_at) values
          ('visit:${visit}:1', 'moved', 'visit:${visit}:0', now(), '2027-04-01'),
          ('reminder:${visit}:1804086000', 'reminder', null, now(), '2027-04-01')`,
      )
      .execute(db),
  );
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const { db, sessions } = practice.context;
  const { ok } = practice.as(await sessions.begin({ id: parent, role: 'guardian' }));

  const [{ kind, previousStartsAt, title }] = (await ok.get('/notices')).items;
  assert.deepEqual(
    [kind, previousStartsAt, title],
    ['moved', '2027-03-02T14:00:00.000Z', 'The clinic moved the visit for Mia'],
  );
  assert.equal((await ok.get('/account')).notifications.records, true);
  const mails = await db
    .selectFrom('mails')
    .select(['key', 'sealed', 'follows'])
    .orderBy('key')
    .execute();
  assert.deepEqual(mails.map(Object.values), [
    [`reminder:${visit}:1804086000`, null, null],
    [`reminder:${visit}:1804086000:${parent}`, 'reminder', null],
    [`visit:${visit}:1:${parent}`, 'moved', `visit:${visit}:0:${parent}`],
  ]);
});
