import { formatPhone } from '../../../../rules/phone.js';
import * as schemas from '../../../../rules/schemas/accounts.js';
import { useSession } from '../../context/SessionContext';
import * as account from '../../services/account';
import { ApiError } from '../../services/ApiError';
import { fetchAccount } from '../../services/auth';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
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

export const contactValuesOf = ({ fullName, phone, secondPhone, homeAddress }) => ({
  fullName,
  phone: formatPhone(phone),
  secondPhone: formatPhone(secondPhone),
  homeAddress: homeAddress ?? '',
});

export const useContactForm = onDone =>
  useSchemaForm({
    schema: schemas.profile,
    defaultValues: contactValuesOf(useSession().user),
    saves: 'changes',
    send: account.changeAccount,
    ...useNewAccount(onDone),
  });

// One of the tries that got no reply may have made its new password the current one.
async function changeFromTriedPassword({ newPassword }, unanswered) {
  const tried = [...new Set(unanswered.map(values => values.newPassword))];
  const from = ([currentPassword, ...others]) =>
    account.changePassword({ currentPassword, newPassword }).catch(error => {
      if (others.length === 0 || !error.fields?.currentPassword) throw error;
      return from(others);
    });
  return from(tried);
}

// The code is spent if a try that got no reply worked.
async function accountIfConfirmed({ email }) {
  const user = await fetchAccount();
  if (user.email === email && user.emailProven) return user;
  throw new ApiError({ code: 'invalid', status: 400 });
}

export const usePasswordForm = onDone =>
  useSchemaForm({
    schema: schemas.passwordChange,
    defaultValues: { currentPassword: '', code: '', newPassword: '' },
    send: account.changePassword,
    recover: changeFromTriedPassword,
    ...useNewAccount(onDone),
  });

export const useNewAddressForm = onSent =>
  useSchemaForm({
    schema: schemas.addressRequest,
    defaultValues: { email: '', currentPassword: '', code: '' },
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
    recover: accountIfConfirmed,
    fieldOfCode: { email_taken: 'code' },
    ...useNewAccount(onDone),
  });

// The switch moves at once, and moves back if the change is not saved.
export function useNotification(kind) {
  const { user } = useSession();
  const save = on => account.changeAccount({ notifications: { [kind]: on } });
  const { run, busy, input } = useAction(save, useNewAccount());
  return { value: busy ? input : (user.notifications?.[kind] ?? true), onChange: run };
}

export const useDeletionForm = confirmFirst =>
  useSchemaForm({
    schema: schemas.accountDeletion,
    defaultValues: { currentPassword: '', code: '' },
    confirmFirst,
    send: account.deleteAccount,
    onSuccess: () => toast(t('Your account is deleted.')),
  });
