import { View } from 'react-native';
import {
  actionsFor,
  hasQueueCard,
  isToday,
  OPEN_STATUSES,
} from '../../../../rules/appointment-status.js';
import { SiblingOffer } from '../../components/booking/SiblingOffer';
import { Button, EmergencyLine, Notice, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { strandedWords } from '../../components/queue/cardWords';
import { QueueCard } from '../../components/queue/QueueCard';
import { FamilyAction } from '../../components/visits/FamilyAction';
import { JoinButton } from '../../components/visits/JoinButton';
import { StepButton } from '../../components/visits/StepButton';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { VisitLinks } from '../../components/visits/VisitLinks';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../hooks/useNow';
import { useVisit } from '../../hooks/visits/useVisit';
import { STRANDED_LOOK } from '../../utils/visitLooks';

const MAIN_STEPS = ['check-in', 'start', 'complete'];
const OTHER_STEPS = ['return', 'undo-check-in', 'no-show', 'reschedule', 'cancel'];

function mainAction(visit, role, now, navigation) {
  const isOpen = OPEN_STATUSES.includes(visit.status);
  const action = MAIN_STEPS.find(step => step in actionsFor(visit, role, now));
  if (role === 'doctor' && visit.status === 'completed' && isToday(visit, now)) {
    const openQueue = () => navigation.popTo('Tabs', { screen: 'Queue' });
    return <Button label="Next patient" icon="arrow-forward" onPress={openQueue} />;
  }
  if (role !== 'guardian') {
    return action && <StepButton key={action} visit={visit} action={action} variant="main" />;
  }
  if (visit.stranded) return null;
  if (isOpen) return (action || visit.type !== 'clinic') && <FamilyAction visit={visit} />;
  const { childId, doctorId } = visit;
  const bookAgain = () => navigation.navigate('BookVisit', { childId, doctorId });
  return <Button label="Book again" icon="add" onPress={bookAgain} />;
}

export default function AppointmentDetail({ route, navigation }) {
  const { appointmentId, justBooked } = route.params;
  const { role } = useSession().user;
  const now = useNow();
  const query = useVisit(appointmentId);
  const shown = usableData(query);
  const isFamily = role === 'guardian';

  return (
    <Screen title="Appointment" footer={shown && mainAction(shown, role, now, navigation)}>
      <QueryState query={query}>
        {visit => (
          <>
            {justBooked && visit.status === 'booked' ? (
              <>
                <Notice role="status" tone="good" title="The visit is booked." />
                <SiblingOffer appointment={visit} />
              </>
            ) : null}
            {isFamily && hasQueueCard(visit, now) ? (
              <QueueCard visit={visit} query={query} />
            ) : (
              <StrandedVisitNotice visit={visit} isFamily={isFamily} />
            )}
            {role === 'doctor' && visit.roomOpen ? <JoinButton visit={visit} /> : null}
            <VisitFacts visit={visit} />
            <OtherSteps visit={visit} actions={actionsFor(visit, role, now)} />
            <VisitLinks visit={visit} />
            {isFamily ? <EmergencyLine phone={visit.clinic.phone} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function StrandedVisitNotice({ visit, isFamily }) {
  if (!visit.stranded) return null;
  return (
    <Notice tone="caution" title={STRANDED_LOOK.label} message={isFamily && strandedWords(visit)} />
  );
}

function OtherSteps({ visit, actions }) {
  const offered = OTHER_STEPS.filter(action => action in actions);
  if (offered.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {offered.map(action => (
        <StepButton key={action} visit={visit} action={action} className="grow" />
      ))}
    </View>
  );
}
