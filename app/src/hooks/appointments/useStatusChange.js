import { useSession } from '../../context/SessionContext';
import { changeStatus } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { callNext } from '../../services/queue';
import { findStepTaken } from '../../services/stepTaken';
import { useOpenCall } from '../calls/useOpenCall';
import { useAction } from '../useAction';

// When a status change opens a call room, this takes the doctor to the call.
function useStatusMutation(perform, findResult, onDone, onError) {
  const openCall = useOpenCall();
  const { role } = useSession().user;
  return useAction(perform, {
    pushed: [queryKeys.appointments.all, queryKeys.queue.all],
    findResult,
    onError,
    onSuccess(appointment, fields) {
      if (appointment.roomOpen && role === 'doctor') openCall(appointment.id);
      onDone?.(appointment, fields);
    },
  });
}

export const useStatusChange = (id, action, onDone, onError) =>
  useStatusMutation(
    fields => changeStatus(id, action, fields),
    fields => findStepTaken(id, action, fields),
    onDone,
    onError,
  );

// `run` takes the id of the visit that the doctor saw was next.
export function useCallNext() {
  const { user } = useSession();
  return useStatusMutation(
    id => callNext(user.id, id),
    id => findStepTaken(id, 'start'),
  );
}
