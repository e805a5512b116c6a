import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { usePatients } from '../../hooks/records/useRecords';
import { ChildIdentity } from '../children/ChildIdentity';
import { Card, EmptyState, PagedList, SearchField, Text } from '../common';

// A doctor writes to the families of their own patients.
export function PatientChoice({ onPick }) {
  const { user } = useSession();
  const [typed, setTyped] = useState('');
  const none = typed.trim()
    ? 'None of your patients has this name. Check the spelling.'
    : 'You can write to a family once their child has a visit with you.';

  return (
    <PagedList
      query={usePatients(typed)}
      header={<SearchField label="Search by child's name" value={typed} onChange={setTyped} />}
      empty={<EmptyState icon="person-search" message={none} />}
      renderItem={child => (
        <Card onPress={() => onPick({ childId: child.id, doctorId: user.id })}>
          <ChildIdentity child={child}>
            <Text variant="quiet">Guardian: {child.guardianName}</Text>
          </ChildIdentity>
        </Card>
      )}
    />
  );
}
