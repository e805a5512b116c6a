import { at, book } from '../server/testing/booking.js';
import { choice } from './support/booking.js';
import { expect, expectAccessible, test } from './support/index.js';
import { row } from './support/locators.js';

test('visits are sorted into Upcoming, Past and Canceled, live', async ({ practice, openAs }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const seen = { startsAt: at('09:00', '2026-12-01'), status: 'completed', reason: 'Flu shot' };
  await practice.addAppointment({ child: family.child, doctor, ...seen });
  const appointment = (await book(family, doctor, at('09:00'), { reason: 'Ear pain' })).body;
  const page = await openAs(family, { path: '/app/appointments' });
  await expect(row(page, 'Ear pain')).toContainText('Mon, Mar 8');
  await (await practice.addDesk()).ok.post(`/appointments/${appointment.id}/cancel`);
  await expect(page.getByText('No upcoming visits.')).toBeVisible();
  await choice(page, 'Past').click();
  await expect(row(page, 'Flu shot')).toContainText('Dec 1, 2026');
  await choice(page, 'Canceled').click();
  await row(page, 'Ear pain').click();
  await expect(page).toHaveURL(new RegExp(appointment.id));
});

test('a large practice can be searched and filtered by clinic', async ({ practice, openAs }) => {
  const clinic = await practice.addClinic({ name: 'Hillside Kids' });
  for (const fullName of ['Dr. Ali', 'Dr. Berg', 'Dr. Chen', 'Dr. Diaz'])
    await practice.addDoctor({ fullName });
  for (const fullName of ['Dr. José Núñez', 'Dr. Ito'])
    await practice.addDoctor({ fullName, clinic });
  const page = await openAs(await practice.addFamily(), { path: '/app/book' });
  const doctors = choice(page, 'Next free');
  await expect(doctors).toHaveCount(6);
  await page.getByRole('radio', { name: 'Hillside Kids', exact: true }).click();
  await expect(doctors).toHaveCount(2);
  await page.getByRole('searchbox').fill('nunez');
  await expect(doctors).toHaveText([/José Núñez/]);
  await expectAccessible(page);
});
