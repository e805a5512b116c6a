import { useState } from 'react';
import { ApprovalsPrompt } from '../../components/admin/ApprovalsPrompt';
import { RequireAuthenticatorRow } from '../../components/admin/AuthenticatorControls';
import { ROLE_LABELS, StaffSheet } from '../../components/admin/StaffSheet';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  StatusPill,
} from '../../components/common';
import { SearchField } from '../../components/inputs';
import { useClinics } from '../../hooks/clinics/useClinics';
import { useAccountByEmail, useStaff } from '../../hooks/admin/useStaff';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../utils/i18n';

export default function Staff() {
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState(null);
  const clinics = useClinics().data ?? [];
  const everyone = useStaff();
  const found = useAccountByEmail(useDebounced(search));
  const clinicName = person => clinics.find(clinic => clinic.id === person.clinicId)?.name;

  return (
    <Screen
      title={t('Staff')}
      subtitle={t('Doctors, front desk and admins')}
      footer={<Button label={t('Add a person')} icon="add" onPress={() => setEdited({})} />}>
      <ApprovalsPrompt />
      <SearchField
        label={t('Find any account by its full email')}
        value={search}
        onChange={setSearch}
      />
      <QueryState
        query={found.isEnabled ? found : everyone}
        empty={<EmptyState icon="search" message={t('No account has this email.')} />}>
        {people => (
          <RowGroup
            footnote={t(
              'Families can book a doctor once the doctor has hours. Set them under Hours.',
            )}>
            {people.map(person => (
              <ListRow
                key={person.id}
                left={<Avatar name={person.fullName} size={40} />}
                title={person.fullName}
                subtitle={[t(ROLE_LABELS[person.role]), clinicName(person)]
                  .filter(Boolean)
                  .join(' · ')}
                right={
                  person.active ? undefined : <StatusPill label={t('Turned off')} tone="quiet" />
                }
                onPress={() => setEdited(person)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <RequireAuthenticatorRow />
      {edited ? (
        <StaffSheet person={edited} clinics={clinics} onClose={() => setEdited(null)} />
      ) : null}
    </Screen>
  );
}
