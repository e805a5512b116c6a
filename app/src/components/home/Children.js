import { useNavigation } from '@react-navigation/native';
import { useAge } from '../../hooks/children/useAge';
import { t } from '../../utils/i18n';
import { ChildAvatar } from '../children/ChildAvatar';
import { IconCircle, ListRow, RowGroup } from '../common';

function ChildRow({ child, onPress }) {
  const age = useAge(child.dateOfBirth);
  return (
    <ListRow
      left={<ChildAvatar child={child} />}
      title={child.fullName}
      subtitle={age}
      onPress={onPress}
    />
  );
}

export function Children({ family }) {
  const navigation = useNavigation();
  const open = childId => navigation.navigate('ChildPage', { childId });
  return (
    <RowGroup title={t('Your children')}>
      {family.map(child => (
        <ChildRow key={child.id} child={child} onPress={() => open(child.id)} />
      ))}
      <ListRow
        left={<IconCircle name="add" tone="quiet" />}
        title={t('Add a child')}
        onPress={() => navigation.navigate('ChildProfile')}
      />
    </RowGroup>
  );
}
