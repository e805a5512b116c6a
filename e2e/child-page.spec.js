import { pictureOf, upload } from '../server/testing/files.js';
import { newChart } from './support/charts.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field, radio, row, title } from './support/locators.js';
import { chooseFile } from './support/uploads.js';

const group = (page, name) => page.getByRole('group', { name, exact: true });

// A browser without a window opens no print dialog, so the page to print stays in its frame.
async function printedBy(page, label) {
  await page.evaluate(() => document.querySelector('iframe[title=Print]')?.remove());
  await button(page, label).click();
  return page.frameLocator('iframe[title=Print]').locator('body');
}

const withoutPrinting = page => page.addInitScript(() => (window.print = () => {}));

test("a child's page leads with allergies, and the clinic sees medications and the interpreter", async ({
  practice,
  openAs,
}) => {
  const { family, doctor, add } = await newChart(practice);
  const { child } = family;
  await practice.addChild(family, { fullName: 'Lucía Núñez' });
  const visit = await practice.addAppointment({ child, doctor, startsAt: '2027-03-01T16:00:00Z' });
  await add(doctor, { kind: 'prescription', title: 'Amoxicillin' });
  await add(doctor, { kind: 'vaccination', title: 'MMR', occurredOn: '2023-05-02' });
  const page = await openAs(family);
  await row(page, /^José Núñez 6 years/).click();
  await expect(page.getByText('Penicillin')).toBeInViewport();
  await expect(group(page, 'Next visit')).toContainText('Today at 11:00 AM');
  await expect(group(page, 'Recent records')).toContainText('May 2, 2023');

  await button(page, 'Edit').click();
  await field(page, 'Current medications (optional)').fill('Albuterol, 2 puffs as needed');
  await field(page, 'Interpreter needed (optional)').fill('Spanish');
  await snap(page, 'child-form');
  await button(page, 'Save').click();
  await expect(page.getByText('Albuterol, 2 puffs as needed')).toBeVisible();
  await button(page, 'Write').click();
  await expect(page.getByText('About Lucía Núñez')).toHaveCount(0);
  await row(page, doctor.fullName).click();
  await page.getByRole('textbox').fill('Is the cough catching?');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await expect(group(page, 'Messages')).toContainText('Is the cough catching?');
  await expectAccessible(page);
  await snap(page, 'child-page');
  await page.emulateMedia({ colorScheme: 'dark' });
  await group(page, 'Messages').scrollIntoViewIfNeeded();
  await snap(page, 'child-page-dark');

  const path = `/app/appointments/${visit.id}`;
  const doctorPage = await openAs(doctor, { path });
  await expect(doctorPage.getByText('Albuterol, 2 puffs as needed')).toBeVisible();
  await expect(doctorPage.getByRole('main').getByText('Interpreter: Spanish')).toBeVisible();
  await snap(doctorPage, 'visit-doctor');
  const deskPage = await openAs(await practice.addDesk(), { viewport: DESK });
  await deskPage.getByRole('link', { name: 'Needs an interpreter' }).click();
  await expect(deskPage.getByText('Interpreter: Spanish')).toBeVisible();
});

test('a family dates and corrects an upload, and prints it and all vaccinations', async ({
  practice,
  openAs,
}) => {
  const { family, doctor, add } = await newChart(practice);
  for (let dose = 1; dose <= 31; dose++) {
    const occurredOn = `2023-01-${String(dose).padStart(2, '0')}`;
    await add(doctor, { kind: 'vaccination', title: `Dose <i>${dose}</i>`, occurredOn });
  }
  const page = await openAs(family, { path: '/app/records', before: withoutPrinting });
  await button(page, 'Upload').click();
  const photo = await pictureOf().jpeg().toBuffer();
  await chooseFile(page, { name: 'broken.jpg', buffer: photo });
  // The browser reads a picture before it is sent, so the server's refusal is stood in for.
  const json = { error: { code: 'unsupported_type', message: 'This picture is damaged.' } };
  await page.route('**/files', route => route.fulfill({ status: 413, json }), { times: 1 });
  await button(page, 'Upload').click();
  await expect(page.getByRole('alert')).toContainText('damaged');
  await button(page, 'Change').click();
  await chooseFile(page, { name: 'IMG_0042.jpg', buffer: photo });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Upload').click();
  await row(page, `Uploaded by ${family.fullName}`).click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Rash <script>');
  await page.getByLabel('Date', { exact: true }).fill('2026-12-24');
  await snap(page, 'record-edit');
  await button(page, 'Save').click();
  await expect(page.getByText('Dec 24, 2026', { exact: true })).toBeVisible();
  await snap(page, 'record-upload');
  const one = await printedBy(page, 'Print or save as PDF');
  await expect(one.locator('h1')).toHaveText('Rash <script>');
  await expect(one.locator('img')).toHaveJSProperty('naturalWidth', 120);

  await button(page, 'Back').click();
  await radio(page, 'Vaccinations').click();
  const all = await printedBy(page, 'Print or save all as PDF');
  await expect(all.locator('.doses tbody tr')).toHaveCount(31);
  for (const words of ['Riverside Pediatrics', 'José Núñez', 'Apr 5, 2020', doctor.fullName]) {
    await expect(all).toContainText(words);
  }
  await expect(all.locator('.doses tbody tr').first()).toContainText(
    /Jan 1, 2023\s*Dose <i>1<\/i>/,
  );
  await snap(page, 'vaccinations');
});

test("an adult's note is kept from the family, and an odd weight is asked about", async ({
  practice,
  openAs,
}) => {
  const adult = { fullName: 'Ana Núñez', dateOfBirth: '2008-06-01', bloodGroup: 'O-' };
  const { family, doctor, add, recordsOf } = await newChart(practice, adult);
  await add(family, { kind: 'document', title: 'Scan', fileKey: (await upload(family)).fileKey });
  const page = await openAs(doctor, { path: `/app/patients/${family.child.id}` });
  await expect(page.getByText('Sex: Female · Blood type: O-')).toBeVisible();
  await button(page, 'Add note').click();
  await expect(page.getByText('Only doctors will see this entry.')).toBeInViewport();
  await field(page, 'Weight (kg)').fill('7 lb 9 oz');
  await expect(field(page, 'Weight (kg)')).toHaveAccessibleDescription('3.43 kg (7 lb 9 oz)');
  await field(page, 'Temperature (°C)').fill('101.3 F');
  await snap(page, 'note-units');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Age: 18 years');
  await snap(page, 'note-question');
  await button(page, 'Correct it').click();
  await field(page, 'Weight (kg)').fill('132 lb');
  await button(page, 'Save').click();
  await expect(row(page, 'Kept from the family')).toBeVisible();
  await snap(page, 'chart-kept');
  expect(await recordsOf(family)).toMatchObject([{ title: 'Scan' }]);

  await row(page, 'Kept from the family').click();
  await expect(page.getByText('101.3 °F')).toBeVisible();
  await snap(page, 'record-kept');
  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Keep from the family' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('The record is saved.')).toBeVisible();
  expect((await recordsOf(family))[0].vitals).toEqual({ weightKg: 59.87, tempC: 38.5 });
});

test('a primary doctor with no visit sees the profile, and when the records open', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const { child, ok } = await practice.addFamily({ child: { primaryDoctorId: doctor.id } });
  await ok.post('/conversations', { childId: child.id, doctorId: doctor.id });
  const page = await openAs(doctor, { path: `/app/patients/${child.id}` });
  await expect(page.getByText('The records are not open to you yet.')).toBeVisible();
  await expect(title(page, 'Patient chart')).toBeVisible();
  await expect(page.getByText(/^Sex: /)).toBeVisible();
  await expect(button(page, 'Add note')).toHaveCount(0);
  await expectAccessible(page);
  await snap(page, 'chart-closed');
});
