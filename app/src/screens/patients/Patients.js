import { useState } from 'react';
import { ChildIdentity } from '../../components/children/ChildIdentity';
import {
  Card,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  SearchField,
  Text,
} from '../../components/common';
import { usePatients } from '../../hooks/records/useRecords';
import { useDeskWidth } from '../../hooks/useDeskWidth';

export default function Patients({ navigation }) {
  const [typed, setTyped] = useState('');
  const query = usePatients(typed);
  const isWide = useDeskWidth();
  const none = typed.trim()
    ? 'None of your patients has this name. Check the spelling.'
    : 'No patients yet. A child shows here once a visit with you is booked.';

  return (
    <Screen title="Patients" subtitle="Children with a visit to you" wide scroll={false}>
      <PagedList
        query={query}
        columns={isWide ? 2 : 1}
        header={<SearchField label="Search by child's name" value={typed} onChange={setTyped} />}
        empty={<EmptyState icon="person-search" message={none} />}
        renderItem={child => (
          <Card
            className="grow flex-row items-center"
            onPress={() => navigation.navigate('PatientChart', { childId: child.id })}>
            <ChildIdentity child={child} className="flex-1">
              <Text variant="quiet">Guardian: {child.guardianName}</Text>
            </ChildIdentity>
            <Icon name="chevron-right" size={24} />
          </Card>
        )}
      />
    </Screen>
  );
}
