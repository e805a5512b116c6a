import { fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, renderScreen } from '../../../testing/render';
import { ActionButton } from './ActionButton';

jest.mock('../common', () => ({ ...jest.requireActual('../common'), confirm: async () => true }));

const CANCELLED = 'The visit is canceled.';

test.each([
  [true, CANCELLED],
  [false, `${CANCELLED} This family is not on the app, so tell them yourself.`],
])('with familyOnApp %s, a desk that cancels reads "%s"', async (familyOnApp, message) => {
  jest.setSystemTime(new Date('2027-03-01T15:00:00Z'));
  const appointment = {
    id: 'one',
    date: '2027-03-02',
    startsAt: '2027-03-02T15:00:00Z',
    status: 'booked',
    type: 'clinic',
    scheduled: true,
    child: { fullName: 'Mia Rivera' },
    doctor: { fullName: 'Dr. Okafor' },
    clinic: { timezone: 'America/New_York' },
    familyOnApp,
  };
  await renderScreen(() => <ActionButton appointment={appointment} action="cancel" />, {
    user: personWithRole('staff'),
    replies: { 'POST /appointments/one/cancel': { ...appointment, status: 'cancelled' } },
  });
  fireEvent.press(await screen.findByText('Cancel visit'));
  expect(await screen.findByText(message)).toBeTruthy();
});
