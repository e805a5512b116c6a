import { MINUTE } from '../rules/calendar.js';
import { authenticatorCodeOf } from '../server/testing/authenticator.js';
import { otherThan } from '../server/testing/mailbox.js';
import { addThread } from '../server/testing/threads.js';
import { addOpenCall, caller } from './support/calls.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';
import { addressOf, messageBox } from './support/threads.js';

test.use({ variables: { STAFF_IDLE_MINUTES: '' } });

// Gives the page once it has begun to count, on a clock that the test can move.
async function openWatched(openAs, person, options) {
  let reported;
  async function before(page) {
    await page.clock.install();
    reported = page.waitForResponse('**/auth/activity');
  }
  const page = await openAs(person, caller({ ...options, before }));
  await reported;
  return page;
}

test('a staff screen left open signs out, also after a reload, and comes back with its draft', async ({
  openAs,
  practice,
}) => {
  const { doctor, thread } = await addThread(practice);
  const page = await openWatched(openAs, doctor, { path: addressOf(thread) });
  await messageBox(page).fill('Half a reply');
  await page.clock.fastForward(29 * MINUTE);
  await expect(page.getByText('Are you still there?')).toBeVisible();
  await snap(page, 'idle-warning');
  await button(page, 'Stay signed in').click();

  await page.clock.fastForward(29 * MINUTE);
  await page.reload();
  await expect(page.getByText('Are you still there?')).toBeVisible();
  await page.clock.fastForward(MINUTE);
  await expect(title(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await doctor.get('/account')).status).toBe(401);
  await page.reload();
  await signIn(page, doctor.email);
  await expect(messageBox(page)).toHaveValue('Half a reply');
});

test('nobody is signed out during a call', async ({ openAs, practice }) => {
  const { doctor, path } = await addOpenCall(practice);
  const page = await openWatched(openAs, doctor, { path });
  for (let round = 0; round < 2; round++) {
    const reported = page.waitForResponse('**/auth/activity');
    practice.clock.advance(20 * MINUTE);
    await page.clock.fastForward(20 * MINUTE);
    expect((await reported).status()).toBe(200);
  }
  await expect(page).toHaveURL(path);
});

test('an authenticator is offered, then required, asked for at sign-in, and cleared', async ({
  openAs,
  practice,
}) => {
  const admin = await practice.addAdmin({ authenticatorOffered: false });
  const desk = await practice.addDesk();
  async function addAuthenticator(page) {
    await expect(title(page, 'Authenticator app')).toBeVisible();
    await button(page, 'Set it up').click();
    const secret = (await page.getByText(/^(\w{4} ){7}\w{4}$/).textContent()).replaceAll(' ', '');
    await field(page, 'Authenticator code').fill(authenticatorCodeOf(secret));
    await expectAccessible(page);
    await snap(page, 'authenticator');
    await button(page, 'Turn it on').click();
    return secret;
  }

  const office = await openAs(null);
  await signIn(office, admin.email);
  await button(office, 'Add one').click();
  await addAuthenticator(office);
  const page = await openAs(desk, { colorScheme: 'dark' });
  await expect(title(page, 'Queue')).toBeVisible();
  await tab(office, 'Staff').click();
  await office.getByRole('switch', { name: 'Require an authenticator app' }).click();
  await button(office, 'Require it').click();
  const secret = await addAuthenticator(page);
  await expect(title(page, 'Queue')).toBeVisible();

  const next = await openAs(null);
  await signIn(next, desk.email);
  const code = authenticatorCodeOf(secret, 1);
  await field(next, 'Authenticator code').fill(otherThan(code));
  await next.keyboard.press('Enter');
  await expect(next.getByText('This code is wrong.')).toBeVisible();
  await snap(next, 'authenticator-sign-in');
  await field(next, 'Authenticator code').fill(code);
  await next.keyboard.press('Enter');
  await expect(title(next, 'Queue')).toBeVisible();

  await office.reload();
  await row(office, desk.fullName).click();
  await button(office, 'Remove their authenticator app').click();
  await button(office, 'Remove it').click();
  await expect(title(next, 'Sign in')).toBeVisible();
});
