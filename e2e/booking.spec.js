import { at, book } from '../server/testing/booking.js';
import { allSlots, choice, openDay, slot, upcomingOf } from './support/booking.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, row } from './support/locators.js';

const MONDAY_HOURS = [{ weekday: 1, start: '09:00', end: '12:00', slotMinutes: 15 }];
const BOOKING = { path: '/app/book' };
const confirmBooking = page => button(page, 'Confirm booking').click();
const expectBooked = page => expect(page.getByText('The visit is booked.')).toBeVisible();

async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

test('Monday lists 12 slots, and a booked one disappears for others', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor({ hours: MONDAY_HOURS });
  const family = await practice.addFamily();
  const [page, other] = [
    await openAs(family, BOOKING),
    await openAs(await practice.addFamily(), BOOKING),
  ];
  for (const one of [page, other]) {
    await openDay(one);
    await expect(allSlots(one)).toHaveCount(12);
  }
  await slot(page, '9:00 AM').click();
  await page.getByRole('checkbox', { name: 'Ear pain' }).click();
  await confirmBooking(page);
  await expect(page.getByText('Booked', { exact: true })).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { status: 'booked', startsAt: at('09:00'), reason: 'Ear pain' },
  ]);
  await expect(allSlots(other)).toHaveCount(11);
  await expect(slot(other, '9:00 AM')).toHaveCount(0);
});

test('of two devices confirming one slot, one is told "Slot just taken" and keeps the rest', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor({ hours: MONDAY_HOURS });
  const families = [await practice.addFamily(), await practice.addFamily()];
  const pages = await Promise.all(families.map(family => openAs(family, BOOKING)));
  for (const page of pages) {
    await openDay(page);
    await slot(page, '9:00 AM').click();
    await page.getByRole('textbox', { name: 'Reason' }).fill('Cough since Friday');
  }
  await Promise.all(pages.map(confirmBooking));
  for (const page of pages) {
    await expect(page.getByText(/Slot just taken|The visit is booked/)).toBeVisible();
  }
  const counts = await Promise.all(families.map(async one => (await upcomingOf(one)).length));
  expect(counts.toSorted()).toEqual([0, 1]);

  const loser = pages[counts.indexOf(0)];
  await expect(loser.getByRole('alert')).toContainText('Slot just taken');
  await expect(allSlots(loser)).toHaveCount(11);
  await snap(loser, 'book-taken');
  await slot(loser, '9:15 AM').click();
  await expect(loser.getByRole('textbox', { name: 'Reason' })).toHaveValue('Cough since Friday');
  await confirmBooking(loser);
  await expectBooked(loser);
});

test('a parent of one child books the earliest slot in five taps from Home', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor({ fullName: 'Dr. Abe First' });
  const primary = await practice.addDoctor({ fullName: 'Dr. Zoe Last' });
  const family = await practice.addFamily({ child: { primaryDoctorId: primary.id } });
  const page = await openAs(family);
  await button(page, 'Book a visit').click();
  await choice(page, 'Next free').first().click();
  await choice(page, 'In clinic').click();
  await allSlots(page).first().click();
  await expect(page.getByText('only clinic staff can cancel or move it')).toBeVisible();
  await confirmBooking(page);
  await expectBooked(page);
  expect(await upcomingOf(family)).toMatchObject([
    { doctorId: primary.id, startsAt: at('09:00', '2027-03-01') },
  ]);
});

test("Back keeps every choice, the browser's too", async ({ practice, openAs }) => {
  await practice.addDoctor();
  await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  const page = await openAs(await practice.addFamily());
  await button(page, 'Book a visit').click();
  await choice(page, 'Dr. Li Wei').click();
  await openDay(page);
  await slot(page, '2:00 PM').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Rash, left arm');
  await page.goBack();
  await expect(slot(page, '2:00 PM')).toBeChecked();
  await page.goBack();
  await expect(choice(page, 'In clinic')).toBeChecked();
  await button(page, 'Back').click();
  await expect(choice(page, 'Dr. Li Wei')).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Continue').click();
  await expect(row(page, 'Mon, Mar 8 at 2:00 PM')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Rash, left arm');
  await confirmBooking(page);
  await expectBooked(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a retry after a lost reply books once', async ({ practice, openAs }) => {
  await practice.addDoctor();
  const family = await practice.addFamily();
  const page = await openAs(family, BOOKING);
  await openDay(page);
  await slot(page, '9:00 AM').click();
  await page.route(`${practice.url}/appointments`, loseReply, { times: 1 });
  await confirmBooking(page);
  await expect(page.getByRole('alert')).toContainText("we don't know if this went through");
  await confirmBooking(page);
  await expectBooked(page);
  expect(await upcomingOf(family)).toHaveLength(1);
});

test('a reload keeps the step and every choice, and a lost reply still books once', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  const family = await practice.addFamily();
  const page = await openAs(family);
  await button(page, 'Book a visit').click();
  await openDay(page);
  await page.reload();
  await expect(choice(page, 'Monday, March 8,')).toBeChecked();
  await page.goBack();
  await expect(choice(page, 'In clinic')).toBeChecked();
  await expect(page).toHaveURL(/app\/book/);
  await button(page, 'Continue').click();
  await slot(page, '9:00 AM').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Rash');
  await page.route(`${practice.url}/appointments`, loseReply, { times: 1 });
  await confirmBooking(page);
  await expect(page.getByRole('alert')).toContainText("we don't know if this went through");
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Rash');
  expect(page.url()).not.toContain('Rash');
  await confirmBooking(page);
  await expectBooked(page);
  expect(await upcomingOf(family)).toMatchObject([{ startsAt: at('09:00'), reason: 'Rash' }]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('booking');
});

test('with no connection a booking is refused on the device, and not sent later', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  const family = await practice.addFamily();
  const page = await openAs(family, BOOKING);
  const posts = [];
  page.on('request', request => request.method() === 'POST' && posts.push(request.url()));
  await openDay(page);
  await slot(page, '9:00 AM').click();
  await page.context().setOffline(true);
  await confirmBooking(page);
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(page.getByText('Not for emergencies')).toBeVisible();
  const refetched = page.waitForResponse(/\/doctors$/);
  await page.context().setOffline(false);
  await refetched;
  expect(posts.filter(url => url.includes('/appointments'))).toEqual([]);
  await confirmBooking(page);
  await expectBooked(page);
});

test('at the limit of three, booking says so at once and rescheduling works', async ({
  practice,
  openAs,
}) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  for (const time of ['09:00', '10:00', '11:00']) await book(family, doctor, at(time));
  const page = await openAs(family, BOOKING);
  await expect(page.getByText('Mia Rivera already has 3 upcoming visits')).toBeVisible();
  await expectAccessible(page);
  await row(page, 'Mon, Mar 8 at 9:00 AM').click();
  await button(page, 'Reschedule').click();
  await choice(page, 'Tuesday, March 9,').click();
  await slot(page, '3:00 PM').click();
  await expect(page.getByText('Was Mon, Mar 8 at 9:00 AM')).toBeVisible();
  await snap(page, 'book-move');
  await button(page, 'Confirm new time').click();
  await expect(page.getByText('Visit moved.')).toBeVisible();
  await expect(button(page, 'Reschedule')).toBeVisible();
  expect((await upcomingOf(family)).map(appointment => appointment.startsAt)).toEqual([
    at('10:00'),
    at('11:00'),
    at('15:00', '2027-03-09'),
  ]);
});

test("a device in another zone is shown the clinic's times, and told so", async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor({ hours: MONDAY_HOURS });
  const family = await practice.addFamily();
  const page = await openAs(family, { ...BOOKING, timezoneId: 'Pacific/Tongatapu' });
  await openDay(page);
  await expect(page.getByText('in New York time')).toBeVisible();
  await slot(page, '11:45 AM').click();
  await expect(row(page, 'Mon, Mar 8 at 11:45 AM (New York time)')).toBeVisible();
  await confirmBooking(page);
  await expectBooked(page);
  expect(await upcomingOf(family)).toMatchObject([{ startsAt: at('11:45') }]);
});
