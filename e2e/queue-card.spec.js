import { MINUTE } from '../rules/calendar.js';
import {
  act,
  addTimedConsults,
  bookedFamily,
  MID_MORNING,
  queuedFamilies,
} from '../server/testing/queue.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test.use({ now: MID_MORNING });

const cardOf = (page, name) => page.getByRole('status', { name: `Place in line for ${name}` });
const detailOf = ({ appointment }) => ({ path: `/app/appointments/${appointment.id}` });
const staffOf = async practice => ({
  doctor: await practice.addDoctor(),
  desk: await practice.addDesk(),
});

test('a new account shows "Add a child" and no other data', async ({ practice, openAs }) => {
  await queuedFamilies(practice, await staffOf(practice), ['Another Child']);
  const page = await openAs(null, { path: '/app/sign-up' });
  const field = name => page.getByRole('textbox', { name, exact: true });
  await field('Your name').fill('Dana Whitfield');
  await field('Email').fill('dana@example.org');
  await field('Password').fill('a long password');
  await button(page, 'Create account').click();

  await expect(button(page, 'Add a child')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    'DW',
    'Enter an invitation code',
    /Add a child/,
  ]);
  await expect(page.getByText(/Another Child|Okafor|Riverside/)).toHaveCount(0);
  await snap(page, 'home-empty');
  await expectAccessible(page);
});

test('cancelling 90 minutes ahead is refused with a staff-only notice', async ({
  practice,
  openAs,
}) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 90);
  const page = await openAs(family, detailOf(family));
  await expect(button(page, 'Check in')).toBeDisabled();
  await snap(page, 'detail-expected');
  await expectAccessible(page);
  await button(page, 'Cancel visit').click();

  const notice = page.getByRole('dialog');
  await expect(notice).toContainText('Only clinic staff can cancel a visit less than 2 hours');
  await expect(notice.getByRole('link')).toHaveAttribute('href', 'tel:+12125550100');
  await snap(page, 'detail-staff-only');
  await expectAccessible(page);
  expect((await family.ok.get(`/appointments/${family.appointment.id}`)).status).toBe('booked');
});

test('a later visit goes into the calendar, and is canceled after a question, online only', async ({
  practice,
  openAs,
}) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 24 * 60);
  const page = await openAs(family);
  await page.getByRole('button', { name: /^Tomorrow at/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('visit-2027-03-02.ics');

  await page.context().setOffline(true);
  await button(page, 'Cancel visit').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText("You're offline. Connect and try again.")).toBeVisible();
  await page.context().setOffline(false);
  expect((await family.ok.get(`/appointments/${family.appointment.id}`)).status).toBe('booked');

  await button(page, 'Cancel visit').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('Canceled', { exact: true })).toBeVisible();
  await expect(button(page, 'Book again')).toBeVisible();
});

test('the card goes from 4, about 45 min to 3, about 30 min as the doctor completes one', async ({
  practice,
  openAs,
}) => {
  const staff = await staffOf(practice);
  await addTimedConsults(
    practice,
    staff.doctor,
    Array.from({ length: 40 }, (_, index) => 8 + (index % 14)),
  );
  const ahead = await queuedFamilies(practice, staff, ['Ada Brook', 'Ben Cole']);
  await bookedFamily(practice, staff.doctor, 32, { name: 'Cleo Diaz' });
  const family = await bookedFamily(practice, staff.doctor, 48);
  practice.clock.advance(19 * MINUTE);
  const [parent, second, doctor, desk] = [
    await openAs(family),
    await openAs(ahead[1], { colorScheme: 'dark' }),
    await openAs(staff.doctor),
    await openAs(staff.desk, { viewport: DESK }),
  ];

  await expect(cardOf(parent, 'Mia Rivera')).toContainText('running about 15 min late');
  await snap(parent, 'home-expected');
  await button(desk, 'Check in: Cleo Diaz').click();
  await expect(button(desk, 'Undo check-in: Cleo Diaz')).toBeVisible();
  await button(parent, 'Check in').click();
  await button(parent, "I'm here").click();
  await expect(cardOf(parent, 'Mia Rivera')).toContainText(/Position\s*4\D*about 45 min/);
  await expect(cardOf(parent, 'Mia Rivera')).toContainText(/Likely seen .*1[01]:\d[05]/);
  await snap(parent, 'home-queue');
  await expectAccessible(parent);
  await parent.getByRole('button', { name: "Mia Rivera: open today's visit" }).click();
  await expect(parent.getByRole('heading', { name: 'Appointment' })).toBeVisible();
  await expect(cardOf(parent, 'Mia Rivera')).toContainText('running about 15 min late');
  await expect(parent.getByText('in the order they check in')).toBeVisible();
  await expect(cardOf(parent, 'Mia Rivera')).toContainText(/Position\s*4\D*about 45 min/);

  await button(doctor, /^Call next: /).click();
  await expect(doctor.getByRole('group', { name: 'With you now' })).toContainText('Ada Brook');
  await button(doctor, 'Complete').click();
  await expect(cardOf(parent, 'Mia Rivera')).toContainText(/Position\s*3\D*about 30 min/);
  await expect(cardOf(second, 'Ben Cole')).toContainText("You're next");
  await expect(desk.getByText('Ada Brook')).toHaveCount(0);
  await snap(parent, 'detail-queue');
  await snap(second, 'home-next-dark');
  await expectAccessible(parent);
  await expectAccessible(second);

  await button(doctor, /^Call next: /).click();
  await expect(cardOf(second, 'Ben Cole')).toContainText("It's your turn");
  await snap(second, 'home-called-dark');
});

test('a parent waits at home, is told when to set off, and is passed over until they arrive', async ({
  practice,
  openAs,
}) => {
  const staff = await staffOf(practice);
  const lengths = Array.from({ length: 40 }, (_, index) => 9 + (index % 12));
  await addTimedConsults(practice, staff.doctor, lengths);
  const ahead = await queuedFamilies(practice, staff, ['Ada Brook', 'Ben Cole', 'Cleo Diaz']);
  const family = await bookedFamily(practice, staff.doctor, -14.5);
  const [parent, doctor, desk] = [
    await openAs(family, { timezoneId: 'America/New_York' }),
    await openAs(staff.doctor),
    await openAs(staff.desk, { viewport: DESK }),
  ];
  const card = cardOf(parent, 'Mia Rivera');
  await expect(card).toContainText(/Likely seen 10:\d[05]–1[01]:\d[05] AM/);
  await snap(parent, 'home-forecast');
  await button(parent, 'Check in').click();
  await snap(parent, 'home-where-are-you');
  await expectAccessible(parent);
  await button(parent, '15 min away').click();
  await expect(card).toContainText(/Position\s*4.*Leave around 10:[12][05] AM/);
  await snap(parent, 'home-away');
  await expectAccessible(parent);
  await expect(desk.getByRole('link', { name: /^Mia Rivera/ })).toContainText('Away');
  await expect(doctor.getByRole('link', { name: /^Mia Rivera/ })).toContainText('15 min away');

  for (const { appointment } of ahead) await act(staff.desk, 'undo-check-in', appointment);
  await expect(card).toContainText('Time to come in');
  await expect(button(doctor, 'Call next')).toBeDisabled();
  await snap(parent, 'home-come-in');
  await act(staff.desk, 'check-in', ahead[0].appointment);
  await button(doctor, /^Call next: /).click();
  await expect(doctor.getByRole('group', { name: 'With you now' })).toContainText('Ada Brook');
  await snap(doctor, 'doctor-away-family');
  await button(parent, "I'm here").click();
  await expect(card).not.toContainText('Time to come in');
  await expect(button(desk, 'Arrived: Mia Rivera')).toHaveCount(0);

  await button(doctor, 'Complete').click();
  await expect(card).toContainText("You're next");
  await button(doctor, 'Undo Complete: Ada Brook').click();
  await expect(doctor.getByRole('group', { name: 'With you now' })).toContainText('Ada Brook');
  await expect(card).toContainText(/Position\s*2/);
});

test("a call is told by the parent's own day and time", async ({ practice, openAs }) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 300, { type: 'video' });
  const page = await openAs(family, { timezoneId: 'Asia/Tokyo', colorScheme: 'dark' });
  await expect(cardOf(page, 'Mia Rivera')).toContainText(/5:00 AM\s*Likely seen 5:00–5:\d\d AM/);
  await snap(page, 'home-call-abroad-dark');
  await button(page, /open today's visit/).click();
  await expect(page.getByText('Today at 5:00 AM (3:00 PM New York time)')).toBeVisible();
});

test('a card that lost its socket says how old it is, and catches up', async ({
  practice,
  openAs,
}) => {
  const staff = await staffOf(practice);
  const [first, , family] = await queuedFamilies(practice, staff, ['Ada', 'Ben', 'Mia']);
  let isReachable = true;
  const links = [];
  const page = await openAs(family, {
    async before(page) {
      await page.clock.install();
      await page.routeWebSocket('**/ws', link => {
        if (isReachable) links.push(link, link.connectToServer());
        else link.close();
      });
    },
  });
  const card = cardOf(page, 'Mia');
  await expect(card).toContainText(/Position\s*3/);
  await expect(card).not.toContainText('Not live');

  isReachable = false;
  await Promise.all(links.map(link => link.close()));
  await expect(card).toContainText('Not live. Updated under a minute ago');
  await act(staff.doctor, 'start', first.appointment);
  await act(staff.doctor, 'complete', first.appointment);
  await page.clock.fastForward(7 * MINUTE);
  await expect(card).toContainText(/Position\s*3.*Not live. Updated [78] min ago/);
  await snap(page, 'home-not-live');

  isReachable = true;
  await page.clock.fastForward(MINUTE);
  await expect(card).toContainText(/Position\s*2\D*about 15 min/, { timeout: 30_000 });
  await expect(card).not.toContainText('Not live');
});

test('Join turns on by itself when the doctor opens the room', async ({ practice, openAs }) => {
  const doctor = await practice.addDoctor();
  const family = await bookedFamily(practice, doctor, -1, { type: 'video' });
  const page = await openAs(family);
  await expect(cardOf(page, 'Mia Rivera')).toContainText("You're next");
  await expect(button(page, 'Join call')).toBeDisabled();
  await act(doctor, 'start', family.appointment);
  await expect(cardOf(page, 'Mia Rivera')).toContainText('The doctor is ready');
  await expect(button(page, 'Join call').first()).toBeEnabled();
  await snap(page, 'home-ready');
  await expectAccessible(page);
});

test('twins far back in a queue fit a small phone with large text', async ({
  practice,
  openAs,
}) => {
  const staff = await staffOf(practice);
  const others = await queuedFamilies(practice, staff, [...'ABCDEFGHIJK']);
  const name = 'Maximiliana Wolfeschlegelsteinhausen-Núñez';
  const family = await bookedFamily(practice, staff.doctor, 15 * others.length + 30, { name });
  const twin = await practice.addChild(family, { fullName: `${name} II` });
  await practice.addAppointment({
    child: twin,
    doctor: staff.doctor,
    startsAt: family.appointment.endsAt,
  });
  await act(staff.desk, 'check-in', family.appointment);

  for (const options of [{}, detailOf(family)]) {
    const page = await openAs(family, { viewport: { width: 320, height: 640 }, ...options });
    await expect(cardOf(page, name).first()).toContainText(/Position\s*12\D*about 165 min/);
    await snap(page, `small-${options.path ? 'detail' : 'home'}`);
    await expectAccessible(page);
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    await cardOf(page, name).first().scrollIntoViewIfNeeded();
    await snap(page, `small-large-text-${options.path ? 'detail' : 'home'}`);
    await expectAccessible(page);
  }
});

test('a family that is marked no-show is told how to get back in the queue', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const family = await bookedFamily(practice, doctor, -20);
  const page = await openAs(family);
  await expect(page.getByText('Check in by 10:1')).toBeVisible();
  await act(doctor, 'no-show', family.appointment);
  const notice = page.getByRole('status').filter({ hasText: 'Mia Rivera missed the visit' });
  await expect(notice).toContainText('put you back in line today');
  await snap(page, 'home-missed');
  await expectAccessible(page);
  await act(desk, 'check-in', family.appointment);
  await expect(page.getByText("You're next", { exact: true }).first()).toBeVisible();
  await expect(notice).toHaveCount(0);
});
