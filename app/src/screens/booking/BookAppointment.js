import { BookingFlow } from '../../components/booking/BookingFlow';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useSession } from '../../context/SessionContext';
import { useAppointment } from '../../hooks/appointments/useAppointment';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useBookingDraft } from '../../hooks/booking/useBookingDraft';
import { doctorsQuery, useDoctors } from '../../hooks/booking/useDoctors';
import { useChildren } from '../../hooks/children/useChildren';
import { useFollowUps } from '../../hooks/followUps/useFollowUps';
import { t } from '../../utils/i18n';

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

function NewBooking({ params, navigation, draft, changeDraft }) {
  const { guardianId, childId, followUpId } = params;
  const isGuardian = useSession().user.role === 'guardian';
  const queries = [useChildren(guardianId), useDoctors()];
  const followUps = useFollowUps(childId, { enabled: Boolean(childId && followUpId) });
  if (followUps.isLoading) queries.push(followUps);
  if (!areLoaded(queries)) return <Pending title={t('Book a visit')} queries={queries} />;

  const [children, doctors] = queries.map(query => query.data);
  if (children.length > 0) {
    const { dueOn, purpose: dueFor = 'any' } =
      followUps.data?.find(({ id }) => id === followUpId) ?? {};
    const purpose = draft.answers.purpose ?? (dueFor === 'any' ? undefined : dueFor);
    return (
      <BookingFlow
        {...{ guardianId, doctors, dueOn, changeDraft }}
        family={children}
        draft={{ ...draft, answers: { ...draft.answers, purpose } }}
      />
    );
  }

  const add = {
    label: t('Add a child'),
    icon: 'add',
    onPress: () => navigation.navigate('ChildProfile'),
  };
  return (
    <Screen title={t('Book a visit')}>
      <EmptyState icon="child-care" message={t('Add a child first.')} action={isGuardian && add} />
    </Screen>
  );
}

function Reschedule({ params, draft, changeDraft }) {
  const isDesk = useSession().user.role === 'staff';
  const visit = useAppointment(params.appointmentId);
  const guardianId = isDesk ? visit.data?.guardian.id : undefined;
  const upcoming = useAppointments(
    { view: 'upcoming', guardianId },
    { enabled: Boolean(visit.data) },
  );
  const alongWith = params.alongWithId?.split('_') ?? [];
  const queries = [useDoctors(), visit, ...(alongWith.length > 0 ? [upcoming] : [])];
  if (!areLoaded(queries)) return <Pending title={t('Reschedule')} queries={queries} />;

  const [doctors, first, others = []] = queries.map(query => query.data);
  const moving = [first, ...others.filter(({ id }) => alongWith.includes(id))];
  return (
    <BookingFlow
      {...{ guardianId, doctors, moving, draft, changeDraft }}
      family={moving.map(({ child }) => child)}
    />
  );
}

export const firstQueries = () => [doctorsQuery];

// params: `appointmentId` to reschedule, and in `alongWithId` the visits that move too, joined by "_".
// Else any of childId, doctorId, type, purpose, followUpId, and startsAt with its clinicId, and at
// the desk guardianId.
export default function BookAppointment({ route: { params = {} }, navigation }) {
  const Flow = params.appointmentId ? Reschedule : NewBooking;
  const [draft, changeDraft] = useBookingDraft(params);
  return draft ? <Flow {...{ params, navigation, draft, changeDraft }} /> : null;
}
