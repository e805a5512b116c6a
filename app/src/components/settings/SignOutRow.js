import { useSignOut } from '../../hooks/account/useSignOut';
import { ListRow } from '../common';

export function SignOutRow() {
  return <ListRow icon="logout" title="Sign out" right={null} onPress={useSignOut()} />;
}
