import { i18n } from './i18n';
import { recordPage, vaccinationsPage } from './recordPages';

const MARKUP = '"><img src=x>';
const child = { fullName: MARKUP, dateOfBirth: '2020-04-05' };
const dose = {
  kind: 'vaccination',
  title: MARKUP,
  body: MARKUP,
  diagnosisTitle: MARKUP,
  authorName: MARKUP,
  clinic: { id: 'clinic', name: MARKUP, address: MARKUP },
  occurredOn: '2023-05-02',
  createdAt: '2027-03-01T15:00:00Z',
};

test("users' text stays text on a printed page", () => {
  for (const page of [recordPage(dose, child), vaccinationsPage([dose], child)]) {
    expect(page).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(page).not.toContain('<img');
    expect(page).toContain('May 2, 2023');
  }
});

test('the page of vaccinations leaves out what is kept from the family', () => {
  const kept = { ...dose, title: 'HPV', keptFromFamily: true };
  expect(vaccinationsPage([kept, dose], child)).not.toContain('HPV');
});

test("a printed page is in its reader's language", async () => {
  i18n.addResourceBundle('es', 'translation', {
    Vaccine: 'Vacuna',
    Vaccination: 'Vacunación',
    Weight: 'Peso',
  });
  await i18n.changeLanguage('es');
  const pages =
    recordPage({ ...dose, vitals: { weightKg: 20 } }, child) + vaccinationsPage([dose], child);
  await i18n.changeLanguage('en');
  for (const part of ['lang="es"', '>Vacuna<', '>Vacunación<', '>Peso<', '2 may'])
    expect(pages).toContain(part);
});
