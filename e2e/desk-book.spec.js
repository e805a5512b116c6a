import { at, book } from '../server/testing/booking.js';
import { choice, openDay, slot, upcomingOf } from './support/booking.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, row, tab } from './support/locators.js';

const AT_DESK = { path: '/app/desk', viewport: DESK };
const field = (page, name) => page.getByRole('dialog').getByLabel(name, { exact: true });

// Tabs forward to a control, as someone without a mouse would, and presses it.
async function pressByKeyboard(page, target, key = 'Enter') {
  await expect(target).toBeVisible();
  for (let stops = 0; stops < 60; stops++) {
    if (await target.evaluate(element => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test('the desk finds a family by phone and books, by keyboard alone', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  await practice.addChild(family, { fullName: 'Leo Rivera', dateOfBirth: '2026-11-20' });
  await practice.addFamily({ fullName: 'José Núñez', phone: '+12125550177' });
  const page = await openAs(desk, AT_DESK);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('(212) 555');
  await pressByKeyboard(page, row(page, 'Pat Rivera'));
  await expect(button(page, 'Close this family')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close this family')).toBeFocused();
  await pressByKeyboard(page, button(page, 'Book for Mia Rivera'));
  await pressByKeyboard(page, choice(page, 'In clinic'), 'Space');
  await pressByKeyboard(page, button(page, 'Later day'));
  await expect(choice(page, 'Tuesday, March 2,')).toBeChecked();
  await snap(page, 'desk-slots');
  await pressByKeyboard(page, slot(page, '9:30 AM'));
  await pressByKeyboard(page, button(page, 'Confirm booking'));
  await expect(page.getByText('The visit is booked.')).toBeVisible();
  expect(await upcomingOf(family)).toMatchObject([
    { bookedBy: desk.id, startsAt: at('09:30', '2027-03-02') },
  ]);
  await pressByKeyboard(page, button(page, 'Back'));
  await expect(button(page, 'Reschedule: Mia Rivera')).toBeVisible();
  await snap(page, 'desk-family');
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, 'Book for Leo Rivera')).toBeVisible();
});

test('the desk registers a family with no email, and adds its child as a walk-in', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const page = await openAs(desk, AT_DESK);
  await page.getByRole('searchbox').fill("Maeve O'Hara");
  await expect(page.getByText('No family matches')).toBeVisible();
  await button(page, 'Register a family').click();
  await expect(field(page, "Guardian's full name")).toHaveValue("Maeve O'Hara");
  await field(page, 'Phone').fill('555');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('whole phone number');
  await snap(page, 'desk-register');
  await expectAccessible(page);
  await field(page, 'Phone').fill('646.555.0111');
  await page.keyboard.press('Enter');

  await field(page, "Child's full name").fill('Wulan');
  await field(page, 'Date of birth').fill('2024-06-01');
  await choice(page, 'Female').click();
  await button(page, 'Add child').click();
  await button(page, 'Walk-in for Wulan').click();
  await field(page, 'Reason (optional)').fill('Fell off a swing');
  await expectAccessible(page);
  await button(page, 'Add to the queue').click();
  await expect(page.getByText('Wulan is number 1 in the queue')).toBeVisible();
  const { entries } = await desk.ok.get(`/doctors/${doctor.id}/queue`);
  expect(entries).toMatchObject([{ appointment: { reason: 'Fell off a swing' } }]);

  await button(page, 'Correct contact details').click();
  await field(page, 'Phone').fill('646.555.0112');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /646.*555.*0112/ })).toBeVisible();
  await button(page, 'Add email').click();
  await field(page, 'Email').fill('Maeve@Example.org');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await expect(page.getByText('maeve@example.org', { exact: true })).toBeVisible();

  // A clinic's only doctor has nobody to hand over to.
  await expect(button(page, 'Reschedule: Wulan')).toBeVisible();
  await expect(row(page, /^Hand over/)).toBeHidden();
  await tab(page, 'Queue').click();
  await expect(page.getByRole('link', { name: /^Wulan/ })).toBeVisible();
  await expect(row(page, /^Hand over/)).toBeHidden();
});

test("the desk blocks a sick doctor's day and works through its visits", async ({
  practice,
  openAs,
}) => {
  const [sick, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const colleague = await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  const rivera = await practice.addFamily();
  const nunez = await practice.addFamily({
    fullName: 'José Núñez',
    phone: '+12125550177',
    child: { fullName: 'Ana Núñez' },
  });
  await book(rivera, sick, at('09:00', '2027-03-01'));
  await book(nunez, sick, at('09:30', '2027-03-01'));

  const page = await openAs(desk, AT_DESK);
  await choice(page, 'Days off').click();
  await choice(page, sick.fullName).click();
  await button(page, 'Block a date').click();
  await field(page, 'Reason (optional)').fill('Sick');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /212.*555.*0177/ })).toBeVisible();
  await expect(button(page, 'Unblock Today')).toBeVisible();
  await snap(page, 'desk-stranded');
  await expectAccessible(page);

  await page.reload();
  await expect(choice(page, 'Days off')).toBeChecked();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(page.getByText('2 visits need rescheduling')).toBeVisible();
  await button(page, 'Reschedule them').click();
  await button(page, 'Reschedule: Mia Rivera').click();
  await row(page, `${sick.fullName}, change`).click();
  await choice(page, colleague.fullName).click();
  await slot(page, '9:00 AM').click();
  await button(page, 'Confirm new time').click();
  await button(page, 'Cancel visit: Ana Núñez').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('No visits need rescheduling.')).toBeVisible();
  expect(await upcomingOf(rivera)).toMatchObject([{ doctorId: colleague.id }]);
  expect(await upcomingOf(nunez)).toEqual([]);
});

test("the desk finds any day's visits, also on a small phone", async ({ practice, openAs }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  await book(family, doctor, at('09:00'));
  const viewport = { width: 320, height: 640 };
  const page = await openAs(await practice.addDesk(), { ...AT_DESK, viewport });
  await choice(page, 'Schedule').click();
  await expect(page.getByText('No visits on this day')).toBeVisible();
  await page.getByLabel('Day', { exact: true }).fill('2027-03-07');
  await button(page, 'Next day').click();
  await expect(row(page, 'Mia Rivera')).toBeVisible();
  await snap(page, 'desk-phone-visits');
  await expectAccessible(page);
  await choice(page, 'Dr. Li Wei').click();
  await expect(row(page, /Free$/)).toHaveCount(32);

  await choice(page, 'Families').click();
  await page.getByRole('searchbox').fill('mia');
  await row(page, 'Pat Rivera').click();
  await expect(button(page, 'Cancel visit: Mia Rivera')).toBeVisible();
  await snap(page, 'desk-phone-family');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expectAccessible(page);
  await button(page, 'Book for Mia Rivera').click();
  await choice(page, 'Dr. Li Wei').click();
  await openDay(page);
  await expect(slot(page, '9:00 AM')).toBeDisabled();
});
