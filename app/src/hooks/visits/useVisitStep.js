import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { callNext } from '../../services/queue';
import { takeStep } from '../../services/visits';
import { useAction } from '../useAction';

// A step that opens a room takes the doctor into it.
function useStep(perform, onDone) {
  const navigation = useNavigation();
  return useAction(perform, {
    invalidates: [['appointments'], ['queue']],
    onSuccess(visit) {
      if (visit.roomOpen) navigation.navigate('Call', { appointmentId: visit.id });
      onDone?.(visit);
    },
  });
}

export const useVisitStep = (id, action, onDone) => useStep(() => takeStep(id, action), onDone);

export function useCallNext() {
  const { user } = useSession();
  return useStep(() => callNext(user.id));
}
