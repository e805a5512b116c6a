// A reply is lost, and the person corrects what they typed and tries again.
import { PASSWORD } from '../server/testing/people.js';
import { DESK, expect } from './support/index.js';
import { button, field, radio, row, tab, title } from './support/locators.js';
import { loseNextReply } from './support/slips.js';
import { testWithMail as test } from './support/with-mail.js';

const BEFORE_SIGN_IN = "Can't connect";

async function pressWithNoReply(page, label, url, words = "we don't know if this went through") {
  await loseNextReply(page, url);
  await button(page, label).click();
  await expect(page.getByRole('alert')).toContainText(words);
}

test('a sign-up, an address and a reset each end as last typed', async ({
  practice,
  openAs,
  mailbox,
}) => {
  await practice.addAdmin();
  const email = 'wulan@example.org';
  const signInWith = password => practice.stranger.ok.post('/auth/login', { email, password });
  const page = await openAs(null);
  await button(page, 'Sign up').click();
  await field(page, 'Your name').fill('Wulna');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('the first try');
  await pressWithNoReply(page, 'Create account', '**/auth/signup', BEFORE_SIGN_IN);
  await field(page, 'Your name').fill('Wulan');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect((await signInWith(PASSWORD)).user.fullName).toBe('Wulan');

  await page.goto('/app/settings');
  await row(page, 'Confirm your email').click();
  await button(page, 'Confirm it with a code').click();
  await field(page, 'Code').fill(await mailbox.nextCode(email));
  await pressWithNoReply(page, 'Confirm email', '**/account/email/verify');
  await button(page, 'Confirm email').click();
  await expect(title(page, 'Settings')).toBeVisible();
  await expect(row(page, 'Confirm your email')).toBeHidden();

  const other = await openAs(null);
  await field(other, 'Email').fill(email);
  await button(other, 'Forgot password?').click();
  await button(other, 'Send code').click();
  await field(other, 'Code').fill(await mailbox.nextCode(email));
  await field(other, 'New password').fill('a fresh strat');
  await pressWithNoReply(other, 'Save and sign in', '**/auth/password-reset', BEFORE_SIGN_IN);
  await field(other, 'New password').fill('a fresh start');
  await button(other, 'Save and sign in').click();
  await expect(tab(other, 'Home')).toBeVisible();
  await signInWith('a fresh start');
});

test('a walk-in is added once, with the corrected doctor and reason', async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  const doctor = await practice.addDoctor({ fullName: 'Dr. Lena Berg' });
  const [family, desk] = [await practice.addFamily(), await practice.addDesk()];
  const page = await openAs(desk, { viewport: DESK });
  await button(page, 'Walk-in').click();
  await page.getByRole('searchbox').fill('Pat');
  await row(page, /Pat Rivera/).click();
  await button(page, 'Walk-in for Mia Rivera').click();
  await radio(page, 'Dr. Amara Okafor · 0 in the queue').click();
  await field(page, 'Reason (optional)').fill('Cough');
  await pressWithNoReply(page, 'Add to the queue', '**/appointments/unscheduled');
  await radio(page, 'Dr. Lena Berg · 0 in the queue').click();
  await field(page, 'Reason (optional)').fill('Cough, blue lips');
  await button(page, 'Add to the queue').click();
  await expect(page.getByText(/^Mia Rivera is .*in the queue for Dr. Lena Berg/)).toBeVisible();
  const { items } = await family.ok.get('/appointments?view=upcoming');
  expect(items).toMatchObject([{ doctorId: doctor.id, reason: 'Cough, blue lips' }]);
});
