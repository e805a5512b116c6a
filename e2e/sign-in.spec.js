import { PASSWORD } from '../server/testing/people.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';

const stored = (page, area) => page.evaluate(name => Object.keys(window[name]), area);

test('a parent signs up, is told what to mend, and lands on Home', async ({ openAs, practice }) => {
  const other = await practice.addGuardian();
  const page = await openAs(null);
  await expect(title(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'sign-in');

  await button(page, 'Sign up').click();
  await field(page, 'Your name').fill('José Núñez');
  await field(page, 'Email').fill(other.email);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Your name')).toHaveValue('José Núñez');
  await expectAccessible(page);
  await snap(page, 'sign-up');

  await field(page, 'Email').fill(' Jose@Example.org');
  await field(page, 'Password').press('Enter');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await practice.stranger.ok.post('/auth/login', { email: 'jose@example.org', password: PASSWORD });
});

test('a wrong password is refused, and the right one signs in', async ({ openAs, practice }) => {
  const { email } = await practice.addGuardian();
  const page = await openAs(null, { colorScheme: 'dark' });
  await signIn(page, email, 'not my password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Email')).toHaveValue(email);
  await expectAccessible(page);
  await snap(page, 'sign-in-dark');

  await signIn(page, email);
  await expect(tab(page, 'Home')).toBeVisible();
});

test("with no server it says Can't connect, and retries only on a tap", async ({
  openAs,
  practice,
}) => {
  const { email } = await practice.addGuardian();
  const page = await openAs(null);
  let tries = 0;
  await page.route('**/auth/login', route => (++tries === 1 ? route.abort() : route.continue()));
  await signIn(page, email);
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  expect(tries).toBe(1);

  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(tries).toBe(2);
});

test('signing out ends the token and leaves nothing behind', async ({ openAs, practice }) => {
  const family = await practice.addFamily();
  const page = await openAs(family);
  await expect.poll(() => stored(page, 'localStorage')).toContain(`person:${family.id}:cache`);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(tab(secondTab, 'Home')).toBeVisible();

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(title(page, 'Sign in')).toBeVisible();
  await expect(title(secondTab, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await family.get('/account')).status).toBe(401);
  await page.reload();
  await expect(title(page, 'Sign in')).toBeVisible();
  expect(await stored(page, 'localStorage')).toEqual([]);
});

test('a session that the server ends returns to Sign in', async ({ openAs, practice }) => {
  const family = await practice.addFamily();
  const page = await openAs(family);
  await expect(tab(page, 'Home')).toBeVisible();
  await family.ok.post('/auth/logout');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(title(page, 'Sign in')).toBeVisible();
});

test("the front desk's session lasts only as long as the tab", async ({ openAs, practice }) => {
  const desk = await practice.addDesk();
  const page = await openAs(null, { viewport: DESK });
  await signIn(page, desk.email);
  await expect(tab(page, 'Queue')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Queue')).toBeVisible();
  await snap(page, 'desk-tabs');
  expect(await stored(page, 'localStorage')).toEqual([]);

  const newTab = await page.context().newPage();
  await newTab.goto('/');
  await expect(title(newTab, 'Sign in')).toBeVisible();
});

test('reload and Back keep the place', async ({ openAs, practice }) => {
  const page = await openAs(await practice.addFamily());
  await tab(page, 'Appointments').click();
  await tab(page, 'Records').click();
  await expect(page).toHaveURL(/\/app\/records/);
  await page.goBack();
  await expect(tab(page, 'Appointments')).toHaveAttribute('aria-selected', 'true');
  await expectAccessible(page);

  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/app/settings');
  await page.reload();
  await expect(title(page, 'Settings')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test("another role's address opens one's own first tab", async ({ openAs, practice }) => {
  const page = await openAs(await practice.addFamily(), { path: '/app/clinics' });
  await expect(page).toHaveURL('/app/home');
});
