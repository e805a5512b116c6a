import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useParamState } from '../../hooks/useParamState';
import { AppointmentList } from '../appointments/AppointmentList';
import { Card, ChoiceField, Columns, EmptyState, QueryState, Text } from '../common';
import { BlockedDates } from '../schedule/BlockedDates';
import { DeskAppointment } from './DeskAppointment';

function DoctorsDaysOff({ doctors }) {
  const ids = doctors.map(({ id }) => id);
  const [doctorId, setDoctorId] = useParamState('awayId', ids.length === 1 ? ids : [null, ...ids]);
  const doctor = doctors.find(({ id }) => id === doctorId);
  return (
    <>
      <Card>
        <ChoiceField
          label="Who is away?"
          options={doctors.map(({ id, fullName }) => ({ value: id, label: fullName }))}
          value={doctorId}
          onChange={setDoctorId}
        />
      </Card>
      {doctor ? (
        <BlockedDates key={doctor.id} doctor={doctor} timezone={doctor.clinic.timezone} />
      ) : null}
    </>
  );
}

// The desk blocks a doctor's days here, and sees the appointments that then need a new time.
export function DaysOff() {
  const stranded = useAppointments({ view: 'stranded' });
  const noDoctors = (
    <EmptyState icon="medical-services" message="This clinic has no doctors. An admin adds them." />
  );
  const doctors = (
    <QueryState query={useDoctors()} empty={noDoctors}>
      {list => <DoctorsDaysOff doctors={list} />}
    </QueryState>
  );
  const strandedList = (
    <>
      <Text variant="heading" className="px-1">
        Visits that need a new time
      </Text>
      <AppointmentList
        query={stranded}
        empty={
          <EmptyState
            icon="check-circle"
            tone="good"
            message="Every booked visit has its doctor."
          />
        }
        renderAppointment={appointment => (
          <DeskAppointment key={appointment.id} appointment={appointment} withContact />
        )}
      />
    </>
  );
  return <Columns first={doctors} second={strandedList} />;
}
