import { useQuery } from '@tanstack/react-query';
import { newInvitation } from '../../../../rules/schemas/invitations.js';
import { endInvitation, fetchAccess, invite, removeGuardian } from '../../services/invitations';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.children.all, queryKeys.guardians.all];

// { items, invitations }: the child's guardians, the main one first, and the open invitations.
export const useAccess = (childId, options) =>
  useQuery({
    queryKey: queryKeys.children.access(childId),
    queryFn: () => fetchAccess(childId),
    ...options,
  });

export const useRemoveGuardian = onSuccess => useAction(removeGuardian, { invalidates, onSuccess });

export const useEndInvitation = onSuccess =>
  useAction(endInvitation, { invalidates: [...invalidates, queryKeys.invitations], onSuccess });

// `offer` has `childIds`, or the `guardianId` whose place is offered, and perhaps an `email`.
export const useInviteForm = (offer, onSuccess) =>
  useSchemaForm({
    schema: newInvitation,
    defaultValues: { ...offer, email: offer.email ?? '' },
    send: invite,
    invalidates,
    onSuccess: (invitation, { email }) => onSuccess({ ...invitation, email }),
  });
