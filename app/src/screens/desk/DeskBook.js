import { useState } from 'react';
import { Button, Notice, Screen, Segments } from '../../components/common';
import { DaysOff } from '../../components/desk/DaysOff';
import { DayVisits } from '../../components/desk/DayVisits';
import { Families } from '../../components/desk/Families';
import { useAppointments } from '../../hooks/booking/useAppointments';

const VIEWS = [
  { value: 'families', label: 'Families' },
  { value: 'visits', label: 'Visits' },
  { value: 'daysOff', label: 'Days off' },
];

function StrandedNotice({ stranded, onShow }) {
  const count = stranded.data?.length;
  if (!count) return null;
  const visits =
    count === 1 ? '1 visit needs' : `${count}${stranded.hasNextPage ? '+' : ''} visits need`;
  return (
    <Notice tone="caution" title={`${visits} a new time, because the doctor is not there.`}>
      <Button
        variant="link"
        label="Work through them"
        className="self-start px-0"
        onPress={onShow}
      />
    </Notice>
  );
}

// The open family is in the address, so a reload keeps it.
export default function DeskBook({ route, navigation }) {
  const [view, setView] = useState('families');
  const [search, setSearch] = useState('');
  const stranded = useAppointments({ view: 'stranded' });
  return (
    <Screen title="Book" subtitle="Families, visits and days off" wide>
      <Segments label="Desk task" options={VIEWS} value={view} onChange={setView} />
      {view === 'daysOff' ? (
        <DaysOff stranded={stranded} />
      ) : (
        <StrandedNotice stranded={stranded} onShow={() => setView('daysOff')} />
      )}
      {view === 'families' ? (
        <Families
          search={search}
          onSearch={setSearch}
          guardianId={route.params?.guardianId}
          onOpen={guardianId => navigation.setParams({ guardianId })}
        />
      ) : null}
      {view === 'visits' ? <DayVisits /> : null}
    </Screen>
  );
}
