import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { childForm } from '../../../../rules/schemas/children.js';
import { addChild, changeChild, deleteChild } from '../../services/children';
import { uploadFile } from '../../services/files';
import { queryKeys } from '../../services/queryKeys';
import { changedFields } from '../../utils/changedFields';
import { newId } from '../../utils/newId';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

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

// Edits `child`, or adds one: to the family `guardianId` when the desk does.
export function useChildForm({ child, guardianId, onSuccess }) {
  const queryClient = useQueryClient();
  const [clientId, setClientId] = useState(newId);
  const uploaded = useRef(null);

  // Reuses the uploaded photo when the form is submitted again after an error.
  async function keyOf(photo) {
    if (uploaded.current?.uri !== photo.uri) {
      uploaded.current = { ...(await uploadFile(photo)), uri: photo.uri };
    }
    return uploaded.current.fileKey;
  }

  async function send({ newPhoto, ...fields }) {
    if (newPhoto) fields.photoKey = await keyOf(newPhoto);
    if (!child) return addChild({ ...fields, guardianId, clientId });
    return changeChild(child.id, changedFields(form.formState.defaultValues, fields));
  }

  const form = useSchemaForm({
    schema: childForm,
    defaultValues: valuesOf(child),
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
