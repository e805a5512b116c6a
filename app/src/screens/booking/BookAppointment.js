import { BookingFlow } from '../../components/booking/BookingFlow';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useSession } from '../../context/SessionContext';
import { useAppointment } from '../../hooks/appointments/useAppointment';
import { useBookingDraft } from '../../hooks/booking/useBookingDraft';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useChildren } from '../../hooks/children/useChildren';

// Shows the loading or error state until the flow's queries have data.
function Pending({ title, queries }) {
  const query = queries.find(one => usableData(one) === undefined);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

const areLoaded = queries => queries.every(query => usableData(query) !== undefined);

function NewBooking({ params, navigation, ...flow }) {
  const isGuardian = useSession().user.role === 'guardian';
  const queries = [useChildren(params.guardianId), useDoctors()];
  if (!areLoaded(queries)) return <Pending title="Book a visit" queries={queries} />;

  const [children, doctors] = queries.map(query => query.data);
  if (children.length > 0) return <BookingFlow {...flow} doctors={doctors} family={children} />;

  const add = {
    label: 'Add a child',
    icon: 'add',
    onPress: () => navigation.navigate('ChildProfile'),
  };
  return (
    <Screen title="Book a visit">
      <EmptyState icon="child-care" message="Add a child first." action={isGuardian && add} />
    </Screen>
  );
}

function Reschedule({ params, draft, changeDraft }) {
  const queries = [useAppointment(params.appointmentId), useDoctors()];
  if (!areLoaded(queries)) return <Pending title="Reschedule" queries={queries} />;
  const [rescheduling, doctors] = queries.map(query => query.data);
  return (
    <BookingFlow {...{ doctors, rescheduling, draft, changeDraft }} family={[rescheduling.child]} />
  );
}

// params: `appointmentId` to reschedule; else any of childId, doctorId, type, purpose, and startsAt
// with its clinicId, and at the desk guardianId.
export default function BookAppointment({ route: { params = {} }, navigation }) {
  const Flow = params.appointmentId ? Reschedule : NewBooking;
  const [draft, changeDraft] = useBookingDraft(params);
  return draft ? <Flow {...{ params, navigation, draft, changeDraft }} /> : null;
}
