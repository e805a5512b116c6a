import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal, renderScreen } from '../../../testing/render';
import { deleteLocalFile } from '../../services/localFiles';
import { session } from '../../services/session';
import BookAppointment from './BookAppointment';

jest.mock('../../services/localFiles', () => ({
  ...jest.requireActual('../../services/localFiles'),
  persistFile: async ({ uri, ...file }) => ({ ...file, keptAs: 'copy' }),
  deleteLocalFile: jest.fn(),
}));
jest.mock('../../components/files/FilePicker', () => ({ FilePicker: 'FilePicker' }));

const clinic = { id: 'clinic', name: 'Riverside', timezone: 'America/New_York', phone: null };
const doctor = {
  id: 'doctor',
  fullName: 'Dr. Okafor',
  consultTypes: ['clinic'],
  clinic,
  otherSites: [],
};
const child = { id: 'child', fullName: 'Mia Rivera', dateOfBirth: '2020-04-05' };
const slots = [
  { startsAt: '2027-03-08T14:00:00.000Z', endsAt: '2027-03-08T14:15:00.000Z' },
  { startsAt: '2027-03-08T19:00:00.000Z', endsAt: '2027-03-08T19:15:00.000Z' },
];
const practice = {
  'GET /children': { items: [child] },
  'GET /doctors': { items: [doctor] },
  'GET /appointments': { items: [] },
  'GET /doctors/doctor/days': { items: [{ date: '2027-03-08', freeSlots: 2 }] },
  'GET /doctors/doctor/slots': { items: slots },
};

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('steps with one answer are skipped, and a lost slot keeps the reason', async () => {
  const taken = refusal(409, { code: 'slot_taken', message: 'Slot just taken.' });
  const { requests } = await renderScreen(BookAppointment, {
    replies: { ...practice, 'POST /appointments': taken },
  });
  for (const time of ['9:00 AM', '2:00 PM']) {
    await press('radio', time);
    if (time === '9:00 AM') await press('checkbox', 'Fever');
    await press('button', 'Confirm booking');
    await screen.findByText('Slot just taken.');
  }
  const sent = requests.filter(({ route }) => route === 'POST /appointments');
  expect(sent.map(({ body }) => body)).toMatchObject(
    slots.map(({ startsAt }) => ({ childId: 'child', type: 'clinic', startsAt, reason: 'Fever' })),
  );
});

test('a photo is saved with the draft, and deleted when the screen is left', async () => {
  await renderScreen(BookAppointment, { replies: practice });
  await press('radio', '9:00 AM');
  await screen.findByText('Add photos for the doctor');
  const { onPicked } = screen.UNSAFE_getByType('FilePicker').props;
  await act(async () => onPicked({ uri: 'file:///rash.png', mime: 'image/png' }));

  const kept = { keptAs: 'copy', mime: 'image/png' };
  const draft = JSON.parse(await session.getState().store.getItem('booking-draft'));
  expect(draft.photos).toEqual({ child: [kept] });
  screen.unmount();
  expect(deleteLocalFile.mock.lastCall[0]).toEqual(kept);
});

test('a parent without a child is led to add one', async () => {
  await renderScreen(BookAppointment, { replies: { ...practice, 'GET /children': { items: [] } } });
  expect(await screen.findByRole('button', { name: 'Add a child' })).toBeTruthy();
});
