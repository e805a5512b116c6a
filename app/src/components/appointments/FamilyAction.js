import { OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { isCall } from '../../../../rules/visit-type.js';
import { useAvailableActions } from '../../hooks/appointments/useAvailableActions';
import { ActionButton } from './ActionButton';
import { JoinButton } from './JoinButton';
import { WhereaboutsButton } from './WhereaboutsButton';

// A shorter wait is not worth the journey.
const WORTH_LEAVING_MINUTES = 20;

// The family's main button on the day: Check in, I'm here or Join call, or Reschedule if the doctor
// is away. A long wait in the room offers to wait elsewhere.
export function FamilyAction({ appointment, pill }) {
  const actions = useAvailableActions(appointment);
  const main = { appointment, pill, variant: 'main' };
  if (appointment.stranded) return <ActionButton action="reschedule" {...main} />;
  if (isCall(appointment.type)) {
    return OPEN_STATUSES.includes(appointment.status) ? (
      <JoinButton appointment={appointment} pill={pill} />
    ) : null;
  }
  if (actions.arrive) {
    return <ActionButton action="arrive" label="I'm here" done={null} {...main} />;
  }
  if (appointment.queue?.likelyMinutes >= WORTH_LEAVING_MINUTES) {
    return <WhereaboutsButton key="leave" action="wait-elsewhere" {...main} variant="secondary" />;
  }
  const isEarly = actions['check-in']?.refusal?.code === 'too_early';
  return <WhereaboutsButton action="check-in" disabled={isEarly} {...main} />;
}
