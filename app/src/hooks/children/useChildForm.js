import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listEdits } from '../../../../rules/list-edits.js';
import { childForm, TYPED_LISTS } from '../../../../rules/schemas/children.js';
import { addChild, changeChild, deleteChild, fetchChild } from '../../services/children';
import { isGone } from '../../services/lostReply';
import { queryKeys } from '../../services/queryKeys';
import { useUploads } from '../files/useUploads';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';
import { useDoubleCheck } from './useDoubleCheck';
import { paperworkValues } from './usePaperworkForm';

const valuesOf = child => ({
  fullName: child?.fullName ?? '',
  dateOfBirth: child?.dateOfBirth ?? '',
  sex: child?.sex ?? '',
  bloodGroup: child?.bloodGroup ?? null,
  allergies: child?.allergies ?? [],
  typedAllergy: '',
  noKnownAllergies: child?.noKnownAllergies ?? false,
  medicines: child?.medicines ?? [],
  typedMedicine: '',
  interpreterLanguage: child?.interpreterLanguage ?? '',
  primaryDoctorId: child?.primaryDoctorId ?? null,
  photoKey: child?.photoKey ?? null,
  newPhoto: null,
  ...paperworkValues(child?.paperwork),
});

// Edits `child`, or adds one: to the family `guardianId` when the desk does.
export function useChildForm({ child, guardianId, onSuccess }) {
  const queryClient = useQueryClient();
  const keysOf = useUploads();
  const { matches, checkDouble } = useDoubleCheck(guardianId);

  // A list goes as what was added and removed, so an allergy that another device added stays.
  function withListEdits(changes) {
    const [fields, edits] = [{ ...changes }, {}];
    for (const name of Object.keys(TYPED_LISTS).filter(list => list in changes)) {
      const tried = form.unanswered().map(values => values[name]);
      edits[name] = listEdits(form.formState.defaultValues[name], changes[name], tried);
      delete fields[name];
    }
    return { ...fields, edits };
  }

  async function send({ newPhoto, insuranceCard, ...fields }) {
    // After a lost reply the match would be this very child.
    if (!child && form.unanswered().length === 0) await checkDouble(fields);
    if (newPhoto) [fields.photoKey] = await keysOf([newPhoto]);
    if (insuranceCard) fields.insuranceCardKeys = await keysOf(insuranceCard);
    if (!child) return addChild({ ...fields, guardianId });
    return changeChild(child.id, withListEdits(fields));
  }

  const form = useSchemaForm({
    schema: childForm,
    defaultValues: valuesOf(child),
    saves: child ? 'changes' : 'new',
    send,
    invalidates: [queryKeys.children.all, queryKeys.guardians.all],
    onSuccess(saved) {
      const withSaved = list =>
        child
          ? list.map(one => (one.id === saved.id ? saved : one))
          : [...list.filter(one => one.id !== saved.id), saved];
      queryClient.setQueryData(
        queryKeys.children.ofGuardian(guardianId),
        list => list && withSaved(list),
      );
      queryClient.setQueryData(queryKeys.children.detail(saved.id), saved);
      onSuccess?.(saved);
    },
  });

  const { reset, watch, clearError } = form;
  const { isDirty } = form.formState;
  useEffect(() => {
    if (child && !isDirty) reset(valuesOf(child));
  }, [child, isDirty, reset]);

  // An error may have been about the photo before.
  useEffect(
    () => watch((_values, { name }) => name === 'newPhoto' && clearError()).unsubscribe,
    [watch, clearError],
  );

  return { ...form, matches };
}

export function useDeleteChild(childId, options) {
  const queryClient = useQueryClient();
  return useAction(() => deleteChild(childId), {
    ...options,
    findResult: () => isGone(() => fetchChild(childId)),
    invalidates: [
      queryKeys.children.ofGuardian(),
      queryKeys.appointments.all,
      queryKeys.conversations.all,
    ],
    onSuccess() {
      queryClient.setQueryData(queryKeys.children.ofGuardian(), list =>
        list?.filter(({ id }) => id !== childId),
      );
      options.onSuccess();
    },
  });
}
