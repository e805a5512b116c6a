import { at, book } from '../server/testing/booking.js';
import { allSlots, button, choice, openDay, slot } from './support/booking.js';
import { expect, expectAccessible, snap, test } from './support/index.js';

const LOOKS = {
  light: {},
  dark: { colorScheme: 'dark' },
  cramped: { viewport: { width: 320, height: 640 }, textSize: '200%' },
};

for (const [look, { textSize = '100%', ...options }] of Object.entries(LOOKS)) {
  test(`every step and list is accessible: ${look}`, async ({ practice, openAs }) => {
    const doctor = await practice.addDoctor();
    await practice.addDoctor({
      fullName: 'Dr. Maximiliana Wolfeschlegelstein-Featherstonehaugh',
      specialty: 'Allergy and immunology',
      consultTypes: ['clinic'],
    });
    await practice.addDoctor({ fullName: 'Dr. Li Wei', hours: [] });
    const family = await practice.addFamily({ child: { primaryDoctorId: doctor.id } });
    const leo = await practice.addChild(family, {
      fullName: 'Leo Rivera',
      dateOfBirth: '2026-11-20',
    });
    await book(family, doctor, at('10:00'), { reason: 'Cough at night for a week' });
    await book(family, doctor, at('14:00', '2027-03-02'), { childId: leo.id, type: 'video' });

    const page = await openAs(family, { path: '/app/appointments', ...options });
    await page.evaluate(size => (document.documentElement.style.fontSize = size), textSize);
    async function check(name, landmark) {
      await expect(landmark).toBeVisible();
      await snap(page, `${name}-${look}`);
      await expectAccessible(page);
    }

    await check('appointments', button(page, 'Cough at night'));
    await button(page, 'Book a visit').click();
    await check('book-child', choice(page, 'Leo Rivera'));
    await choice(page, 'Mia Rivera').click();
    await check('book-doctor', choice(page, 'Primary doctor'));
    await choice(page, 'Primary doctor').click();
    await check('book-type', choice(page, 'live video call'));
    await openDay(page);
    await expect(allSlots(page)).toHaveCount(31);
    await check('book-slot', slot(page, '9:00 AM'));
    await slot(page, '9:00 AM').click();
    await page.getByRole('checkbox', { name: 'Fever' }).click();
    await check('book-confirm', button(page, 'Confirm booking'));
  });
}

test('visits are sorted into Upcoming, Past and Cancelled, live', async ({ practice, openAs }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const seen = { startsAt: at('09:00', '2026-12-01'), status: 'completed', reason: 'Flu shot' };
  await practice.addVisit({ child: family.child, doctor, ...seen });
  const visit = (await book(family, doctor, at('09:00'), { reason: 'Ear pain' })).body;
  const page = await openAs(family, { path: '/app/appointments' });
  await expect(button(page, 'Ear pain')).toContainText('Mon, Mar 8');
  await (await practice.addDesk()).ok.post(`/appointments/${visit.id}/cancel`);
  await expect(page.getByText('No upcoming visits.')).toBeVisible();
  await choice(page, 'Past').click();
  await expect(button(page, 'Flu shot')).toContainText('Dec 1, 2026');
  await choice(page, 'Cancelled').click();
  await button(page, 'Ear pain').click();
  await expect(page).toHaveURL(new RegExp(visit.id));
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
