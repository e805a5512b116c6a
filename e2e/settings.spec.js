import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { PASSWORD } from '../server/testing/people.js';
import { addThread, write } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';

const SETTINGS = { path: '/app/settings' };
const everythingStored = page =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

async function enterApp(page, email) {
  await signIn(page, email);
  await expect(button(page, 'Settings')).toBeVisible();
}

test('a name and two phones are saved as people type them', async ({ openAs, practice }) => {
  const family = await practice.addFamily();
  const page = await openAs(family, SETTINGS);
  await row(page, 'Contact details').click();
  await field(page, 'Your name').fill("Maeve O'Hara");
  await field(page, 'Second phone (optional)').fill('7946');
  await button(page, 'Save').click();
  await expect(field(page, 'Second phone (optional)')).toHaveAccessibleDescription(/area code/);
  await expectAccessible(page);
  await snap(page, 'contact');
  await field(page, 'Second phone (optional)').fill('+44 20 7946 0958');
  await button(page, 'Save').click();
  await expect(row(page, 'Contact details')).toContainText('+44 20 7946 0958');
  expect(await family.ok.get('/account')).toMatchObject({
    fullName: "Maeve O'Hara",
    phone: '+12125550142',
    secondPhone: '+442079460958',
  });
});

test('a toggle follows the account to its other devices', async ({ openAs, practice }) => {
  const family = await practice.addFamily({ emailProvenAt: new Date() });
  const [phone, tablet] = [await openAs(family, SETTINGS), await openAs(family, SETTINGS)];
  const reminders = page => page.getByRole('switch', { name: 'Reminders' });
  await expect(reminders(phone)).toBeChecked();
  await snap(phone, 'settings');
  await expectAccessible(phone);
  await reminders(phone).click();
  await expect(reminders(tablet)).not.toBeChecked();

  await phone.context().setOffline(true);
  await expect(phone.getByText('Offline', { exact: true }).last()).toBeVisible();
  await reminders(phone).click();
  await expect(phone.getByText('Connect and try again')).toBeVisible();
  await expect(reminders(phone)).not.toBeChecked();

  await radio(tablet, 'Dark').click();
  await tablet.reload();
  await expect(radio(tablet, 'Dark')).toBeChecked();
  await row(tablet, 'Delete account').scrollIntoViewIfNeeded();
  await expectAccessible(tablet);
  await snap(tablet, 'settings-dark');
});

test('a doctor changes their password', async ({ openAs, practice }) => {
  const doctor = await practice.addDoctor();
  const page = await openAs(doctor, { ...SETTINGS, viewport: DESK });
  await expect(title(page, 'Settings')).toBeVisible();
  await snap(page, 'settings-desk');
  await row(page, /^Password/).click();
  await field(page, 'Current password').fill('not this');
  await field(page, 'New password').fill('something new');
  await button(page, 'Save password').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(/not your current/);
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(title(page, 'Settings')).toBeVisible();
  await practice.stranger.ok.post('/auth/login', {
    email: doctor.email,
    password: 'something new',
  });
});

test('one device signs another out', async ({ openAs, practice }) => {
  const family = await practice.addFamily();
  const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:130.0) Gecko/20100101 Firefox/130.0';
  const library = await openAs(null, { userAgent });
  await enterApp(library, family.email);
  const page = await openAs(family, SETTINGS);
  await row(page, 'Signed-in devices').click();
  await expect(page.getByText(/^This device/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'devices');
  await button(page, /^Sign out Firefox on Windows · \w{4}$/).click();
  await expect(title(library, 'Sign in')).toBeVisible();
  await expect(button(page, /^Sign out Firefox/)).toBeHidden();
  expect(await everythingStored(library)).not.toContain('Rivera');
});

test('Your data names who opened the chart, and gives a zip', async ({ openAs, practice }) => {
  const { doctor, family, thread } = await addThread(practice);
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  await doctor.ok.get(`/children/${family.child.id}/records`);
  await write(family, thread, 'She slept well');
  const page = await openAs(family, SETTINGS);
  await row(page, 'Your data').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  const zip = unzipSync(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('family-data.zip');
  expect(strFromU8(zip['children/Mia Rivera/messages/Dr. Amara Okafor.json'])).toContain('slept');
  await expectAccessible(page);
  await snap(page, 'your-data');

  await row(page, 'Mia Rivera').click();
  await expect(page.getByRole('main').getByText(/^Today at 7:0\d AM/)).toBeVisible();
  await expect(page.getByRole('main')).toContainText(doctor.fullName);
  await expectAccessible(page);
  await snap(page, 'chart-openings');
});

test('deleting an account says first what is kept', async ({ openAs, practice }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  const page = await openAs(family, SETTINGS);
  await row(page, 'Delete account').click();
  await expect(page.getByRole('heading', { name: 'What the clinic keeps' })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await button(page, 'Keep my account').click();
  await family.ok.get('/account');

  await button(page, 'Delete my account').click();
  await button(page, 'Delete permanently').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(title(page, 'Sign in')).toBeVisible();
  expect((await family.get('/account')).status).toBe(401);
  expect((await doctor.ok.get('/appointments?view=upcoming')).items).toEqual([]);
  expect(await everythingStored(page)).toBe('[{},{}]');
});

test('the next person on a device sees nothing of the last', async ({ openAs, practice }) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(doctor, thread, 'Rivera results are in');
  const next = await practice.addGuardian({ fullName: 'Lee Chen' });
  const page = await openAs(family, { path: '/app/settings/data' });
  await expect.poll(() => everythingStored(page)).toContain('Mia Rivera');
  await page.goto('/app/settings');
  await row(page, 'Sign out').click();

  // With no answers from the server, whatever shows could only have been kept on the device.
  await page.route(/\/(children|conversations|appointments)\b/, route =>
    route.request().url().includes('/app/') ? route.continue() : route.abort(),
  );
  await enterApp(page, next.email);
  for (const name of ['Home', 'Appointments', 'Records', 'Messages']) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
    expect(await page.content()).not.toContain('Rivera');
  }
  expect(await everythingStored(page)).not.toMatch(new RegExp(`Rivera|${family.id}`));
});
