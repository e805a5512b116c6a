import { useEffect, useState } from 'react';
import { Screen } from '../../components/common';
import { NewNote } from '../../components/patients/NewNote';
import { useCoveredCall } from '../../hooks/calls/useCoveredCall';
import { useDeskWidth } from '../../hooks/useDeskWidth';

// params: childId, and for a visit's note its appointmentId.
export default function NoteEditor({ route, navigation }) {
  const { childId, appointmentId } = route.params;
  const isWide = useDeskWidth();
  // On a wide screen, a note about the child in the call goes beside that call.
  const [callId] = useState(() => {
    const call = useCoveredCall.getState();
    return isWide && call?.childId === childId && call.appointmentId;
  });
  useEffect(() => {
    if (callId) navigation.popTo('Call', { appointmentId: callId, panelId: 'note' });
  }, [callId, navigation]);
  if (callId) return null;

  const close = () => navigation.isFocused() && navigation.goBack();
  return <NewNote Frame={Screen} {...{ childId, appointmentId }} onClose={close} />;
}
