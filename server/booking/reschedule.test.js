import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const desk = await practice.addDesk();

const move = (person, appointment, startsAt, doctor) =>
  person.post(`/appointments/${appointment.id}/reschedule`, { startsAt, doctorId: doctor?.id });

async function booked(startsAt = at('09:00'), given) {
  const [family, doctor] = [await practice.addFamily(), given ?? (await practice.addDoctor())];
  return { family, doctor, appointment: (await book(family, doctor, startsAt)).body };
}

test('a move keeps the id, frees the old slot, and works at the limit of three', async () => {
  const { family, doctor, appointment } = await booked();
  await book(family, doctor, at('10:00'));
  await book(family, doctor, at('11:00'));
  const { body } = await move(family, appointment, at('09:15'));
  assert.deepEqual([body.id, body.startsAt, body.reason], [appointment.id, at('09:15'), 'Fever']);
  assert.deepEqual((await slotStarts(family, doctor)).slice(0, 2), [at('09:00'), at('09:30')]);
});

test('the old slot is kept when the new one is lost', async () => {
  const { family, doctor, appointment } = await booked();
  await booked(at('10:00'), doctor);
  await book(family, await practice.addDoctor(), at('11:00'));
  assertRefused(await move(family, appointment, at('10:00')), 409, 'slot_taken');
  assertRefused(await move(family, appointment, at('11:00')), 409, 'child_busy');
  assertRefused(await move(family, appointment, at('18:00')), 400, 'not_a_slot');
  assert.deepEqual(await family.ok.get(`/appointments/${appointment.id}`), appointment);
});

test('inside two hours only the desk moves a visit, but a repeated move still succeeds', async () => {
  const { family, appointment } = await booked();
  const soon = at('09:00', '2027-03-01');
  assert.equal((await move(family, appointment, soon)).status, 200);
  assert.equal((await move(family, appointment, soon)).status, 200);
  assertRefused(await move(family, appointment, at('10:00')), 403, 'staff_only');
  assert.equal((await move(desk, appointment, at('10:00'))).status, 200);
});

test('the desk moves a checked-in child out of the queue, and no closed visit', async () => {
  const { doctor, appointment } = await booked(at('09:00', '2027-03-01'));
  await desk.ok.post(`/appointments/${appointment.id}/check-in`);
  const { body } = await move(desk, appointment, at('09:00'));
  assert.deepEqual([body.status, body.queue], ['booked', null]);
  assert.deepEqual((await desk.ok.get(`/doctors/${doctor.id}/queue`)).entries, []);
  await desk.ok.post(`/appointments/${appointment.id}/cancel`);
  assertRefused(await move(desk, appointment, at('10:00')), 409, 'wrong_status');
});

test('moves in opposite directions between two doctors all go through', async () => {
  const doctors = [await practice.addDoctor(), await practice.addDoctor()];
  const hours = ['09', '10', '11', '12', '13', '14', '15', '16'];
  const cases = await Promise.all(hours.map((hour, n) => booked(at(`${hour}:00`), doctors[n % 2])));
  const replies = await Promise.all(
    cases.map(({ family, appointment }, n) =>
      move(family, appointment, appointment.startsAt, doctors[1 - (n % 2)]),
    ),
  );
  assert.deepEqual(
    replies.map(({ body }) => body.doctorId),
    hours.map((_, n) => doctors[1 - (n % 2)].id),
  );
});

test("a family moves to another clinic's doctor, whose desk the visit then belongs to", async () => {
  const { family, appointment } = await booked();
  const clinic = await practice.addClinic({ timezone: 'America/Los_Angeles' });
  const farDoctor = await practice.addDoctor({ clinic });
  assertRefused(await move(await practice.addFamily(), appointment, at('12:00')), 403, 'forbidden');
  assert.equal((await move(family, appointment, at('12:00'), farDoctor)).body.clinic.id, clinic.id);
  assertRefused(await desk.get(`/appointments/${appointment.id}`), 403, 'forbidden');
});

test('the calendar file has no clinical text, keeps names as text, and follows a move', async () => {
  const fullName = 'Al; Jr,\r\nEND:VEVENT\rX-EVIL:1';
  const family = await practice.addFamily({ child: { fullName } });
  const appointment = (await book(family, await practice.addDoctor(), at('09:00'))).body;
  async function download() {
    const { body, headers } = await family.get(`/appointments/${appointment.id}/calendar.ics`);
    assert.match(headers.get('content-type'), /^text\/calendar/);
    return body
      .toString()
      .replaceAll('\r\n ', '')
      .split(/\r\n|\r|\n/);
  }
  const lines = await download();
  const summary = 'Clinic visit: Al\\; Jr\\,\\nEND:VEVENT\\nX-EVIL:1 with Dr. Amara Okafor';
  for (const line of [`UID:${appointment.id}`, 'DTSTART:20270308T140000Z', `SUMMARY:${summary}`]) {
    assert.ok(lines.includes(line), `${line} in ${lines.join('\n')}`);
  }
  assert.ok(!lines.some(line => line.startsWith('X-EVIL') || /Fever|General/.test(line)));
  await move(family, appointment, at('10:00'));
  assert.ok((await download()).includes('SEQUENCE:1'));
});
