import {
  bookedFamily,
  MID_MORNING,
  namesInQueue,
  queuedFamilies,
} from '../server/testing/queue.js';
import { choice } from './support/booking.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test.use({ now: MID_MORNING });

const blockToday = (desk, doctor) =>
  desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: '2027-03-01' });

test("a family's card says at once that the doctor is away, and offers no check-in", async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const page = await openAs(await bookedFamily(practice, doctor, 20));
  await expect(button(page, 'Check in')).toBeEnabled();
  await blockToday(desk, doctor);
  await expect(page.getByText('Needs rescheduling')).toBeVisible();
  await expect(button(page, 'Check in')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Reschedule').click();
  await expect(button(page, 'Message the front desk')).toBeVisible();
});

test("the desk hands a sick doctor's waiting patient to a colleague", async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await practice.addDoctor({ fullName: 'Dr. Abe First' });
  const colleague = await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  const [family] = await queuedFamilies(practice, { doctor, desk }, ['Ada Stone']);
  await bookedFamily(practice, doctor, 120, { name: 'Ben Moss' });
  await blockToday(desk, doctor);
  const page = await openAs(desk, { viewport: DESK });
  const parent = await openAs(family);
  await expect(page.getByText('Away today')).toBeVisible();
  await button(page, 'Reschedule them').click();
  await button(page, 'Hand over: Ada Stone').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(2);
  await choice(page, 'Dr. Li Wei · 0 in the queue').click();
  await snap(page, 'desk-hand-over');
  await expectAccessible(page);
  await button(page, 'Hand over').click();
  await expect(page.getByText('Dr. Li Wei will see Ada Stone.')).toBeVisible();
  expect(await namesInQueue(desk, colleague)).toEqual(['Ada Stone']);
  await expect(parent.getByText('Dr. Li Wei will see Ada Stone').first()).toBeVisible();
  await snap(parent, 'home-handed-over');

  await page.getByRole('tab', { name: 'Queue' }).click();
  await snap(page, 'desk-doctor-away');
  await button(page, 'Hand over all visits: Dr. Amara Okafor').click();
  await choice(page, 'Dr. Abe First · 0 in the queue').click();
  await button(page, 'Hand over').click();
  await expect(page.getByRole('region', { name: 'Dr. Abe First' })).toContainText('Ben Moss');
});

test('a walk-in who is booked for later today is offered that booking', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const { appointment } = await bookedFamily(practice, doctor, 240);
  const page = await openAs(desk, { viewport: DESK });
  await button(page, 'Walk-in').click();
  await page.getByRole('searchbox').fill('Pat');
  await page.getByRole('button', { name: /Pat Rivera/ }).click();
  await button(page, 'Walk-in for Mia Rivera').click();
  await expect(page.getByText('is booked today at 2:00 PM')).toBeVisible();
  await snap(page, 'desk-walk-in-offer');
  await button(page, 'Check in for this visit').click();
  await expect(page.getByText('Mia Rivera is number 1 in the queue')).toBeVisible();
  const { entries, expected } = await desk.ok.get(`/doctors/${doctor.id}/queue`);
  expect([entries.map(entry => entry.appointmentId), expected]).toEqual([[appointment.id], []]);
});
