import { actionsFor } from '../../../../rules/appointment-status.js';
import { useSession } from '../../context/SessionContext';
import { useValueNow } from '../useNow';

// What this person may do with an appointment at this moment, by action.
export function useAvailableActions(appointment) {
  const { role } = useSession().user;
  return useValueNow(now => actionsFor(appointment, role, now));
}
