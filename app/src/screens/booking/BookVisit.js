import { BookingFlow } from '../../components/booking/BookingFlow';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useSession } from '../../context/SessionContext';
import { useBookingDraft } from '../../hooks/booking/useBookingDraft';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useChildren } from '../../hooks/children/useChildren';
import { useVisit } from '../../hooks/visits/useVisit';

// Stands in for the flow until its queries have data.
function Pending({ title, queries }) {
  const query = queries.find(one => usableData(one) === undefined);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

const areLoaded = queries => queries.every(query => usableData(query) !== undefined);

function NewVisit({ given, navigation, ...flow }) {
  const isGuardian = useSession().user.role === 'guardian';
  const queries = [useChildren(given.guardianId), useDoctors()];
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

function MovedVisit({ given, draft, changeDraft }) {
  const queries = [useVisit(given.appointmentId), useDoctors()];
  if (!areLoaded(queries)) return <Pending title="Reschedule" queries={queries} />;
  const [moving, doctors] = queries.map(query => query.data);
  return <BookingFlow {...{ doctors, moving, draft, changeDraft }} family={[moving.child]} />;
}

// params: `appointmentId` to reschedule; else any of childId, doctorId, type and startsAt, and at
// the desk guardianId.
export default function BookVisit({ route: { params: given = {} }, navigation }) {
  const Flow = given.appointmentId ? MovedVisit : NewVisit;
  const [draft, changeDraft] = useBookingDraft(given);
  return draft ? <Flow {...{ given, navigation, draft, changeDraft }} /> : null;
}
