import { fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, refusal, renderApp } from '../../testing/render';

test.each([
  ['guardian', ['Home', 'Appointments', 'Records', 'Messages']],
  ['doctor', ['Queue', 'Schedule', 'Patients', 'Messages']],
  ['staff', ['Queue', 'Book', 'Messages']],
  ['admin', ['Clinics', 'Staff', 'Hours']],
])('every tab of the role %s opens', async (role, names) => {
  await renderApp({ user: personWithRole(role) });
  expect(await screen.findAllByRole('tab')).toHaveLength(names.length);
  for (const name of names) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('signing in swaps the form for the tabs', async () => {
  const user = personWithRole('guardian');
  const replies = { 'POST /auth/login': { token: 'new', user }, 'GET /account': user };
  const { requests } = await renderApp({ user: null, replies });
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === 'GET /account').headers.Authorization).toBe(
    'Bearer new',
  );
});

test('a token that the server refuses leads back to Sign in', async () => {
  const ended = refusal(401, { code: 'unauthorized', message: 'Sign in again.' });
  await renderApp({ replies: { 'GET /account': ended } });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
