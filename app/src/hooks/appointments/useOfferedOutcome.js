import { offeredOutcome } from '../../../../rules/appointment-status.js';
import { useSession } from '../../context/SessionContext';
import { useValueNow } from '../useNow';

// What an action would do for this person at this moment, or null if it gets no button.
export function useOfferedOutcome(action, appointment) {
  const { role } = useSession().user;
  return useValueNow(now => offeredOutcome(action, appointment, role, now));
}
