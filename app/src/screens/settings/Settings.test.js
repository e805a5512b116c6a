import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { personWithRole, refusal, renderApp, renderScreen } from '../../../testing/render';
import { UnlockContext } from '../../context/UnlockContext';
import { unsent } from '../../services/messages/unsent';
import { currentToken } from '../../services/session';
import ChartOpenings from './ChartOpenings';
import ContactDetails from './ContactDetails';
import DeleteAccount from './DeleteAccount';
import Devices from './Devices';
import EmailAddress from './EmailAddress';
import Password from './Password';
import Settings from './Settings';
import YourData from './YourData';

const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function answerWith(label) {
  const choose = (_title, _message, buttons) =>
    buttons.find(({ text }) => text === label).onPress();
  return jest.spyOn(Alert, 'alert').mockImplementationOnce(choose);
}

test.each([
  ['guardian', 4],
  ['doctor', 1],
  ['staff', 1],
  ['admin', 0],
])('the role %s has %i notification toggles', async (role, count) => {
  await renderScreen(Settings, { user: personWithRole(role) });
  const name = /messages|turn|changes|Reminders/;
  expect(screen.queryAllByRole('switch', { name })).toHaveLength(count);
});

test('a phone that can be locked has one switch for it', async () => {
  await renderScreen(props => (
    <UnlockContext.Provider value={{ enabled: false }}>
      <Settings {...props} />
    </UnlockContext.Provider>
  ));
  expect(screen.getAllByRole('switch', { name: /Ask to unlock/ })).toHaveLength(1);
});

test('signing out asks first while messages are unsent', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await screen.findByRole('button', { name: 'Sign out' });
  const entry = { thread: 'child:doctor' };
  await act(async () => unsent.setState({ entries: [entry, entry] }));
  const alert = answerWith('Stay signed in');
  await press('Sign out');
  expect(alert.mock.lastCall[0]).toBe('2 messages are not sent yet');
  expect(currentToken()).toBe('token');

  answerWith('Sign out anyway');
  await press('Sign out');
  expect(currentToken()).toBeNull();
});

test('a deletion that is refused says why, and keeps the session', async () => {
  const refused = refusal(403, { code: 'forbidden', message: 'You are the only admin.' });
  await renderScreen(DeleteAccount, {
    user: personWithRole('admin'),
    replies: { 'DELETE /account': refused },
  });
  answerWith('Delete permanently');
  await press('Delete my account');
  expect(await screen.findByText('You are the only admin.')).toBeOnTheScreen();
  expect(currentToken()).toBe('token');
});

const when = '2027-03-01T15:00:00Z';
const replies = {
  'GET /practice': { signInByCode: true },
  'GET /children': { items: [{ id: 'mia', fullName: 'Mia Rivera' }] },
  'GET /account/sessions': {
    items: [{ id: 'one', name: 'Android app', createdAt: when, lastUsedAt: when }],
  },
  'GET /children/mia/chart-openings': {
    items: [{ id: 1, openedAt: when, timezone: 'UTC', doctor: { fullName: 'Dr. Okafor' } }],
  },
};

test.each([
  ['Second phone (optional)', ContactDetails],
  ['Confirm it with a code', EmailAddress],
  ['Current password', Password],
  ['Android app · ONE', Devices],
  ['Mia Rivera', YourData],
  ['Dr. Okafor', ChartOpenings],
])('"%s" is on its screen', async (text, Screen) => {
  await renderScreen(Screen, { params: { childId: 'mia' }, replies });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
