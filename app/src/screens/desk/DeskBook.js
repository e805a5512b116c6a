import { useState } from 'react';
import { Screen, Segments } from '../../components/common';
import { DayBook } from '../../components/dayBook/DayBook';
import { DaysOff } from '../../components/desk/DaysOff';
import { Families } from '../../components/desk/Families';
import { StrandedNotice } from '../../components/desk/StrandedNotice';
import { HoursEditor } from '../../components/schedule/HoursEditor';
import { useParamState } from '../../hooks/useParamState';

const VIEWS = [
  { value: 'families', label: 'Families' },
  { value: 'visits', label: 'Day book' },
  { value: 'hours', label: 'Hours' },
  { value: 'daysOff', label: 'Days off' },
];

// The view and the open family are in the address, so a reload keeps them.
export default function DeskBook({ route, navigation }) {
  const [view, setView] = useParamState(
    'viewId',
    VIEWS.map(({ value }) => value),
  );
  const [search, setSearch] = useState('');
  return (
    <Screen title="Book" subtitle="Families, visits and hours" wide>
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
      {view === 'visits' ? <DayBook /> : null}
      {view === 'hours' ? <HoursEditor /> : null}
    </Screen>
  );
}
