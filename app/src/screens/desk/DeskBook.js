import { useState } from 'react';
import { Screen, Segments } from '../../components/common';
import { DaysOff } from '../../components/desk/DaysOff';
import { DayVisits } from '../../components/desk/DayVisits';
import { Families } from '../../components/desk/Families';
import { StrandedNotice } from '../../components/desk/StrandedNotice';
import { useKeptChoice } from '../../hooks/useKeptChoice';

const VIEWS = [
  { value: 'families', label: 'Families' },
  { value: 'visits', label: 'Visits' },
  { value: 'daysOff', label: 'Days off' },
];

// The view and the open family are in the address, so a reload keeps them.
export default function DeskBook({ route, navigation }) {
  const [view, setView] = useKeptChoice(
    'viewId',
    VIEWS.map(({ value }) => value),
  );
  const [search, setSearch] = useState('');
  return (
    <Screen title="Book" subtitle="Families, visits and days off" wide>
      <Segments label="Desk task" options={VIEWS} value={view} onChange={setView} />
      {view === 'daysOff' ? <DaysOff /> : <StrandedNotice />}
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
