import {
  addOpenCall,
  addWaitingAppointment,
  caller,
  devicesInUse,
  expectHearing,
  expectSeeing,
} from './support/calls.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test('Join turns on when the doctor starts the video, and each sees the other', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, appointment } = await addWaitingAppointment(practice);
  const parent = await openAs(family, caller({ path: `/app/appointments/${appointment.id}` }));
  await expect(button(parent, 'Join call')).toBeDisabled();

  const doctors = await openAs(doctor, caller({ viewport: DESK }));
  await doctors.getByRole('button', { name: /^Start video/ }).click();
  await expect(doctors.getByText('Waiting for them to join')).toBeVisible();
  await button(parent, 'Join call').click();

  for (const page of [parent, doctors]) {
    await expectSeeing(page);
    await expectHearing(page);
    await expect(page.getByRole('heading', { name: 'Mia Rivera' })).toBeVisible();
    await expect(page.getByText(/^6 years · with/)).toBeVisible();
    await expect(page.getByText(/^(Good|Fair|Poor) connection$/)).toBeVisible();
    await expectAccessible(page);
  }
  await snap(parent, 'call');
  await snap(doctors, 'call-desk');

  await doctor.ok.post(`/appointments/${appointment.id}/complete`);
  await expect(parent).toHaveURL(`/app/appointments/${appointment.id}`);
  await expect.poll(() => devicesInUse(parent)).toEqual([]);
  await parent.goto(`/app/call/${appointment.id}`);
  await expect(parent.getByText('This call has ended, and the visit is complete.')).toBeVisible();
});

test('with the camera denied, the call says how to allow it and audio works', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice);
  const doctors = await openAs(doctor, caller({ path }));
  const parent = await openAs(family, caller({ path, permissions: ['microphone'] }));

  const notice = parent.getByRole('alert');
  await expect(notice).toContainText('The camera is not allowed');
  await expect(notice).toContainText('site settings');
  await expect(button(notice, 'Send a message')).toBeVisible();
  await expectAccessible(parent);
  await snap(parent, 'call-camera-denied');
  await button(notice, 'Continue with audio only').click();
  await expectHearing(parent);
  await expectHearing(doctors);
  await expect(doctors.getByLabel(/^Video of /)).toHaveCount(0);

  await parent.context().grantPermissions(['camera']);
  await button(parent, 'Start camera').click();
  await expectSeeing(doctors);
});

test('mute, camera and flip reach the other side, and both can rejoin', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, appointment, path } = await addOpenCall(practice);
  const parent = await openAs(family, caller({ path }));
  const doctors = await openAs(doctor, caller({ path, colorScheme: 'dark' }));
  await expectSeeing(doctors);

  await button(parent, 'Flip camera').click();
  await expectSeeing(doctors);
  await button(parent, 'Mute').click();
  await expect(doctors.getByText('They are muted')).toBeVisible();
  expect(await parent.evaluate(() => window.captured[0].enabled)).toBe(false);
  await button(parent, 'Stop camera').click();
  await expect(doctors.getByLabel(/^Video of /)).toHaveCount(0);
  expect(await devicesInUse(parent)).toEqual(['audio']);
  await expectAccessible(doctors);
  await snap(doctors, 'call-dark');

  await parent.reload();
  await expectHearing(parent);
  await expect(doctors.getByText('They are muted')).toBeVisible();
  const captured = () => window.captured.map(({ kind, enabled }) => [kind, enabled]);
  expect(await parent.evaluate(captured)).toEqual([['audio', false]]);

  await button(parent, 'End call').click();
  await expect(parent).toHaveURL(`/app/appointments/${appointment.id}`);
  await expect(doctors.getByText('Pat Rivera has left the call')).toBeVisible();
  await expect.poll(() => devicesInUse(parent)).toEqual([]);
  await button(parent, 'Join call').click();
  await expectSeeing(doctors);
  await doctors.reload();
  await expectSeeing(doctors);
  await expectSeeing(parent);
  await button(doctors, 'End call').click();
  await expect(parent.getByText(`${doctor.fullName} has left the call`)).toBeVisible();
});

test("a remote consult uses no camera, moves to one's newest device, and has one guardian at a time", async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice, 'remote');
  const doctors = await openAs(doctor, caller({ path }));
  const first = await openAs(family, caller({ path }));
  await expectHearing(first);
  expect(await devicesInUse(first)).toEqual(['audio']);
  await expect(button(first, 'Start camera')).toHaveCount(0);

  const second = await openAs(family, caller({ path }));
  await expect(first.getByRole('alert')).toContainText('You joined somewhere else');
  expect(await devicesInUse(first)).toEqual([]);
  await expectHearing(second);
  await expectHearing(doctors);

  const other = await practice.addSecondGuardian(family.child, { fullName: 'Sam Rivera' });
  const sams = await openAs(other, caller({ path }));
  await expect(sams.getByRole('alert')).toContainText('Pat Rivera is in this call');
  expect(await devicesInUse(sams)).toEqual([]);
  await expectAccessible(sams);
  await snap(sams, 'call-occupied');
  await expectHearing(second);
  expect(await second.evaluate(() => window.connections.length)).toBe(1);

  await button(sams, 'Take over the call').click();
  await expect(second.getByRole('alert')).toContainText('Sam Rivera is in this call');
  expect(await devicesInUse(second)).toEqual([]);
  await expectHearing(sams);
  await expect(doctors.getByText(/· with Sam Rivera$/)).toBeVisible();
});
