import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { childForm } from '../../../../rules/schemas/children.js';
import { addChild, changeChild, deleteChild } from '../../services/children';
import { newId } from '../../utils/newId';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';
import { childrenKey } from './useChildren';

const valuesOf = child => ({
  fullName: child?.fullName ?? '',
  dateOfBirth: child?.dateOfBirth ?? '',
  sex: child?.sex ?? '',
  bloodGroup: child?.bloodGroup ?? null,
  allergies: child?.allergies ?? [],
  typedAllergy: '',
  noKnownAllergies: child?.noKnownAllergies ?? false,
  primaryDoctorId: child?.primaryDoctorId ?? null,
  photoKey: child?.photoKey ?? null,
  newPhoto: null,
});

// Only these are sent, so a form that was opened earlier cannot undo another device's change.
const changedFrom = (before, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

// Edits `child`, or adds one: to the family `guardianId` when the desk does.
export function useChildForm({ child, guardianId, onSuccess }) {
  const queryClient = useQueryClient();
  const [clientId, setClientId] = useState(newId);

  async function send({ newPhoto, ...fields }) {
    if (!child) return addChild({ ...fields, guardianId, clientId });
    return changeChild(child.id, changedFrom(form.formState.defaultValues, fields));
  }

  const form = useSchemaForm({
    schema: childForm,
    defaultValues: valuesOf(child),
    send,
    invalidates: [['children'], ['guardians']],
    onSuccess(saved) {
      const withSaved = list =>
        child
          ? list.map(one => (one.id === saved.id ? saved : one))
          : [...list.filter(one => one.id !== saved.id), saved];
      queryClient.setQueryData(childrenKey(guardianId), list => list && withSaved(list));
      queryClient.setQueryData(['children', saved.id], saved);
      setClientId(newId());
      onSuccess?.(saved);
    },
  });

  const { reset } = form;
  const { isDirty } = form.formState;
  useEffect(() => {
    if (child && !isDirty) reset(valuesOf(child));
  }, [child, isDirty, reset]);

  return form;
}

export function useDeleteChild(childId, options) {
  const queryClient = useQueryClient();
  return useAction(() => deleteChild(childId), {
    ...options,
    invalidates: [childrenKey(), ['appointments'], ['conversations']],
    onSuccess() {
      queryClient.setQueryData(childrenKey(), list => list?.filter(({ id }) => id !== childId));
      options.onSuccess();
    },
  });
}
