import { readFile } from 'node:fs/promises';
import { csvOf, HEADINGS, xlsxOf } from '../server/testing/spreadsheets.js';
import { DESK, expect, expectAccessible, snap } from './support/index.js';
import { watchPrinting } from './support/invitations.js';
import { button, radio, row } from './support/locators.js';
import { loseNextReply } from './support/slips.js';
import { testWithMail as test } from './support/with-mail.js';

const ROWS = [
  ['José Peña', 'jose@example.org', '(212) 555-0151', 'Zoë Peña', '04/03/2018', 'F', 'Latex'],
  ['José Peña', 'jose@example.org', '(212) 555-0151', 'Iñigo Peña', '12/03/2022', '', 'NKDA'],
  ["Una <b>O'Hara", '', '212-555-0152', "Cian O'Hara", '08/07/2015', 'M', 'None known'],
  ['Min Park', 'min@example', '', 'Ara Park', 'soon', 'F', 'Egg'],
];

async function choose(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

const count = (page, label) => page.getByText(label, { exact: true }).locator('..');

test('the desk matches columns, previews, imports and invites everyone', async ({
  practice,
  openAs,
  mailbox,
}) => {
  const desk = await practice.addDesk();
  const page = await openAs(desk, { path: '/app/desk', viewport: DESK });
  await button(page, 'Import families').click();
  await choose(page, 'Choose a file', 'empty.csv', Buffer.from('\n'));
  await expect(page.getByRole('alert')).toContainText('This file is empty.');

  await choose(page, 'Choose a file', 'families.csv', csvOf([HEADINGS.with(3, 'Minor'), ...ROWS]));
  await expect(page.getByRole('alert')).toContainText("No column is matched to: Child's name");
  await expect(button(page, 'Import')).toBeDisabled();
  await row(page, 'Minor').click();
  await radio(page, "Child's name").click();
  await expect(page.getByRole('alert')).toContainText('the month or the day');
  await radio(page, 'Day first').click();
  await expect(page.getByText('Row 2 · Born Mar 4, 2018 · Female').locator('..')).toContainText(
    /José Peña · jose@example.org · .*0151.*Latex/,
  );
  await expect(page.getByText('"NKDA" rules out only some allergies')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download the refused rows').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /not a date of birth.*"Ara Park","soon"/,
  );
  await expect(count(page, 'New children')).toContainText('3');
  expect((await desk.ok.get('/guardians?q=pena')).items).toEqual([]);
  await expectAccessible(page);
  await snap(page, 'import-preview');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('Row 4 · Born').scrollIntoViewIfNeeded();
  await snap(page, 'import-children');

  await button(page, 'Import').click();
  await expect(page.getByText('Not invited yet: 2.')).toBeVisible();
  expect(mailbox.mails).toEqual([]);
  await snap(page, 'import-done');
  await button(page, 'Email 1 invitation').click();
  await button(page, 'Email them').click();
  expect((await mailbox.next('jose@example.org')).text).toMatch(/\w{4}-\w{4}-\w{4}/);
  const printed = await watchPrinting(page);
  await loseNextReply(page, '**/invitations/printed');
  await button(page, 'Print 1 invitation').click();
  await expect(page.getByText('Not invited yet: 0.')).toBeVisible();
  await button(page, 'Try printing again').click();
  await expect.poll(printed).toEqual([expect.stringMatching(/Una <b>O'Hara.*\w{4}-\w{4}-/s)]);

  const corrected = [
    ROWS[0],
    ROWS[1],
    ROWS[2].with(6, 'Penicillin'),
    ROWS[3].with(4, '01/09/2024'),
  ];
  await page.setViewportSize({ width: 390, height: 844 });
  await choose(
    page,
    'Choose another file',
    'families.xlsx',
    await xlsxOf([HEADINGS, ...corrected]),
  );
  await radio(page, 'Day first').click();
  await expect(count(page, 'Already there')).toContainText('2');
  await expect(page.getByText('This is added to the allergies: Penicillin.')).toBeVisible();
  await expect(page.getByText('"min@example" is not an email address')).toBeVisible();
  await expect(count(page, 'New families')).toContainText('1');
  await expectAccessible(page);
  await snap(page, 'import-phone');
});

test('a family is asked for the sex that the list did not have', async ({ practice, openAs }) => {
  const family = await practice.addFamily({ child: { sex: null } });
  const page = await openAs(family);
  const prompt = row(page, "Finish Mia Rivera's profile");
  await expect(prompt).toBeVisible();
  await snap(page, 'home-missing-sex');
  await prompt.click();
  await radio(page, 'Female').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Mia Rivera is saved.')).toBeVisible();
  await expect(prompt).toBeHidden();
  expect((await family.ok.get(`/children/${family.child.id}`)).sex).toBe('f');
});
