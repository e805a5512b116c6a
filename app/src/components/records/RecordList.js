import { useNavigation } from '@react-navigation/native';
import { RECORD_KINDS } from '../../../../rules/schemas/records.js';
import { useRecords } from '../../hooks/records/useRecords';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { EmptyState } from '../common';
import { PagedList } from '../common/PagedList';
import { KindFilter } from './KindFilter';
import { PrintVaccinations } from './PrintButtons';
import { RecordCard } from './RecordCard';

// A child's records under a filter by kind. `empty` shows when there are none of any kind.
export function RecordList({ childId, header, empty }) {
  const navigation = useNavigation();
  const [kind, setKind] = useParamState('kindId', [undefined, ...RECORD_KINDS]);
  const query = useRecords(childId, kind);
  const hasNone = !kind && query.data?.length === 0;

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {hasNone ? null : <KindFilter value={kind} onChange={setKind} />}
          {kind === 'vaccination' && query.data?.length > 0 ? (
            <PrintVaccinations childId={childId} />
          ) : null}
        </>
      }
      empty={
        kind ? (
          <EmptyState
            icon={KIND_DISPLAY[kind].icon}
            message={t(KIND_DISPLAY[kind].empty)}
            action={{ label: t('Show all records'), onPress: () => setKind() }}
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
