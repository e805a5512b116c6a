import { useState } from 'react';
import { Screen, Segments } from '../../components/common';
import { DayBook } from '../../components/dayBook/DayBook';
import { DaysOff } from '../../components/desk/DaysOff';
import { Families } from '../../components/desk/Families';
import { StrandedNotice } from '../../components/desk/StrandedNotice';
import { OverdueFollowUps } from '../../components/followUps/OverdueFollowUps';
import { NumbersButton } from '../../components/numbers/NumbersButton';
import { HoursEditor } from '../../components/schedule/HoursEditor';
import { useOverdueFollowUps } from '../../hooks/followUps/useFollowUps';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';

// The view and the open family are in the address, so a reload keeps them.
export default function DeskBook({ route, navigation }) {
  const overdue = useOverdueFollowUps();
  const views = [
    { value: 'families', label: t('Families') },
    { value: 'visits', label: t('Schedule') },
    { value: 'hours', label: t('Hours') },
    { value: 'daysOff', label: t('Days off') },
    { value: 'overdue', label: t('Overdue'), count: overdue.data?.length },
  ];
  const [view, setView] = useParamState(
    'viewId',
    views.map(({ value }) => value),
  );
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('Book')}
      subtitle={t('Families, visits and hours')}
      right={<NumbersButton />}
      wide>
      <Segments label={t('Desk task')} options={views} value={view} onChange={setView} />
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
      {view === 'overdue' ? <OverdueFollowUps query={overdue} /> : null}
    </Screen>
  );
}
