import { checkInOpensAt, isCheckedIn, isToday } from '../../../../rules/appointment-status.js';
import { isCall } from '../../../../rules/visit-type.js';
import { useTripStep } from '../../hooks/appointments/useTrip';
import { useLazyModule } from '../../hooks/useLazyModule';
import { t } from '../../utils/i18n';
import { leadOf } from '../../utils/tripCards';
import { Button } from '../common';
import { linkProps } from '../common/linkProps';
import { needsTheDesk, stageOf } from '../queue/queueCardText';
import { JoinButton } from './JoinButton';
import { WhereaboutsButton } from './WhereaboutsButton';

// A shorter wait is not worth leaving for.
const WORTH_LEAVING_MINUTES = 20;

// The one thing for a family to do now about the visits of a card, or null. The visit's own page
// also shows what is `possible` but not called for: an early Check in, and leaving for a short wait.
export function nextStepOf(visits, now, { possible } = {}) {
  const lead = leadOf(visits);
  const stage = stageOf(lead, now);
  if (stage === 'stranded' && lead.status === 'booked') return 'reschedule';
  if (needsTheDesk(stage)) return lead.clinic.phone ? 'phone' : null;
  if (isCall(lead.type)) return 'join';
  if (visits.some(({ queue }) => queue?.away)) return 'arrive';
  if (lead.status === 'booked' && !isCheckedIn(lead))
    return possible || now >= checkInOpensAt(lead) ? 'check-in' : null;
  const canLeave = lead.status === 'checked_in' && isToday(lead, now);
  return canLeave && (possible || lead.queue?.likelyMinutes >= WORTH_LEAVING_MINUTES)
    ? 'wait-elsewhere'
    : null;
}

function ArriveButton({ visits }) {
  const { run, busy } = useTripStep(visits.filter(isCheckedIn), 'arrive');
  return <Button label={t("I'm here")} icon="how-to-reg" busy={busy} onPress={() => run()} />;
}

// It is seldom needed, so its code stays out of Home's first load.
const loadReschedule = () => import('./RescheduleButton');

function LazyRescheduleButton({ appointment }) {
  const loaded = useLazyModule(loadReschedule);
  return loaded ? <loaded.RescheduleButton appointment={appointment} /> : null;
}

// The button for a `step` of `nextStepOf`.
export function FamilyAction({ step, visits, now }) {
  const lead = leadOf(visits);
  switch (step) {
    case 'reschedule':
      return <LazyRescheduleButton appointment={lead} />;
    case 'phone':
      return (
        <Button
          label={t('Call the clinic')}
          icon="call"
          {...linkProps(`tel:${lead.clinic.phone}`, t("This device can't make calls."))}
        />
      );
    case 'join':
      return <JoinButton appointment={lead} />;
    case 'arrive':
      return <ArriveButton visits={visits} />;
    case 'check-in':
      return (
        <WhereaboutsButton
          key={step}
          visits={visits}
          action={step}
          disabled={now < checkInOpensAt(lead)}
        />
      );
    case 'wait-elsewhere':
      return <WhereaboutsButton key={step} visits={visits} action={step} />;
    default:
      return null;
  }
}
