import { useHours } from '../../hooks/schedule/useSchedule';
import { t } from '../../utils/i18n';
import { QueryState } from '../common';
import { DoctorChoice } from './DoctorChoice';
import { WeeklyHours } from './WeeklyHours';

function DoctorsHours({ doctor }) {
  return (
    <QueryState query={useHours(doctor.id)}>
      {hours => <WeeklyHours {...{ doctor, hours }} />}
    </QueryState>
  );
}

// Any doctor's weekly hours, for the desk and an admin.
export function HoursEditor() {
  return (
    <DoctorChoice label={t('Whose hours?')}>
      {doctor => <DoctorsHours key={doctor.id} doctor={doctor} />}
    </DoctorChoice>
  );
}
