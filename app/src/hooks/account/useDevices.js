import { useQuery } from '@tanstack/react-query';
import { fetchDevices, signOutDevice, signOutOtherDevices } from '../../services/account';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

const queryKey = ['account', 'devices'];

export const useDevices = () => useQuery({ queryKey, queryFn: fetchDevices });

export const useSignOutDevice = () =>
  useAction(signOutDevice, {
    invalidates: [queryKey],
    onSuccess: (_reply, { name }) => toast(`${name} is signed out.`),
  });

export const useSignOutOtherDevices = () =>
  useAction(signOutOtherDevices, {
    invalidates: [queryKey],
    onSuccess: () => toast('Your other devices are signed out.'),
  });
