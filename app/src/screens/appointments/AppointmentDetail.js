import { View } from 'react-native';
import {
  actionsFor,
  hasQueueCard,
  isOver,
  isToday,
  offeredOutcome,
  OPEN_STATUSES,
} from '../../../../rules/appointment-status.js';
import { isCall } from '../../../../rules/visit-type.js';
import { ActionButton } from '../../components/appointments/ActionButton';
import { AppointmentFacts } from '../../components/appointments/AppointmentFacts';
import { AppointmentLinks } from '../../components/appointments/AppointmentLinks';
import { BookAgainButton } from '../../components/appointments/BookAgainButton';
import { FamilyAction, nextStepOf } from '../../components/appointments/FamilyAction';
import { JoinButton } from '../../components/appointments/JoinButton';
import { WhereaboutsButton } from '../../components/appointments/WhereaboutsButton';
import { AppointmentOptions, EarlierOffers } from '../../components/booking/AppointmentOptions';
import {
  Button,
  EmergencyLine,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  Text,
} from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { CompleteWithFollowUp } from '../../components/followUps/CompleteWithFollowUp';
import { NotOnAppNotice } from '../../components/notices/NotOnAppNotice';
import { HandOverButton } from '../../components/queue/HandOver';
import { orderText, stageOf } from '../../components/queue/queueCardText';
import { SameTrip } from '../../components/trips/SameTrip';
import { TripStatus } from '../../components/trips/TripStatus';
import { useSession } from '../../context/SessionContext';
import { useAppointment } from '../../hooks/appointments/useAppointment';
import { useTrip } from '../../hooks/appointments/useTrip';
import { useNow } from '../../hooks/useNow';
import { STRANDED_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';

const MAIN_ACTIONS = ['check-in', 'arrive', 'start', 'complete'];
const OTHER_ACTIONS = ['return', 'reopen', 'undo-check-in', 'no-show', 'reschedule', 'cancel'];

// Once a child is in line, only the desk can move or cancel the visit.
const canChange = (appointment, now) =>
  appointment.status === 'booked' && !isOver(appointment, now);

function mainAction(appointment, visits, role, now, navigation) {
  const isOpen = OPEN_STATUSES.includes(appointment.status) && !isOver(appointment, now);
  const action = MAIN_ACTIONS.find(name => offeredOutcome(name, appointment, role, now));
  if (role === 'doctor' && appointment.status === 'completed' && isToday(appointment, now)) {
    const openQueue = () => navigation.popTo('Tabs', { screen: 'Queue' });
    return <Button label={t('Next patient')} icon="arrow-forward" onPress={openQueue} />;
  }
  if (role !== 'guardian') {
    return (
      action && (
        <ActionButton key={action} appointment={appointment} action={action} variant="main" />
      )
    );
  }
  if (!isOpen) return <BookAgainButton appointment={appointment} />;
  const isDue = hasQueueCard(appointment, now) || isCall(appointment.type);
  const step = isDue ? nextStepOf(visits, now, { possible: true }) : null;
  // Reschedule is on the page already.
  return step && step !== 'reschedule' && <FamilyAction {...{ step, visits, now }} />;
}

export default function AppointmentDetail({ route, navigation }) {
  const { appointmentId, justBooked } = route.params;
  const { role } = useSession().user;
  const now = useNow();
  const query = useAppointment(appointmentId, { refetchOnMount: !justBooked });
  const shown = usableData(query);
  const visits = useTrip(shown, now);
  const isFamily = role === 'guardian';

  // A doctor loses a visit that they could read only when it goes to a colleague.
  if (role === 'doctor' && query.data && query.error?.status === 403) {
    const onPress = () => navigation.popTo('Tabs', { screen: 'Queue' });
    return (
      <Screen title={t('Appointment')}>
        <EmptyState
          icon="swap-horiz"
          message={t('This visit is with another doctor now.')}
          action={{ label: t('Next patient'), onPress }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('Appointment')}
      footer={shown && mainAction(shown, visits, role, now, navigation)}>
      <QueryState query={query}>
        {appointment => (
          <>
            {justBooked && appointment.status === 'booked' ? (
              <Notice
                role="status"
                tone="good"
                title={t('{{count}} visits are booked, one after the other.', {
                  count: justBooked,
                  defaultValue_one: 'The visit is booked.',
                })}
              />
            ) : null}
            <EarlierOffers appointment={appointment} />
            {isFamily && hasQueueCard(appointment, now) ? (
              <View className="gap-2">
                <TripStatus visits={visits} only={appointment} query={query} />
                {stageOf(appointment, now) === 'waiting' ? (
                  <Text variant="caption" className="px-1">
                    {orderText(appointment.clinic)}
                  </Text>
                ) : null}
              </View>
            ) : (
              <StrandedAppointmentNotice appointment={appointment} isFamily={isFamily} />
            )}
            {role === 'doctor' && appointment.roomOpen ? (
              <JoinButton appointment={appointment} />
            ) : null}
            {appointment.familyOnApp === false ? (
              <NotOnAppNotice
                message={t('Tell them about this visit, and any change, by phone or in person.')}
              />
            ) : null}
            <AppointmentFacts appointment={appointment} />
            {role === 'doctor' && appointment.status === 'in_consult' ? (
              <CompleteWithFollowUp appointment={appointment} pill={false} />
            ) : null}
            <SameTrip appointment={appointment} visits={visits} />
            {isFamily && !canChange(appointment, now) ? null : (
              <OtherActions
                {...{ appointment, visits, isFamily }}
                actions={actionsFor(appointment, role, now)}
              />
            )}
            <AppointmentLinks appointment={appointment} visits={visits} />
            {isFamily && isOver(appointment, now) ? null : (
              <AppointmentOptions appointment={appointment} />
            )}
            {isFamily ? <EmergencyLine phone={appointment.clinic.phone} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function StrandedAppointmentNotice({ appointment, isFamily }) {
  if (!appointment.stranded) return null;
  return (
    <Notice
      tone="caution"
      title={STRANDED_DISPLAY.label}
      message={isFamily && t('The doctor is not available for this visit.')}
    />
  );
}

function OtherActions({ appointment, visits, actions, isFamily }) {
  const offered = OTHER_ACTIONS.filter(action => action in actions);
  if (offered.length === 0 && !actions['hand-over']) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isFamily && actions['wait-elsewhere']?.status ? (
        <WhereaboutsButton visits={visits} action="wait-elsewhere" className="grow" />
      ) : null}
      <HandOverButton appointment={appointment} className="grow" />
      {offered.map(action => (
        <ActionButton key={action} appointment={appointment} action={action} className="grow" />
      ))}
    </View>
  );
}
