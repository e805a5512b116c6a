import { bookedFamily, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { DESK, expect, test } from './support/index.js';
import { button, field } from './support/locators.js';
import { changesSentBy, doubleTap } from './support/slips.js';

test.use({ now: MID_MORNING });

const group = (page, name) => page.getByRole('group', { name, exact: true });

// Waits until the guard has lifted, by when the second tap has had any effect that it could.
const settled = page => page.waitForFunction(() => document.getAnimations().length === 0);

test('in the queue, a double tap acts on one child', async ({ practice, openAs }) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await queuedFamilies(practice, { doctor, desk }, ['Ada Brook', 'Ben Cole', 'Cleo Diaz']);
  for (const [index, name] of ['Noor Haddad', 'Omar Reed'].entries()) {
    await bookedFamily(practice, doctor, -60 + 15 * index, { name });
  }
  const page = await openAs(doctor);
  const sent = changesSentBy(page);
  await doubleTap(button(page, 'Mark no-show: Noor Haddad'), 300);
  await expect(group(page, 'No-shows')).toContainText('Noor Haddad');
  await doubleTap(button(page, 'Call in: Cleo Diaz'));
  await expect(group(page, 'With you now')).toContainText('Cleo Diaz');
  await settled(page);
  expect(sent).toHaveLength(2);

  const deskPage = await openAs(desk, { viewport: DESK });
  for (const [index, name] of ['Theo Marsh', 'Uma Vance'].entries()) {
    await bookedFamily(practice, doctor, 60 + 15 * index, { name });
  }
  await deskPage.reload();
  const sentByDesk = changesSentBy(deskPage);
  await doubleTap(button(deskPage, 'Check in: Theo Marsh'));
  await expect(group(deskPage, 'Waiting')).toContainText('Theo Marsh');
  await settled(deskPage);
  expect(sentByDesk).toHaveLength(1);
});

test('a double tap checks in once and saves once', async ({ practice, openAs }) => {
  const family = await bookedFamily(practice, await practice.addDoctor(), 10);
  const page = await openAs(family, { path: `/app/appointments/${family.appointment.id}` });
  const sent = changesSentBy(page);
  await doubleTap(button(page, 'Check in'), 120);
  await settled(page);
  await doubleTap(button(page, "I'm here"), 120);
  await settled(page);
  expect(sent).toEqual([`POST /appointments/${family.appointment.id}/check-in`]);

  const admin = await practice.addAdmin();
  const clinics = await openAs(admin, { path: '/app/clinics' });
  await doubleTap(button(clinics, /^Add/));
  await field(clinics, 'Name').fill('Hillside');
  await doubleTap(button(clinics, 'Save'), 120);
  await expect(clinics.getByRole('dialog')).toBeHidden();
  const { items } = await admin.ok.get('/clinics');
  expect(items.filter(({ name }) => name === 'Hillside')).toHaveLength(1);
});
