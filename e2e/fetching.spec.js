// What the app asks the server for, and when.
import { act, bookedFamily, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { expect, test } from './support/index.js';
import { button, tab } from './support/locators.js';

test.use({ now: MID_MORNING });

// While `isDead`, the socket stays open and delivers nothing.
async function openWithSocket(openAs, person) {
  const socket = { isReady: false, isDead: false };
  const before = page =>
    page.routeWebSocket(/./, app =>
      app.connectToServer().onMessage(frame => {
        if (!socket.isDead) app.send(frame);
        socket.isReady = true;
      }),
    );
  const page = await openAs(person, { before });
  await expect.poll(() => socket.isReady).toBe(true);
  await page.waitForLoadState('networkidle');
  return { page, socket };
}

for (const isDead of [false, true]) {
  test(`a family's tabs and check-in fetch its visits once, with a ${isDead ? 'dead' : 'live'} socket`, async ({
    practice,
    openAs,
  }) => {
    const family = await bookedFamily(practice, await practice.addDoctor(), 20);
    const { page, socket } = await openWithSocket(openAs, family);
    let fetches = 0;
    page.on('request', request => (fetches += request.url().endsWith('view=upcoming')));
    socket.isDead = isDead;

    await tab(page, 'Appointments').click();
    await tab(page, 'Home').click();
    await button(page, 'Check in').click();
    await Promise.all([page.waitForResponse(/view=upcoming$/), button(page, "I'm here").click()]);
    await tab(page, 'Appointments').click();
    await button(page, /Checked in/).click({ trial: true });
    expect(fetches).toBe(1);
  });
}

test("a doctor's other tabs have their content before they are first opened", async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  await bookedFamily(practice, doctor, 20, { name: 'Ada Brook' });
  const fetched = [];
  const before = page =>
    fetched.push(
      ...[/availability/, /patients/, /needsReply/].map(url => page.waitForResponse(url)),
    );
  const page = await openAs(doctor, { before });
  await Promise.all(fetched);
  await page.route('**', route => route.request().resourceType() === 'xhr' || route.continue());

  await tab(page, 'Schedule').click();
  await expect(page.getByRole('heading', { name: 'Weekly hours' })).toBeVisible();
  await tab(page, 'Patients').click();
  await expect(button(page, /Ada Brook.*Guardian/)).toBeVisible();
  // Listing a colleague's conversations is recorded as having seen them, so that waits for the tab.
  const asked = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(asked.filter(url => url.includes('/conversations?'))).toEqual([
    expect.stringContaining('own=true'),
  ]);
  await tab(page, 'Messages').click();
  await expect(page.getByText('Nothing needs a reply.')).toBeVisible();
});

test('a visit that is opened again shows the place that it has now', async ({
  practice,
  openAs,
}) => {
  const staff = { doctor: await practice.addDoctor(), desk: await practice.addDesk() };
  const [ahead, family] = await queuedFamilies(practice, staff, ['Ada', 'Ben']);
  const { page } = await openWithSocket(openAs, family);
  const place = page.getByRole('main').getByLabel('Place in line for Ben');
  await button(page, /open today's visit/).click();
  await expect(place).toContainText(/Position\s*2/);
  await button(page, 'Back').click();

  await act(staff.desk, 'undo-check-in', ahead.appointment);
  await expect(place).toContainText(/Position\s*1/);
  await button(page, /open today's visit/).click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(place).toContainText(/Position\s*1/);
});
