import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, QueryState, Screen } from '../../components/common';
import { SearchField } from '../../components/inputs';
import { StrandedNotice } from '../../components/desk/StrandedNotice';
import { HeldSpace } from '../../components/lists/HeldSpace';
import { StaffNotices } from '../../components/notices/StaffNotices';
import { DoctorColumns } from '../../components/queue/DoctorColumns';
import { formatQueueDay } from '../../components/queue/formatQueueDay';
import { QueueSearchResults } from '../../components/queue/QueueSearchResults';
import { UnfinishedAppointments } from '../../components/queue/UnfinishedAppointments';
import { DeskTrips } from '../../components/trips/DeskTrips';
import { useHold } from '../../hooks/lists/useHeldList';
import { useDesk } from '../../hooks/queue/useQueues';
import { useSearchKey } from '../../hooks/useSearchKey';
import { t } from '../../utils/i18n';

function Day({ desk: { items, unfinished, unfinishedCount }, hold, openBook }) {
  const [search, setSearch] = useState('');
  const fold = useSearchKey();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-md shrink grow basis-48">
          <SearchField label={t('Find a name')} value={search} onChange={setSearch} />
        </View>
        <Button label={t('Walk-in')} icon="add" variant="secondary" onPress={openBook} />
      </View>
      {search.trim() ? (
        <QueueSearchResults queues={items} {...{ search, fold, hold }} onBook={openBook} />
      ) : (
        <>
          <HeldSpace hold={hold} isDense>
            <StrandedNotice />
            <UnfinishedAppointments appointments={unfinished} count={unfinishedCount} />
          </HeldSpace>
          <DoctorColumns queues={items} hold={hold} />
        </>
      )}
    </>
  );
}

export default function DeskQueue({ navigation }) {
  const query = useDesk();
  const desk = query.data;
  const hold = useHold();
  const openBook = () => navigation.navigate('Book', { viewId: 'families' });

  return (
    <Screen
      wide
      className="gap-3 py-3"
      title={t('Queue')}
      subtitle={desk && `${desk.clinicName} · ${formatQueueDay(desk)}`}>
      <HeldSpace hold={hold} isDense>
        <StaffNotices />
      </HeldSpace>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="badge"
            message={t('This clinic has no doctors yet. An admin adds them.')}
          />
        }>
        {() => (
          <DeskTrips queues={desk.items}>
            <Day {...{ desk, hold, openBook }} />
          </DeskTrips>
        )}
      </QueryState>
    </Screen>
  );
}
