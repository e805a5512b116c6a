import { PASSWORD } from '../server/testing/people.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { answerForChild, readInvitationCode, watchPrinting } from './support/invitations.js';
import { button, field, radio, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';

const atDesk = family => ({
  path: `/app/desk${family ? `?guardianId=${family.id}` : ''}`,
  viewport: DESK,
});
const sheet = page => page.getByRole('dialog');
const childrenOf = async (desk, { id }) =>
  (await desk.ok.get(`/guardians/${id}`)).children.map(child => child.fullName);

async function register(desk, fullName, childName, contact) {
  const family = await desk.ok.post('/guardians', { fullName, ...contact });
  const profile = { fullName: childName, dateOfBirth: '2020-04-05', sex: 'f' };
  return {
    ...family,
    child: await desk.ok.post('/children', { ...profile, guardianId: family.id }),
  };
}

async function fromMenu(page, childName, choice) {
  await button(page, `More for ${childName}`).click();
  await row(sheet(page), choice).click();
}

test('the desk is shown matches, and corrects, moves, merges and removes entries', async ({
  practice,
  openAs,
}) => {
  const desk = await practice.addDesk();
  const lind = await register(desk, 'Bo Lind', 'Liv Lind', { phone: '2125550160' });
  const cruz = await register(desk, 'Ana Cruz', 'Eva Cruz');
  const page = await openAs(desk, atDesk());
  await page.getByRole('searchbox').fill('4/5/20');
  await expect(row(page, 'Ana Cruz')).toContainText('Eva Cruz, born Apr 5, 2020');

  await button(page, 'Register a family').click();
  await expect(field(page, 'Phone')).toHaveValue('');
  await field(page, "Guardian's full name").fill('B. Lind');
  await field(page, 'Phone').fill('(212) 555-0160');
  await page.keyboard.press('Enter');
  await expect(row(sheet(page), 'Bo Lind')).toContainText('Liv Lind');
  await expectAccessible(page);
  await snap(page, 'register-match');
  await button(page, 'Register anyway').click();
  await field(page, "Child's full name").fill('Liv Lindh');
  await sheet(page).getByLabel('Date of birth').fill('2020-04-05');
  await radio(page, 'Female').click();
  await button(page, 'Add child').click();
  await expect(row(sheet(page), 'Liv Lind, born')).toBeInViewport();
  await button(page, 'Add anyway').click();
  await expect(button(page, 'Book for Liv Lindh')).toBeVisible();

  await button(page, 'Merge with a duplicate').click();
  await sheet(page).getByRole('searchbox').fill('bo lind');
  await row(sheet(page), 'Bo Lind').click();
  await button(page, 'Keep the other one').click();
  await snap(page, 'merge-families');
  await button(page, 'Merge').click();
  await expect(page.getByRole('heading', { name: 'Bo Lind' })).toBeVisible();
  await expect(button(page, 'Book for Liv Lind')).toBeVisible();
  await snap(page, 'desk-family');

  await button(page, 'Possible duplicates').click();
  await expect(button(page, 'Merge: Liv Lind')).toBeVisible();
  await snap(page, 'doubles');
  await page.getByRole('button', { name: /^Merge: / }).click();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(page.getByText('No duplicates were found.')).toBeVisible();
  expect(await childrenOf(desk, lind)).toEqual(['Liv Lind']);

  await button(page, 'Back').click();
  await button(page, 'More for Liv Lind').click();
  await snap(page, 'child-menu');
  await row(sheet(page), 'Correct name').click();
  await field(page, "Child's full name").fill('Liv Cruz');
  await sheet(page).getByLabel('Date of birth').fill('2021-04-05');
  await button(page, 'Save').click();
  await expect(page.getByText(/born Apr 5, 2021/)).toBeVisible();

  await fromMenu(page, 'Liv Cruz', 'Move to another family');
  await sheet(page).getByRole('searchbox').fill('ana');
  await row(sheet(page), 'Ana Cruz').click();
  await button(page, 'Move').click();
  await expect(page.getByText('Add a child to book a visit.')).toBeVisible();
  expect(await childrenOf(desk, cruz)).toEqual(['Eva Cruz', 'Liv Cruz']);

  await row(page, 'Ana Cruz').click();
  await fromMenu(page, 'Liv Cruz', 'Remove from the patient list');
  await button(page, 'Remove').click();
  await expect(button(page, 'Book for Liv Cruz')).toBeHidden();
  expect(await childrenOf(desk, cruz)).toEqual(['Eva Cruz']);
});

test('a parent is warned of a double in their own list', async ({ practice, openAs }) => {
  const family = await practice.addFamily();
  const page = await openAs(family);
  await row(page, 'Add a child').click();
  await field(page, "Child's full name").fill('mia');
  await page.getByLabel('Date of birth').fill('2020-04-05');
  await radio(page, 'Female').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Mia Rivera, born Apr 5, 2020, is already in')).toBeVisible();
  expect((await family.ok.get('/children')).items).toHaveLength(1);
  await button(page, 'Save').click();
  await expect(page.getByText('mia is added.')).toBeVisible();
});

test('with no mail, the desk lets a family back in and removes a guardian, once an admin approves', async ({
  practice,
  openAs,
}) => {
  const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];
  const family = await practice.addFamily();
  const second = await practice.addSecondGuardian(family.child);
  const adminPage = await openAs(admin, { viewport: DESK });
  const page = await openAs(desk, atDesk(family));
  await expect(button(page, 'Locked out?')).toBeVisible();
  await expect(button(page, 'Correct email')).toBeHidden();

  await button(page, 'Locked out?').click();
  await button(page, 'Create invitation').click();
  const code = await readInvitationCode(page);
  const printed = await watchPrinting(page);
  await button(page, 'Print').click();
  await expect.poll(printed).toEqual([expect.stringContaining(code)]);
  await snap(page, 'desk-code');
  await button(page, 'Done').click();

  await fromMenu(page, 'Mia Rivera', 'Who has access');
  await expect(page.getByRole('link', { name: /555.*0143/ })).toBeVisible();
  await button(page, 'Remove Robin Rivera').click();
  await button(page, 'Remove access').click();
  await expect(page.getByText('An admin must approve the removal')).toBeVisible();
  await snap(page, 'desk-access');

  const phone = await openAs(null);
  await field(phone, 'Email').fill(family.email);
  await button(phone, 'Forgot password?').click();
  await expect(title(phone, 'Get back in')).toBeVisible();
  await field(phone, 'Invitation code').fill(code);
  await answerForChild(phone, 'Mia');
  await field(phone, 'New password').fill('back in again');
  await button(phone, 'Save and sign in').click();
  await expect(phone.getByText('has not approved')).toBeVisible();
  await expectAccessible(phone);
  await snap(phone, 'recovery');

  await row(adminPage, '2 requests need approval').click();
  await expect(button(adminPage, 'Approve all 2')).toBeVisible();
  await expectAccessible(adminPage);
  await snap(adminPage, 'approvals');
  await button(adminPage, 'Approve all 2').click();
  await button(adminPage, 'Approve them').click();
  await expect(adminPage.getByText('Nothing needs your approval.')).toBeVisible();
  expect((await second.ok.get('/children')).items).toEqual([]);

  await button(phone, 'Save and sign in').click();
  await expect(row(phone, /^Mia Rivera/)).toBeVisible();
});

test('a member of staff replaces the password that an admin set', async ({ practice, openAs }) => {
  const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];
  const adminPage = await openAs(admin, { path: '/app/staff', viewport: DESK });
  await row(adminPage, desk.fullName).click();
  await field(adminPage, 'Email').fill('sam@example.org');
  await field(adminPage, 'New password').fill('known to the admin');
  await button(adminPage, 'Save').click();
  await expect(sheet(adminPage)).toBeHidden();

  const page = await openAs(null, { viewport: DESK });
  await signIn(page, 'sam@example.org', 'known to the admin');
  await expect(title(page, 'Choose your own password')).toBeVisible();
  await page.goto('/app/desk');
  await field(page, 'Current password').fill('known to the admin');
  await field(page, 'New password').fill(PASSWORD);
  await expectAccessible(page);
  await snap(page, 'choose-password');
  await button(page, 'Save password').click();
  await expect(tab(page, 'Queue')).toBeVisible();
});
