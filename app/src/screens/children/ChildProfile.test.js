import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal, renderScreen } from '../../../testing/render';
import ChildProfile from './ChildProfile';

const child = {
  id: 'mia',
  fullName: 'Mia',
  dateOfBirth: '2020-04-05',
  sex: 'f',
  allergies: ['Egg'],
};
const params = { childId: 'mia' };

test('only what changed is sent, and a failed save keeps it on screen', async () => {
  const down = refusal(503, { code: 'unavailable', message: 'Try again soon.' });
  const replies = { 'GET /children/mia': child, 'PATCH /children/mia': down };
  const { requests } = await renderScreen(ChildProfile, { params, replies });
  fireEvent.changeText(await screen.findByLabelText('Allergies'), 'Latex');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  const { body } = requests.find(({ route }) => route === 'PATCH /children/mia');
  expect(body).toEqual({ edits: { allergies: { add: ['Latex'], remove: [] } } });
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Latex');
});

test("another family's child shows no form", async () => {
  const denied = refusal(403, { code: 'forbidden', message: 'You do not have access to this.' });
  await renderScreen(ChildProfile, { params, replies: { 'GET /children/mia': denied } });
  expect(await screen.findByText('You do not have access to this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
