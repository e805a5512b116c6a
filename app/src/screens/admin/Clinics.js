import { useState } from 'react';
import { ApprovalsPrompt } from '../../components/admin/ApprovalsPrompt';
import { ClinicSheet } from '../../components/admin/ClinicSheet';
import { Button, EmptyState, ListRow, QueryState, RowGroup, Screen } from '../../components/common';
import { useClinics } from '../../hooks/clinics/useClinics';

export default function Clinics() {
  const clinics = useClinics();
  const [edited, setEdited] = useState(null);
  return (
    <Screen
      title="Clinics"
      subtitle="Where the practice sees its patients"
      footer={<Button label="Add a clinic" icon="add" onPress={() => setEdited({})} />}>
      <ApprovalsPrompt />
      <QueryState
        query={clinics}
        empty={<EmptyState icon="local-hospital" message="Start by adding your first clinic." />}>
        {items => (
          <RowGroup footnote="Add each clinic's doctors and front desk under Staff.">
            {items.map(clinic => (
              <ListRow
                key={clinic.id}
                icon="local-hospital"
                title={clinic.name}
                subtitle={[clinic.address, clinic.timezone].filter(Boolean).join(' · ')}
                onPress={() => setEdited(clinic)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {edited ? <ClinicSheet clinic={edited} onClose={() => setEdited(null)} /> : null}
    </Screen>
  );
}
