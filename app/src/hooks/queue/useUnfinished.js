import { useState } from 'react';
import { OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { changeStatus } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { findStepTaken } from '../../services/stepTaken';
import { useAction } from '../useAction';

const latestDayFirst = (one, other) =>
  other.date.localeCompare(one.date) ||
  one.startsAt.localeCompare(other.startsAt) ||
  one.id.localeCompare(other.id);

// The `unfinished` visits, with those that this desk has just closed still `listed` among them, so
// that a slip can be taken back. `remember` takes a visit as it is after a change.
export function useUnfinished(unfinished) {
  const [closed, setClosed] = useState([]);
  const stillClosed = closed.filter(({ id }) => !unfinished.some(open => open.id === id));
  return {
    listed: [...unfinished, ...stillClosed].sort(latestDayFirst),
    remember: visit =>
      setClosed(others => [
        ...others.filter(({ id }) => id !== visit.id),
        ...(OPEN_STATUSES.includes(visit.status) ? [] : [visit]),
      ]),
    forget: () => setClosed([]),
  };
}

export const useUndoClose = (appointmentId, onSuccess) =>
  useAction(() => changeStatus(appointmentId, 'undo-close'), {
    pushed: [queryKeys.appointments.all, queryKeys.queue.desk],
    findResult: () => findStepTaken(appointmentId, 'undo-close'),
    onSuccess,
  });
