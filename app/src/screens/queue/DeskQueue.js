import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, QueryState, Screen, SearchField } from '../../components/common';
import { StrandedNotice } from '../../components/desk/StrandedNotice';
import { StaffNotices } from '../../components/notices/StaffNotices';
import { DoctorColumn } from '../../components/queue/DoctorColumn';
import { formatQueueDay } from '../../components/queue/formatQueueDay';
import { QueueSearchResults } from '../../components/queue/QueueSearchResults';
import { UnfinishedAppointments } from '../../components/queue/UnfinishedAppointments';
import { useDesk } from '../../hooks/queue/useQueues';
import { useSearchKey } from '../../hooks/useSearchKey';

const COLUMN_WIDTH = 340;

const isIdle = ({ entries, expected }) => entries.length + expected.length === 0;

function Columns({ queues }) {
  const [width, setWidth] = useState(0);
  const count = Math.max(1, Math.min(Math.floor(width / COLUMN_WIDTH), Math.max(2, queues.length)));
  return (
    <View
      className="-m-2 flex-row flex-wrap"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {[...queues]
        .sort((one, other) => isIdle(one) - isIdle(other))
        .map(queue => (
          <View key={queue.doctorId} className="p-2" style={{ width: `${100 / count}%` }}>
            <DoctorColumn queue={queue} />
          </View>
        ))}
    </View>
  );
}

export default function DeskQueue({ navigation }) {
  const query = useDesk();
  const [search, setSearch] = useState('');
  const fold = useSearchKey();
  const desk = query.data;
  const openBook = () => navigation.navigate('Book', { viewId: 'families' });

  return (
    <Screen wide title="Queue" subtitle={desk && `${desk.clinicName} · ${formatQueueDay(desk)}`}>
      <StaffNotices />
      <QueryState
        query={query}
        empty={
          <EmptyState icon="badge" message="This clinic has no doctors yet. An admin adds them." />
        }>
        {({ items, unfinished }) => (
          <>
            <View className="flex-row flex-wrap items-center gap-2">
              <View className="max-w-md shrink grow basis-48">
                <SearchField label="Find a name" value={search} onChange={setSearch} />
              </View>
              <Button label="Walk-in" icon="add" variant="secondary" onPress={openBook} />
            </View>
            {search.trim() ? (
              <QueueSearchResults queues={items} search={search} fold={fold} onBook={openBook} />
            ) : (
              <>
                <StrandedNotice />
                <UnfinishedAppointments appointments={unfinished} />
                <Columns queues={items} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
