import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE } from '../../rules/calendar.js';
import { queueDueSiblings } from '../queue/jobs.js';
import { startPractice } from '../testing/practice.js';
import {
  act,
  actTogether,
  bookedFamily,
  familyOnTrip,
  MID_MORNING,
  TODAY,
} from '../testing/queue.js';
import { addThread, write } from '../testing/threads.js';

const practice = await startPractice({ now: MID_MORNING });
after(() => practice.stop());
beforeEach(() => practice.clock.set(MID_MORNING));

async function newClinic() {
  const clinic = await practice.addClinic();
  const desk = await practice.addDesk({ clinic });
  const path = (from = TODAY, to = from) => `/clinics/${clinic.id}/numbers?from=${from}&to=${to}`;
  return { desk, path, doctor: await practice.addDoctor({ clinic }) };
}

const forecastKeptFor = ({ id }) =>
  practice.context.db
    .selectFrom('checkInForecasts')
    .selectAll()
    .where('appointmentId', '=', id)
    .executeTakeFirst();

function goToMinute(minutes) {
  practice.clock.set(Date.parse(MID_MORNING) + minutes * MINUTE);
  practice.clock.freeze();
}

test('a figure with no cases is null, and a range must run forward', async () => {
  const { desk, path } = await newClinic();
  assert.deepEqual(await desk.ok.get(path()), {
    visits: 0,
    noShows: 0,
    medianWaitMinutes: null,
    forecastHeld: null,
    medianReplyMinutes: null,
    byDoctor: [],
    byHour: [],
  });
  assert.equal((await desk.get(path(TODAY, '2027-02-01'))).status, 400);
  assert.equal((await desk.get(path('2020-01-01', TODAY))).status, 400);
});

test('the wait counts from arrival, and the forecast is the one given at check-in', async () => {
  const { desk, doctor, path } = await newClinic();
  const [first, second, absent] = [
    await bookedFamily(practice, doctor, 1),
    await bookedFamily(practice, doctor, 17),
    await bookedFamily(practice, doctor, 33),
  ];
  goToMinute(0);
  const { forecast } = await act(first, 'check-in', first.appointment);
  await second.ok.post(`/appointments/${second.appointment.id}/check-in`, { travelMinutes: 10 });
  goToMinute(4);
  assert.ok(
    Date.parse(forecast.earliestAt) <= Date.now() && Date.now() <= Date.parse(forecast.latestAt),
  );
  await act(doctor, 'start', first.appointment);
  goToMinute(70);
  await act(second, 'arrive', second.appointment);
  goToMinute(90);
  await act(doctor, 'complete', first.appointment);
  await act(doctor, 'start', second.appointment);
  await act(doctor, 'complete', second.appointment);
  await act(doctor, 'no-show', absent.appointment);

  const figures = {
    visits: 2,
    noShows: 1,
    medianWaitMinutes: 12,
    forecastHeld: 0.5,
    medianReplyMinutes: null,
  };
  assert.deepEqual(await desk.ok.get(path('2027-02-01', '2027-03-31')), {
    ...figures,
    byDoctor: [{ doctorId: doctor.id, doctorName: doctor.fullName, ...figures }],
    byHour: [
      { hour: 10, medianWaitMinutes: 4 },
      { hour: 11, medianWaitMinutes: 20 },
    ],
  });
  assert.equal((await desk.ok.get(path('2027-03-02'))).visits, 0);
});

test("a sibling who joins the queue later is measured from the family's check-in", async () => {
  const { desk, doctor, path } = await newClinic();
  const family = await familyOnTrip(practice, [
    ['Mia', doctor, 20],
    ['Leo', doctor, 90],
  ]);
  const [, leo] = family.appointments;
  goToMinute(0);
  await actTogether(family, 'check-in', family.appointments);
  const { status, forecast } = await family.ok.get(`/appointments/${leo.id}`);
  assert.equal(status, 'booked');
  goToMinute(80);
  await queueDueSiblings(practice.context);
  goToMinute(90);
  await act(doctor, 'start', leo);
  assert.equal((await desk.ok.get(path())).medianWaitMinutes, 90);
  assert.equal((await forecastKeptFor(leo)).latestAt.toISOString(), forecast.latestAt);
});

test("a walk-in's forecast is kept, and that of an undone check-in is not", async () => {
  const { desk, doctor } = await newClinic();
  const { appointment } = await bookedFamily(practice, doctor, 20);
  await act(desk, 'check-in', appointment);
  await act(desk, 'undo-check-in', appointment);
  assert.equal(await forecastKeptFor(appointment), undefined);

  const { child } = await practice.addFamily();
  const walkIn = await desk.ok.post('/appointments/unscheduled', {
    childId: child.id,
    doctorId: doctor.id,
    type: 'clinic',
  });
  assert.equal((await forecastKeptFor(walkIn)).latestAt.toISOString(), walkIn.forecast.latestAt);
});

test('a reply is timed from the first unanswered message, and an upgrade finds the same times', async () => {
  const { desk, doctor, path } = await newClinic();
  const { family, thread } = await addThread(practice, { doctor });
  const messages = [
    [0, family],
    [10, family],
    [30, doctor],
    [31, doctor],
    [40, family],
    [50, doctor],
    [55, family],
  ];
  for (const [minute, person] of messages) {
    goToMinute(minute);
    await write(person, thread, `At ${minute}`);
  }
  const numbers = await desk.ok.get(path());
  assert.deepEqual([numbers.medianReplyMinutes, numbers.byDoctor[0].medianReplyMinutes], [20, 20]);

  const migration = readFileSync(
    new URL('../database/migrations/036-clinic-numbers.sql', import.meta.url),
    'utf8',
  );
  const { db } = practice.context;
  await db.deleteFrom('replyTimes').execute();
  await sql.raw(migration.slice(migration.indexOf('insert into reply_times'))).execute(db);
  assert.deepEqual(await desk.ok.get(path()), numbers);
});
