import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { slotStarts } from '../testing/booking.js';
import { startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

test('hours and blocked dates stored by 1.0.0 give the same slots, across a clock change', async t => {
  const [clinic, id] = [randomUUID(), randomUUID()];
  const storage = await newReleasedStorage(db =>
    sql
      .raw(
        `insert into clinics values ('${clinic}', 'Riverside', 'America/New_York');
        insert into users (id, role, full_name, search_name, clinic_id, consult_types, created_at)
          values ('${id}', 'doctor', 'Dr. Okafor', 'okafor', '${clinic}', '{clinic}', now());
        insert into availability (doctor_id, weekday, start, "end", slot_minutes) values
          ('${id}', 1, '09:00', '10:10', 30), ('${id}', 2, '23:00', '24:00', 60);
        insert into blocked_dates (doctor_id, date) values ('${id}', '2027-03-09')`,
      )
      .execute(db),
  );
  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));

  const starts = await slotStarts(await practice.addGuardian(), { id }, '2027-03-08', '2027-03-16');
  assert.deepEqual(
    starts.map(start => start.slice(5, 16)),
    ['03-08T14:00', '03-08T14:30', '03-15T13:00', '03-15T13:30', '03-17T03:00'],
  );
});
