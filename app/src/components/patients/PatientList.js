import { useCallback, useState } from 'react';
import { usePatients } from '../../hooks/records/useRecords';
import { useStableCallback } from '../../hooks/useStableCallback';
import { t } from '../../utils/i18n';
import { ChildIdentity } from '../children/ChildIdentity';
import { Card, EmptyState, Icon, Text } from '../common';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../inputs';

function PatientCard({ child, onPick }) {
  return (
    <Card className="grow flex-row items-center" onPress={() => onPick(child)}>
      <ChildIdentity child={child} className="flex-1">
        <Text variant="quiet">{t('Guardian: {{name}}', { name: child.guardianName })}</Text>
      </ChildIdentity>
      <Icon name="chevron-right" size={24} />
    </Card>
  );
}

// A doctor's patients under a search by name. `empty` is what to say when they have none.
// `untilSearch` stands above the patients, and makes way for a search's results.
export function PatientList({ above, untilSearch, empty, columns, onPick }) {
  const [typed, setTyped] = useState('');
  const pick = useStableCallback(onPick);
  const renderCard = useCallback(child => <PatientCard child={child} onPick={pick} />, [pick]);
  return (
    <PagedList
      query={usePatients(typed)}
      columns={columns}
      header={
        <>
          {above}
          <SearchField label={t("Search by child's name")} value={typed} onChange={setTyped} />
          {typed.trim() ? null : untilSearch}
        </>
      }
      empty={
        <EmptyState
          icon="person-search"
          message={
            typed.trim() ? t('None of your patients has this name. Check the spelling.') : empty
          }
        />
      }
      renderItem={renderCard}
    />
  );
}
