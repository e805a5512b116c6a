import ICAL from 'ical.js';
import { MINUTE } from '../rules/calendar.js';
import { PASSWORD } from '../server/testing/people.js';
import { MID_MORNING } from '../server/testing/queue.js';
import { expect, offlineCopyReady, snap } from './support/index.js';
import { englishAmong, es, textsOn, unwordedAmong } from './support/languages.js';
import { button, field, radio, row, tab, title } from './support/locators.js';
import { bubble, savedOnDevice } from './support/threads.js';
import { testWithMail as test } from './support/with-mail.js';

test.use({ now: MID_MORNING });

const EMAIL = 'lucia@example.org';
const CHILD = 'Sofía Núñez';
const DOCTOR = 'Dra. Inés Peña';

const expectSpanish = (texts, place) =>
  expect.soft([...englishAmong(texts), ...unwordedAmong(texts)], place).toEqual([]);

function textsOfCalendar({ content }) {
  const event = ICAL.Component.fromString(content.toString()).getFirstSubcomponent('vevent');
  return [event, ...event.getAllSubcomponents()]
    .flatMap(part => ['summary', 'description'].map(name => part.getFirstPropertyValue(name)))
    .filter(Boolean);
}

test('a parent with a Spanish phone meets no English, from signing up to writing', async ({
  practice,
  openAs,
  mailbox,
}) => {
  const clinic = await practice.addClinic({ name: 'Clínica del Río', address: 'Calle Mayor 12' });
  await practice.addDoctor({ fullName: DOCTOR, specialty: 'Pediatría', clinic });
  const page = await openAs(null, { locale: 'es-MX', viewport: { width: 320, height: 640 } });
  async function check(name, shown) {
    await expect(shown.filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: es('Loading') })).toHaveCount(0);
    await snap(page, `spanish-${name}`);
    expectSpanish(await textsOn(page), name);
  }
  async function checkAndPress(name, target) {
    await check(name, target);
    await target.click();
  }

  await checkAndPress('sign-in', button(page, 'Crear cuenta'));
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await field(page, es('Your name')).fill('Lucía Núñez');
  await button(page, es('Create account')).click();
  await check('sign-up-errors', page.locator('[aria-invalid=true]'));
  await field(page, es('Email')).fill(EMAIL);
  await field(page, es('Password')).fill(PASSWORD);
  await button(page, es('Create account')).click();

  await checkAndPress('home-empty', button(page, es('Add a child')));
  await field(page, es("Child's full name")).fill(CHILD);
  await page.getByLabel(es('Date of birth'), { exact: true }).fill('2020-04-05');
  await radio(page, es('Female')).click();
  await check('child', page.getByText('5 de abril de 2020'));
  await button(page, es('Save')).click();

  await checkAndPress('home', button(page, es('Book a visit')));
  await checkAndPress('book-type', page.getByRole('radio', { name: es('In clinic') }));
  await checkAndPress('book-time', page.getByRole('radio', { name: /^11:15 a/ }));
  await checkAndPress('book-confirm', button(page, es('Confirm booking')));
  await check('booked', button(page, es('Add to calendar')));
  practice.clock.advance(50 * MINUTE);
  await page.reload();
  await checkAndPress('visit', button(page, es('Check in')));
  await checkAndPress('check-in', button(page, es("I'm here")));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await check('in-line', page.getByText(es("You're next")));
  await button(page, es('Back')).click();

  await checkAndPress('home-in-line', tab(page, es('Messages')));
  await checkAndPress('messages', button(page, es('New message')));
  await checkAndPress('new-message', row(page, `${DOCTOR} Pediatría`));
  const question = '¿Puede tomar agua mientras espera?';
  await page.getByRole('textbox', { name: es('Message') }).fill(question);
  await checkAndPress('conversation-empty', button(page, es('Send')));
  await check('conversation', bubble(page, question).filter({ hasText: 'enviado' }));

  const booked = await mailbox.next(EMAIL, mail => mail.attachments.length > 0);
  expect(booked.text).toContain('2027 a las 11:15 a');
  const calendar = booked.attachments.flatMap(textsOfCalendar);
  expect(calendar.join()).toMatch(/cita/i);
  expectSpanish(calendar, 'the calendar part');
  for (const { subject, text } of mailbox.mails) expectSpanish([subject, text], subject);
});

test('the language is fetched only once chosen, follows the person, and works offline', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const fetched = [];
  const page = await openAs(null, {
    serviceWorkers: 'allow',
    before: opened =>
      opened.context().on('request', request => {
        if (/\/languages\/\w/.test(request.url())) fetched.push(request.url());
      }),
  });
  await field(page, 'Email').fill(family.email);
  await field(page, 'Password').fill(PASSWORD);
  await offlineCopyReady(page);
  expect(fetched).toEqual([]);
  expect(englishAmong(await textsOn(page))).toContain('password in "Password"');

  await radio(page, 'Español').click();
  await expect(field(page, es('Email'))).toHaveValue(family.email);
  await expect(page).toHaveTitle(/^Iniciar sesión/);
  expect(fetched).not.toEqual([]);
  await button(page, 'Iniciar sesión').click();
  await expect(button(page, es('Book a visit'))).toBeVisible();
  const languageOfAccount = async () => (await family.ok.get('/account')).language;
  await expect.poll(languageOfAccount).toBe('es');

  await offlineCopyReady(page);
  await savedOnDevice(page, family.child.fullName);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Sin conexión', { exact: true })).toBeVisible();
  await expect(button(page, es('Book a visit'))).toBeVisible();
  expectSpanish(await textsOn(page), 'Home, offline');

  await page.context().setOffline(false);
  await expect(page.getByText('Sin conexión', { exact: true })).toBeHidden();
  await button(page, es('Settings')).click();
  await radio(page, 'English').click();
  await expect(title(page, 'Settings')).toBeVisible();
  expect(await languageOfAccount()).toBe('en');
  await button(page, 'Back').click();
  await expect(button(page, 'Book a visit')).toBeVisible();
  await expect(tab(page, 'Appointments')).toBeVisible();
});
