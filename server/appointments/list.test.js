import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { at } from '../testing/booking.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

const [doctor, colleague] = [await practice.addDoctor(), await practice.addDoctor()];
// It is already 01:00 on March 2 there.
const tonga = await practice.addClinic({ timezone: 'Pacific/Tongatapu' });
const farDoctor = await practice.addDoctor({ clinic: tonga });
const [desk, family, other] = [
  await practice.addDesk(),
  await practice.addFamily(),
  await practice.addFamily(),
];
const sibling = await practice.addChild(family);

const appointments = {
  missed: { startsAt: at('23:00', '2027-02-28') },
  overThere: { startsAt: '2027-03-01T10:00:00Z', doctor: farDoctor },
  seen: { startsAt: at('05:30', '2027-03-01'), status: 'completed' },
  queued: { startsAt: at('06:00', '2027-03-01'), status: 'checked_in', position: 1 },
  dropped: { startsAt: at('08:00'), status: 'cancelled' },
  coming: { startsAt: at('09:00') },
  siblings: { startsAt: at('10:00'), child: sibling, doctor: colleague },
  others: { startsAt: at('11:00'), child: other.child },
};
for (const [reason, appointment] of Object.entries(appointments)) {
  await practice.addAppointment({ child: family.child, doctor, reason, ...appointment });
}

const listed = async (person, query = '') =>
  (await person.ok.get(`/appointments?${query}`)).items
    .map(appointment => appointment.reason)
    .join(' ');

test("each visit is in one of upcoming, past and canceled, by its own clinic's day", async () => {
  assert.equal(await listed(family, 'view=upcoming'), 'queued coming siblings');
  assert.equal(await listed(family, 'view=past'), 'seen overThere missed');
  assert.equal(await listed(family, 'view=cancelled'), 'dropped');
});

test("today's visit comes with its place in the queue", async () => {
  const { items } = await family.ok.get('/appointments?view=upcoming');
  assert.deepEqual([items[0].queue.position, items[1].queue], [1, null]);
});

test('each role lists its own visits, and a filter only narrows them', async () => {
  assert.equal(await listed(other), 'others');
  assert.equal(await listed(other, `childId=${family.child.id}`), '');
  assert.equal(await listed(colleague), 'siblings');
  assert.equal(await listed(colleague, `doctorId=${doctor.id}`), '');
  assert.equal(await listed(desk, `doctorId=${farDoctor.id}`), '');
  assert.equal(await listed(desk, 'date=2027-03-08'), 'dropped coming siblings others');
  assert.equal(await listed(desk, `guardianId=${other.id}`), 'others');
  assert.equal(await listed(family, `childId=${sibling.id}`), 'siblings');
});

test('pages follow on without a gap or a repeat', async () => {
  for (const query of ['', 'view=upcoming']) {
    const reasons = [];
    let page = {};
    do {
      const cursor = page.next ? `&cursor=${page.next}` : '';
      page = await desk.ok.get(`/appointments?limit=2&${query}${cursor}`);
      reasons.push(...page.items.map(appointment => appointment.reason));
    } while (page.next);
    assert.equal(reasons.join(' '), await listed(desk, query));
  }
});
