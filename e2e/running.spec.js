import { MINUTE } from '../rules/calendar.js';
import { addImportedFamilies } from '../server/testing/imported-families.js';
import { DESK, expect, expectAccessible, snap } from './support/index.js';
import { watchPrinting } from './support/invitations.js';
import { button, field, row } from './support/locators.js';
import { testWithMail } from './support/with-mail.js';

const test = testWithMail.extend({
  variables: ({ mailbox }, use) => use({ ...mailbox.variables, MAIL_PER_MINUTE: '30' }),
});

test("the practice's details show at sign-in and on slips, and the desk sees a mailing go", async ({
  openAs,
  practice,
}) => {
  const desk = await practice.addDesk();
  const office = await openAs(await practice.addAdmin());
  await row(office, 'Practice details').click();
  await field(office, 'Name').fill('Hill & <Vale> Kids');
  await field(office, 'Privacy policy link').fill('example.org/privacy');
  await button(office, 'Save').click();
  const policyOn = page => page.getByRole('link', { name: 'Privacy policy' });
  await button(office, 'Settings').click();
  await expect(policyOn(office)).toHaveAttribute('href', 'https://example.org/privacy');

  const visitor = await openAs(null);
  await expect(visitor.getByText('Hill & <Vale> Kids')).toBeVisible();
  await expect(visitor.getByRole('link', { name: /555.0100/ })).toBeVisible();
  await expect(policyOn(visitor)).toBeVisible();
  await expectAccessible(visitor);
  await snap(visitor, 'sign-in-practice');

  await addImportedFamilies(practice, 40);
  await addImportedFamilies(practice, 1, { email: null });
  await desk.ok.post('/imports/invitations');
  await practice.context.mail.sendDue();
  const page = await openAs(desk, { path: '/app/import', viewport: DESK });
  await expect(page.getByText('Sent 15 of 40')).toBeVisible();
  await expect(page.getByText(/The rest should be sent by Mar 1, 2027 at/)).toBeVisible();
  await snap(page, 'mailing');
  const printed = await watchPrinting(page);
  await button(page, 'Print 1 invitation').click();
  await expect.poll(printed).toEqual([expect.stringMatching(/Hill & <Vale> Kids.*555.0100/)]);

  // As a phone's browser does, before it has read the page.
  const frame = page.locator('iframe[title=Print]');
  await frame.evaluate(({ contentWindow }) => {
    contentWindow.dispatchEvent(new Event('afterprint'));
    return new Promise(resolve => setTimeout(resolve, 100));
  });
  await expect(frame).toBeAttached();
});

test('the admin and the desk are told when mail is not going out', async ({
  openAs,
  practice,
  mailbox,
}) => {
  const [admin, desk] = [
    await practice.addAdmin(),
    await practice.addDesk({ authenticatorOffered: false }),
  ];
  await practice.addDoctor();
  await mailbox.stop();
  await admin.ok.post('/admin/test-mail');
  practice.clock.advance(2 * MINUTE);
  const page = await openAs(desk, { viewport: DESK });
  await expect(page.getByText('Email is not going out.')).toBeVisible();
  await snap(page, 'mail-failing-desk');
  const office = await openAs(admin);
  const problem = office.getByText('The mail server cannot be reached.');
  await expect(problem).toBeVisible();
  await expectAccessible(office);
  await snap(office, 'mail-failing-admin');

  await mailbox.resume();
  await row(office, 'Send me a test email').click();
  await expect(office.getByText(`It was sent to ${admin.email}.`)).toBeVisible();
  await expect(problem).toBeHidden();
});

test("on an iPhone's home screen, no alerts are offered", async ({ openAs, practice }) => {
  const before = page =>
    page.addInitScript(() => {
      Object.defineProperties(navigator, {
        standalone: { value: true },
        maxTouchPoints: { value: 5 },
      });
    });
  const page = await openAs(await practice.addFamily(), { before, path: '/app/settings' });
  await expect(page.getByText('This browser has no alerts')).toBeVisible();
  await expect(page.getByText('Turn on alerts')).toHaveCount(0);
});
