import { ListRow, RowGroup, Screen } from '../../components/common';
import { useSession } from '../../context/SessionContext';

export default function Settings() {
  const { user, signOut } = useSession();
  return (
    <Screen title="Settings" subtitle={user.fullName}>
      <RowGroup>
        <ListRow icon="logout" tone="bad" title="Sign out" onPress={signOut} />
      </RowGroup>
    </Screen>
  );
}
