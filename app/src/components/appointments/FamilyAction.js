import { OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { useAvailableActions } from '../../hooks/appointments/useAvailableActions';
import { ActionButton } from './ActionButton';
import { JoinButton } from './JoinButton';

// The family's main button on the day: Check in or Join call, or Reschedule if the doctor is away.
export function FamilyAction({ appointment, pill }) {
  const isEarly = useAvailableActions(appointment)['check-in']?.refusal?.code === 'too_early';
  if (appointment.stranded)
    return (
      <ActionButton appointment={appointment} action="reschedule" variant="main" pill={pill} />
    );
  if (appointment.type === 'clinic') {
    return (
      <ActionButton
        appointment={appointment}
        action="check-in"
        done={null}
        variant="main"
        pill={pill}
        disabled={isEarly}
      />
    );
  }
  return OPEN_STATUSES.includes(appointment.status) ? (
    <JoinButton appointment={appointment} pill={pill} />
  ) : null;
}
