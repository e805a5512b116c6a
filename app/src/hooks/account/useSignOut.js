import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { useUnsentCount } from '../messages/useUnsent';

const warningFor = count => ({
  title: count === 1 ? '1 message is not sent yet' : `${count} messages are not sent yet`,
  message: 'Signing out erases what is unsent from this device, and it will never arrive.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  danger: true,
});

// Signs out, after a warning if messages are unsent.
export function useSignOut() {
  const { signOut } = useSession();
  const unsent = useUnsentCount();
  return async () => {
    if (unsent === 0 || (await confirm(warningFor(unsent)))) signOut();
  };
}
