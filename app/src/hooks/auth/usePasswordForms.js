import { useState } from 'react';
import * as schemas from '../../../../rules/schemas/accounts.js';
import { useSession } from '../../context/SessionContext';
import { unreachable } from '../../services/ApiError';
import * as auth from '../../services/auth';
import { useSchemaForm } from '../useSchemaForm';

export function useSignInForm() {
  return useSchemaForm({
    schema: schemas.signIn,
    defaultValues: { email: '', password: '' },
    send: auth.signIn,
    onSuccess: useSession().signIn,
    whenOffline: unreachable,
  });
}

export function useSignUpForm() {
  const [addressIsTaken, setAddressIsTaken] = useState(false);
  const form = useSchemaForm({
    schema: schemas.signUp,
    defaultValues: { fullName: '', email: '', phone: '', password: '' },
    send: auth.signUp,
    recover: ({ email, password }) => auth.signIn({ email, password }),
    onSuccess: useSession().signIn,
    onError: error => setAddressIsTaken(error.code === 'email_taken'),
    whenOffline: unreachable,
  });
  return { ...form, addressIsTaken };
}
