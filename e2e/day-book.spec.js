import { bookedFamily, MID_MORNING } from '../server/testing/queue.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, tab } from './support/locators.js';
import { loseNextReply } from './support/slips.js';

test.use({ now: MID_MORNING });

const SICK_HOURS = {
  weekday: 1,
  start: '09:00',
  end: '13:00',
  slotMinutes: 10,
  purpose: 'sick',
  opensHoursBefore: 18,
};

test('the day book shows walk-ins, says how a slot fits, and keeps the focus', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  await practice.addDoctor({ fullName: 'Dr. Bea Moss', hours: [SICK_HOURS] });
  await practice.addDoctor({ fullName: 'Dr. Cy Haddad', consultTypes: ['video'] });
  const desk = await practice.addDesk();
  await bookedFamily(practice, doctor, 120, { name: 'Ada Brook', purpose: 'checkup' });
  const { child } = await practice.addFamily();
  await desk.ok.post('/appointments/unscheduled', {
    childId: child.id,
    doctorId: doctor.id,
    type: 'clinic',
  });
  const page = await openAs(desk, { path: '/app/desk?viewId=visits', viewport: DESK });
  await expect(row(page, /^Mia Rivera.*Walk-in/)).toBeInViewport();
  await snap(page, 'day-book-walk-in');
  await expectAccessible(page);

  await row(page, /^Ada Brook/).press('Enter');
  await button(page, 'Move').press('Enter');
  await row(page, /^12:30 PM, Free.*Haddad/).press('Enter');
  await expect(page.getByText(/Dr. Cy Haddad does not offer clinic visits/)).toBeVisible();
  await row(page, /^12:30 PM, Free.*Moss/).press('Enter');
  await expect(
    page.getByText(/shorter: 10 minutes, not 15\.\s+This slot is kept for sick visits/),
  ).toBeVisible();
  await loseNextReply(page, '**/reschedule');
  await button(page, 'Yes, move it').press('Enter');
  await expect(page.getByText(/^Visit moved/)).toBeVisible();
  await expect(row(page, /^Ada Brook.*Moss/)).toBeFocused();

  await page.keyboard.press('Enter');
  await button(page, 'Cancel visit: Ada Brook').press('Enter');
  await loseNextReply(page, '**/cancel');
  await button(page, 'Yes, cancel it').press('Enter');
  await expect(page.getByText(/^The visit is cancell?ed/)).toBeVisible();
  await expect(row(page, /^12:30 PM, Free.*Moss/)).toBeFocused();

  await page.getByLabel('Day', { exact: true }).fill('2027-05-10');
  await expect(page.getByText(/up to 60 days ahead. This day opens on Mar 11, 2027/)).toBeVisible();
});

test('new hours are for any visit and not held, whatever the last were', async ({
  practice,
  openAs,
}) => {
  const page = await openAs(await practice.addDoctor({ hours: [SICK_HOURS] }));
  await tab(page, 'Schedule').click();
  await button(page, 'Add hours on Monday').click();
  await expect(radio(page, 'Any visit')).toBeChecked();
  await expect(field(page, /^Open how many hours ahead/)).toHaveValue('');
});

test('an admin is warned before switching off a doctor who has visits', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  for (const minutes of [120, 180]) await bookedFamily(practice, doctor, minutes);
  const page = await openAs(await practice.addAdmin(), { viewport: DESK });
  await tab(page, 'Staff').click();
  await row(page, doctor.fullName).click();
  await page.getByRole('switch', { name: 'Can sign in' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^This doctor has 2 visits/)).toBeVisible();
  expect((await doctor.get('/account')).status).toBe(200);
  await button(page, 'Turn off').click();
  await expect.poll(async () => (await doctor.get('/account')).status).toBe(401);
});
