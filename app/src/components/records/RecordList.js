import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RECORD_KINDS } from '../../../../rules/schemas/records.js';
import { useRecords } from '../../hooks/records/useRecords';
import { KIND_LOOKS } from '../../utils/recordLooks';
import { EmptyState, PagedList } from '../common';
import { ChipRow } from './ChipRow';
import { RecordCard } from './RecordCard';

const FILTERS = [
  { label: 'All' },
  ...RECORD_KINDS.map(value => ({ value, label: KIND_LOOKS[value].plural })),
];

// A child's records under a filter by kind. `empty` shows when there are none of any kind.
export function RecordList({ childId, header, empty }) {
  const navigation = useNavigation();
  const [kind, setKind] = useState();
  const query = useRecords(childId, kind);
  const hasNone = !kind && query.data?.length === 0;

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {hasNone ? null : (
            <ChipRow label="Kind of record" options={FILTERS} value={kind} onChange={setKind} />
          )}
        </>
      }
      empty={
        kind ? (
          <EmptyState
            icon={KIND_LOOKS[kind].icon}
            message={`No ${KIND_LOOKS[kind].plural.toLowerCase()} yet.`}
            action={{ label: 'Show all records', onPress: () => setKind() }}
          />
        ) : (
          empty
        )
      }
      renderItem={record => (
        <RecordCard
          record={record}
          onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        />
      )}
    />
  );
}
