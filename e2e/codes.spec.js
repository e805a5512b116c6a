import { otherThan } from '../server/testing/mailbox.js';
import { PASSWORD } from '../server/testing/people.js';
import { expect, expectAccessible, snap, test as testWithoutMail } from './support/index.js';
import { answerForChild } from './support/invitations.js';
import { button, field, row, tab, title } from './support/locators.js';
import { testWithMail as test } from './support/with-mail.js';

const proven = { emailProvenAt: new Date() };
const signInStatus = async (practice, email, password) =>
  (await practice.stranger.post('/auth/login', { email, password })).status;

async function registerAtDesk(practice) {
  const desk = await practice.addDesk();
  const email = 'pat@example.org';
  const { id: guardianId } = await desk.ok.post('/guardians', { fullName: 'Pat Rivera', email });
  const child = { fullName: 'Mia Rivera', dateOfBirth: '2020-04-05', sex: 'f' };
  await desk.ok.post('/children', { ...child, guardianId });
  return email;
}

async function askForCode(page, email, way = 'Email me a code') {
  await field(page, 'Email').fill(email);
  await button(page, way).click();
  await button(page, 'Send code').click();
  await expect(title(page, 'Enter your code')).toBeVisible();
}

testWithoutMail(
  'with no mail set up, no code is offered, and the way back says whom to ask',
  async ({ openAs }) => {
    const page = await openAs(null);
    await Promise.all([page.waitForResponse('**/practice'), page.reload()]);
    await expect(page.getByText('Set up the practice')).toBeVisible();
    await expect(page.getByRole('button', { name: /code/ })).toHaveCount(0);
    for (const path of ['/app/reset-password', '/app/code']) {
      await page.goto(path);
      await expect(page.getByText("your clinic's front desk")).toBeVisible();
      await expect(button(page, 'Send code')).toBeHidden();
    }
  },
);

test('a newcomer signs in by code, after a slip, and gives a name', async ({
  openAs,
  practice,
  mailbox,
}) => {
  await practice.addAdmin();
  const page = await openAs(null);
  await expect(button(page, 'Forgot password?')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'sign-in-with-codes');
  await askForCode(page, ' Wulan@Example.org');
  const code = await mailbox.nextCode('wulan@example.org');
  await page.keyboard.type(otherThan(code));
  await button(page, 'Sign in').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/wrong or has expired/);
  await expectAccessible(page);
  await snap(page, 'code-wrong');

  await field(page, 'Code').focus();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(field(page, 'Code')).toHaveValue(code);
  await button(page, 'Sign in').click();
  await expect(title(page, 'Welcome')).toBeVisible();
  await field(page, 'Your name').fill('Wulan');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, 'Settings').click();
  await expect(page.getByRole('main').getByText('Wulan', { exact: true })).toBeVisible();
  await expect(row(page, /^Password/)).toContainText('You sign in with a code.');
});

test('a family that the desk registered takes its account over', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const email = await registerAtDesk(practice);
  const page = await openAs(null, { colorScheme: 'dark' });
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByText('your old password will stop working')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await mailbox.nextCode(email));
  await button(page, 'Sign in').click();

  await answerForChild(page, 'Mia', '2020-05-04');
  await snap(page, 'code-birth-date-dark');
  await button(page, 'Sign in').click();
  await expect(page.getByLabel("Child's date of birth")).toHaveAccessibleDescription(
    /does not match/,
  );
  await expectAccessible(page);
  await answerForChild(page, 'Mia');
  await button(page, 'Sign in').click();

  await expect(title(page, 'Welcome')).toBeVisible();
  await field(page, 'New password (optional)').fill('our own password');
  await snap(page, 'welcome-dark');
  await button(page, 'Continue').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.goto('/app/settings/data');
  await expect(row(page, 'Mia Rivera')).toBeVisible();
  expect(await signInStatus(practice, email, 'our own password')).toBe(200);
});

test('a forgotten password is reset with a second code', async ({ openAs, practice, mailbox }) => {
  const family = await practice.addFamily(proven);
  const [lostPhone, page] = [await openAs(family), await openAs(null)];
  await askForCode(page, family.email, 'Forgot password?');
  await mailbox.nextCode(family.email);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await field(page, 'Code').fill(await mailbox.nextCode(family.email));
  await field(page, 'New password').fill('a fresh start');
  await expectAccessible(page);
  await snap(page, 'reset');
  await button(page, 'Save and sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(title(lostPhone, 'Sign in')).toBeVisible();
  expect(await signInStatus(practice, family.email, 'a fresh start')).toBe(200);
});

test('the prompt proves an address, and a wrong code signs nobody out', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/settings' });
  await row(page, 'Confirm your email').click();
  await expect(button(page, 'Confirm it with a code')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'email-address');
  await button(page, 'Confirm it with a code').click();
  const code = await mailbox.nextCode(family.email);
  await field(page, 'Code').fill(otherThan(code));
  await button(page, 'Confirm email').click();
  await expect(field(page, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Code').fill(code);
  await button(page, 'Confirm email').click();
  await expect(title(page, 'Settings')).toBeVisible();
  await expect(row(page, 'Confirm your email')).toBeHidden();
  expect(await signInStatus(practice, family.email, PASSWORD)).toBe(200);
});

test('an address is changed by a code sent to the new one', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const page = await openAs(await practice.addFamily(proven), { path: '/app/settings' });
  await row(page, 'Email address').click();
  await field(page, 'New email').fill('new@example.org');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await mailbox.nextCode('new@example.org'));
  await button(page, 'Confirm email').click();
  await expect(title(page, 'Settings')).toBeVisible();
  await expect(page.getByText('new@example.org')).toBeVisible();
});

test('the owner of a mistyped address starts an empty account', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const email = await registerAtDesk(practice);
  const page = await openAs(null);
  await askForCode(page, email);
  await field(page, 'Code').fill(await mailbox.nextCode(email));
  await button(page, 'Sign in').click();
  await button(page, "I don't have a child at this practice yet").click();
  await button(page, 'Start empty').click();
  await field(page, 'Your name').fill('A Stranger');
  await button(page, 'Continue').click();
  await expect(button(page, 'Add a child')).toBeVisible();
  expect(await page.content()).not.toContain('Rivera');
});

test('a reset for an unknown address asks before it makes an account', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const page = await openAs(null);
  await askForCode(page, 'new@example.org', 'Forgot password?');
  await field(page, 'Code').fill(await mailbox.nextCode('new@example.org'));
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText('No account has this email')).toBeVisible();
  expect(await signInStatus(practice, 'new@example.org', PASSWORD)).toBe(401);
  await button(page, 'Make a new account').click();
  await expect(title(page, 'Welcome')).toBeVisible();
  expect(await signInStatus(practice, 'new@example.org', PASSWORD)).toBe(200);
});

test('an account that signed in long ago is deleted with a code', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const family = await practice.addFamily(proven);
  practice.clock.set('2027-03-01T13:00:00Z');
  const page = await openAs(family, { path: '/app/settings/delete' });
  async function tryDeleting() {
    await button(page, 'Delete my account').click();
    await button(page, 'Delete permanently').click();
  }
  await tryDeleting();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(/Enter your current/);
  await expect(field(page, 'Current password')).toBeInViewport();
  await button(page, 'Email me a code').click();
  const code = await mailbox.nextCode(family.email);
  await field(page, 'Code').fill(otherThan(code));
  await tryDeleting();
  await expect(field(page, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await snap(page, 'delete-by-code');
  await field(page, 'Code').fill(code);
  await tryDeleting();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
});

test('an account without a password brings a code for a new address or a first password', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const family = await practice.addFamily({ ...proven, passwordHash: null });
  practice.clock.set('2027-03-01T13:00:00Z');
  const page = await openAs(family, { path: '/app/settings/email' });
  await field(page, 'New email').fill('moved@example.org');
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/Ask for a code/);
  await snap(page, 'address-needs-code');

  await page.goto('/app/settings/password');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Email me a code').click();
  const code = await mailbox.nextCode(family.email);
  await field(page, 'Code').fill(otherThan(code));
  await button(page, 'Save password').click();
  await expect(field(page, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await snap(page, 'first-password');
  await field(page, 'Code').fill(code);
  await button(page, 'Save password').click();
  await expect(page.getByText('Your new password is saved.')).toBeVisible();
});

test("the desk's correction of an address is shown to the family", async ({
  openAs,
  practice,
  mailbox,
}) => {
  const [desk, email] = [await practice.addDesk(), 'right@example.org'];
  const { id } = await desk.ok.post('/guardians', { fullName: 'Pat', email: 'wrong@example.org' });
  const child = { fullName: 'Mia', dateOfBirth: '2020-04-05' };
  await desk.ok.post('/children', { ...child, sex: 'f', guardianId: id });
  await desk.ok.patch(`/guardians/${id}`, { email });
  await practice.stranger.ok.post('/auth/otp/request', { email });
  const session = await practice.stranger.ok.post('/auth/otp/verify', {
    email,
    code: await mailbox.nextCode(email),
    childName: child.fullName,
    childDateOfBirth: child.dateOfBirth,
  });
  const page = await openAs(session, { path: '/app/settings' });
  await expect(page.getByText(`from wrong@example.org to ${email}`).last()).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'correction');
  await button(page, 'Got it').click();
  await expect(button(page, 'Got it')).toBeHidden();
});

test('a mailed invitation and a sign-in by code ask about the child once, and end on Home', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const email = await registerAtDesk(practice);
  const desk = await practice.addDesk();
  const [family] = (await desk.ok.get(`/guardians?q=${email}`)).items;
  const { code } = await desk.ok.post('/invitations', { guardianId: family.id, email });
  await mailbox.next(email);

  const page = await openAs(null, { path: `/app/invitation#${code}` });
  await askForCode(page, email);
  await page.keyboard.type(await mailbox.nextCode(email));
  await button(page, 'Sign in').click();
  await answerForChild(page, 'Mia');
  await button(page, 'Sign in').click();
  await button(page, 'Continue').click();
  await expect(row(page, 'Mia Rivera')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/home$/);
});
