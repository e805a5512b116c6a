import { useAppointments } from '../../hooks/appointments/useAppointments';
import { t } from '../../utils/i18n';
import { AppointmentList } from '../appointments/AppointmentList';
import { Columns, EmptyState, Text } from '../common';
import { TimeOffEditor } from '../schedule/TimeOffEditor';
import { DeskAppointment } from './DeskAppointment';

// The desk blocks a doctor's days or closes the clinic here, and sees the appointments that then need a new time.
export function DaysOff() {
  const stranded = useAppointments({ view: 'stranded' });
  const strandedList = (
    <>
      <Text variant="heading" className="px-1">
        {t('Visits that need rescheduling')}
      </Text>
      <AppointmentList
        query={stranded}
        holdsStill
        empty={
          <EmptyState icon="check-circle" tone="good" message={t('No visits need rescheduling.')} />
        }
        renderAppointment={appointment => (
          <DeskAppointment key={appointment.id} appointment={appointment} withContact />
        )}
      />
    </>
  );
  return <Columns first={<TimeOffEditor />} second={strandedList} />;
}
