import { addThread, write } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, offlineCopyReady, snap, test } from './support/index.js';
import { button, field, row, tab } from './support/locators.js';
import { addressOf, bubble, messageBox, savedOnDevice, send } from './support/threads.js';

// 2 AM on a Monday, at the clinic.
test.use({ now: '2027-03-01T07:00:00Z' });

test('at night, Home, booking and a thread say that the clinic is closed and whom to call, offline too', async ({
  practice,
  openAs,
}) => {
  const { family, thread } = await addThread(practice);
  const atAdmin = await openAs(await practice.addAdmin(), { viewport: DESK });
  await row(atAdmin, /Riverside/).click();
  await field(atAdmin, 'After-hours phone').fill('212 555 0199');
  await field(atAdmin, 'Emergency number').fill('911');
  await field(atAdmin, 'After-hours note').fill('A nurse answers all night.');
  await snap(atAdmin, 'clinic-after-hours');
  await button(atAdmin, 'Save').click();
  await expect(atAdmin.getByRole('dialog')).toHaveCount(0);

  const page = await openAs(family, { serviceWorkers: 'allow' });
  async function expectClosed(name) {
    const shown = text => page.getByText(text).filter({ visible: true });
    await expect(shown(/^(The clinic|Riverside Pediatrics) is closed/)).toBeInViewport();
    await expect(shown(/^Opens: .* at 9:00 AM/)).toBeVisible();
    await expect(shown('A nurse answers all night.')).toBeVisible();
    await expect(page.getByRole('link', { name: /555.0199/ })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Call 911' })).toHaveAttribute('href', 'tel:911');
    await expect(page.getByRole('link', { name: /555.0100/ })).toBeVisible();
    await expectAccessible(page);
    await snap(page, name);
  }
  await expectClosed('home-closed');
  await button(page, 'Book a visit').click();
  await expectClosed('booking-closed');
  await page.goto(addressOf(thread));
  await expectClosed('conversation-closed');

  await offlineCopyReady(page);
  await savedOnDevice(page, 'openPeriods');
  await page.context().setOffline(true);
  await page.emulateMedia({ colorScheme: 'dark' });
  // Playwright's own clock replaces Date with one that cannot be subclassed, as time zones need.
  const setClock = time => page.addInitScript(ms => (Date.now = () => ms), Date.parse(time));
  await setClock('2027-03-02T07:00:00Z');
  await page.goto('/app/home');
  await expectClosed('home-closed-offline');
  await setClock('2027-03-02T15:00:00Z');
  await page.reload();
  await expect(page.getByRole('link', { name: /555.0100/ })).toBeVisible();
  await expect(page.getByText('is closed')).toHaveCount(0);
});

test('a family sees who covers before it writes, and the cover answers under their own name', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const cover = await practice.addDoctor({ fullName: 'Dr. Hana Lee' });
  const leave = { date: '2027-03-01', until: '2027-03-12', coverDoctorId: cover.id };
  await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, leave);
  const page = await openAs(family, { path: addressOf(thread) });
  await expect(page.getByText('Dr. Amara Okafor is away through Fri, Mar 12')).toBeVisible();
  await expect(page.getByText('Dr. Hana Lee is covering')).toBeVisible();
  await send(page, 'The fever is back');

  const atCover = await openAs(cover, { path: '/app/messages', viewport: DESK });
  await row(atCover, /The fever is back.*For Dr. Amara Okafor/).click();
  await expect(atCover.getByText('You are covering for Dr. Amara Okafor.')).toBeVisible();
  await send(atCover, 'Come in at nine');
  await snap(atCover, 'conversation-cover');
  await expect(bubble(page, 'Come in at nine')).toContainText('Dr. Hana Lee');
  await expectAccessible(page);
  await snap(page, 'conversation-leave');

  await page.goto('/app/home');
  await button(page, 'Settings').click();
  await row(page, /Your data/).click();
  await row(page, /Mia Rivera/).click();
  await expect(
    page.getByText('Saw your messages while covering for Dr. Amara Okafor'),
  ).toBeVisible();
});

test('a question that a switched-off doctor never answered goes to a colleague without retyping', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const colleague = await practice.addDoctor({ fullName: 'Dr. Hana Lee' });
  await write(family, thread, 'Is this dose right?');
  const page = await openAs(family);
  await expect(tab(page, 'Messages')).toBeVisible();
  await (await practice.addAdmin()).ok.patch(`/admin/users/${doctor.id}`, { active: false });
  await expect(
    page.getByText('Your message about Mia Rivera was not answered').first(),
  ).toBeVisible();
  await tab(page, 'Messages').click();
  const listed = row(page, /Not answered: this doctor has left/);
  await expect(listed).toBeVisible();
  await snap(page, 'inbox-doctor-left');
  await listed.click();
  await expect(button(page, 'Write to another doctor')).toBeVisible();
  await snap(page, 'conversation-doctor-left');
  await button(page, 'Write to another doctor').click();
  await row(page, /Dr. Hana Lee/).click();
  await expect(messageBox(page)).toHaveValue('Is this dose right?');
  await button(page, 'Send').click();
  await expect.poll(() => colleague.ok.get('/conversations/needs-reply')).toEqual({ total: 1 });
});
