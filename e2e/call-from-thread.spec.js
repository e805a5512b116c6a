import { HOUR } from '../rules/calendar.js';
import { addThread } from '../server/testing/threads.js';
import { caller, devicesInUse } from './support/calls.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { button } from './support/locators.js';

// Runs in the page. A headless browser has no screen to keep on, and is never hidden.
function watchWakeLocks() {
  window.wakeLocks = [];
  navigator.wakeLock.request = async () => {
    const lock = Object.assign(new EventTarget(), {
      released: false,
      release() {
        lock.released = true;
        lock.dispatchEvent(new Event('release'));
      },
    });
    window.wakeLocks.push(lock);
    return lock;
  };
}

test('a doctor who calls from a thread says which call, and always sees that it is live', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const { family, thread } = await addThread(practice, { doctor });
  const booking = { child: family.child, doctor, type: 'video', startsAt: Date.now() + 8 * HOUR };
  const later = await practice.addAppointment(booking);
  const statusOfLater = async () => (await family.ok.get(`/appointments/${later.id}`)).status;
  const path = `/app/conversation/${thread.id}`;
  const page = await openAs(
    doctor,
    caller({ path, before: one => one.addInitScript(watchWakeLocks) }),
  );
  const locksHeld = () => page.evaluate(() => window.wakeLocks.filter(one => !one.released).length);

  await button(page, 'Start audio visit').click();
  await expect(page.getByRole('dialog')).toContainText(/The \d+:\d\d.PM video visit/);
  await expectAccessible(page);
  await snap(page, 'call-which');
  await page.getByRole('button', { name: /^A separate audio call/ }).click();
  await expect(page.getByText('Waiting for them to join')).toBeVisible();
  expect(await devicesInUse(page)).toEqual(['audio']);
  const callUrl = page.url();

  expect(await locksHeld()).toBe(1);
  await page.evaluate(() => {
    window.wakeLocks.at(-1).release();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(locksHeld).toBe(1);

  const banner = page.getByRole('button', { name: /Back to call$/ });
  await button(page, 'Messages').click();
  await expect(banner).toContainText('Your microphone is on.');
  await expect(button(page, 'Start audio visit')).toHaveCount(0);
  await expectAccessible(page);
  await snap(page, 'call-under-thread');
  await button(page, 'Chart').click();
  await expect(page).toHaveURL(/chart|patient/);
  await banner.click();
  await expect(page).toHaveURL(callUrl);
  expect(await page.evaluate(() => window.captured.length)).toBe(1);

  await doctor.ok.post(`/appointments/${callUrl.split('/').at(-1)}/complete`);
  await expect.poll(locksHeld).toBe(0);
  expect(await statusOfLater()).toBe('booked');

  await page.goto(path);
  await button(page, 'Start audio visit').click();
  await page.getByRole('button', { name: /video visit/ }).click();
  await expect(page).toHaveURL(`/app/call/${later.id}`);
});
