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
  return useSchemaForm({
    schema: schemas.signUp,
    defaultValues: { fullName: '', email: '', phone: '', password: '' },
    send: auth.signUp,
    fieldOfCode: { email_taken: 'email' },
    onSuccess: useSession().signIn,
    whenOffline: unreachable,
  });
}
