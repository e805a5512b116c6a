import { isUnanswered } from '../utils/errors';
import { t } from '../utils/i18n';
import { toast } from '../utils/toast';
import { changePassword } from './account';
import { authHeaders } from './api';
import { signIn } from './auth';

const credentialsOf = ({ email, password, newPassword }) => ({
  email,
  password: newPassword ?? password,
});

async function signInWithAny([credentials, ...others]) {
  try {
    return { session: await signIn(credentials), saved: credentials };
  } catch (error) {
    if (others.length === 0 || isUnanswered(error)) throw error;
    return signInWithAny(others);
  }
}

// For a form that sets a password and signs in, whose retry was refused: one of the tries that got
// no reply may have worked. Gives that session, with the password as it was last typed.
export async function signInAsTried(values, unanswered) {
  const tried = new Map(unanswered.map(credentialsOf).map(one => [JSON.stringify(one), one]));
  const { session, saved } = await signInWithAny([...tried.values()]);
  const { email, password } = credentialsOf(values);
  if (saved.password !== password) {
    const passwords = { currentPassword: saved.password, newPassword: password };
    await changePassword(passwords, { headers: authHeaders(session.token) });
  }
  if (saved.email !== email) {
    toast(
      t('Your first try was saved, with {{email}}. You can change that in Settings.', {
        email: saved.email,
      }),
      {
        tone: 'caution',
      },
    );
  }
  return session;
}
