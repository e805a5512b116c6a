import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef } from 'react';
import { OpenCall } from '../../components/calls/OpenCall';
import { EmergencyLine, EmptyState, Loading, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useAppointment } from '../../hooks/appointments/useAppointment';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { toast } from '../../utils/toast';

const NOT_OPEN = 'This call is not open. It opens when the doctor starts the consult.';

export default function Call({ route, navigation }) {
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);
  const appointment = usableData(query);
  const openConversation = useOpenConversation();
  const [joinCount, rejoin] = useReducer(count => count + 1, 0);
  const focused = useIsFocused();
  const isOpen = Boolean(appointment?.roomOpen);
  const wasOpen = useRef(false);

  const end = useCallback(
    () => navigation.popTo('AppointmentDetail', { appointmentId }),
    [navigation, appointmentId],
  );

  useEffect(() => {
    if (isOpen) wasOpen.current = true;
    if (isOpen || !wasOpen.current || !focused) return;
    toast('The call has ended.', { tone: 'note' });
    end();
  }, [isOpen, focused, end]);

  const message = () => openConversation(appointment);
  if (isOpen) {
    return (
      <OpenCall
        key={`${appointment.roomName}:${joinCount}`}
        appointment={appointment}
        onEnd={end}
        onRejoin={rejoin}
        onMessage={message}
      />
    );
  }

  const action = { label: 'Send a message', onPress: message };
  return (
    <Screen
      title="Call"
      subtitle={appointment?.child.fullName}
      footer={appointment ? <EmergencyLine phone={appointment.clinic.phone} /> : null}>
      <QueryState query={query}>
        {() =>
          query.isFetchedAfterMount || !query.isFetching ? (
            <EmptyState icon="videocam-off" message={NOT_OPEN} action={action} />
          ) : (
            <Loading />
          )
        }
      </QueryState>
    </Screen>
  );
}
