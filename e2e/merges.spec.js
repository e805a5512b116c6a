import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, row, tab } from './support/locators.js';

const sheet = page => page.getByRole('dialog');
const atFamily = ({ id }) => ({ path: `/app/desk?guardianId=${id}`, colorScheme: 'dark' });

test("a merge shows the desk and the admin a removed father, and keeps the mother's draft", async ({
  practice,
  openAs,
}) => {
  const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];
  const father = await practice.addFamily({
    fullName: 'Robin Rivera',
    child: { fullName: 'Mya Rivera' },
  });
  const mother = await practice.addFamily();
  const { code } = await mother.ok.post('/invitations', { childIds: [mother.child.id] });
  await father.ok.post('/invitations/accept', {
    code,
    childName: 'Mia',
    childDateOfBirth: '2020-04-05',
  });
  await mother.ok.delete(`/children/${mother.child.id}/guardians/${father.id}`);
  const threadAbout = ({ id }) =>
    mother.ok.post('/conversations', { childId: id, clinicId: desk.clinicId });
  const phone = await openAs(mother, {
    path: `/app/conversation/${(await threadAbout(mother.child)).id}`,
  });
  await phone.getByRole('textbox').fill('She still has a cough');

  const page = await openAs(desk, { path: '/app/desk', viewport: DESK });
  await button(page, 'Possible duplicates').click();
  await expect(page.getByText('Not the same')).toHaveCount(1);
  await snap(page, 'possible-duplicates');
  await button(page, 'Merge: Mya Rivera').click();
  await expect(sheet(page).getByText('Robin Rivera was removed as a guardian')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'merge-children');
  await button(page, 'Merge').click();

  const adminPage = await openAs(admin, { path: '/app/approvals' });
  await expect(adminPage.getByText('The first names differ')).toBeVisible();
  await expect(adminPage.getByText('Robin Rivera was removed')).toBeVisible();
  await expectAccessible(adminPage);
  await snap(adminPage, 'approval-of-merge');
  await adminPage.getByRole('button', { name: /^Approve: / }).click();

  await button(page, 'Back').click();
  await tab(page, 'Queue').click();
  await expect(button(page, 'Dismiss: An admin approved your request')).toBeVisible();
  await snap(page, 'desk-decision');
  await expect(phone.getByText('About Mya Rivera')).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveValue('She still has a cough');
  expect((await father.ok.get('/children')).items).toEqual([]);
});

test('the desk takes back that two children are two, and asks to restore a child', async ({
  practice,
  openAs,
}) => {
  const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];
  const gone = await practice.addFamily({ child: { fullName: 'Leo Rivera' } });
  await gone.ok.delete('/account');
  const family = await practice.addFamily();
  const double = await practice.addChild(family, { fullName: 'Mia R' });
  await desk.ok.post('/duplicates/dismiss', { childIds: [family.child.id, double.id] });

  const page = await openAs(desk, atFamily(family));
  await button(page, 'More for Mia Rivera').click();
  await row(sheet(page), 'Merge with a duplicate').click();
  await row(sheet(page), 'Mia R, born').click();
  await expect(sheet(page).getByText('These were marked as two children.')).toBeVisible();
  await snap(page, 'merge-refused');
  await button(page, 'They are one child').click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Book for Mia R')).toBeHidden();

  await button(page, 'Restore a child').click();
  await field(page, "Child's full name").fill('Leo Rivera');
  await sheet(page).getByLabel('Date of birth').fill('2020-04-05');
  await button(page, 'Find the child').click();
  await expect(page.getByText('Leo Rivera was in the account of Pat Rivera.')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'restore-child');
  await button(page, 'Ask an admin to restore').click();
  await expect(page.getByText('An admin has been asked.')).toBeVisible();
  expect((await admin.ok.get('/approvals')).items[0].kind).toBe('restore');
});
