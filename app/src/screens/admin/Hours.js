import { Screen, Segments } from '../../components/common';
import { HoursEditor } from '../../components/schedule/HoursEditor';
import { TimeOffEditor } from '../../components/schedule/TimeOffEditor';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';

const views = () => [
  { value: 'hours', label: t('Weekly hours') },
  { value: 'daysOff', label: t('Days off') },
];

export default function Hours() {
  const [view, setView] = useParamState(
    'viewId',
    views().map(({ value }) => value),
  );
  return (
    <Screen title={t('Hours')} subtitle={t('When families can book each doctor')}>
      <Segments label={t('Type of hours')} options={views()} value={view} onChange={setView} />
      {view === 'hours' ? <HoursEditor /> : <TimeOffEditor />}
    </Screen>
  );
}
