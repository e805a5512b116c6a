import { DAY, MINUTE } from '../rules/calendar.js';
import { upload } from '../server/testing/files.js';
import { act, MID_MORNING, queuedFamilies } from '../server/testing/queue.js';
import { choice, slot } from './support/booking.js';
import { addWaitingAppointment, caller } from './support/calls.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, tab } from './support/locators.js';

test.use({ now: MID_MORNING });

async function check(page, name) {
  await snap(page, name);
  await expectAccessible(page);
}

test('a doctor asks a child back with Complete, writes the note later and amends it', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await practice.addDoctor({ fullName: 'Dr. Li Wei' });
  const [family] = await queuedFamilies(practice, { doctor, desk }, ['Mia Rivera']);
  await family.ok.patch(`/appointments/${family.appointment.id}`, {
    photoKeys: [(await upload(family)).fileKey],
  });
  const page = await openAs(doctor);
  await expect(button(page, '1 photo: Mia Rivera')).toBeVisible();
  await check(page, 'queue-photos');
  await act(doctor, 'start', family.appointment);
  await expect(button(page, 'Ask to come back')).toBeVisible();
  await check(page, 'queue-current');
  await button(page, 'Ask to come back').click();
  await radio(page, '2 weeks').click();
  await check(page, 'follow-up-sheet');
  await button(page, 'Save and complete').click();
  await expect(page.getByText('With you now')).toHaveCount(0);

  const parent = await openAs(family);
  await row(parent, /^Book the next visit for Mia Rivera/).click();
  await choice(parent, 'In clinic').click();
  await expect(choice(parent, 'Monday, March 15,')).toBeChecked();
  await expect(slot(parent, '9:00 AM')).toBeVisible();
  await check(parent, 'follow-up-booking');
  await slot(parent, '9:00 AM').click();
  await button(parent, 'Confirm booking').click();
  await expect.poll(async () => (await family.ok.get('/notices')).items).toEqual([]);

  await tab(page, 'Patients').click();
  await expect(page.getByText('Visits with no note yet')).toBeVisible();
  await check(page, 'notes-due');
  await row(page, /Mia Rivera.*Today at/).click();
  await field(page, 'Note').fill('Left ear');
  await field(page, 'Weight (kg)').fill('20');
  await button(page, 'Save').click();
  await expect(page.getByText('Visits with no note yet')).toHaveCount(0);

  await row(page, 'Mia Rivera').click();
  await expect(row(page, /^Visit note/)).toBeVisible();
  await check(page, 'chart');
  await row(page, /^Visit note/).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Right ear');
  await field(page, 'Weight (kg)').fill('21');
  await check(page, 'amend');
  await button(page, 'Save').click();
  await expect(page.getByText('Amended on Mar 1, 2027')).toBeVisible();
  await button(page, 'Show earlier versions').click();
  await expect(page.getByText('Left ear')).toBeVisible();
  await check(page, 'amended');
  expect((await family.ok.get(`/children/${family.child.id}/records`)).items).toMatchObject([
    { body: 'Right ear', vitals: { weightKg: 21 } },
  ]);
});

test('on a wide screen the photos open from a call, and the note beside it', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, appointment } = await addWaitingAppointment(practice);
  const photoKeys = [(await upload(family)).fileKey, (await upload(family)).fileKey];
  await family.ok.patch(`/appointments/${appointment.id}`, { photoKeys });
  await act(doctor, 'start', appointment);
  const page = await openAs(
    doctor,
    caller({ path: `/app/call/${appointment.id}`, viewport: DESK, colorScheme: 'dark' }),
  );
  await button(page, '2 photos: Mia Rivera').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Chart').click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await button(page, 'Add note').click();
  await field(page.getByRole('complementary'), 'Note').fill('A flat rash');
  await expect(button(page, 'End call')).toBeInViewport();
  await check(page, 'call-with-note');
  await button(page, 'End call').click();
  await expect(page.getByText('This is your unsaved draft.')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('A flat rash');
});

test("the desk sees who is overdue, and the clinic's numbers", async ({ practice, openAs }) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const { child } = await practice.addFamily();
  for (const [hour, wait] of [4, 9, 16, 22, 12].entries()) {
    const enteredAt = new Date(Date.now() - 3 * DAY + hour * 60 * MINUTE);
    const calledAt = new Date(+enteredAt + wait * MINUTE);
    await practice.addAppointment({
      child,
      doctor,
      startsAt: enteredAt,
      status: 'completed',
      enteredAt,
      calledAt,
    });
  }
  await doctor.ok.post(`/children/${child.id}/follow-ups`, { dueOn: '2027-03-01' });
  await practice.context.db.updateTable('followUps').set({ dueOn: '2027-02-22' }).execute();

  const page = await openAs(desk, { path: '/app/desk?viewId=overdue', viewport: DESK });
  await expect(page.getByText('Due back: Mon, Feb 22')).toBeVisible();
  await check(page, 'overdue');
  await row(page, 'Remove the follow-up for Mia Rivera').click();
  await button(page, 'Yes, remove it').click();
  await expect(page.getByText('No child is overdue')).toBeVisible();

  await button(page, 'Clinic numbers').click();
  await expect(page.getByRole('group', { name: doctor.fullName })).toContainText(
    'Median wait12 min',
  );
  await check(page, 'numbers');
});

test("a note about an earlier visit has that visit's date, however it is opened", async ({
  practice,
  openAs,
}) => {
  const [{ child }, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const startsAt = '2027-02-26T15:00:00Z';
  const [enteredAt, calledAt] = [new Date(startsAt), new Date(startsAt)];
  const visit = await practice.addAppointment({
    child,
    doctor,
    startsAt,
    status: 'completed',
    enteredAt,
    calledAt,
  });
  const page = await openAs(doctor, {
    path: `/app/patients/${child.id}/note?appointmentId=${visit.id}`,
  });
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-02-26');
  await field(page, 'Note').fill('Left ear');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to the chart')).toBeVisible();
  expect((await doctor.ok.get(`/children/${child.id}/records`)).items).toMatchObject([
    { appointmentId: visit.id, occurredOn: '2027-02-26' },
  ]);
});
