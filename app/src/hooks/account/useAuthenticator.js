import { useQueryClient } from '@tanstack/react-query';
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
  const queryClient = useQueryClient();
  return useSchemaForm({
    schema: authenticatorProof,
    defaultValues: { authenticatorCode: '' },
    send,
    onSuccess(user) {
      // Or the cached account, which may say that one must be added, would replace this one.
      queryClient.setQueryData(queryKeys.account.all, user);
      onDone();
      return updateUser(user);
    },
  });
}

export const useAuthenticatorConfirmation = onDone => useProofForm(confirmAuthenticator, onDone);

export const useAuthenticatorRemoval = onDone => useProofForm(removeAuthenticator, onDone);
