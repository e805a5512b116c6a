import { pictureOf } from '../server/testing/files.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, tab, title } from './support/locators.js';
import { chooseFile } from './support/uploads.js';

const birthDate = page => page.getByLabel('Date of birth');
const childrenOf = async guardian => (await guardian.ok.get('/children')).items;
const profileOf = ({ child }) => ({ path: `/app/child/${child.id}` });

async function fillChild(page, dateOfBirth) {
  await field(page, "Child's full name").fill('<b>Al</b>');
  await birthDate(page).fill(dateOfBirth);
  await radio(page, 'Male').click();
}

test('a birth date in the future shows an error, and nothing is saved', async ({
  openAs,
  practice,
}) => {
  const guardian = await practice.addGuardian();
  const page = await openAs(guardian, { path: '/app/child' });
  await expect(title(page, 'Add a child')).toBeVisible();
  await snap(page, 'child-new');
  await fillChild(page, '2027-06-01');
  await button(page, 'Save').click();
  await expect(birthDate(page)).toHaveAccessibleDescription(/cannot be in the future/);
  await expect(field(page, "Child's full name")).toHaveValue('<b>Al</b>');
  expect(await childrenOf(guardian)).toEqual([]);
  await expectAccessible(page);
});

test('a birth date entered in Tonga is the same day everywhere', async ({ openAs, practice }) => {
  const guardian = await practice.addGuardian();
  const tonga = await openAs(guardian, { path: '/app/child', timezoneId: 'Pacific/Tongatapu' });
  await fillChild(tonga, '2020-04-05');
  await expect(tonga.getByText('Age: 6 years')).toBeVisible();
  await button(tonga, 'Save').click();
  await expect(tab(tonga, 'Home')).toBeVisible();
  const [child] = await childrenOf(guardian);
  expect(child).toMatchObject({ fullName: '<b>Al</b>', dateOfBirth: '2020-04-05' });

  for (const timezoneId of ['Pacific/Tongatapu', 'Pacific/Pago_Pago']) {
    const page = await openAs(guardian, { ...profileOf({ child }), timezoneId });
    await expect(title(page, '<b>Al</b>')).toBeVisible();
    await expect(birthDate(page)).toHaveValue('2020-04-05');
  }
});

test('a save whose reply is lost adds one child', async ({ openAs, practice }) => {
  const guardian = await practice.addGuardian();
  const page = await openAs(guardian, { path: '/app/child' });
  let saves = 0;
  await page.route('**/children', async route => {
    if (route.request().method() !== 'POST' || ++saves > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await fillChild(page, '2020-04-05');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("we don't know if this went through");
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await childrenOf(guardian)).toHaveLength(1);
});

test('an allergy that is typed but not added is saved too', async ({ openAs, practice }) => {
  const family = await practice.addFamily({ child: { allergies: ['Dust'] } });
  const page = await openAs(family, { ...profileOf(family), colorScheme: 'dark' });
  await field(page, 'Allergies').fill('Peanuts, egg');
  await field(page, 'Allergies').press('Enter');
  await button(page, 'Remove Dust').click();
  await field(page, 'Allergies').fill('Penicillin');
  await radio(page, 'O-').click();
  await expectAccessible(page);
  await snap(page, 'child-dark');
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await childrenOf(family)).toMatchObject([
    { allergies: ['Peanuts', 'egg', 'Penicillin'], bloodGroup: 'O-' },
  ]);
});

test('allergies are "Not recorded" until "None known" is ticked', async ({ openAs, practice }) => {
  const family = await practice.addFamily();
  const page = await openAs(family, profileOf(family));
  await expect(field(page, 'Allergies')).toHaveAccessibleDescription(/^Not recorded/);
  await page.getByRole('checkbox', { name: 'None known' }).click();
  await expect(field(page, 'Allergies')).toHaveAccessibleDescription(/^None known/);
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await childrenOf(family)).toMatchObject([{ noKnownAllergies: true }]);
});

test("unsaved edits are kept on Back, and leave another device's change alone", async ({
  openAs,
  practice,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, profileOf(family));
  await field(page, "Child's full name").fill('Mia Sofia Rivera');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await family.ok.patch(`/children/${family.child.id}`, { allergies: ['Latex'] });
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await childrenOf(family)).toMatchObject([
    { fullName: 'Mia Sofia Rivera', allergies: ['Latex'] },
  ]);
});

test('a child is deleted only when no visit is upcoming', async ({ openAs, practice }) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const appointment = await practice.addAppointment({
    child: family.child,
    doctor,
    startsAt: '2027-03-02T15:00Z',
  });
  const page = await openAs(family, profileOf(family));
  await button(page, 'Delete child').click();
  await button(page, 'Delete profile').click();
  await expect(page.getByText('Mia Rivera has an upcoming visit')).toBeVisible();
  await snap(page, 'child-delete-refused');

  await family.ok.post(`/appointments/${appointment.id}/cancel`);
  await button(page, 'Delete child').click();
  await button(page, 'Delete profile').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(row(page, 'Mia Rivera')).toBeHidden();
  expect(await childrenOf(family)).toEqual([]);
});

test('a photo and a primary doctor are chosen, and taken off again', async ({
  openAs,
  practice,
}) => {
  const [doctor, guardian] = [await practice.addDoctor(), await practice.addGuardian()];
  const page = await openAs(guardian, { path: '/app/child' });
  let uploads = 0;
  page.on('request', request => request.url().endsWith('/files') && uploads++);
  await button(page, 'Add a photo').click();
  await chooseFile(page, { name: 'al.jpg', buffer: await pictureOf().jpeg().toBuffer() });
  await fillChild(page, '2002-04-05');
  await button(page, 'Primary doctor: None chosen').click();
  await expect(page.getByRole('radio', { name: doctor.fullName })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'child-doctor');
  await page.getByRole('radio', { name: doctor.fullName }).click();
  await button(page, 'Save').click();
  await expect(birthDate(page)).toHaveAccessibleDescription(/under 18/);
  await birthDate(page).fill('2020-04-05');
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  const [child] = await childrenOf(guardian);
  expect([child.primaryDoctorId, uploads]).toEqual([doctor.id, 1]);

  await page.goto(profileOf({ child }).path);
  const photo = page.getByRole('img', { name: "The child's photo" }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);
  await snap(page, 'child-photo');
  await button(page, 'Remove photo').click();
  await button(page, `Primary doctor: ${doctor.fullName}`).click();
  await button(page, 'No primary doctor').click();
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await childrenOf(guardian)).toMatchObject([{ photoKey: null, primaryDoctorId: null }]);
});
