import { act, fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, renderScreen } from '../../../testing/render';
import NoteEditor from '../patients/NoteEditor';
import PatientChart from '../patients/PatientChart';
import RecordDetail from './RecordDetail';
import UploadRecord from './UploadRecord';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

const child = {
  id: 'mia',
  fullName: 'Mia Rivera',
  dateOfBirth: '2020-04-05',
  allergies: ['Latex'],
};
const record = {
  id: 'note',
  childId: 'mia',
  kind: 'visit_note',
  title: 'Ear check',
  authorId: 'doctor-id',
  authorRole: 'doctor',
  authorName: 'Dr. Okafor',
  vitals: { tempC: 38.5 },
  moreFiles: [],
  occurredOn: '2027-03-01',
  createdAt: '2027-03-01T14:00:00Z',
};
const replies = {
  'GET /children/mia': child,
  'GET /children/mia/records': { items: [record] },
  'POST /children/mia/records': record,
  'GET /records/note': record,
};
const open = (Screen, role, params = { childId: 'mia' }) =>
  renderScreen(Screen, { params, replies, user: personWithRole(role) });

test('the chart has the allergies and the records', async () => {
  await open(PatientChart, 'doctor');
  expect(await screen.findByText('Latex')).toBeOnTheScreen();
  expect(await screen.findByText('Ear check')).toBeOnTheScreen();
});

test("a doctor's entry is read-only for the guardian", async () => {
  await open(RecordDetail, 'guardian', { recordId: 'note' });
  expect(await screen.findByText('38.5 °C')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Withdraw/ })).toBeNull();
});

test('the upload screen names the child, and knows of a photo permission denied earlier', async () => {
  await open(UploadRecord, 'guardian');
  expect(await screen.findByText('Mia Rivera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose from gallery' })).toBeNull();
});

test('a note is sent with its visit, and its vitals as numbers', async () => {
  const appointmentId = '7c0f3d0e-6a55-4d57-9a3e-2f1f1c1b8a11';
  const { requests } = await open(NoteEditor, 'doctor', { childId: 'mia', appointmentId });
  const weight = await screen.findByLabelText('Weight (kg)');
  await act(async () => fireEvent.changeText(weight, '21,45'));
  // This screen is alone in its stack here, with nowhere to go back to.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  await screen.findByText('Saved to the chart');
  const { body } = requests.find(request => request.route.startsWith('POST'));
  expect(body).toMatchObject({ kind: 'visit_note', appointmentId, vitals: { weightKg: 21.45 } });
});
