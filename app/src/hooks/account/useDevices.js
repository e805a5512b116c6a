import { useQuery } from '@tanstack/react-query';
import { fetchDevices, signOutDevice, signOutOtherDevices } from '../../services/account';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

export const useDevices = () =>
  useQuery({ queryKey: queryKeys.account.devices, queryFn: fetchDevices });

export const useSignOutDevice = () =>
  useAction(signOutDevice, {
    invalidates: [queryKeys.account.devices],
    onSuccess: (_reply, { name }) => toast(t('{{name}} is signed out.', { name })),
  });

export const useSignOutOtherDevices = () =>
  useAction(signOutOtherDevices, {
    invalidates: [queryKeys.account.devices],
    onSuccess: () => toast(t('Your other devices are signed out.')),
  });
