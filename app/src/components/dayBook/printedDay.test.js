import { i18n } from '../../utils/i18n';
import { printedDay } from './printedDay';

afterEach(() => i18n.changeLanguage('en'));

test("the printed day is in its reader's language", () => {
  i18n.addResourceBundle('es', 'translation', { Time: 'Hora', Free: 'Libre' });
  i18n.changeLanguage('es');
  const column = {
    doctor: { id: 'one', fullName: 'Dr. Berg' },
    appointments: [],
    timeOff: [],
    freeSlots: [{ startsAt: '2027-03-01T14:00:00Z', endsAt: '2027-03-01T14:15:00Z' }],
  };
  const day = { date: '2027-03-01', timezone: 'America/New_York', items: [column] };
  expect(printedDay(day, 'Riverside')).toMatch(/lunes, 1 de marzo de 2027.*Hora.*Libre/);
});
