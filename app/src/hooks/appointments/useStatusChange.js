import { useSession } from '../../context/SessionContext';
import { changeStatus } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { callNext } from '../../services/queue';
import { useOpenCall } from '../calls/useOpenCall';
import { useAction } from '../useAction';

// When a status change opens a call room, this takes the doctor to the call.
function useStatusMutation(perform, onDone, onError) {
  const openCall = useOpenCall();
  const isDoctor = useSession().user.role === 'doctor';
  return useAction(perform, {
    invalidates: [queryKeys.appointments.all, queryKeys.queue.all],
    onError,
    onSuccess(appointment) {
      if (appointment.roomOpen && isDoctor) openCall(appointment.id);
      onDone?.(appointment);
    },
  });
}

export const useStatusChange = (id, action, onDone, onError) =>
  useStatusMutation(fields => changeStatus(id, action, fields), onDone, onError);

export function useCallNext() {
  const { user } = useSession();
  return useStatusMutation(() => callNext(user.id));
}
