import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { invitationAcceptance } from '../../../../rules/schemas/invitations.js';
import { fetchChildren } from '../../services/children';
import { acceptInvitation } from '../../services/invitations';
import { queryKeys } from '../../services/queryKeys';
import { useSchemaForm } from '../useSchemaForm';
import { forgetLinkedCode } from './useInvitations';

// Without an `invitationId` it takes a code. `onAccepted` gets the children.
export function useAcceptForm({ code, invitationId }, onAccepted) {
  const queryClient = useQueryClient();
  const [before] = useState(() => queryClient.getQueryData(queryKeys.children.ofGuardian()) ?? []);

  // The invitation is spent if a try that got no reply worked.
  async function childrenGained() {
    const gained = (await fetchChildren()).filter(({ id }) => !before.some(one => one.id === id));
    if (gained.length === 0) throw Object.assign(new Error('Not accepted.'), { status: 404 });
    return gained;
  }

  return useSchemaForm({
    schema: invitationAcceptance,
    defaultValues: {
      ...(invitationId ? { invitationId } : { code: code ?? '' }),
      childName: '',
      childDateOfBirth: '',
    },
    send: acceptInvitation,
    recover: childrenGained,
    invalidates: [queryKeys.invitations],
    onSuccess(children) {
      if (!invitationId) forgetLinkedCode();
      // A child comes with visits, threads and notices.
      queryClient.invalidateQueries();
      onAccepted(children);
    },
  });
}
