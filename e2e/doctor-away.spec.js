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
  await expect(page.getByText('Needs a new time')).toBeVisible();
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
  await expect(page.getByText('Away today')).toBeVisible();
  await button(page, 'Work through them').click();
  await button(page, 'Another queue: Ada Stone').click();
  await choice(page, 'Dr. Li Wei · 0 in the queue').click();
  await snap(page, 'desk-another-queue');
  await expectAccessible(page);
  await button(page, 'Add to the queue').click();
  await expect(page.getByText('Ada Stone is number 1 in the queue for Dr. Li Wei.')).toBeVisible();
  // Ben is still at home, so no queue is offered for him.
  await expect(page.getByRole('button', { name: 'Another queue' })).toHaveCount(0);
  await expect(button(page, 'Reschedule: Ben Moss')).toBeVisible();
  expect(await namesInQueue(desk, colleague)).toEqual(['Ada Stone']);
  expect((await family.ok.get(`/appointments/${family.appointment.id}`)).status).toBe('cancelled');
});
