import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { MID_MORNING, runTurnJobs } from '../testing/queue.js';
import { newReleasedStorage } from '../testing/storage.js';
import { coverJob } from './cover-news.js';
import { queueReminders } from './reminders.js';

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

test("in the middle of a morning, 2.0.0's notices still show and nothing is sent again", async t => {
  const [clinic, doctor] = [randomUUID(), randomUUID()];
  const slot = {
    timezone: 'America/New_York',
    type: 'clinic',
    doctorName: 'Dr. Okafor',
    clinicName: 'Riverside',
  };
  // It is 10:00, and the doctor is 30 minutes behind. The last family has yet to get its reminder.
  const families = [
    { startsAt: '2027-03-01T14:30Z', status: 'checked_in', kind: 'next', series: 'turn' },
    { startsAt: '2027-03-01T15:30Z', kind: 'late', facts: { minutes: 20 } },
    {
      startsAt: '2027-03-01T20:00Z',
      kind: 'moved',
      series: 'change',
      facts: { byClinic: true, previous: { ...slot, startsAt: '2027-03-01T19:00Z' } },
    },
    { startsAt: '2027-03-01T23:00Z', kind: 'stranded', facts: { isKnown: false } },
    { startsAt: '2027-03-02T14:30Z' },
  ].map(family => ({ ...family, id: randomUUID() }));

  function rowsOf({ id, startsAt, status = 'booked', kind, series = kind, facts }) {
    const [child, visit] = [randomUUID(), randomUUID()];
    const booking = `
      insert into users (id, role, full_name, search_name, email, email_proven_at, created_at)
        values ('${id}', 'guardian', 'Pat', 'pat', '${kind ?? 'due'}@example.org', now(), now());
      insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
        values ('${child}', '${id}', 'Mia', 'mia', '2020-04-05', 'f', now());
      insert into guardianships (child_id, guardian_id, added_by, since) values ('${child}', '${id}', '${id}', now());
      insert into appointments (id, child_id, doctor_id, clinic_id, booked_by, type, date,
          starts_at, ends_at, status, stranded, position, entered_at, created_at)
        values ('${visit}', '${child}', '${doctor}', '${clinic}', '${id}', 'clinic',
          '${startsAt.slice(0, 10)}', '${startsAt}', '${startsAt}'::timestamptz + '15 min',
          '${status}', ${kind === 'stranded'},
          ${status === 'booked' ? 'null, null' : `1, '${startsAt}'`}, now());`;
    if (!kind) return booking;
    return `${booking}
      insert into notices (id, user_id, kind, key, child_id, appointment_id, facts,
          queue_doctor_id, created_at, expires_at)
        values ('${id}', '${id}', '${kind}', '${series}:${visit}', '${child}', '${visit}',
          '${JSON.stringify({ childName: 'Mia', ...slot, startsAt, ...facts })}',
          ${['next', 'late'].includes(kind) ? `'${doctor}'` : null}, '2027-03-01', '2027-04-01');
      insert into mails (key, next_try_at, expires_at)
        values ('reminder:${visit}:${Date.parse(startsAt) / 1000}', now(), '2027-04-01');`;
  }
  const stored = `
    insert into clinics values ('${clinic}', 'Riverside', 'America/New_York');
    insert into users (id, role, full_name, search_name, clinic_id, consult_types, created_at)
      values ('${doctor}', 'doctor', 'Dr. Okafor', 'okafor', '${clinic}', '{clinic}', now());
    insert into availability (doctor_id, weekday, start, "end", slot_minutes)
      select '${doctor}', generate_series(1, 5), '09:00', '17:00', 15;
    ${families.map(rowsOf).join('')}`;
  const storage = await newReleasedStorage(db => sql.raw(stored).execute(db), '022');
  const mailbox = await startMailbox();
  const practice = await startPractice({ storage, now: MID_MORNING, variables: mailbox.variables });
  t.after(() => practice.stop().then(storage.remove).then(mailbox.stop));
  const { context } = practice;
  await runTurnJobs(context);
  await queueReminders(context);
  await context.mail.sendDue();

  const texts = [];
  for (const { id, kind } of families) {
    const { ok } = practice.as(await context.sessions.begin({ id, role: 'guardian' }));
    const { items } = await ok.get('/notices');
    assert.deepEqual(
      items.map(notice => notice.id),
      kind ? [id] : [],
      kind,
    );
    texts.push(...items.map(({ text }) => text));
    assert.equal((await ok.get('/appointments')).items[0].doctorLeft, false);
  }
  assert.deepEqual(
    texts.map(text => /Mia|2:00 PM|6:00 PM/.exec(text)[0]),
    ['Mia', 'Mia', '2:00 PM', '6:00 PM'],
  );
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    ['due@example.org'],
  );
});

test('a cover that began under 2.0.0 is not announced again, but a later one is', async t => {
  const [clinic, absent, today, tomorrow, family, child, thread] = Array.from({ length: 7 }, () =>
    randomUUID(),
  );
  const stored = `
    insert into clinics values ('${clinic}', 'Riverside', 'America/New_York');
    insert into users (id, role, full_name, search_name, clinic_id, created_at)
      select unnest('{${[absent, today, tomorrow]}}'::uuid[]), 'doctor', 'Dr. Lee', 'lee', '${clinic}', now();
    insert into availability (doctor_id, weekday, start, "end", slot_minutes)
      select '${absent}', generate_series(1, 5), '09:00', '17:00', 15;
    insert into blocked_dates (doctor_id, date, cover_doctor_id)
      values ('${absent}', '2027-03-01', '${today}'), ('${absent}', '2027-03-02', '${tomorrow}');
    insert into users (id, role, full_name, search_name, created_at)
      values ('${family}', 'guardian', 'Pat', 'pat', now());
    insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
      values ('${child}', '${family}', 'Mia', 'mia', '2020-04-05', 'f', now());
    insert into conversations (id, child_id, doctor_id, last_seq, waiting_since)
      values ('${thread}', '${child}', '${absent}', 1, '2027-03-01T14:00Z');
    insert into messages (conversation_id, seq, sender_id, from_family, client_id, body, sent_at)
      values ('${thread}', 1, '${family}', true, '${thread}', 'Hello', '2027-03-01T14:00Z');`;
  const storage = await newReleasedStorage(db => sql.raw(stored).execute(db), '022');
  const practice = await startPractice({ storage, now: MID_MORNING });
  t.after(() => practice.stop().then(storage.remove));
  async function whoIsTold() {
    await coverJob.run(practice.context);
    return practice.context.db.selectFrom('notices').select('userId').execute();
  }

  assert.deepEqual(await whoIsTold(), []);
  practice.clock.set('2027-03-02T15:00:00Z');
  assert.deepEqual(await whoIsTold(), [{ userId: tomorrow }]);
});
