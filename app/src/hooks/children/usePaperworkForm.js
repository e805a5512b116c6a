import { paperworkForm } from '../../../../rules/schemas/children.js';
import { changeChild } from '../../services/children';
import { queryKeys } from '../../services/queryKeys';
import { useUploads } from '../files/useUploads';
import { useSchemaForm } from '../useSchemaForm';

// A form's values: the newest pharmacy and card among these entries of a child's `paperwork`.
export const paperworkValues = (entries = []) => ({
  pharmacy: entries.find(entry => entry.pharmacy)?.pharmacy ?? '',
  insuranceCard: entries.find(entry => entry.insuranceCard)?.insuranceCard ?? [],
});

// Edits the practice's own entries, for the desk.
export function usePaperworkForm(child, onSuccess) {
  const keysOf = useUploads();
  return useSchemaForm({
    schema: paperworkForm,
    defaultValues: paperworkValues(child.paperwork.filter(entry => !entry.guardianId)),
    saves: 'changes',
    send: async ({ pharmacy, insuranceCard }) =>
      changeChild(child.id, {
        pharmacy,
        insuranceCardKeys: insuranceCard && (await keysOf(insuranceCard)),
      }),
    invalidates: [queryKeys.children.all, queryKeys.guardians.all],
    onSuccess,
  });
}
