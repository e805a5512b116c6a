import { useQuery } from '@tanstack/react-query';
import { formatPhone } from '../../../../rules/phone.js';
import { practiceChanges } from '../../../../rules/schemas/admin.js';
import { changePractice, fetchPracticeSettings } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.practice];

export const usePracticeForm = (practice, onSuccess) =>
  useSchemaForm({
    schema: practiceChanges,
    defaultValues: {
      name: practice.name ?? '',
      phone: formatPhone(practice.phone),
      privacyUrl: practice.privacyUrl ?? '',
    },
    saves: 'changes',
    send: changePractice,
    invalidates,
    onSuccess,
  });

export function useAuthenticatorRule() {
  const { data } = useQuery({
    queryKey: queryKeys.practiceSettings,
    queryFn: fetchPracticeSettings,
  });
  const { run } = useAction(changePractice, { invalidates });
  return {
    isRequired: data?.requiresAuthenticator,
    setRequired: requiresAuthenticator => run({ requiresAuthenticator }),
  };
}
