import {
  act,
  addTimedConsults,
  familyOnTrip,
  MID_MORNING,
  namesInQueue,
  queuedFamilies,
  TODAY,
} from '../server/testing/queue.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test.use({ now: MID_MORNING });

const PHONE = { viewport: { width: 390, height: 844 }, timezoneId: 'America/New_York' };
const BOTH = 'Mia Rivera and Leo Rivera';

// Three children wait ahead of a family with two visits back to back.
async function setScene(practice) {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await addTimedConsults(
    practice,
    doctor,
    Array.from({ length: 40 }, (_, index) => 9 + (index % 12)),
  );
  const ahead = await queuedFamilies(practice, { doctor, desk }, ['Ada', 'Ben', 'Cleo']);
  const family = await familyOnTrip(practice, [
    ['Mia Rivera', doctor, -29],
    ['Leo Rivera', doctor, -14],
  ]);
  // The doctor is behind, so the family's check-in stays open however long the test takes.
  const enteredAt = new Date(family.appointments[0].startsAt - 1000);
  await practice.context.db
    .updateTable('appointments')
    .set({ enteredAt })
    .where('status', '=', 'checked_in')
    .execute();
  return { doctor, desk, ahead, family };
}

// A browser without a window would have refused alerts already.
const withAlertsUnasked = page =>
  page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'default' }));

async function expectCalm(page) {
  await expect(button(page, /^(Mia|Leo) Rivera \d/).first()).toBeInViewport({ ratio: 1 });
  const words = (await page.locator('body').innerText()).match(/\S*[\p{L}\d]\S*/gu);
  expect(words.length, words.join(' ')).toBeLessThanOrEqual(80);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);
}

test('two children have one calm card, one check-in and one "I’m here"', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk, ahead, family } = await setScene(practice);
  const page = await openAs(family, { ...PHONE, before: withAlertsUnasked });
  const card = page.getByRole('status', { name: /^Place in line for/ });
  await expect(card).toHaveAccessibleName(`Place in line for ${BOTH}`);
  await expect(card).not.toContainText('Not live');
  await snap(page, 'trip-expected');
  await expectCalm(page);
  await button(page, 'Check in').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await snap(page, 'trip-check-in');
  await expectAccessible(page);
  await button(page, '45 min away').click();
  await expect(card).toContainText('Time to come in');
  await snap(page, 'trip-come-in');
  await expectCalm(page);

  await button(page, /Change your travel time/).click();
  await button(page, '10 min away').click();
  await expect(card).toContainText(/Position\s*4\D*about 45 min.*Leave around 10:\d[05] AM/);
  await expect(button(page, 'Turn on alerts for your turn')).toBeVisible();
  await snap(page, 'trip-away');
  await expectCalm(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await snap(page, 'trip-away-dark');

  await button(page, /open today's visit/).click();
  await expect(page.getByRole('link', { name: /in maps$/ })).toHaveAttribute(
    'href',
    /12%20River%20Road/,
  );
  await snap(page, 'trip-visit-dark');
  await expectAccessible(page);
  await button(page, "I'm here").click();
  await expect(card).not.toContainText('min away');
  const { entries } = await desk.ok.get(`/doctors/${doctor.id}/queue`);
  expect(entries.map(({ away }) => away)).toEqual(Array(5).fill(false));

  await button(page, 'Back').click();
  for (const { appointment } of ahead) await act(desk, 'undo-check-in', appointment);
  await expect(card).toContainText(/You're next.*Mia Rivera, with Dr/);
  await snap(page, 'trip-next-dark');
  await expectCalm(page);

  await page.emulateMedia({ colorScheme: 'light' });
  await desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: TODAY });
  await expect(card).toHaveText(
    /^\W*The doctor has leftAsk the front desk for another doctor or a new time\.$/,
  );
  await expect(page.getByRole('link', { name: 'Call the clinic' })).toBeVisible();
  await snap(page, 'trip-doctor-left');
  await expectCalm(page);
});

test('a child who is unticked is not checked in', async ({ practice, openAs }) => {
  const { doctor, desk, family } = await setScene(practice);
  const page = await openAs(family, PHONE);
  await button(page, 'Check in').click();
  await page.getByRole('checkbox', { name: /^Mia/ }).click();
  await button(page, "I'm here").click();
  await expect(page.getByRole('status', { name: 'Place in line for Leo Rivera' })).toContainText(
    'Position',
  );
  expect(await namesInQueue(desk, doctor)).toEqual(['Ada', 'Ben', 'Cleo', 'Leo Rivera']);
});

test('the desk sees who belongs together, and checks them in with one click', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk } = await setScene(practice);
  const page = await openAs(desk, { viewport: DESK });
  await expect(page.getByRole('link', { name: /^Mia Rivera/ })).toContainText('With Leo Rivera');
  await snap(page, 'trip-desk');
  await expectAccessible(page);
  await button(page, `Check in: ${BOTH}`).last().click();
  await expect(page.getByText(`Checked in: ${BOTH}.`)).toBeVisible();
  expect((await namesInQueue(desk, doctor)).slice(3)).toEqual(['Mia Rivera', 'Leo Rivera']);
});

test('a grandparent follows a link with no account, until the desk withdraws it', async ({
  practice,
  openAs,
}) => {
  const { desk, ahead, family } = await setScene(practice);
  const path = `/app/appointments/${family.appointments[0].id}`;
  const parent = await openAs(family, { ...PHONE, path });
  await expect(parent.getByText('On the same trip')).toBeVisible();
  await button(parent, 'Share the wait').scrollIntoViewIfNeeded();
  await snap(parent, 'follow-visit');
  await button(parent, 'Share the wait').click();
  await snap(parent, 'follow-who');
  await button(parent, 'Make a link').click();
  const url = await parent.getByText('/app/follow#').innerText();
  await snap(parent, 'follow-code');
  await expectAccessible(parent);

  const page = await openAs(null, { ...PHONE, path: url });
  const card = page.getByRole('status', { name: 'Your place in line' });
  await button(page, 'Wait somewhere else').click();
  await button(page, '5 min away').click();
  await expect(card).toContainText(/Position\s*4.*Leave around/);
  await expect(page.locator('body')).not.toContainText(/Mia|Leo|Rivera|Okafor|Fever/);
  await snap(page, 'follow-away');
  await expectAccessible(page);
  await page.reload();
  await button(page, "I'm here").click();
  await expect(card).not.toContainText('min away');
  await act(desk, 'undo-check-in', ahead[0].appointment);
  await expect(card).toContainText(/Position\s*3/, { timeout: 15_000 });

  const deskPage = await openAs(desk, { viewport: DESK, path });
  await button(deskPage, 'Share the wait').click();
  await button(deskPage, 'Stop sharing').click();
  await expect(page.getByText('This link has ended.')).toBeVisible({ timeout: 15_000 });
});
