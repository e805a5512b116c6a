import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { addDays, HOUR } from '../../rules/calendar.js';
import { joinsGroup } from '../../rules/messages.js';
import { clientFor } from '../testing/client.js';
import { clock } from '../testing/clock.js';
import { daytimeZone, DEMO_PASSWORD } from './cast.js';
import { runDemo } from './run.js';

test('it is daytime at one of the zones at every hour of the year', () => {
  const newYear = Date.parse('2027-01-01');
  for (let hour = 0; hour < 365 * 24; hour++) assert.ok(daytimeZone(newYear + hour * HOUR));
});

test('in the middle of a Sunday night it has a queue and slots today, and leaves nothing behind', async t => {
  clock.set('2027-03-14T06:50:00Z');
  const printed = t.mock.method(console, 'log', () => {});
  const demo = await runDemo({
    PORT: '0',
    DATABASE_URL: 'postgres://127.0.0.1:1/real',
    HOST: '::',
  });
  t.after(demo.stop);
  assert.match(demo.url, /^http:\/\/127\.0\.0\.1:/);

  const clients = {};
  for (const email of printed.mock.calls[0].arguments[0].match(/\S+@example\.org/g)) {
    const signIn = { email, password: DEMO_PASSWORD };
    const { token, user } = await clientFor(demo.url).ok.post('/auth/login', signIn);
    clients[user.language === 'es' ? 'spanish' : user.role] = clientFor(demo.url, token);
  }
  assert.deepEqual(Object.keys(clients), ['guardian', 'spanish', 'doctor', 'staff', 'admin']);

  const [{ queue, forecast, doctorId, clinic, date }, sibling] = (
    await clients.guardian.ok.get('/appointments?view=upcoming')
  ).items;
  assert.deepEqual([queue.position, queue.likelyMinutes, Boolean(forecast)], [4, 45, true]);
  assert.ok(queue.away && Date.parse(queue.comeInAt) > Date.now());
  assert.deepEqual([sibling.queue.position, sibling.queue.comeInAt], [5, queue.comeInAt]);
  const slots = await clients.guardian.ok.get(`/doctors/${doctorId}/slots?from=${date}&to=${date}`);
  assert.ok(slots.items.length > 0);

  const [inSpanish] = (await clients.spanish.ok.get('/appointments?view=upcoming')).items;
  assert.deepEqual([inSpanish.date, inSpanish.queue.position], [date, 3]);

  const [thread] = (await clients.doctor.ok.get('/conversations?needsReply=true')).items;
  const { items } = await clients.doctor.ok.get(`/conversations/${thread.id}/messages`);
  const photos = items.toSorted((one, other) => one.seq - other.seq);
  assert.ok(joinsGroup(photos[0], photos[1]) && joinsGroup(photos[1], photos[2]));

  const range = `from=${addDays(date, -29)}&to=${addDays(date, -1)}`;
  const numbers = await clients.admin.ok.get(`/clinics/${clinic.id}/numbers?${range}`);
  assert.equal(numbers.byDoctor.length, 2);
  for (const figures of [numbers, ...numbers.byDoctor]) {
    const { visits, noShows, medianWaitMinutes, forecastHeld, medianReplyMinutes } = figures;
    assert.ok(visits > 300 && noShows > 0 && noShows < visits / 10);
    assert.ok(medianWaitMinutes > 3 && medianWaitMinutes < 20 && medianReplyMinutes > 0);
    assert.ok(forecastHeld > 0.7 && forecastHeld < 0.9);
  }
  assert.ok(numbers.byHour.length >= 8);

  const { entries } = await clients.doctor.ok.get(`/doctors/${doctorId}/queue`);
  await clients.doctor.ok.post(`/appointments/${entries[0].appointmentId}/complete`);
  const [after] = (await clients.guardian.ok.get('/appointments?view=upcoming')).items;
  assert.deepEqual([after.queue.position, after.queue.likelyMinutes], [3, 30]);

  await demo.stop();
  assert.equal(existsSync(demo.context.settings.DATA_DIR), false);
});
