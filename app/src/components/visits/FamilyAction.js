import { OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { useVisitActions } from '../../hooks/visits/useVisitActions';
import { JoinButton } from './JoinButton';
import { StepButton } from './StepButton';

// The one thing a family does on the day: check in at the clinic, or join the call. Without its
// doctor, a visit can only be moved.
export function FamilyAction({ visit, pill }) {
  const isEarly = useVisitActions(visit)['check-in']?.refusal?.code === 'too_early';
  if (visit.stranded)
    return <StepButton visit={visit} action="reschedule" variant="main" pill={pill} />;
  if (visit.type === 'clinic') {
    return (
      <StepButton
        visit={visit}
        action="check-in"
        done={null}
        variant="main"
        pill={pill}
        disabled={isEarly}
      />
    );
  }
  return OPEN_STATUSES.includes(visit.status) ? <JoinButton visit={visit} pill={pill} /> : null;
}
