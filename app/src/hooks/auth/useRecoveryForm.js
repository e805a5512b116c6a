import { accountRecovery } from '../../../../rules/schemas/invitations.js';
import { useSession } from '../../context/SessionContext';
import { unreachable } from '../../services/ApiError';
import * as auth from '../../services/auth';
import { signInAsTried } from '../../services/signInAsTried';
import { forgetLinkedCode, useLinkedCode } from '../guardians/useInvitations';
import { useSchemaForm } from '../useSchemaForm';

export function useRecoveryForm(email) {
  const { signIn } = useSession();
  const code = useLinkedCode() ?? '';
  return useSchemaForm({
    schema: accountRecovery,
    defaultValues: { code, childName: '', childDateOfBirth: '', email, newPassword: '' },
    send: auth.recoverAccount,
    recover: signInAsTried,
    onSuccess(session) {
      forgetLinkedCode();
      return signIn(session);
    },
    whenOffline: unreachable,
  });
}
