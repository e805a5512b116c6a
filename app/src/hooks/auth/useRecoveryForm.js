import { accountRecovery } from '../../../../rules/schemas/invitations.js';
import { useSession } from '../../context/SessionContext';
import { unreachable } from '../../services/ApiError';
import * as auth from '../../services/auth';
import { forgetLinkedCode, useLinkedCode } from '../guardians/useInvitations';
import { useSchemaForm } from '../useSchemaForm';

export function useRecoveryForm(email) {
  const { signIn } = useSession();
  const code = useLinkedCode() ?? '';
  return useSchemaForm({
    schema: accountRecovery,
    defaultValues: { code, childName: '', childDateOfBirth: '', email, newPassword: '' },
    send: auth.recoverAccount,
    // The code is spent if a try that got no reply worked, and then its password signs in.
    recover: (_values, [first]) => auth.signIn({ email: first.email, password: first.newPassword }),
    onSuccess(session) {
      forgetLinkedCode();
      return signIn(session);
    },
    whenOffline: unreachable,
  });
}
