import { DAY, MINUTE } from '../rules/calendar.js';
import {
  act,
  bookedFamily,
  MID_MORNING,
  minutesFromNow,
  namesInQueue,
  queuedFamilies,
} from '../server/testing/queue.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test.use({ now: MID_MORNING });

const [ADA, BEN, CLEO] = ['Ada Brook', 'Ben Cole', 'Cleo Diaz'];
const group = (page, name) => page.getByRole('group', { name, exact: true });
const waiting = page => group(page, 'Waiting').getByRole('link');
const startingWith = names => names.map(name => new RegExp(`^${name}`));

async function morning(practice, names) {
  const staff = { doctor: await practice.addDoctor(), desk: await practice.addDesk() };
  return { ...staff, families: await queuedFamilies(practice, staff, names) };
}

async function openDesk(openAs, desk, options) {
  const page = await openAs(desk, { viewport: DESK, ...options });
  await expect(page.getByTestId('grip').first()).toBeVisible();
  return page;
}

test('the doctor calls, returns, marks a no-show and starts a video', async ({
  practice,
  openAs,
}) => {
  const { doctor } = await morning(practice, [ADA, BEN]);
  await bookedFamily(practice, doctor, -45, { name: 'Noor Haddad', reason: 'Ear pain' });
  await bookedFamily(practice, doctor, 60, { name: 'Theo Marsh', reason: 'Vaccination' });
  const caller = await bookedFamily(practice, doctor, -14, {
    name: CLEO,
    type: 'video',
    minutes: 10,
  });
  const page = await openAs(doctor);
  await expect(waiting(page).last()).toContainText('Family not online');
  await caller.connect();
  await expect(waiting(page).last()).toContainText('Family online');
  await snap(page, 'doctor-queue');
  await expectAccessible(page);

  await button(page, /^Call next: /).click();
  await expect(group(page, 'With you now')).toContainText(ADA);
  await expect(button(page, 'Call next')).toBeDisabled();
  await snap(page, 'doctor-in-consult');
  await expectAccessible(page);
  await button(page, 'Return to queue').click();
  await expect(waiting(page)).toHaveText(startingWith([ADA, BEN, CLEO]));

  await expect(button(page, 'Mark no-show: Theo Marsh')).toHaveCount(0);
  await button(page, 'Mark no-show: Noor Haddad').click();
  await expect(group(page, 'No-shows')).toContainText('Noor Haddad');

  await button(page, `Start video: ${CLEO}`).click();
  await expect(page).toHaveURL(new RegExp(`/call/${caller.appointment.id}`));
});

test("the desk's search folds a name as the server's does", async ({ practice, openAs }) => {
  const { doctor, desk } = await morning(practice, [ADA]);
  await bookedFamily(practice, doctor, 60, { name: 'Søren Петров' });
  const page = await openDesk(openAs, desk);
  await page.getByLabel('Find a name').fill('soren petrov');
  await expect(group(page, 'Found')).toContainText('Søren Петров');
});

test('the desk checks in, moves, skips and undoes by keyboard alone', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk } = await morning(practice, [ADA, BEN]);
  await bookedFamily(practice, doctor, 60, { name: 'José Núñez' });
  const page = await openDesk(openAs, desk);
  async function tabTo(target) {
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate(element => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  async function press(name) {
    await tabTo(button(page, name));
    await page.keyboard.press('Enter');
  }

  await tabTo(page.getByLabel('Find a name'));
  await page.keyboard.type('nunez jose');
  await press('Check in: José Núñez');
  await expect(group(page, 'Found')).toContainText('Position 3');
  await press('Clear search');
  await press('Move up: José Núñez');
  await expect(waiting(page)).toHaveText(startingWith([ADA, 'José', BEN]));
  await press(`Skip: ${ADA}`);
  await expect(waiting(page)).toHaveText(startingWith(['José', ADA, BEN]));
  await expect(button(page, `Skip: ${ADA}`)).toBeFocused();
  await press(`Undo check-in: ${BEN}`);
  await expect(group(page, 'Expected')).toContainText(BEN);
  expect(await namesInQueue(desk, doctor)).toEqual(['José Núñez', ADA]);
});

test('the desk drags a child to the front, and the family sees it', async ({
  practice,
  openAs,
}) => {
  const { doctor, desk, families } = await morning(practice, ['Zoe Park', ADA, BEN, CLEO]);
  await act(doctor, 'start', families[0].appointment);
  const parent = await openAs(families[3]);
  const page = await openDesk(openAs, desk);
  const grips = page.getByTestId('grip');
  const topOf = async name => (await waiting(page).filter({ hasText: name }).boundingBox()).y;
  // The list takes a grip only once it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await grips.last().hover();
    const top = await grips.first().boundingBox();
    await page.mouse.down();
    await page.mouse.move(top.x + 20, top.y - 10, { steps: 30 });
    await expect.poll(async () => (await topOf(ADA)) > top.y + 40, { timeout: 5000 }).toBe(true);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();

  await expect(parent.getByRole('status', { name: `Place in line for ${CLEO}` })).toContainText(
    /Position\s*2/,
  );
  await expect(waiting(page)).toHaveText(startingWith([CLEO, ADA, BEN]));
  expect(await namesInQueue(desk, doctor)).toEqual(['Zoe Park', CLEO, ADA, BEN]);
});

test('two desks that act at once end with the same queue', async ({ practice, openAs }) => {
  const { doctor, desk } = await morning(practice, [ADA, BEN]);
  await bookedFamily(practice, doctor, 60, { name: CLEO });
  const pages = [await openDesk(openAs, desk), await openDesk(openAs, await practice.addDesk())];
  // Neither request goes on until both desks have pressed.
  let held = [];
  for (const page of pages) {
    await page.route(/check-in$|\/queue\/(move|skip)$/, async route => {
      if (held.push(route) < pages.length) return;
      const both = held;
      held = [];
      await Promise.all(both.map(request => request.continue()));
    });
  }
  const answered = page =>
    page.waitForResponse(
      reply => reply.request().method() === 'POST' && /check-in|queue/.test(reply.url()),
    );
  async function together(...names) {
    const replies = pages.map(answered);
    await Promise.all(pages.map((page, index) => button(page, names[index]).click()));
    return (await Promise.all(replies)).map(reply => reply.status()).sort();
  }

  expect(await together(`Check in: ${CLEO}`, `Check in: ${CLEO}`)).toEqual([200, 409]);
  for (const page of pages) await expect(waiting(page)).toHaveText(startingWith([ADA, BEN, CLEO]));
  expect(await together(`Move up: ${CLEO}`, `Skip: ${ADA}`)).toEqual([200, 200]);
  const order = await namesInQueue(desk, doctor);
  expect(order.toSorted()).toEqual([ADA, BEN, CLEO]);
  for (const page of pages) await expect(waiting(page)).toHaveText(startingWith(order));
});

test("the desk sees its doctors side by side, and closes yesterday's visits", async ({
  practice,
  openAs,
}) => {
  const { doctor, desk } = await morning(practice, ['Lena Ortiz']);
  practice.clock.advance(DAY);
  const [current] = await queuedFamilies(practice, { doctor, desk }, [ADA, BEN, CLEO]);
  await act(doctor, 'start', current.appointment);
  const colleague = await practice.addDoctor({ fullName: 'Dr. Tomás Lindgren' });
  await queuedFamilies(practice, { doctor: colleague, desk }, ['Iris Wu']);
  await bookedFamily(practice, colleague, -20, { name: 'Omar Said', type: 'video' });
  await bookedFamily(practice, colleague, 90, { name: 'Maximiliana Wolfeschlegelsteinhausen' });
  const absent = await bookedFamily(practice, doctor, -40, { name: 'Noor Haddad' });
  await act(doctor, 'no-show', absent.appointment);
  await practice.addDoctor({ fullName: 'Dr. Beatrix Yoon' });
  practice.clock.advance(12 * MINUTE);

  const page = await openDesk(openAs, desk);
  const [left, right] = await Promise.all(
    [doctor, colleague].map(({ fullName }) =>
      page.getByRole('region', { name: fullName }).boundingBox(),
    ),
  );
  expect([left.y, left.x < right.x]).toEqual([right.y, true]);
  await snap(page, 'desk-queue');
  await expectAccessible(page);

  const phone = await openDesk(openAs, desk, {
    viewport: { width: 320, height: 700 },
    colorScheme: 'dark',
  });
  await snap(phone, 'desk-queue-phone');
  await expectAccessible(phone);

  await button(page, 'Back to queue: Noor Haddad').click();
  await expect(button(page, 'Undo check-in: Noor Haddad')).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Mark as seen: Lena Ortiz').click();
  for (const screen of [page, phone]) await expect(screen.getByText(/^Unfinished/)).toHaveCount(0);
  await snap(page, 'desk-unfinished-closed');
  await button(page, 'Undo: Lena Ortiz').click();
  for (const screen of [page, phone]) await expect(screen.getByText(/^Unfinished/)).toHaveCount(1);

  await page.getByRole('link', { name: new RegExp(BEN) }).click();
  await expect(page.getByText('Position 2')).toBeVisible();
  await snap(page, 'desk-detail');
  await expectAccessible(page);
});

test('six doctors with a full day are all in view, and one tap orders a queue by time', async ({
  practice,
  openAs,
}) => {
  const desk = await practice.addDesk();
  const reasons = ['Earache and fever', 'Cough for three days', 'Checkup', 'Rash on both arms'];
  const names = [
    'Amara Okafor',
    'Beatrix Yoon',
    'Daniel Haddad',
    'Li Wei',
    'Priya Raman',
    'Tomás Lindgren',
  ];
  const firstNames =
    `Ada Mateo Noor Theo Lily Omar Iris Jonah Zoe Caleb Maya Eli Nina Diego Ruby Kofi
    Hana Owen Aria Luis Cora Ravi Elena Miles Tess Jamal Ivy Felix June Arlo Sana`.split(/\s+/);
  const lastNames =
    `Ellis Núñez Brook Adeyemi Chen Farah Novak Weiss Park Turner Shah Cohen Silva Vargas
    Doyle Mensah Sato Reed Rossi Ortega Banks Patel Petrov Grant Kelly Carter Tran Meyer Hill Lund
    Aziz Moss Frost Diaz Lowe Quinn Bell Hart Kim Wolfe Ford Nash Cruz`.split(/\s+/);
  const doctors = [];
  for (const [number, name] of names.entries()) {
    const doctor = await practice.addDoctor({ fullName: `Dr. ${name}` });
    const day = [];
    for (let slot = 0; slot < 21; slot++) {
      const fullName = `${firstNames[(slot + 5 * number) % firstNames.length]} ${lastNames[(slot + 7 * number) % lastNames.length]}`;
      const { child } = await practice.addFamily({ child: { fullName } });
      const startsAt = minutesFromNow(15 * slot - 15);
      day.push(
        await practice.addAppointment({ child, doctor, startsAt, reason: reasons[slot % 4] }),
      );
    }
    for (const slot of [0, 2, 1, 3, 4, 5].slice(0, 6 - number)) {
      const travelMinutes = slot === 3 ? 15 : 0;
      await desk.ok.post(`/appointments/${day[slot].id}/check-in`, { travelMinutes });
    }
    await act(doctor, 'start', day[0]);
    doctors.push(doctor);
  }

  const page = await openDesk(openAs, desk);
  const columns = doctors.map(({ fullName }) => page.getByRole('region', { name: fullName }));
  for (const column of columns) await expect(column).toBeInViewport({ ratio: 1 });
  await expect(waiting(columns[0]).last()).toBeInViewport();
  await expect(group(columns[5], 'Expected').getByRole('link')).toHaveCount(3);
  await expect(waiting(columns[0]).first()).toContainText(/Noor Brook\s*Checkup/);
  await waiting(columns[1]).first().hover();
  await snap(page, 'desk-six-doctors');
  await expectAccessible(page);
  await snap(await openDesk(openAs, desk, { colorScheme: 'dark' }), 'desk-six-doctors-dark');

  await button(page, 'Order by time booked: Dr. Amara Okafor').click();
  await expect(waiting(columns[0]).first()).toContainText('Mateo Núñez');
  await button(columns[5], 'All 20 expected').click();
  await expect(group(columns[5], 'Expected').getByRole('link')).toHaveCount(20);
  await (
    await practice.addAdmin()
  ).ok.post('/admin/users', {
    role: 'doctor',
    fullName: 'Dr. Zed Locum',
    email: 'locum@example.org',
    password: 'a long password',
  });
  await expect(page.getByRole('region', { name: 'Dr. Zed Locum' })).toBeVisible();
});

test('a late doctor is not offered no-show for a family that is online', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const caller = await bookedFamily(practice, doctor, -40, { name: CLEO, type: 'video' });
  const page = await openAs(doctor);
  await expect(button(page, `Mark no-show: ${CLEO}`)).toBeVisible();
  await caller.connect();
  await expect(waiting(page)).toContainText('Family online');
  await expect(button(page, `Mark no-show: ${CLEO}`)).toHaveCount(0);
});

test("after completing on a visit's own screen, the doctor is led back to the queue", async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const { appointment } = await bookedFamily(practice, doctor, 5, { type: 'video' });
  await doctor.ok.post(`/appointments/${appointment.id}/start`);
  const page = await openAs(doctor, { path: `/app/appointments/${appointment.id}` });
  await button(page, 'Complete').click();
  await button(page, 'Next patient').click();
  await expect(button(page, 'Call next')).toBeVisible();
});
