import { authenticatorProof, authenticatorRequest } from '../../../../rules/schemas/accounts.js';
import { useSession } from '../../context/SessionContext';
import {
  beginAuthenticator,
  confirmAuthenticator,
  removeAuthenticator,
} from '../../services/authenticator';
import { queryKeys } from '../../services/queryKeys';
import { useSchemaForm } from '../useSchemaForm';

// `onSuccess` gets the new { secret, uri }.
export const useAuthenticatorRequest = onSuccess =>
  useSchemaForm({
    schema: authenticatorRequest,
    defaultValues: { currentPassword: '' },
    send: beginAuthenticator,
    onSuccess,
  });

function useProofForm(send, onDone) {
  const { updateUser } = useSession();
  return useSchemaForm({
    schema: authenticatorProof,
    defaultValues: { authenticatorCode: '' },
    send,
    invalidates: [queryKeys.account.all],
    onSuccess(user) {
      onDone();
      return updateUser(user);
    },
  });
}

export const useAuthenticatorConfirmation = onDone => useProofForm(confirmAuthenticator, onDone);

export const useAuthenticatorRemoval = onDone => useProofForm(removeAuthenticator, onDone);
