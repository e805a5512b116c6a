import { HOUR } from '../rules/calendar.js';
import {
  addOpenCall,
  addWaitingAppointment,
  caller,
  devicesInUse,
  expectHearing,
  expectSeeing,
} from './support/calls.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

test('a call outlives a restart of the server, and a broken link is replaced', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice);
  const parent = await openAs(family, caller({ path }));
  const doctors = await openAs(doctor, caller({ path }));
  await expectSeeing(parent);

  await practice.restart(async () => {
    await expectSeeing(parent);
    await parent.evaluate(() => window.connections.at(-1).close());
    await expect(parent.getByText('Reconnecting…')).toBeVisible();
  });
  await expectSeeing(parent);
  await expectSeeing(doctors);
});

test('devices that cannot reach each other are told so', async ({ practice, openAs }) => {
  const { family, doctor, path } = await addOpenCall(practice);
  // Relay only, with no relay: what two closed networks come to.
  const cutOff = caller({ path, config: { iceTransportPolicy: 'relay' } });
  await openAs(doctor, cutOff);
  const parent = await openAs(family, { ...cutOff, viewport: { width: 320, height: 640 } });
  const notice = parent.getByRole('alert');
  await expect(notice).toContainText('The call is not connecting', { timeout: 60_000 });
  await snap(parent, 'call-stalled');
  await parent.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expectAccessible(parent);
  await snap(parent, 'call-large-text');
  await button(notice, 'Send a message').click();
  await expect(parent).toHaveURL(/conversation/);
});

test('a slow connection offers audio only, which stops both pictures', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice);
  const doctors = await openAs(doctor, caller({ path }));
  const parent = await openAs(family, caller({ path }));
  await expectSeeing(parent);
  // Loopback is never slow, so the real reports get a long round trip written in.
  await parent.evaluate(() => {
    const connection = window.connections.at(-1);
    const getStats = connection.getStats.bind(connection);
    const slowed = ([id, report]) => [id, { ...report, currentRoundTripTime: 1.5 }];
    connection.getStats = async () => new Map([...(await getStats())].map(slowed));
  });
  await expect(parent.getByText('Poor connection')).toBeVisible();
  await button(parent, 'Switch to audio only').click();
  await expect(doctors.getByText('They chose audio only')).toBeVisible();
  const kindsSent = () =>
    window.connections
      .at(-1)
      .getSenders()
      .flatMap(({ track }) => track?.kind ?? []);
  for (const page of [parent, doctors]) {
    await expect.poll(() => page.evaluate(kindsSent)).toEqual(['audio']);
    await expectHearing(page);
  }
});

test('a denied microphone and an expired token each say why, and joining again works', async ({
  practice,
  openAs,
}) => {
  const { family, path } = await addOpenCall(practice);
  const parent = await openAs(family, caller({ path, permissions: [] }));
  const notice = parent.getByRole('alert');
  await expect(notice).toContainText('The microphone is not allowed');
  await expectAccessible(parent);
  await snap(parent, 'call-microphone-denied');

  await parent.context().grantPermissions(['microphone', 'camera']);
  await button(notice, 'Join again').click();
  await expect(parent.getByText('Waiting for them to join')).toBeVisible();

  practice.clock.advance(2 * HOUR);
  await expect(notice).toContainText('two-hour limit');
  await expect.poll(() => devicesInUse(parent)).toEqual([]);
  await parent.context().setOffline(true);
  await button(notice, 'Join again').click();
  await expect(notice).toContainText("You're offline");
  await parent.context().setOffline(false);
  await expect(notice).toContainText('Your connection is back');
  await button(notice, 'Join again').click();
  await expect(parent.getByText('Waiting for them to join')).toBeVisible();
});

test('a closed room stays closed, and a browser with no WebRTC says it is no live call', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, appointment } = await addWaitingAppointment(practice);
  const parent = await openAs(family, {
    path: `/app/call/${appointment.id}`,
    before: page => page.addInitScript(() => delete window.RTCPeerConnection),
  });
  await expect(parent.getByText('This call is not open.')).toBeVisible();
  await expectAccessible(parent);
  await doctor.ok.post(`/appointments/${appointment.id}/start`);
  await expect(parent.getByRole('alert')).toContainText('This is not a live call');
  await expectAccessible(parent);
  await snap(parent, 'call-placeholder');
});

test('the doctor hangs up on a removed guardian whose app has not heard of it', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, path } = await addOpenCall(practice, 'remote');
  const other = await practice.addSecondGuardian(family.child, { fullName: 'Sam Rivera' });
  const doctors = await openAs(doctor, caller({ path }));
  const sams = await openAs(other, caller({ path }));
  await expectHearing(sams);
  await sams.route('**', route => route.abort());
  await sams.evaluate(() => void (WebSocket.prototype.send = () => {}));

  await family.ok.delete(`/children/${family.child.id}/guardians/${other.id}`);
  await expect(doctors.getByText('Sam Rivera has left the call')).toBeVisible();
  expect(await doctors.evaluate(() => window.connections.at(-1).signalingState)).toBe('closed');
  await expectHearing(await openAs(family, caller({ path })));
});
