import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarEventOf } from '../../rules/calendar-event.js';
import { translate } from '../http/language.js';
import { move } from '../testing/appointment-changes.js';
import { at } from '../testing/booking.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { when } from './kinds/appointment-facts.js';

const { practice, mailbox } = await startPracticeWithMail();

const unfolded = calendar =>
  String(calendar)
    .replace(/\r?\n /g, '')
    .replaceAll('\\,', ',');

test('two guardians of one child each get news of a move in their own language', async () => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const en = await practice.addFamily();
  const es = await practice.addSecondGuardian(en.child);
  await es.ok.patch('/account', { language: 'es' });
  const sockets = { en: await en.connect(), es: await es.connect() };
  const visit = await practice.addAppointment({ child: en.child, doctor, startsAt: at('09:00') });
  const { startsAt } = await move(desk, visit, at('10:00'));
  const timeIn = language => translate(language, when({ startsAt, timezone: 'America/New_York' }));
  assert.notEqual(timeIn('es'), timeIn('en'));

  for (const [language, guardian] of Object.entries({ en, es })) {
    const mail = await mailbox.next(guardian.email);
    const frame = await sockets[language].next('notice.new');
    const [notice] = (await guardian.ok.get('/notices')).items;
    for (const { text } of [mail, frame, notice]) assert.ok(text.includes(timeIn(language)), text);

    const { description } = calendarEventOf({ type: 'clinic' }, text => translate(language, text));
    const file = await guardian.ok.get(`/appointments/${visit.id}/calendar.ics`);
    for (const calendar of [file, mail.attachments[0].content].map(unfolded)) {
      assert.ok(calendar.includes(description), calendar);
    }
  }

  const [{ say, translations }] = (await desk.ok.get('/calls-to-make')).items;
  assert.ok(say.includes(timeIn('en')), say);
  assert.deepEqual(
    translations.map(one => [one.language, one.say.includes(timeIn('es'))]),
    [['es', true]],
  );
});
