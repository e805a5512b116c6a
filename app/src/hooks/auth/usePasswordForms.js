import { useState } from 'react';
import * as schemas from '../../../../rules/schemas/accounts.js';
import { useSession } from '../../context/SessionContext';
import { changeAccount } from '../../services/account';
import { authHeaders } from '../../services/api';
import { ApiError, unreachable } from '../../services/ApiError';
import * as auth from '../../services/auth';
import { signInAsTried } from '../../services/signInAsTried';
import { changedFields } from '../../utils/changedFields';
import { useSchemaForm } from '../useSchemaForm';

export function useSignInForm() {
  return useSchemaForm({
    schema: schemas.signIn,
    defaultValues: { email: '', password: '', authenticatorCode: '' },
    send: auth.signIn,
    onSuccess: useSession().signIn,
    whenOffline: unreachable,
  });
}

// Only an account with the address as last typed is taken up, and it gets the later corrections.
async function recoverSignUp(values, unanswered) {
  const tries = unanswered.filter(({ email }) => email === values.email);
  if (tries.length === 0) throw new ApiError({ code: 'not_found', status: 404 });
  const { token, user } = await signInAsTried(values, tries);
  const { password, ...corrections } = changedFields(tries[0], values, tries);
  if (Object.keys(corrections).length === 0) return { token, user };
  return { token, user: await changeAccount(corrections, { headers: authHeaders(token) }) };
}

export function useSignUpForm() {
  const [addressIsTaken, setAddressIsTaken] = useState(false);
  const form = useSchemaForm({
    schema: schemas.signUp,
    defaultValues: { fullName: '', email: '', phone: '', password: '' },
    send: auth.signUp,
    recover: recoverSignUp,
    onSuccess: useSession().signIn,
    onError: error => setAddressIsTaken(error.code === 'email_taken'),
    whenOffline: unreachable,
  });
  return { ...form, addressIsTaken };
}
