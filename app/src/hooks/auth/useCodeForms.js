import { useState } from 'react';
import * as schemas from '../../../../rules/schemas/accounts.js';
import { isStandInName } from '../../../../rules/stand-in-name.js';
import { useSession } from '../../context/SessionContext';
import { changeAccount, changePassword } from '../../services/account';
import { authHeaders } from '../../services/api';
import { unreachable } from '../../services/ApiError';
import * as auth from '../../services/auth';
import { signInAsTried } from '../../services/signInAsTried';
import { contactValuesOf } from '../account/useAccountForms';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

export const useCodeRequestForm = (email, onSent) =>
  useSchemaForm({
    schema: schemas.codeRequest,
    defaultValues: { email },
    send: auth.requestCode,
    onSuccess: (_reply, request) => onSent(request.email),
    whenOffline: unreachable,
  });

export const useAnotherCode = onSuccess =>
  useAction(auth.requestCode, { onSuccess, whenOffline: unreachable });

const recoverReset = async (values, unanswered) => ({
  ...(await signInAsTried(values, unanswered)),
  arrival: unanswered.some(({ newAccount }) => newAccount) ? 'new' : 'known',
});

export function useCodeForm({ email, resetsPassword, onSuccess }) {
  const [needsAnswers, setNeedsAnswers] = useState(false);
  const form = useSchemaForm({
    schema: resetsPassword ? schemas.passwordReset : schemas.codeSignIn,
    defaultValues: {
      email,
      code: '',
      authenticatorCode: '',
      childName: '',
      childDateOfBirth: '',
      newPassword: '',
    },
    send: resetsPassword ? auth.resetPassword : auth.signInByCode,
    recover: resetsPassword && recoverReset,
    onSuccess,
    onError: error => error.code === 'needs_birth_date' && setNeedsAnswers(true),
    whenOffline: unreachable,
  });

  // Agreeing to an empty account holds for that one try, and answers nothing about a child.
  async function submitAsNew() {
    form.resetField('childName');
    form.resetField('childDateOfBirth');
    form.setValue('newAccount', true);
    await form.submit();
    form.setValue('newAccount', undefined);
  }

  return { ...form, needsAnswers, submitAsNew };
}

// The session has not started yet, so these requests pass the new token explicitly.
export function useWelcomeForm({ token, user, arrival }) {
  const options = { headers: authHeaders(token) };
  const contact = contactValuesOf(user);
  const needsName = arrival === 'new' || isStandInName(user.fullName);
  return useSchemaForm({
    schema: schemas.welcome,
    defaultValues: { ...contact, ...(needsName && { fullName: '' }), newPassword: '' },
    async send({ newPassword, ...details }) {
      const changed = await changeAccount(details, options);
      const setsPassword = newPassword && !changed.hasPassword;
      return {
        token,
        user: setsPassword ? await changePassword({ newPassword }, options) : changed,
      };
    },
    onSuccess: useSession().signIn,
    whenOffline: unreachable,
  });
}
