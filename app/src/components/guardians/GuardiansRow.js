import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useAccess } from '../../hooks/guardians/useAccess';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

// Names a child's guardians, and leads to "Who has access".
export function GuardiansRow({ childId }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const guardians = useAccess(childId).data?.items ?? [];
  const isAlone = guardians.length === 1 && guardians[0].id === user.id;
  const names = guardians.map(({ id, fullName }) => (id === user.id ? t('You') : fullName));
  return (
    <ListRow
      icon="people"
      title={t('Who has access')}
      subtitle={
        isAlone ? t('Only you. You can invite another parent or guardian.') : names.join(', ')
      }
      onPress={() => navigation.navigate('WhoHasAccess', { childId })}
      className="rounded-2xl bg-card"
    />
  );
}
