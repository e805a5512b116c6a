import { actionsFor } from '../../../../rules/appointment-status.js';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../useNow';

// What this person may do with a visit at this moment, by action.
export const useVisitActions = visit => actionsFor(visit, useSession().user.role, useNow());
