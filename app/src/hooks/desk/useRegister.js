import { useQuery } from '@tanstack/react-query';
import { childToMatch } from '../../../../rules/schemas/guardians.js';
import { changeChild, deleteChild } from '../../services/children';
import { queryKeys } from '../../services/queryKeys';
import * as register from '../../services/register';
import { toastDoneOrAsked } from '../../utils/approvalWords';
import { t } from '../../utils/i18n';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [
  queryKeys.guardians.all,
  queryKeys.children.all,
  queryKeys.appointments.all,
  queryKeys.conversations.all,
];

// `onDone(input, isDone)` also runs when the change waits for an admin, or its reply was lost.
const useRegisterChange = (perform, doneMessage, onDone) =>
  useAction(perform, {
    invalidates,
    onUnknown: input => onDone?.(input, false),
    onSuccess(reply, input) {
      toastDoneOrAsked(reply, doneMessage);
      onDone?.(input, !reply?.approvalId);
    },
  });

export const useMoveChild = onDone =>
  useRegisterChange(register.moveChild, t('The child is moved.'), onDone);

export const useRemoveChild = onDone =>
  useRegisterChange(deleteChild, t('The child is removed from the patient list.'), onDone);

export const useMergeChild = onDone =>
  useRegisterChange(register.mergeChild, t('The two entries are now one child.'), onDone);

export const useMergeFamily = onDone =>
  useRegisterChange(register.mergeFamily, t('The two entries are now one family.'), onDone);

export const useDismissDuplicates = () =>
  useRegisterChange(register.dismissDuplicates, t('They stay two children.'));

export const useDismissFamilies = () =>
  useRegisterChange(register.dismissFamilies, t('They stay two families.'));

export const useUndoDismissal = () =>
  useAction(register.undoDismissal, {
    invalidates: [queryKeys.comparison([]), queryKeys.guardians.duplicates],
  });

export const useRestoreChild = onDone =>
  useRegisterChange(register.restoreChild, t('The child is restored.'), onDone);

export const useRestorableSearch = onSuccess =>
  useSchemaForm({
    schema: childToMatch,
    defaultValues: { fullName: '', dateOfBirth: '' },
    send: register.findRestorable,
    onSuccess,
  });

// It is read anew each time that it is shown, since a merge is decided on it.
export const useComparison = childIds =>
  useQuery({
    queryKey: queryKeys.comparison(childIds),
    queryFn: () => register.compareChildren(childIds),
    gcTime: 0,
    meta: { persist: false },
  });

export const useDuplicates = () =>
  useQuery({
    queryKey: queryKeys.guardians.duplicates,
    queryFn: register.fetchDuplicates,
    refetchInterval: query => query.state.data?.isComplete === false && 3000,
    meta: { persist: false },
  });

export const useChildCorrectionForm = ({ id, fullName, dateOfBirth }, onSuccess) =>
  useSchemaForm({
    schema: childToMatch,
    defaultValues: { fullName, dateOfBirth },
    saves: 'changes',
    send: changes => changeChild(id, changes),
    invalidates,
    onSuccess,
  });
