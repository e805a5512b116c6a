import { at, book } from '../server/testing/booking.js';
import { pictureOf, upload } from '../server/testing/files.js';
import { choice, openDay, slot, upcomingOf } from './support/booking.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';
import { chooseFile, decodedSize } from './support/uploads.js';

async function check(page, name) {
  await snap(page, name);
  await expectAccessible(page);
}

test('two children are booked, moved and canceled together', async ({ practice, openAs }) => {
  const doctor = await practice.addDoctor();
  await book(await practice.addFamily(), doctor, at('09:15'));
  const family = await practice.addFamily();
  const leo = await practice.addChild(family, { fullName: 'Leo Rivera' });
  const page = await openAs(family, { path: '/app/book' });
  await expect(choice(page, 'Mia Rivera')).toBeVisible();
  await check(page, 'together-one');
  await button(page, 'Book for more than one child').click();
  for (const name of ['Mia Rivera', 'Leo Rivera'])
    await page.getByRole('checkbox', { name }).click();
  await check(page, 'together-children');
  await button(page, 'Continue').click();
  await openDay(page);
  await expect(slot(page, '9:30 AM')).toBeVisible();
  await expect(slot(page, '9:00 AM')).toHaveCount(0);
  await slot(page, '9:30 AM').click();

  const partOf = name => page.getByRole('group', { name });
  await partOf('Mia Rivera').getByRole('checkbox', { name: 'Fever' }).click();
  await partOf('Leo Rivera').getByRole('checkbox', { name: 'Rash' }).click();
  await button(partOf('Leo Rivera'), 'Add photos for the doctor').click();
  await chooseFile(page, { name: 'rash.jpg', buffer: await pictureOf().jpeg().toBuffer() });
  await expect(button(page, 'Open photo 1')).toBeVisible();
  await check(page, 'together-reasons');

  await book(await practice.addFamily(), doctor, at('09:45'));
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('Slot just taken')).toBeVisible();
  await expect(choice(page, 'Monday, March 8,')).toBeChecked();
  await slot(page, '10:00 AM').click();
  await check(page, 'together-confirm');
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('2 visits are booked')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { childId: family.child.id, startsAt: at('10:00'), reason: 'Fever', photoKeys: [] },
    { childId: leo.id, startsAt: at('10:15'), reason: 'Rash', photoKeys: [expect.any(String)] },
  ]);

  await button(page, 'Reschedule').click();
  await expect(page.getByRole('dialog')).toContainText('Leo Rivera at 10:15 AM');
  await check(page, 'together-move');
  await button(page, 'Move both').click();
  await slot(page, '2:00 PM').click();
  await page.reload();
  await button(page, 'Confirm new time').click();
  await expect(page.getByText('2 visits moved.')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { startsAt: at('14:00') },
    { startsAt: at('14:15') },
  ]);

  await button(page, 'Cancel visit').click();
  await button(page, 'Yes, cancel it').click();
  await button(page, 'Cancel both').click();
  await expect.poll(() => upcomingOf(family)).toEqual([]);
});

test('at the limit a parent is given the phone, and the desk books after a question', async ({
  practice,
  openAs,
}) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  for (const time of ['09:00', '10:00', '11:00']) await book(family, doctor, at(time));
  const parent = await openAs(family, { path: '/app/book', colorScheme: 'dark' });
  const advice = parent.getByText('If your child is sick, call the clinic.').locator('..');
  await expect(advice.getByRole('link')).toHaveAttribute('href', 'tel:+12125550100');
  await check(parent, 'limit-parent');

  const page = await openAs(await practice.addDesk(), {
    path: `/app/book?guardianId=${family.id}`,
    viewport: DESK,
  });
  await openDay(page);
  await slot(page, '2:00 PM').click();
  await button(page, 'Confirm booking').click();
  await button(page, 'Do not book').click();
  expect(await upcomingOf(family)).toHaveLength(3);
  await button(page, 'Confirm booking').click();
  await button(page, 'Book anyway').click();
  await expect.poll(() => upcomingOf(family)).toHaveLength(4);
});

test('an earlier time that is free already is shown, with a warning if it is too near to cancel', async ({
  practice,
  openAs,
}) => {
  const hours = [{ weekday: 1, start: '08:30', end: '12:00', slotMinutes: 15 }];
  const [doctor, family] = [await practice.addDoctor({ hours }), await practice.addFamily()];
  const { body: visit } = await book(family, doctor, at('09:00'));
  const leo = await practice.addChild(family, { fullName: 'Leo Rivera' });
  await book(family, doctor, at('09:15'), { childId: leo.id });
  const page = await openAs(family, { path: `/app/appointments/${visit.id}` });
  await page.getByRole('switch', { name: 'Tell me if an earlier time opens' }).click();
  await expect(page.getByText('Today at 8:30 AM', { exact: true })).toBeVisible();
  await button(page, 'Take this time').click();
  await expect(page.getByRole('dialog')).toContainText('only clinic staff can cancel');
  await expect(page.getByRole('dialog')).toContainText('The time for Leo Rivera stays the same');
  await button(page, 'Keep my time').click();
  await check(page, 'earlier-free');
  await button(page, 'Take this time').click();
  await button(page, 'Yes, take it').click();
  await expect
    .poll(() => upcomingOf(family))
    .toMatchObject([{ startsAt: at('08:30', '2027-03-01') }, { childId: leo.id }]);
});

test('a family replaces the photo of a booked visit', async ({ practice, openAs }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const { fileKey } = await upload(family);
  const { body: visit } = await book(family, doctor, at('09:00'), { photoKeys: [fileKey] });
  const page = await openAs(family, { path: `/app/appointments/${visit.id}`, colorScheme: 'dark' });
  expect(await decodedSize(button(page, 'Open photo 1'))).toEqual([120, 80]);
  await check(page, 'visit-photos');
  await button(page, 'Edit the reason').click();
  await button(page, 'Remove photo 1').click();
  await button(page, 'Add photos for the doctor').click();
  await chooseFile(page, { name: 'rash.jpg', buffer: await pictureOf().jpeg().toBuffer() });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('The reason is saved.')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { reason: 'Fever', photoKeys: [expect.not.stringContaining(fileKey)] },
  ]);
});

test('a booking that was begun in 2.0.0 keeps its answers', async ({ practice, openAs }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const answers = { type: 'clinic', slot: { doctorId: doctor.id, startsAt: at('09:00') } };
  const draft = {
    id: 'begun',
    answers,
    revisited: null,
    day: null,
    reason: 'Limping',
    clientIds: {},
  };
  const entry = [`person:${family.id}:booking-draft`, JSON.stringify(draft)];
  const page = await openAs(family, {
    path: '/app/book?draftId=begun',
    before: tab => tab.addInitScript(item => localStorage.setItem(...item), entry),
  });
  await button(page, 'Confirm booking').click();
  await expect.poll(() => upcomingOf(family)).toMatchObject([{ reason: 'Limping' }]);
});
