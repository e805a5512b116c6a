import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

test("1.0.0's records are dated by the clinic's day, and stay visible", async t => {
  const [clinic, doctor, parent, child] = Array.from({ length: 4 }, () => randomUUID());
  const evening = '2027-02-02T02:30Z';
  const storage = await newReleasedStorage(db =>
    sql
      .raw(
        `insert into clinics values ('${clinic}', 'Riverside', 'America/New_York'),
          ('${randomUUID()}', 'Elsewhere', 'Africa/Unknown_To_Postgres');
        insert into users (id, role, full_name, search_name, clinic_id, created_at) values
          ('${doctor}', 'doctor', 'Dr. Okafor', 'okafor', '${clinic}', now()),
          ('${parent}', 'guardian', 'Pat', 'pat', null, now());
        insert into children (id, guardian_id, full_name, search_name, date_of_birth, sex, created_at)
          values ('${child}', '${parent}', 'Ana', 'ana', '2008-04-05', 'f', now());
        insert into records (child_id, author_id, author_role, kind, title, created_at) values
          ('${child}', '${doctor}', 'doctor', 'visit_note', 'Note', '${evening}'),
          ('${child}', '${parent}', 'guardian', 'document', 'Scan', '${evening}')`,
      )
      .execute(db),
  );
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const { ok } = practice.as(
    await practice.context.sessions.begin({ id: parent, role: 'guardian' }),
  );

  const { items } = await ok.get(`/children/${child}/records`);
  assert.deepEqual(
    items.map(record => [record.title, record.occurredOn, record.clinic?.name]),
    [
      ['Scan', '2027-02-01', undefined],
      ['Note', '2027-02-01', 'Riverside'],
    ],
  );
});
