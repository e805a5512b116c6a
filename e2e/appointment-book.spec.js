import { at, book } from '../server/testing/booking.js';
import { choice, slot, upcomingOf } from './support/booking.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, radio, row, tab } from './support/locators.js';

const TODAY = '2027-03-01';
const field = (page, name) => page.getByRole('dialog').getByLabel(name, { exact: true });
const inSheet = (page, role, name) =>
  page.getByRole('dialog').getByRole(role, { name, exact: true });
const everyWeekday = (start, end, rest) =>
  [1, 2, 3, 4, 5].map(weekday => ({ weekday, start, end, slotMinutes: 15, ...rest }));

async function check(page, name) {
  await snap(page, name);
  await expectAccessible(page);
}

test('an admin sets up two sites and their hours through the screens', async ({
  practice,
  openAs,
}) => {
  const admin = await practice.addAdmin();
  const page = await openAs(admin, { path: '/app/clinics', viewport: DESK });
  for (const name of ['Riverside', 'Northside']) {
    await button(page, 'Add a clinic').click();
    await field(page, 'Name').fill(name);
    await field(page, 'Time zone').fill('America/New_York');
    await button(page, 'Save').click();
    await expect(row(page, name)).toBeVisible();
  }
  await tab(page, 'Staff').click();
  for (const name of ['Okafor', 'Wei']) {
    await button(page, 'Add a person').click();
    await inSheet(page, 'radio', 'Doctor').click();
    await field(page, 'Name').fill(`Dr. ${name}`);
    await field(page, 'Email').fill(`${name}@example.org`);
    await inSheet(page, 'radio', 'Riverside').click();
    await field(page, 'First password').fill('correct horse battery');
    await button(page, 'Save').click();
    await expect(row(page, `Dr. ${name}`)).toBeVisible();
  }

  await tab(page, 'Hours').click();
  await radio(page, 'Dr. Okafor').click();
  async function addHours(start, end) {
    await button(page, 'Add hours on Monday').click();
    for (const day of ['Tue', 'Wed', 'Thu', 'Fri']) await inSheet(page, 'checkbox', day).click();
    await field(page, 'Start').fill(start);
    await field(page, 'End').fill(end);
  }
  await addHours('08:00', '12:00');
  await button(page, 'Keep these hours for sick visits or checkups').click();
  await radio(page, 'Sick visits').click();
  await field(page, 'Open how many hours ahead? (optional)').fill('18');
  await check(page, 'hours-sheet');
  await button(page, 'Save hours').click();
  await addHours('11:00', '17:00');
  await inSheet(page, 'radio', 'Northside').click();
  await radio(page, 'Any visit').click();
  await field(page, 'Open how many hours ahead? (optional)').fill('');
  await button(page, 'Save hours').click();
  await expect(page.getByRole('alert')).toContainText('at another clinic');
  await field(page, 'Start').fill('13:00');
  await button(page, 'Save hours').click();

  // One edit changes the whole week, and keeps what another device added meanwhile.
  await row(page, 'Wednesday, 1:00 PM').click();
  const [doctor] = (await admin.ok.get('/doctors')).items;
  const path = `/doctors/${doctor.id}/availability`;
  const saturday = { weekday: 6, start: '09:00', end: '10:00', slotMinutes: 20 };
  await admin.ok.put(path, { blocks: [...(await admin.ok.get(path)).blocks, saturday] });
  await field(page, 'End').fill('16:00');
  await button(page, 'Save hours').click();
  await expect(row(page, /1:00 PM – 4:00 PM.*Northside/)).toHaveCount(5);
  await expect(row(page, 'Saturday, 9:00 AM')).toBeVisible();
  await check(page, 'hours-desk');
  await page.setViewportSize({ width: 390, height: 844 });
  await check(page, 'hours-phone');

  await radio(page, 'Days off').click();
  await button(page, 'Block a date').click();
  await field(page, 'Date').fill('2027-03-08');
  await page.getByRole('switch', { name: 'Only part of the day' }).click();
  await field(page, 'From').fill('13:00');
  await field(page, 'To').fill('15:30');
  await inSheet(page, 'radio', 'Dr. Wei').click();
  await check(page, 'time-off-sheet');
  await button(page, 'Block').click();
  await expect(page.getByText('Covered by Dr. Wei')).toBeVisible();
  await button(page, 'Add a closure for Northside').click();
  await field(page, 'Date').fill('2027-03-09');
  await button(page, 'Close the clinic').click();
  await expect(button(page, 'Reopen Tue, Mar 9')).toBeVisible();
  await check(page, 'time-off');
  const { items } = await admin.ok.get(`/doctors/${doctor.id}/slots?from=2027-03-08&to=2027-03-09`);
  expect(items.map(({ startsAt }) => startsAt)).toEqual([at('15:30'), at('15:45')]);
});

test('a sick child is booked in five taps, and a held day says when it opens', async ({
  practice,
  openAs,
}) => {
  const far = await practice.addClinic({ name: 'Northside Pediatrics' });
  const sickMornings = everyWeekday('08:00', '09:00', { purpose: 'sick', opensHoursBefore: 18 });
  const checkups = everyWeekday('09:00', '12:00', { purpose: 'checkup', slotMinutes: 30 });
  await practice.addDoctor({ fullName: 'Dr. Abe First', hours: everyWeekday('14:00', '17:00') });
  await practice.addDoctor({ fullName: 'Dr. Li Wei', hours: sickMornings, clinic: far });
  const own = await practice.addDoctor({
    hours: [...sickMornings, ...checkups, ...everyWeekday('13:00', '15:00', { clinicId: far.id })],
  });
  const family = await practice.addFamily({ child: { primaryDoctorId: own.id } });
  await practice.addChild(family, { fullName: 'Leo Rivera' });
  practice.clock.set(at('02:00', TODAY));

  const page = await openAs(family);
  await button(page, 'Book a visit').click();
  await choice(page, 'Mia Rivera').click();
  await check(page, 'purpose');
  await choice(page, 'Sick').click();
  const first = row(page, /Today at 8:00 AM.*Primary doctor/);
  await expect(first).toBeInViewport();
  await check(page, 'first-available');
  await first.click();
  await check(page, 'sick-confirm');
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('The visit is booked.')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { doctorId: own.id, purpose: 'sick', startsAt: at('08:00', TODAY) },
  ]);

  await button(page, 'Reschedule').click();
  await expect(choice(page, '8:00 AM, Booked now')).toBeDisabled();
  await choice(page, 'Wednesday, March 3,').click();
  await expect(page.getByText('Booking starts: Tomorrow at 2:00 PM')).toBeVisible();
  await expect(page.getByText('Afternoon · Northside Pediatrics')).toBeVisible();
  await expect(slot(page, '9:00 AM')).toHaveCount(0);
  await page.emulateMedia({ colorScheme: 'dark' });
  await check(page, 'held-day');
});

test('a family edits the reason, asks for an earlier time, and takes it in one tap', async ({
  practice,
  openAs,
}) => {
  const [doctor, family, other] = [
    await practice.addDoctor(),
    await practice.addFamily(),
    await practice.addFamily(),
  ];
  const { id } = (await book(family, doctor, at('15:00', '2027-03-11'))).body;
  const holder = (await book(other, doctor, at('09:00'))).body;
  const page = await openAs(family, { path: `/app/appointments/${id}` });
  await row(page, 'Edit the reason').click();
  await field(page, 'Reason (optional)').fill('Fever, and now a rash');
  await button(page, 'Save').click();
  await expect(page.getByText('The reason is saved.')).toBeVisible();
  await page.getByRole('switch', { name: 'Tell me if an earlier time opens' }).click();
  await expect
    .poll(() => upcomingOf(family))
    .toMatchObject([{ wantsEarlier: true, reason: 'Fever, and now a rash' }]);
  await check(page, 'visit-options');

  await button(page, 'Reschedule').click();
  await expect(choice(page, 'Thursday, March 11')).toBeChecked();
  await check(page, 'reschedule-own-day');
  await button(page, 'Back').click();
  await button(page, 'Cancel visit').click();
  await expect(page.getByRole('dialog')).toContainText('Thu, Mar 11 at 3:00 PM');
  await button(page, 'Keep the visit').click();

  await other.ok.post(`/appointments/${holder.id}/cancel`);
  // One time was free already, and the other has just opened.
  await expect(button(page, 'Take this time')).toHaveCount(2);
  await button(page, 'Back').click();
  await check(page, 'earlier-offer');
  await button(page, 'Take this time').click();
  await expect(page.getByText('Visit moved to the earlier time.')).toBeVisible();
  await expect(button(page, 'Take this time')).toHaveCount(0);
  expect(await upcomingOf(family)).toMatchObject([{ id, startsAt: at('09:00') }]);
});

test('a parent in Tokyo picks a call by their own day, and a lost reply keeps their correction', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/book', timezoneId: 'Asia/Tokyo' });
  await choice(page, 'Video').click();
  await expect(choice(page, 'Monday, March 1, 4 free')).toBeChecked();
  await choice(page, 'Tuesday, March 2,').click();
  await check(page, 'slots-tokyo');
  await slot(page, '12:00 AM, Mon 10:00 AM').click();
  await expect(page.getByText('Tomorrow at 12:00 AM (10:00 AM New York time)')).toBeVisible();

  // Continue and Confirm share a place on the screen.
  await row(page, 'Video, change').click();
  await button(page, 'Continue').dblclick({ delay: 80 });
  await page.getByLabel('Reason (optional)').fill('Cough');
  expect(await upcomingOf(family)).toEqual([]);

  await page.route('**/appointments', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('It is safe to confirm again')).toBeVisible();
  await page.getByLabel('Reason (optional)').fill('Cough, blue lips at night');
  await row(page, /12:00 AM.*change/).click();
  await choice(page, '12:30 AM').click();
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('The visit is booked.')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { reason: 'Cough, blue lips at night', startsAt: at('10:30', TODAY) },
  ]);
});

test('the desk books, moves, cancels and prints in the day book, by keyboard', async ({
  practice,
  openAs,
}) => {
  const names = ['Abe First', 'Bea Moss', 'Cy Haddad', 'Di Núñez', 'Ed Stone', 'Flo Wei'];
  const doctors = [];
  for (const [index, name] of names.entries()) {
    const held = everyWeekday('13:00', '15:00', { purpose: 'sick', opensHoursBefore: 18 });
    const hours = [
      ...everyWeekday('09:00', '12:00', { slotMinutes: index === 2 ? 30 : 15 }),
      ...held,
    ];
    doctors.push(await practice.addDoctor({ fullName: `Dr. ${name}`, hours }));
  }
  const [desk, crowd] = [
    await practice.addDesk(),
    await practice.addGuardian({ fullName: 'Kim Ito' }),
  ];
  for (const [column, doctor] of doctors.entries()) {
    const minutes = column === 2 ? 30 : 15;
    for (let index = 0; index < 180 / minutes; index++) {
      if ((index + column) % 5 === 1) continue;
      const child = await practice.addChild(crowd, { fullName: `<b>Child</b> ${column}-${index}` });
      const startsAt = Date.parse(at('09:00')) + index * minutes * 60_000;
      await practice.addAppointment({ child, doctor, startsAt, minutes });
    }
  }
  await desk.ok.post(`/doctors/${doctors[5].id}/blocked-dates`, {
    date: '2027-03-08',
    start: '11:00',
    end: '14:00',
  });
  const family = await practice.addFamily();
  const page = await openAs(desk, {
    path: '/app/desk?viewId=visits&dayId=2027-03-08',
    viewport: DESK,
  });
  await expect(page.getByText('Away 11:00 AM – 2:00 PM')).toBeVisible();
  await check(page, 'day-book');

  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await button(page, 'Print').focus();
  await press('Tab', 'ArrowDown', 'Enter');
  await page.getByRole('dialog').getByRole('searchbox').fill('mia');
  await row(page, 'Mia Rivera').press('Enter');
  await choice(page, 'Checkup').press('Space');
  await button(page, 'Confirm booking').press('Enter');
  await expect(page.getByText('The visit is booked.')).toBeVisible();
  await button(page, 'Back').press('Enter');

  await row(page, 'Mia Rivera, 9:15 AM').press('Enter');
  await check(page, 'day-book-visit');
  await button(page, 'Move').press('Enter');
  await expect(row(page, 'Mia Rivera, 9:15 AM')).toBeFocused();
  await press('ArrowRight', 'ArrowUp');
  await page.emulateMedia({ colorScheme: 'dark' });
  await check(page, 'day-book-moving');
  await press('Enter');
  await button(page, 'Yes, move it').press('Enter');
  await expect(row(page, /Mia Rivera, 9:00 AM.*Bea Moss/)).toBeVisible();

  await button(page, 'Print').click();
  const printed = page.frameLocator('iframe[title=Print]');
  await expect(printed.getByText('<b>Child</b> 0-0')).toBeAttached();
  // 8 points, so that six doctors fit a page.
  await expect(printed.getByText('Mia Rivera')).toHaveCSS('font-size', /^10\.6/);

  await row(page, 'Mia Rivera').click();
  await button(page, 'Cancel visit: Mia Rivera').click();
  await button(page, 'Yes, cancel it').click();
  await expect(row(page, /^9:00 AM, Free, Dr. Bea Moss/)).toBeVisible();
  expect(await upcomingOf(family)).toEqual([]);
  await page.setViewportSize({ width: 390, height: 844 });
  await radio(page, 'Dr. Bea Moss').click();
  await check(page, 'day-book-phone');

  const doctorsPage = await openAs(doctors[2], { path: '/app/schedule' });
  await radio(doctorsPage, 'Coming days').click();
  await expect(row(doctorsPage, 'Child')).toHaveCount(5);
  await check(doctorsPage, 'coming-days');
});

test('a desk books a family at another site', async ({ practice, openAs }) => {
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  await practice.addDoctor();
  const clinic = await practice.addClinic({ name: 'Northside' });
  await practice.addDoctor({ fullName: 'Dr. Li Wei', clinic });
  const page = await openAs(desk, { path: `/app/desk?guardianId=${family.id}`, viewport: DESK });
  await button(page, 'Book for Mia Rivera').click();
  await radio(page, 'Northside').click();
  await row(page, /9:00 AM.*Dr. Li Wei/).click();
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('Booked at Northside: Today at 9:00 AM')).toBeVisible();
  await expect(button(page, 'Book for Mia Rivera')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([{ clinic: { id: clinic.id } }]);
});
