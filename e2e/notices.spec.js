import { randomUUID } from 'node:crypto';
import { booked, cancel, move } from '../server/testing/appointment-changes.js';
import { act, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { DESK, expect, expectAccessible, snap } from './support/index.js';
import { button, field, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';
import { testWithMail as test } from './support/with-mail.js';

test.use({ now: MID_MORNING });

const TUESDAY = '2027-03-02T14:00:00Z';

const notice = (page, text) => page.getByRole('status').filter({ hasText: text });
const banner = (page, text) => page.getByRole('alert').getByRole('button', { name: text });

const seenOf = async person => (await person.ok.get('/notices')).items.map(({ seen }) => seen);

// The app registers its device once its socket is ready.
async function openLive(openAs, person, options) {
  let registered;
  const before = page => void (registered = page.waitForResponse('**/devices'));
  const page = await openAs(person, { path: '/app/records', before, ...options });
  expect(await (await registered).json()).toMatchObject({ userId: person.id, platform: 'web' });
  return page;
}

async function write(sender, family, doctor, body) {
  const thread = { childId: family.child.id, doctorId: doctor.id };
  const { id: conversationId } = await family.ok.post('/conversations', thread);
  const socket = await sender.connect();
  socket.send({ type: 'message.send', clientId: randomUUID(), conversationId, body });
  await socket.next('message.new');
}

// Playwright keeps every page visible, so the page is told otherwise.
const setVisibility = (page, value) =>
  page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

// The names of the buttons whose middle lies under a notice, rather than beyond a list's end.
const coveredButtons = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=button], [role=tab]')]
      .filter(control => {
        const { x, y, width, height } = control.getBoundingClientRect();
        const [top, ...below] = document.elementsFromPoint(x + width / 2, y + height / 2);
        const cover = top?.closest('[role=status], [role=alert]');
        return cover && !cover.contains(control) && below.includes(control);
      })
      .map(control => control.textContent),
  );

test("a family's turn stays on every tab, beside a message, and needs no mail", async ({
  practice,
  openAs,
  mailbox,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const [ahead, family] = await queuedFamilies(practice, { doctor, desk }, ['Ada', 'Mia']);
  const page = await openLive(openAs, family);

  await act(doctor, 'start', ahead.appointment);
  await act(doctor, 'complete', ahead.appointment);
  await expect(banner(page, "You're next")).toContainText('Mia');
  await expect.poll(() => seenOf(family)).toEqual([true]);
  await act(doctor, 'start', family.appointment);
  await expect(banner(page, "You're next")).toHaveCount(0);
  await expect.poll(() => seenOf(family)).toEqual([true]);
  await tab(page, 'Home').click();
  await expect(page.getByRole('status', { name: 'Place in line for Mia' })).toContainText(
    "It's your turn",
  );
  await expect(banner(page, "It's your turn")).toHaveCount(0);
  for (const name of ['Messages', 'Appointments']) {
    await tab(page, name).click();
    await expect(banner(page, "It's your turn")).toBeInViewport();
  }

  await write(doctor, family, doctor, 'It is an ear infection.');
  const message = notice(page, 'A new message about Mia');
  await expect(message).not.toContainText('infection');
  await expect(banner(page, "It's your turn")).toBeInViewport();
  expect(await coveredButtons(page)).toEqual([]);
  await snap(page, 'notice');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(button(page, 'Book a visit')).toBeInViewport({ ratio: 1 });
  await snap(page, 'notice-small');
  await message.getByRole('button', { name: 'Open' }).click();
  await expect(page.getByText('It is an ear infection.').last()).toBeVisible();
  await write(doctor, family, doctor, 'Rest today.');
  await expect.poll(() => seenOf(family)).toEqual([true]);
  await page.waitForTimeout(500);
  expect(await message.count()).toBe(0);
  await expectAccessible(page);

  await banner(page, "It's your turn").click();
  await expect(page).toHaveURL(`/app/appointments/${family.appointment.id}`);
  await page.goBack();
  await expect(banner(page, "It's your turn")).toBeVisible();
  practice.clock.set(Date.now() + 5000);
  await practice.context.mail.sendDue();
  const turnMails = mailbox.mails.filter(({ subject }) => /next|ready/.test(subject));
  expect(turnMails.map(({ to }) => to)).not.toContain(family.user.email);
  await act(doctor, 'complete', family.appointment);
  await expect(banner(page, "It's your turn")).toHaveCount(0);
});

test('a hidden tab counts, chimes and raises a notification, which leads to the thread', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const family = await practice.addFamily();
  await booked(family, doctor, TUESDAY);
  const page = await openLive(openAs, doctor, {
    path: '/app/queue',
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  await tab(page, 'Schedule').click();
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const { start } = OscillatorNode.prototype;
    window.notes = [];
    OscillatorNode.prototype.start = function (time) {
      window.notes.push(this.context);
      start.call(this, time);
    };
  });
  const [worker] = page.context().serviceWorkers();
  const raised = () =>
    worker.evaluate(async () => (await self.registration.getNotifications()).map(one => one.title));

  await setVisibility(page, 'hidden');
  await write(family, family, doctor, 'Her lips are swelling.');
  await expect(page).toHaveTitle('(1) Schedule · Pediatric Telemedicine');
  await expect.poll(raised).toEqual(['A new message about Mia Rivera']);
  await expect
    .poll(() => page.evaluate(() => window.notes.map(({ state }) => state)))
    .toEqual(['running', 'running']);
  expect(await seenOf(doctor)).toEqual([false]);

  // No test can tap the system's own notification. Only a real tap may also focus the tab.
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const click = new self.NotificationEvent('notificationclick', { notification });
    self.dispatchEvent(Object.assign(click, { waitUntil: opening => opening.catch(() => {}) }));
  });
  await setVisibility(page, 'visible');
  await expect(page.getByText('Her lips are swelling.')).toBeVisible();
  await expect(page).toHaveTitle('Conversation · Pediatric Telemedicine');
  expect(await raised()).toEqual([]);
});

test('with a toggle off there is no alert, and the badge still counts', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await practice.addFamily();
  const appointment = await booked(family, doctor, TUESDAY);
  const user = await family.ok.patch('/account', { notifications: { messages: false } });
  const page = await openLive(openAs, { ...family, user });

  await write(doctor, family, doctor, 'Hello');
  await expect(tab(page, 'Messages')).toContainText('1');
  await page.waitForTimeout(500);
  expect(await notice(page, 'A new message').count()).toBe(0);
  await cancel(desk, appointment);
  await expect(notice(page, 'The clinic canceled the visit for Mia Rivera')).toBeVisible();

  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: /^New records/ }).click();
  await expect
    .poll(async () => (await family.ok.get('/account')).notifications)
    .toMatchObject({ messages: false, records: false });
  await snap(page, 'notification-settings');
});

test('the desk phones whom nothing reaches, until the family sees it on Home', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await practice.addFamily();
  const user = await family.ok.patch('/account', { notifications: { visits: false } });
  const first = await booked(family, doctor, TUESDAY);
  const second = await booked(family, doctor, '2027-03-03T14:00:00Z');
  const page = await openLive(openAs, { ...family, user });
  const deskPage = await openLive(openAs, desk, { path: '/app/queue', viewport: DESK });
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await move(desk, first, '2027-03-04T15:30:00Z');
  await cancel(desk, second);
  await write(doctor, family, doctor, 'Sorry about that.');

  await button(deskPage, 'To call').click();
  const calls = deskPage.getByRole('dialog').getByRole('listitem');
  await expect(calls).toHaveText([/We have moved the visit for Mia/, /We have canceled/]);
  await expect(calls.first().getByRole('link')).toHaveAttribute('href', `tel:${user.phone}`);
  await expectAccessible(deskPage);
  await snap(deskPage, 'to-phone');
  await row(calls.last(), 'Told them').click();
  await expect(calls).toHaveText([/We have moved/]);

  await page.context().setOffline(false);
  await expect(tab(page, 'Home')).toContainText('2');
  await expect(calls).toHaveCount(1);
  await tab(page, 'Home').click();
  const card = notice(page, 'The clinic moved the visit for Mia Rivera');
  await expect(card).toContainText(/now on Thu, Mar 4.* at 10:30 AM.*instead of Tue, Mar 2/);
  await expect(deskPage.getByText('Every family has been told.')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'visit-moved');
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Show 1 more').click();
  await snap(page, 'visit-moved-dark');

  await row(page, /^Dismiss: The clinic canceled/).click();
  await row(card, /^The clinic moved/).click();
  await expect(page).toHaveURL(`/app/appointments/${first.id}`);
  await page.goBack();
  await expect(notice(page, 'The clinic')).toHaveCount(0);
});

test('the desk is told wherever a family is not on the app', async ({ practice, openAs }) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await practice.addFamily({ email: null, passwordHash: null });
  const appointment = await booked(family, doctor, TUESDAY);
  const page = await openAs(desk, { path: `/app/appointments/${appointment.id}` });
  await expect(page.getByText('This family is not on the app')).toBeVisible();
  await row(page, 'Message the family').click();
  await expect(page.getByText('They will not see a message.')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'not-on-the-app');

  const onTheApp = await booked(await practice.addFamily(), doctor, '2027-03-03T14:00:00Z');
  await page.goto(`/app/appointments/${onTheApp.id}`);
  await expect(row(page, 'Message the family')).toBeVisible();
  await expect(page.getByText('not on the app')).toHaveCount(0);
});

test('a link from a mail leads to its screen after signing in, by password or by code', async ({
  practice,
  openAs,
  mailbox,
}) => {
  practice.context.settings.PUBLIC_URL = practice.url;
  const doctor = await practice.addDoctor();
  const family = await practice.addFamily({ emailProvenAt: new Date() });
  const { email } = family.user;
  const appointment = await booked(family, doctor, TUESDAY);
  const [link] = /http\S+\/app\/\S+/.exec((await mailbox.next(email)).text);

  const byPassword = await openAs(null, { path: link });
  await signIn(byPassword, email);
  await expect(byPassword).toHaveURL(`/app/appointments/${appointment.id}`);
  await expect(row(byPassword, 'Add to calendar')).toBeVisible();

  // A phone may reload the page while its owner fetches the code from the mail app.
  const byCode = await openAs(null, { path: link });
  await button(byCode, 'Email me a code').click();
  await expect(title(byCode, 'Sign in with a code')).toBeVisible();
  await byCode.reload();
  await field(byCode, 'Email').fill(email);
  await button(byCode, 'Send code').click();
  await field(byCode, 'Code').fill(await mailbox.nextCode(email));
  await button(byCode, 'Sign in').click();
  await expect(byCode).toHaveURL(`/app/appointments/${appointment.id}`);
  await button(byCode, 'Back').click();
  await expect(tab(byCode, 'Home')).toBeVisible();
});
