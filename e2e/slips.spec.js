// A lost reply, an older copy on another device, and work that only this device holds.
import { pdfOf } from '../server/testing/files.js';
import { PASSWORD } from '../server/testing/people.js';
import { newChart } from './support/charts.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, title } from './support/locators.js';
import { loseNextReply } from './support/slips.js';
import { chooseFile } from './support/uploads.js';

const expectNoReply = page =>
  expect(page.getByRole('alert')).toContainText("we don't know if this went through");

test('a dose that is corrected after a lost reply is the only dose', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, recordsOf } = await newChart(practice);
  const page = await openAs(doctor, { path: `/app/patients/${family.child.id}/note` });
  await radio(page, 'Prescription').click();
  await field(page, 'Note').fill('50 ml');
  await loseNextReply(page, '**/records');
  await button(page, 'Save').click();
  await expectNoReply(page);
  await field(page, 'Note').fill('5 ml');
  await page.reload();
  await expect(page.getByText(/Saving corrects that entry/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to the chart')).toBeVisible();
  expect(await recordsOf(family)).toMatchObject([{ kind: 'prescription', body: '5 ml' }]);
});

test('a new password and a deleted account are not reported as failures', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/settings/password' });
  await page.getByLabel('Current password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill('the first new one');
  await loseNextReply(page, '**/account/password');
  await button(page, 'Save password').click();
  await expectNoReply(page);
  await page.getByLabel('New password', { exact: true }).fill('the second new one');
  await button(page, 'Save password').click();
  await expect(page.getByText('Your new password is saved.')).toBeVisible();
  const credentials = { email: family.email, password: 'the second new one' };
  await practice.stranger.ok.post('/auth/login', credentials);

  await page.goto('/app/settings/delete');
  await loseNextReply(page, '**/account');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete permanently').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(title(page, 'Sign in')).toBeVisible();
});

test("an older copy keeps another device's allergy, and another admin's switch", async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const path = `/children/${family.child.id}`;
  const page = await openAs(family, { path: `/app/child/${family.child.id}` });
  await field(page, 'Allergies').fill('Dust');
  await family.ok.patch(path, { allergies: ['Penicillin'] });
  await button(page, 'Save').click();
  await expect(page.getByText('Mia Rivera is saved.')).toBeVisible();
  expect((await family.ok.get(path)).allergies).toEqual(['Penicillin', 'Dust']);

  const [first, second] = [await practice.addAdmin(), await practice.addAdmin()];
  const desk = await practice.addDesk({ fullName: 'Kim Lee' });
  const staff = await openAs(second, { path: '/app/staff' });
  await row(staff, 'Kim Lee').click();
  await field(staff, 'Name').fill('Kim Li');
  await first.ok.patch(`/admin/users/${desk.id}`, { active: false });
  await button(staff, 'Save').click();
  await expect(row(staff, 'Kim Li')).toBeVisible();
  const { items } = await first.ok.get(`/admin/users?email=${desk.email}`);
  expect(items).toMatchObject([{ fullName: 'Kim Li', active: false }]);
});

test('a draft shows, keeps its file, warns at sign-out and is filed after the child is deleted', async ({
  practice,
  openAs,
}) => {
  const { family, doctor } = await newChart(practice);
  const page = await openAs(doctor, { path: `/app/patients/${family.child.id}` });
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Ferritin 9');
  await button(page, 'Attach a file').click();
  await chooseFile(page, { name: 'lab.pdf', buffer: pdfOf() });
  await expect(page.getByText('lab.pdf')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Unsaved note about José Núñez')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'chart-draft');

  await page.goto('/app/settings');
  await row(page, 'Sign out').click();
  await expect(page.getByText('Your note about José Núñez is not saved yet')).toBeVisible();
  await button(page, 'Stay signed in').click();

  await family.ok.delete(`/children/${family.child.id}`);
  await page.goto('/app/patients');
  await row(page, 'Unsaved note about José Núñez').click();
  await expect(page.getByText(/^This profile was deleted/)).toBeVisible();
  await expect(page.getByText('lab.pdf')).toBeVisible();
  await snap(page, 'note-deleted-child');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Filed with/)).toBeVisible();
  await expect(page.getByText(/^No patients yet/)).toBeVisible();
  await expect(row(page, 'Unsaved note')).toBeHidden();
  const retained = practice.context.db.selectFrom('records').select(['body', 'fileKey']);
  expect(await retained.execute()).toEqual([{ body: 'Ferritin 9', fileKey: expect.any(String) }]);
});
