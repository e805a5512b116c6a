import { useState } from 'react';
import { AuthenticatorOffer } from '../../components/account/AuthenticatorOffer';
import { ApprovalsPrompt } from '../../components/admin/ApprovalsPrompt';
import { ClinicSheet } from '../../components/admin/ClinicSheet';
import { PracticeRows } from '../../components/admin/PracticeRows';
import { Problems } from '../../components/admin/Problems';
import { Button, EmptyState, ListRow, QueryState, RowGroup, Screen } from '../../components/common';
import { NumbersButton } from '../../components/numbers/NumbersButton';
import { useClinics } from '../../hooks/clinics/useClinics';
import { t } from '../../utils/i18n';

export default function Clinics() {
  const clinics = useClinics();
  const [edited, setEdited] = useState(null);
  return (
    <Screen
      title={t('Clinics')}
      subtitle={t('Where the practice sees its patients')}
      right={<NumbersButton />}
      footer={<Button label={t('Add a clinic')} icon="add" onPress={() => setEdited({})} />}>
      <Problems />
      <ApprovalsPrompt />
      <AuthenticatorOffer />
      <QueryState
        query={clinics}
        empty={
          <EmptyState icon="local-hospital" message={t('Start by adding your first clinic.')} />
        }>
        {items => (
          <RowGroup footnote={t("Add each clinic's doctors and front desk under Staff.")}>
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
      <PracticeRows />
      {edited ? <ClinicSheet clinic={edited} onClose={() => setEdited(null)} /> : null}
    </Screen>
  );
}
