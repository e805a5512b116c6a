import { addThread, write } from '../server/testing/threads.js';
import { expect, test } from './support/index.js';
import { button, radio, row, tab, title } from './support/locators.js';
import { signIn } from './support/sign-in.js';

test('a reload keeps the chart, its segment and filter, and where Back leads', async ({
  practice,
  openAs,
}) => {
  const { doctor, family } = await addThread(practice);
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  await doctor.ok.post(`/children/${family.child.id}/records`, {
    kind: 'vaccination',
    title: 'Flu',
  });
  const page = await openAs(doctor);
  await tab(page, 'Patients').click();
  await row(page, 'Mia Rivera').click();
  await radio(page, 'Vaccinations').click();
  await radio(page, 'Visits').click();
  await row(page, 'Fever').click();
  await expect(page).toHaveURL(/appointments/);

  await page.reload();
  await button(page, 'Back').click();
  await expect(radio(page, 'Visits')).toBeChecked();
  await radio(page, 'Records').click();
  await expect(radio(page, 'Vaccinations')).toBeChecked();
  await button(page, 'Back').click();
  await expect(tab(page, 'Patients')).toHaveAttribute('aria-selected', 'true');
});

test("the browser's Back and Forward keep the chosen child and segment", async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await practice.addChild(family, { fullName: 'Leo Rivera', dateOfBirth: '2026-11-20' });
  await write(family, thread, 'Is 38.4 a fever?');
  const page = await openAs(family, { path: '/app/records' });
  await radio(page, 'Leo Rivera').click();
  await button(page, 'Upload').click();
  await expect(page).toHaveURL(/upload/);
  await page.reload();
  await expect(title(page, 'Upload')).toBeVisible();
  await page.goBack();
  await expect(radio(page, 'Leo Rivera')).toBeChecked();
  await page.goForward();
  await expect(title(page, 'Upload')).toBeVisible();

  const atDoctor = await openAs(doctor, { path: '/app/messages' });
  await atDoctor.getByRole('radio', { name: 'Unread' }).click();
  await expect(atDoctor).toHaveURL(/unread/);
  await atDoctor.reload();
  await expect(atDoctor.getByRole('radio', { name: 'Unread' })).toBeChecked();
});

test("the desk's day and doctor outlast a reload and a visit to another tab", async ({
  practice,
  openAs,
}) => {
  await practice.addDoctor();
  await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  const page = await openAs(await practice.addDesk(), { path: '/app/desk' });
  const day = page.getByLabel('Day', { exact: true });
  await radio(page, 'Schedule').click();
  await day.fill('2027-03-09');
  await radio(page, 'Dr. Li Wei').click();
  await tab(page, 'Messages').click();
  await expect(page).toHaveURL(/messages/);
  await page.reload();
  await tab(page, 'Book').click();
  await expect(day).toHaveValue('2027-03-09');
  await expect(radio(page, 'Dr. Li Wei')).toBeChecked();
});

test('a link opened while signed out leads there after sign-in, once', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(null, { path: `/app/child/${family.child.id}` });
  await signIn(page, family.email);
  await expect(title(page, 'Mia Rivera')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(family.child.id));

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await row(page, 'Sign out').click();
  await signIn(page, family.email);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

for (const [who, lands] of [
  ['same', 'Book'],
  ['next', 'Queue'],
]) {
  test(`after a session ends at the desk, the ${who} person starts on ${lands}`, async ({
    practice,
    openAs,
  }) => {
    const people = { same: await practice.addDesk(), next: await practice.addDesk() };
    await people.same.ok.post('/auth/logout');
    const page = await openAs(people.same, { path: '/app/desk' });
    await signIn(page, people[who].email);
    await expect(tab(page, lands)).toHaveAttribute('aria-selected', 'true');
  });
}
