import { bookedFamily, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { openDay, slot } from './support/booking.js';
import { DESK, expect } from './support/index.js';
import { button, field } from './support/locators.js';
import { changesSentBy, doubleTap } from './support/slips.js';
import { testWithMail as test } from './support/with-mail.js';

test.use({ now: MID_MORNING });

const group = (page, name) => page.getByRole('group', { name, exact: true });

// Waits until the guard has lifted, by when the second tap has had any effect that it could.
const settled = page => page.waitForFunction(() => document.getAnimations().length === 0);

test('in the queue, a double tap acts on one child', async ({ practice, openAs }) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await queuedFamilies(practice, { doctor, desk }, ['Ada Brook', 'Ben Cole', 'Cleo Diaz']);
  for (const [index, name] of ['Noor Haddad', 'Omar Reed'].entries()) {
    await bookedFamily(practice, doctor, -60 + 15 * index, { name });
  }
  const page = await openAs(doctor);
  const sent = changesSentBy(page);
  await doubleTap(button(page, 'Mark no-show: Noor Haddad'), 300);
  await expect(group(page, 'No-shows')).toContainText('Noor Haddad');
  await doubleTap(button(page, 'Call in: Cleo Diaz'));
  await expect(group(page, 'With you now')).toContainText('Cleo Diaz');
  await settled(page);
  expect(sent).toHaveLength(2);

  const deskPage = await openAs(desk, { viewport: DESK });
  for (const [index, name] of ['Theo Marsh', 'Uma Vance'].entries()) {
    await bookedFamily(practice, doctor, 60 + 15 * index, { name });
  }
  await deskPage.reload();
  const sentByDesk = changesSentBy(deskPage);
  await doubleTap(button(deskPage, 'Check in: Theo Marsh'));
  await expect(group(deskPage, 'Waiting')).toContainText('Theo Marsh');
  await settled(deskPage);
  expect(sentByDesk).toHaveLength(1);
});

test('a double tap checks in once and saves once', async ({ practice, openAs }) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 10);
  const page = await openAs(family, { path: `/app/appointments/${family.appointment.id}` });
  const sent = changesSentBy(page);
  await doubleTap(button(page, 'Check in'), 120);
  await settled(page);
  await doubleTap(button(page, "I'm here"), 120);
  await settled(page);
  expect(sent).toEqual([`POST /appointments/${family.appointment.id}/check-in`]);

  const admin = await practice.addAdmin();
  const clinics = await openAs(admin, { path: '/app/clinics' });
  await doubleTap(button(clinics, /^Add/));
  await field(clinics, 'Name').fill('Hillside');
  await doubleTap(button(clinics, 'Save'), 120);
  await expect(clinics.getByRole('dialog')).toBeHidden();
  const { items } = await admin.ok.get('/clinics');
  expect(items.filter(({ name }) => name === 'Hillside')).toHaveLength(1);
});

test('by touch, a double tap counts once', async ({ practice, openAs }) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 10);
  const page = await openAs(family, { hasTouch: true, isMobile: true });
  const sent = changesSentBy(page);
  const checkIn = button(page, 'Check in');
  await doubleTap(checkIn, 120, { byTouch: true });
  await settled(page);
  await doubleTap(button(page, "I'm here"), 120, { byTouch: true });
  await expect(page.getByRole('status', { name: /^Place in line for/ })).toContainText('Position');
  await settled(page);
  expect(sent).toEqual([`POST /appointments/${family.appointment.id}/check-in`]);
});

test('a double tap confirms no booking unread, unblocks one day and mails one code', async ({
  practice,
  openAs,
}) => {
  const hours = [{ weekday: 1, start: '09:00', end: '12:00', slotMinutes: 15 }];
  const [doctor, family] = [await practice.addDoctor({ hours }), await practice.addFamily()];
  const page = await openAs(family, { path: '/app/book' });
  const bookings = changesSentBy(page);
  await openDay(page);
  await slot(page, '9:00 AM').click();
  await page.getByRole('checkbox', { name: 'Ear pain' }).click();
  await button(page, 'Back').click();
  await doubleTap(button(page, 'Continue'));
  await settled(page);
  await expect(button(page, 'Confirm booking')).toBeVisible();
  expect(bookings).toEqual([]);

  for (const date of ['2027-03-09', '2027-03-11']) {
    await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date });
  }
  const schedule = await openAs(doctor, { path: '/app/schedule', viewport: DESK });
  const unblocked = changesSentBy(schedule, '/doctors');
  await doubleTap(button(schedule, 'Unblock Tue, Mar 9'), 300);
  await settled(schedule);
  expect(unblocked).toHaveLength(1);

  const visitor = await openAs(null, { path: '/app/code' });
  const requests = changesSentBy(visitor, '/auth');
  await field(visitor, 'Email').fill(family.email);
  await doubleTap(button(visitor, 'Send code'), 120);
  await settled(visitor);
  expect(requests).toEqual(['POST /auth/otp/request']);
});
