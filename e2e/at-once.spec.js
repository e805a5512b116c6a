// Several people work in one queue at the same moment. The run's PostgreSQL serves them.
import {
  act,
  bookedFamily,
  MID_MORNING,
  namesInQueue,
  queuedFamilies,
} from '../server/testing/queue.js';
import { addOpenCall, caller, devicesInUse, expectSeeing } from './support/calls.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';
import { changesSentBy, loseNextReply } from './support/slips.js';

test.use({ now: MID_MORNING });

const [ADA, BEN, CLEO, DEV] = ['Ada Brook', 'Ben Cole', 'Cleo Diaz', 'Dev Rao'];
const group = (page, name) => page.getByRole('group', { name, exact: true });

const expectWaiting = (page, names) =>
  expect(group(page, 'Waiting').getByRole('link')).toHaveText(
    names.map(name => new RegExp(`^${name}`)),
  );

async function morning(practice, names) {
  const staff = { doctor: await practice.addDoctor(), desk: await practice.addDesk() };
  return { ...staff, families: await queuedFamilies(practice, staff, names) };
}

async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

// Keeps a hand on the mouse over `target` while `meanwhile` runs, then clicks whatever is there.
async function aimAt(target, meanwhile) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y } = await centerOf(target);
  const tremor = setInterval(() => mouse.move(x + Math.random() * 4, y).catch(() => {}), 200);
  await meanwhile().finally(() => clearInterval(tremor));
  await mouse.click(x, y);
}

test('two desks and a doctor act at once, and each click counts for the child that was seen', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk } = await morning(practice, [ADA, BEN]);
  for (const [index, name] of [CLEO, DEV, 'Eve Fox'].entries()) {
    await bookedFamily(practice, doctor, 60 + 15 * index, { name });
  }
  const first = await openAs(desk, { viewport: DESK });
  const second = await openAs(await practice.addDesk(), { viewport: DESK });
  const doctors = await openAs(doctor);

  await aimAt(button(first, `Check in: ${DEV}`), async () => {
    await Promise.all([
      button(second, `Check in: ${CLEO}`).click(),
      button(doctors, `Call next: ${ADA}`).click(),
    ]);
    await expect(group(first, 'Expected')).toContainText(/Cleo Diaz.*Checked in/);
    await expect(group(first, 'Waiting').getByRole('link', { name: ADA })).toBeDisabled();
    await snap(first, 'desk-held');
    await expectAccessible(first);
  });
  for (const page of [first, second, doctors]) await expectWaiting(page, [BEN, CLEO, DEV]);

  // A desk skips Ben while the doctor's request for him is on its way.
  await button(doctors, 'Complete').click();
  await doctors.route(
    '**/call-next',
    async route => {
      await button(second, `Skip: ${BEN}`).click();
      await expect.poll(() => namesInQueue(desk, doctor)).toEqual([CLEO, BEN, DEV]);
      await route.continue();
    },
    { times: 1 },
  );
  await button(doctors, `Call next: ${BEN}`).click();
  await expect(doctors.getByText(/nobody was called/)).toBeVisible();
  await button(doctors, `Call next: ${CLEO}`).press('Enter');
  await expect(group(doctors, 'With you now').getByRole('link', { name: CLEO })).toBeFocused();
});

test('a row takes no press just after it has moved, and the focus follows its child', async ({
  practice,
  openAs,
}) => {
  const long = 'Maximiliana Wolfeschlegelsteinhausen';
  const { doctor, desk } = await morning(practice, [long]);
  const ben = await bookedFamily(practice, doctor, 60, { name: BEN });
  await bookedFamily(practice, doctor, 40, { name: CLEO });
  const fetches = [];
  const page = await openAs(desk, {
    viewport: DESK,
    before: page =>
      page.on(
        'response',
        reply =>
          reply.url().endsWith('/queues') && fetches.push(reply.headers()['content-encoding']),
      ),
  });

  // Cleo's button is about to take the place of Ben's. This clicks there at the very next frame.
  const changes = changesSentBy(page);
  const spot = await centerOf(button(page, `Check in: ${BEN}`));
  await button(page, `Check in: ${BEN}`).evaluate((aimedAt, { x, y }) => {
    window.pressable = new Promise(function look(resolve) {
      if (aimedAt.isConnected) return requestAnimationFrame(() => look(resolve));
      const click = new MouseEvent('click', { bubbles: true, detail: 1 });
      document.elementFromPoint(x, y).dispatchEvent(click);
      resolve(document.elementFromPoint(x, y).closest('button')?.ariaLabel ?? null);
    });
  }, spot);
  await act(desk, 'check-in', ben.appointment);
  expect(await page.evaluate(() => window.pressable)).toBeNull();
  expect(await centerOf(button(page, `Check in: ${CLEO}`))).toEqual(spot);
  expect(changes).toEqual([]);

  await button(page, `Check in: ${CLEO}`).press('Enter');
  await expect(group(page, 'Waiting').getByRole('link', { name: CLEO })).toBeFocused();
  expect(fetches, 'one compressed fetch serves the whole test').toEqual(['br']);

  await page.setViewportSize({ ...DESK, width: 920 });
  await page.getByText(long).hover();
  const name = await page.getByText(long).boundingBox();
  expect(name.x + name.width).toBeLessThanOrEqual(
    (await button(page, `Undo check-in: ${long}`).boundingBox()).x,
  );
  await snap(page, 'desk-long-name');

  // Selecting a name to copy it does not open the visit.
  await page.getByText(long).hover({ position: { x: 1, y: 8 } });
  await page.mouse.down();
  await page.mouse.move(name.x + 60, name.y + 8);
  await page.mouse.up();
  expect(await page.evaluate(() => String(getSelection()))).toMatch(/^Maxi/);
  expect(page.url()).toMatch(/queue$/);
});

test('a drag by touch lands where it was aimed, although the queue changes under it', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk, families } = await morning(practice, [ADA, BEN, CLEO]);
  const dev = await bookedFamily(practice, doctor, 60, { name: DEV });
  const page = await openAs(desk, { hasTouch: true, isMobile: true });
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const bensRow = group(page, 'Waiting').getByRole('link', { name: BEN });
  const grip = page.getByTestId('grip').last();

  await grip.tap({ trial: true });
  const [from, ben] = [await centerOf(grip), await centerOf(bensRow)];
  await touch('touchStart', from);
  for (let y = from.y; y > ben.y - 8; y -= 4) await touch('touchMove', { x: from.x, y });
  await expect.poll(async () => (await centerOf(bensRow)).y).toBeGreaterThan(ben.y + 20);
  await act(doctor, 'start', families[0].appointment);
  await act(desk, 'check-in', dev.appointment);
  await expect(group(page, 'Expected')).toContainText('Checked in');
  await snap(page, 'desk-touch-drag');
  await touch('touchEnd');

  await expectWaiting(page, [CLEO, BEN, DEV]);
  await expect.poll(() => namesInQueue(desk, doctor)).toEqual([ADA, CLEO, BEN, DEV]);
});

test('after a lost reply the desk is told what is true, and Skip never acts twice', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk } = await morning(practice, [ADA, BEN]);
  await bookedFamily(practice, doctor, 60, { name: CLEO });
  // With no socket, only looking again can show what happened.
  const page = await openAs(desk, {
    viewport: DESK,
    async before(page) {
      await page.clock.setSystemTime(MID_MORNING);
      await page.routeWebSocket('**/ws', () => {});
    },
  });
  await loseNextReply(page, '**/check-in');
  await button(page, `Check in: ${CLEO}`).click();
  await expect(page.getByText(`${CLEO} is checked in.`)).toBeVisible();
  await expectWaiting(page, [ADA, BEN, CLEO]);

  const skips = changesSentBy(page, '/doctors');
  await page.route('**/queue{,s}', route => route.abort());
  await page.route('**/queue/skip', route => route.fetch().then(() => route.abort()));
  for (const tries of [1, 2]) {
    await button(page, `Skip: ${ADA}`).click();
    await expect.poll(() => skips.length).toBe(tries);
    await expect(page.getByText(/we don't know if that worked/)).toBeVisible();
    await expectWaiting(page, [ADA, BEN, CLEO]);
  }
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Your last change went through.')).toBeVisible();
  await expectWaiting(page, [BEN, ADA, CLEO]);
  expect(await namesInQueue(desk, doctor)).toEqual([BEN, ADA, CLEO]);
});

test('a hand-over ends a live call, and the family goes on with the new doctor', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice);
  const colleague = await practice.addDoctor({ fullName: 'Dr. Lena Berg' });
  const desk = await openAs(await practice.addDesk(), { viewport: DESK });
  const [parent, first] = [
    await openAs(family, caller({ path })),
    await openAs(doctor, caller({ path })),
  ];
  await expectSeeing(parent);

  await button(desk, `Hand over all visits: ${doctor.fullName}`).click();
  await button(desk, 'Hand over').click();
  await expect(first.getByText('This visit is with another doctor now.')).toBeVisible();
  await expect(button(first, 'Next patient')).toBeVisible();
  for (const page of [parent, first]) await expect.poll(() => devicesInUse(page)).toEqual([]);
  await expect(parent.getByText(colleague.fullName).filter({ visible: true }).last()).toBeVisible();
  await snap(parent, 'handed-over-parent');
  await snap(first, 'handed-over-doctor');
  await Promise.all([first.close(), desk.close()]);

  const second = await openAs(colleague, caller());
  await button(second, `Call next: ${family.child.fullName}`).click();
  await button(parent, 'Join call').click();
  for (const page of [parent, second]) await expectSeeing(page);
});
