import { Button, EmptyState, QueryState, Screen } from '../../components/common';
import { ChoiceField } from '../../components/inputs';
import { RecordList } from '../../components/records/RecordList';
import { useAge } from '../../hooks/children/useAge';
import { useChildren } from '../../hooks/children/useChildren';
import { t } from '../../utils/i18n';

function ChildRecords({ child, siblings, navigation }) {
  const age = useAge(child.dateOfBirth);
  const upload = () => navigation.navigate('UploadRecord', { childId: child.id });
  const chooser = (
    <ChoiceField
      label={t('Child')}
      options={siblings.map(({ id, fullName }) => ({ value: id, label: fullName }))}
      value={child.id}
      onChange={childId => navigation.setParams({ childId })}
    />
  );

  return (
    <Screen
      title={t('Records')}
      subtitle={`${child.fullName} · ${age}`}
      scroll={false}
      footer={<Button icon="upload" label={t('Upload')} onPress={upload} />}>
      <RecordList
        childId={child.id}
        header={siblings.length > 1 ? chooser : null}
        empty={
          <EmptyState
            icon="folder-open"
            message={t('No records yet. Upload a lab sheet, a letter or a photo.')}
          />
        }
      />
    </Screen>
  );
}

export default function Records({ route, navigation }) {
  const query = useChildren();
  const children = query.data ?? [];
  const child = children.find(({ id }) => id === route.params?.childId) ?? children[0];
  if (child) return <ChildRecords child={child} siblings={children} navigation={navigation} />;

  const addChild = {
    label: t('Add a child'),
    icon: 'add',
    onPress: () => navigation.navigate('ChildProfile'),
  };
  return (
    <Screen title={t('Records')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="folder-open"
            message={t('Add a child to keep their records here.')}
            action={addChild}
          />
        )}
      </QueryState>
    </Screen>
  );
}
