import { useSession } from '../../context/SessionContext';
import { useUnsentCount } from '../../hooks/messages/useUnsent';
import { confirm, ListRow } from '../common';

const warningFor = count => ({
  title: count === 1 ? '1 message is not sent yet' : `${count} messages are not sent yet`,
  message: 'Signing out erases what is unsent from this device, and it will never arrive.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  danger: true,
});

export function SignOutRow() {
  const { signOut } = useSession();
  const unsent = useUnsentCount();
  async function leave() {
    if (unsent === 0 || (await confirm(warningFor(unsent)))) signOut();
  }
  return <ListRow icon="logout" title="Sign out" right={null} onPress={leave} />;
}
