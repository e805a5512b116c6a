import { actionsFor } from '../../../../rules/appointment-status.js';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../useNow';

// What this person may do with an appointment at this moment, by action.
export const useAvailableActions = appointment =>
  actionsFor(appointment, useSession().user.role, useNow());
