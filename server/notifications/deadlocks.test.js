import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { lockUsers } from '../clinics/doctors.js';
import { markAllSent, sentAmong, storeMail, withdrawMail } from '../mail/outbox.js';
import { booked } from '../testing/appointment-changes.js';
import { at } from '../testing/booking.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice } = await startPracticeWithMail();
const { db, transaction, settings } = practice.context;
const skip = !settings.DATABASE_URL && 'The embedded database runs one transaction at a time.';

test(
  'a transaction that loses a deadlock runs again, and takes effect once',
  { skip },
  async () => {
    const ids = [(await practice.addDoctor()).id, (await practice.addDoctor()).id];
    const committed = [];
    let firstLocks = 0;
    const lockBoth = (first, second) =>
      transaction(async trx => {
        trx.afterCommit(() => committed.push(first));
        await lockUsers(trx, [first]);
        firstLocks += 1;
        while (firstLocks < 2) await sleep(5);
        await lockUsers(trx, [second]);
      });
    await Promise.all([lockBoth(ids[0], ids[1]), lockBoth(ids[1], ids[0])]);
    assert.deepEqual([firstLocks, committed.sort()], [3, ids.sort()]);
  },
);

test(
  'marking mails as sent holds none while it waits for a withdrawal',
  { skip, timeout: 20_000 },
  async () => {
    const keys = ['a', 'b', 'c'];
    for (const key of keys) await storeMail(db, { key, sealed: null });
    let marking;
    await transaction(async trx => {
      await withdrawMail(trx, 'b');
      marking = markAllSent(db, keys);
      while ((await sentAmong(db, keys)).length < 2) await sleep(5);
      await withdrawMail(trx, 'a');
    });
    await marking;
    assert.deepEqual((await sentAmong(db, keys)).sort(), keys);
  },
);

test('a guardian is removed while a closed day is reopened', { skip }, async () => {
  const date = '2027-03-08';
  for (let round = 0; round < 6; round++) {
    const clinic = await practice.addClinic();
    const [desk, family] = [await practice.addDesk({ clinic }), await practice.addFamily()];
    const other = await practice.addSecondGuardian(family.child);
    for (const time of ['09:00', '10:00', '11:00']) {
      await booked(family, await practice.addDoctor({ clinic }), at(time, date));
    }
    await desk.ok.post(`/clinics/${clinic.id}/closures`, { date });
    const remove = () => family.ok.delete(`/children/${family.child.id}/guardians/${other.id}`);
    await Promise.all([
      desk.ok.delete(`/clinics/${clinic.id}/closures/${date}`),
      sleep(5 * round).then(remove),
    ]);
    assert.deepEqual((await other.ok.get('/children')).items, []);
    assert.deepEqual(
      (await other.ok.get('/notices')).items.filter(notice => notice.childId),
      [],
    );
  }
});
