import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';
import { findUser } from '../users/users.js';
import { sendMessage } from './send.js';

test("1.0.0's unread counts stay, and its unanswered threads need a reply", async t => {
  const [clinic, doctor, parent, waiting, answered] = Array.from({ length: 5 }, () => randomUUID());
  // Each child has one thread, with the child's id.
  const rows = `
    insert into clinics (id, name, timezone) values ('${clinic}', 'Riverside', 'UTC');
    insert into users (id, role, full_name, search_name, email, clinic_id, consult_types, created_at) values
      ('${doctor}', 'doctor', 'Dr. Lee', 'dr lee', 'lee@example.org', '${clinic}', '{clinic}', now()),
      ('${parent}', 'guardian', 'Pat', 'pat', 'pat@example.org', null, null, now());
    insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
    select id, '${parent}', 'Mia', 'mia', '2020-04-05', 'f', now()
    from unnest('{${waiting},${answered}}'::uuid[]) id;
    insert into conversations (id, child_id, doctor_id, last_seq, family_read_seq, family_unread,
      practice_read_seq, practice_unread) values
      ('${waiting}', '${waiting}', '${doctor}', 5, 2, 1, 4, 1),
      ('${answered}', '${answered}', '${doctor}', 2, 0, 1, 1, 0);
    insert into messages (conversation_id, seq, sender_id, from_family, client_id, body, sent_at)
    select c.id, seq, case when seq in (2, 3) then '${doctor}' else '${parent}' end::uuid,
      seq not in (2, 3), gen_random_uuid(), 'Hello', timestamptz '2027-02-01Z' + seq * interval '1 hour'
    from conversations c, generate_series(1, last_seq) seq`;
  const storage = await newReleasedStorage(db => sql.raw(rows).execute(db));
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const { db, sessions } = practice.context;
  const ask = async (id, path) =>
    practice.as(await sessions.begin(await findUser(db, id))).ok.get(path);

  assert.deepEqual(await ask(parent, '/conversations/unread'), { total: 2 });
  assert.deepEqual(await ask(doctor, '/conversations/unread'), { total: 1 });
  const { items } = await ask(doctor, '/conversations?needsReply=true');
  assert.deepEqual(
    items.map(({ id, waitingSince }) => [id, waitingSince]),
    [[waiting, '2027-02-01T04:00:00.000Z']],
  );

  const reply = { conversationId: waiting, clientId: randomUUID(), body: 'Yes', upToSeq: 4 };
  await sendMessage(practice.context, await findUser(db, doctor), reply);
  const { waitingSince } = await ask(doctor, `/conversations/${waiting}`);
  assert.equal(waitingSince, '2027-02-01T05:00:00.000Z');
});
