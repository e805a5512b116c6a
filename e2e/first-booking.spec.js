import { setupCodeOf } from '../server/admin/first-admin.js';
import { PASSWORD } from '../server/testing/people.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, tab } from './support/locators.js';
import { signIn } from './support/sign-in.js';

// As a clinic starts: with no PostgreSQL.
test.use({ embedded: true });

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(value);
  }
}

test('a practice gets from an empty server to its first booking by its screens alone', async ({
  practice,
  openAs,
}) => {
  const admin = await openAs(null, { viewport: DESK });
  await button(admin, 'Set up the practice').click();
  await expect(field(admin, 'Setup code')).toBeVisible();
  await fill(admin, {
    'Setup code': setupCodeOf(practice.context),
    'Your name': 'Alex Moreau',
    Email: 'alex@example.org',
    Password: PASSWORD,
  });
  await expectAccessible(admin);
  await button(admin, 'Set up').click();

  await button(admin, 'Add a clinic').click();
  await fill(admin, { Name: 'Hill Clinic', 'Time zone': 'New York', Phone: '212 555 0100' });
  await button(admin, 'Save').click();
  await expect(field(admin, 'Time zone')).toHaveAccessibleDescription(/Enter a time zone/);
  await fill(admin, { 'Time zone': 'America/New_York' });
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(row(admin, 'Hill Clinic')).toBeVisible();

  await tab(admin, 'Staff').click();
  await button(admin, 'Add a person').click();
  await fill(admin, {
    Name: 'Dr. Li Wei',
    Email: 'li@example.org',
    'First password': 'a first one',
  });
  await expect(radio(admin, 'Hill Clinic')).toBeHidden();
  await snap(admin, 'admin-new-person');
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(row(admin, 'Dr. Li Wei')).toContainText('Doctor · Hill Clinic');
  await expectAccessible(admin);
  await tab(admin, 'Hours').click();
  await expect(admin.getByRole('heading', { name: 'Dr. Li Wei' })).toBeVisible();
  await expect(radio(admin, 'Dr. Li Wei')).toBeHidden();

  const doctor = await openAs(null);
  await signIn(doctor, 'li@example.org', 'a first one');
  await field(doctor, 'Current password').fill('a first one');
  await field(doctor, 'New password').fill(PASSWORD);
  await button(doctor, 'Save password').click();
  await tab(doctor, 'Schedule').click();
  await button(doctor, 'Add hours on Monday').click();
  await button(doctor, 'Save hours').click();
  await expect(row(doctor, 'Monday, 9:00 AM')).toBeVisible();

  const parent = await openAs(null);
  await button(parent, 'Sign up').click();
  await expect(field(parent, 'Your name')).toBeVisible();
  await fill(parent, { 'Your name': 'Pat', Email: 'pat@example.org', Password: PASSWORD });
  await button(parent, 'Create account').click();
  await button(parent, 'Add a child').click();
  await fill(parent, { "Child's full name": 'Mia', 'Date of birth': '2020-04-05' });
  await radio(parent, 'Female').click();
  await button(parent, 'Save').click();
  await button(parent, 'Book a visit').click();
  await parent.getByRole('radio', { name: 'In clinic' }).click();
  await radio(parent, '9:00 AM').click();
  await button(parent, 'Confirm booking').click();
  await expect(parent.getByText('The visit is booked.')).toBeVisible();

  await tab(doctor, 'Queue').click();
  await expect(doctor.getByText('Mia').first()).toBeVisible();
});

test('an admin grants a role, resets a password and switches an account off', async ({
  practice,
  openAs,
}) => {
  await practice.addClinic();
  const newcomer = await practice.addGuardian({ fullName: 'Robin Vega' });
  const admin = await openAs(await practice.addAdmin(), { path: '/app/staff' });
  await admin.getByLabel('Find any account').fill(newcomer.email.toUpperCase());
  await row(admin, 'Robin Vega').click();
  await radio(admin, 'Front desk').click();
  await expect(admin.getByText('This email is not confirmed')).toBeVisible();
  await fill(admin, { 'New password': 'handed over' });
  await snap(admin, 'admin-grant-role');
  await button(admin, 'Save').click();
  await expect(row(admin, 'Robin Vega')).toContainText('Front desk');

  const desk = await openAs(null);
  await signIn(desk, newcomer.email, 'handed over');
  await field(desk, 'Current password').fill('handed over');
  await field(desk, 'New password').fill(PASSWORD);
  await button(desk, 'Save password').click();
  await expect(tab(desk, 'Book')).toBeVisible();

  await row(admin, 'Robin Vega').click();
  await admin.getByRole('switch', { name: 'Can sign in' }).click();
  await button(admin, 'Save').click();
  await expect(row(admin, 'Robin Vega')).toContainText('Turned off');
  await expect(button(desk, 'Sign in')).toBeVisible();
});
