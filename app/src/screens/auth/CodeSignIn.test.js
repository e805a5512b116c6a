import { act, fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, refusal, renderScreen } from '../../../testing/render';
import { currentToken } from '../../services/session';
import CodeSignIn from './CodeSignIn';
import PasswordReset from './PasswordReset';

async function fire(event, finding, ...details) {
  const element = await finding;
  await act(async () => fireEvent(element, event, ...details));
}
const press = name => fire('press', screen.findByRole('button', { name }));
const type = (label, text) => fire('changeText', screen.findByLabelText(label), text);
const visitor = { user: null, params: { email: 'pat@example.org' } };

test('a first code leads to a welcome, which saves with the new token', async () => {
  const user = personWithRole('guardian');
  const { requests } = await renderScreen(CodeSignIn, {
    ...visitor,
    replies: {
      'POST /auth/otp/request': '',
      'POST /auth/otp/verify': { token: 'fresh', user, arrival: 'new' },
      'PATCH /account': user,
    },
  });
  await press('Send code');
  await type('Code', 'Your code: 123 456');
  await press('Sign in');
  await type('Your name', 'Wulan');
  await press('Continue');

  const [, verify, save] = requests.filter(({ route }) => !route.startsWith('GET'));
  expect(verify.body.code).toBe('123456');
  expect([save.body.fullName, save.headers.Authorization]).toEqual(['Wulan', 'Bearer fresh']);
  expect(currentToken()).toBe('fresh');
});

test('a birth date is asked for only when the server needs one', async () => {
  const question = refusal(401, { code: 'needs_birth_date', message: 'Enter a date of birth.' });
  const replies = { 'POST /auth/password-reset': question };
  await renderScreen(PasswordReset, { ...visitor, replies });
  await press('I already have a code');
  await type('Code', '123456');
  await type('New password', 'a fresh start');
  expect(screen.queryByText("Child's date of birth")).toBeNull();
  await press('Save and sign in');
  expect(await screen.findByText("Child's date of birth")).toBeOnTheScreen();
});
