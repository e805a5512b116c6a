import { pdfOf, upload } from '../server/testing/files.js';
import { newChart } from './support/charts.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, field } from './support/locators.js';
import { chooseFile, decodedSize } from './support/uploads.js';

const OTITIS = 'H66.90 · Otitis media, unspecified, unspecified ear';

test('a note with a diagnosis shows its code and title, and the guardian sees it read-only', async ({
  practice,
  openAs,
}) => {
  const { family, doctor } = await newChart(practice);
  const guardian = await openAs(family, { path: '/app/records' });
  await expect(guardian.getByText(/^No records yet/)).toBeVisible();
  await expectAccessible(guardian);
  await snap(guardian, 'records-empty');

  const page = await openAs(doctor, { path: '/app/patients' });
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText(/None of your patients/)).toBeVisible();
  await page.getByRole('searchbox').fill('jose nunez');
  await expect(button(page, /José Núñez/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'patients');
  await button(page, /José Núñez/).click();
  await expect(page.getByText('Penicillin')).toBeVisible();
  await button(page, 'Add note').click();
  await expect(page.getByText(/The family will see this entry/)).toBeVisible();
  await snap(page, 'note-blank');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Write the note');
  await field(page, 'Note').fill('Red, bulging left eardrum.\nReview in <b>three</b> days.');
  await page.getByRole('searchbox', { name: 'Search diagnoses' }).fill('otitis');
  await expect(button(page, /^H66\./).nth(2)).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a diagnosis, or clear the search.');
  await button(page, /^H66\.93 /).scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await snap(page, 'note-search');
  await button(page, /^H66\.90 /).click();
  await field(page, 'Weight (kg)').fill('21,4');
  await field(page, 'Temperature (°C)').fill('383');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter the temperature in °C, from 25 to 45');
  await snap(page, 'note-vitals');
  await field(page, 'Temperature (°C)').fill('38,3');
  await button(page, 'Save').click();
  await expect(button(page, /^Visit note/)).toContainText(OTITIS);
  await expectAccessible(page);
  await snap(page, 'chart');

  await button(guardian, /^Visit note/).click();
  const detail = guardian.getByRole('main');
  for (const words of [OTITIS, 'Review in <b>three</b> days.', '21.4 kg', '38.3 °C', 'Read-only']) {
    await expect(detail).toContainText(words);
  }
  await expect(detail.getByRole('button')).toHaveText([/./, /Print or save as PDF/]);
  await expectAccessible(guardian);
  await snap(guardian, 'record-note');

  await button(page, /^Visit note/).click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(detail).toContainText('This record could not be found.');
  await page.getByRole('radio', { name: 'Visits' }).click();
  await expect(button(page, /Fever/)).toContainText('Feb 22');
  await expectAccessible(page);
  await snap(page, 'chart-visits');
});

test("a second guardian who opens the first child's record by its id is denied", async ({
  practice,
  openAs,
}) => {
  const { doctor, add } = await newChart(practice);
  const { id } = await add(doctor, { kind: 'lab_result', title: 'Blood count' });
  const page = await openAs(await practice.addFamily(), { path: `/app/records/${id}` });
  await expect(page.getByText('You do not have access to this.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Blood count|José/);
  await expectAccessible(page);
});

test('an unsaved note survives Back, a reload and a failed save', async ({ practice, openAs }) => {
  const { family, doctor } = await newChart(practice);
  const page = await openAs(doctor, { path: `/app/patients/${family.child.id}`, viewport: DESK });
  await button(page, 'Add note').click();
  await page.getByRole('radio', { name: 'Lab result', exact: true }).click();
  await field(page, 'Note').fill('Ferritin 9');
  await button(page, 'Back').click();
  await button(page, 'Add note').click();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Lab result');
  await expect(field(page, 'Note')).toHaveValue('Ferritin 9');
  await button(page, 'Attach a file').click();
  await snap(page, 'note-picker-desk');
  await chooseFile(page, { name: 'lab.pdf', buffer: pdfOf() });
  await page.route('**/records', route => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("we don't know if this went through");
  await snap(page, 'note-desk');
  await button(page, 'Try again').click();
  await expect(page.getByText('Saved to the chart')).toBeVisible();
  const { items } = await family.ok.get(`/children/${family.child.id}/records`);
  expect(items).toMatchObject([{ body: 'Ferritin 9', fileMime: 'application/pdf' }]);
  await page.goto(`/app/patients/${family.child.id}`);
  await expect(button(page, /^Lab result/)).toBeVisible();
  await snap(page, 'chart-desk');
  await button(page, 'Add note').click();
  await expect(field(page, 'Note')).toHaveValue('');
});

test('records are by child and kind, paged, and readable offline', async ({ practice, openAs }) => {
  const { family, doctor, add } = await newChart(practice);
  await practice.addChild(family, { fullName: 'Lucía Núñez' });
  for (let dose = 1; dose <= 32; dose++)
    await add(doctor, { kind: 'vaccination', title: `Dose ${dose}` });
  await add(doctor, { kind: 'prescription', title: 'Amoxicillin', body: '5 ml, twice a day' });
  await add(doctor, { kind: 'visit_note', title: 'Ear check', diagnosisCode: 'H66.90' });
  await add(family, { kind: 'document', title: 'Rash', fileKey: (await upload(family)).fileKey });
  const page = await openAs(family, { path: '/app/records', colorScheme: 'dark' });
  const chip = name => page.getByRole('radio', { name });
  expect(await decodedSize(button(page, /^Rash/))).toEqual([120, 80]);
  await expectAccessible(page);
  await snap(page, 'records-dark');

  await chip('Vaccinations').click();
  await expect(button(page, /^Rash/)).toBeHidden();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Dose 1 /)).toBeVisible({ timeout: 500 });
  }).toPass();
  await chip('Lucía Núñez').click();
  await expect(page.getByText('No vaccinations yet.')).toBeVisible();
  await button(page, 'Show all records').click();
  await chip('José Núñez').click();

  await page.context().setOffline(true);
  await button(page, /^Amoxicillin/).click();
  await expect(page.getByText('5 ml, twice a day')).toBeVisible();
});

test('a child who has just booked is among the patients when the doctor looks again', async ({
  practice,
  openAs,
}) => {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const page = await openAs(doctor, { path: '/app/patients', viewport: DESK });
  await expect(page.getByText(/^No patients yet/)).toBeVisible();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  await page.getByRole('tab', { name: 'Patients' }).click();
  await expect(button(page, /Mia Rivera/)).toBeVisible();
  await expectAccessible(page);
});
