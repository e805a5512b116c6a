import { useAppointments } from '../../hooks/booking/useAppointments';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useKeptChoice } from '../../hooks/useKeptChoice';
import { VisitList } from '../appointments/VisitList';
import { Card, ChoiceField, Columns, EmptyState, QueryState, Text } from '../common';
import { BlockedDates } from '../schedule/BlockedDates';
import { DeskVisit } from './DeskVisit';

function DoctorsDaysOff({ doctors }) {
  const ids = doctors.map(({ id }) => id);
  const [doctorId, setDoctorId] = useKeptChoice('awayId', ids.length === 1 ? ids : [null, ...ids]);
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

// A visit whose doctor is not there is listed until it is moved or cancelled.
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
  const visits = (
    <>
      <Text variant="heading" className="px-1">
        Visits that need a new time
      </Text>
      <VisitList
        query={stranded}
        empty={
          <EmptyState
            icon="check-circle"
            tone="good"
            message="Every booked visit has its doctor."
          />
        }
        renderVisit={visit => <DeskVisit key={visit.id} visit={visit} withContact />}
      />
    </>
  );
  return <Columns first={doctors} second={visits} />;
}
