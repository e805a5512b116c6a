import { formatPhone } from '../../../../rules/phone.js';
import * as schemas from '../../../../rules/schemas/accounts.js';
import { useSession } from '../../context/SessionContext';
import * as account from '../../services/account';
import { queryKeys } from '../../services/queryKeys';
import { changedFields } from '../../utils/changedFields';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

// Options for a mutation that returns the updated account.
function useNewAccount(onDone) {
  const { updateUser } = useSession();
  return {
    invalidates: [queryKeys.account.all],
    async onSuccess(user) {
      await updateUser(user);
      onDone?.();
    },
  };
}

export const contactValuesOf = ({ fullName, phone, secondPhone }) => ({
  fullName,
  phone: formatPhone(phone),
  secondPhone: formatPhone(secondPhone),
});

export function useContactForm(onDone) {
  const form = useSchemaForm({
    schema: schemas.profile,
    defaultValues: contactValuesOf(useSession().user),
    send: fields => account.changeAccount(changedFields(form.formState.defaultValues, fields)),
    ...useNewAccount(onDone),
  });
  return form;
}

export const usePasswordForm = onDone =>
  useSchemaForm({
    schema: schemas.passwordChange,
    defaultValues: { currentPassword: '', newPassword: '' },
    send: account.changePassword,
    ...useNewAccount(onDone),
  });

export const useNewAddressForm = onSent =>
  useSchemaForm({
    schema: schemas.addressRequest,
    defaultValues: { email: '', currentPassword: '' },
    send: account.requestAddressCode,
    onSuccess: (_reply, request) => onSent(request),
  });

export const useAddressCodeRequest = onSent =>
  useAction(account.requestAddressCode, { onSuccess: (_reply, request) => onSent(request) });

export const useAddressProofForm = (email, onDone) =>
  useSchemaForm({
    schema: schemas.addressProof,
    defaultValues: { email, code: '' },
    send: account.confirmAddress,
    fieldOfCode: { email_taken: 'code' },
    ...useNewAccount(onDone),
  });

export const useDismissCorrection = () =>
  useAction(account.dismissCorrection, { invalidates: [queryKeys.account.all] });

// The switch moves at once, and moves back if the change is not saved.
export function useNotification(kind) {
  const { user } = useSession();
  const save = on => account.changeAccount({ notifications: { [kind]: on } });
  const { run, busy, input } = useAction(save, useNewAccount());
  return { value: busy ? input : (user.notifications?.[kind] ?? true), onChange: run };
}

export const useDeleteAccount = () =>
  useAction(account.deleteAccount, {
    onSuccess: () => toast('Your account is deleted.'),
    onError: null,
  });
