import { at, book, slotStarts } from '../server/testing/booking.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, row } from './support/locators.js';

const SCHEDULE = { path: '/app/schedule' };
const field = (page, name) => page.getByLabel(name, { exact: true });

test('a new doctor sets hours for several days, and overlapping ones are refused', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor({ hours: [] });
  const page = await openAs(doctor, SCHEDULE);
  await expect(page.getByText('Families cannot book you yet')).toBeVisible();
  await button(page, 'Add hours on Monday').click();
  // A simple practice is asked for no clinic and no purpose.
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await field(page, 'End').fill('12:00');
  await field(page, 'Slot length in minutes').fill('5');
  await button(page, 'Save hours').click();
  await expect(page.getByRole('alert')).toHaveText('A slot lasts 10 to 60 minutes.');
  await snap(page, 'schedule-sheet');
  await expectAccessible(page);
  await field(page, 'Slot length in minutes').fill('15');
  await button(page, 'Save hours').click();
  await expect(row(page, 'Wednesday, 9:00 AM – 12:00 PM, 12 slots of 15 min')).toBeVisible();

  await button(page, 'Add hours on Monday').click();
  await field(page, 'Start').fill('11:00');
  await field(page, 'End').fill('00:00');
  await button(page, 'Save hours').click();
  await expect(page.getByRole('alert')).toContainText('overlap');
  await field(page, 'Start').fill('23:00');
  await button(page, 'Save hours').click();
  await expect(row(page, 'Monday, 11:00 PM – 12:00 AM')).toBeVisible();
  expect(await slotStarts(doctor, doctor)).toHaveLength(16);
});

test('removing hours or blocking dates shows the visits that it strands', async ({
  practice,
  openAs,
}) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  await book(family, doctor, at('16:00'), { reason: 'Monday visit' });
  await book(family, doctor, at('09:00', '2027-03-10'), { reason: 'Wednesday visit' });
  const page = await openAs(doctor, SCHEDULE);
  await row(page, 'Monday, 9:00 AM').click();
  for (const name of ['Tue', 'Wed']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Remove these hours').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(row(page, 'Monday visit')).toBeVisible();

  await button(page, 'Block a date').click();
  await field(page, 'Date').fill('2027-03-09');
  await field(page, 'Last day (optional)').fill('2027-03-11');
  await field(page, 'Reason (optional)').fill('Conference');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(row(page, 'Wednesday visit')).toBeVisible();
  await snap(page, 'schedule');
  await expectAccessible(page);
  await page.setViewportSize(DESK);
  await snap(page, 'schedule-desk');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expectAccessible(page);

  await button(page, 'Unblock Tue, Mar 9 to Thu, Mar 11').click();
  await expect(page.getByText('No dates are blocked.')).toBeVisible();
  await expect(row(page, 'Wednesday visit')).toHaveCount(0);
});

test("an older copy of the week undoes none of another device's changes", async ({
  practice,
  openAs,
}) => {
  const hoursOn = (weekday, end = '12:00') => ({ weekday, start: '09:00', end, slotMinutes: 15 });
  const doctor = await practice.addDoctor({ hours: [hoursOn(1), hoursOn(2)] });
  const path = `/doctors/${doctor.id}/availability`;
  const page = await openAs(doctor, SCHEDULE);
  await row(page, 'Monday, 9:00 AM').click();
  await field(page, 'End').fill('13:00');
  await doctor.ok.put(path, { blocks: [hoursOn(1), hoursOn(5)] });
  await button(page, 'Save hours').click();
  await expect(page.getByRole('alert')).toContainText('changed since you opened them');

  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await button(page, 'Save hours').click();
  await expect(page.getByText('Hours saved.')).toBeVisible();
  expect((await doctor.ok.get(path)).blocks).toMatchObject([hoursOn(1, '13:00'), hoursOn(5)]);
});
