import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useSession } from '../../context/SessionContext';
import { createLocalNotifier } from '../../services/notices/localNotifier';
import { registerDevice } from '../../services/notices/notices';
import { conversationInView } from '../../utils/conversationInView';
import { toast } from '../../utils/toast';
import { useSocketEvent } from '../useConnection';

// Whether the open screen already shows what a notice says. Home shows all queue and appointment
// changes.
function isOnScreen({ conversationId, appointmentId }, route) {
  if (conversationId) return conversationInView.getState().id === conversationId;
  const showsAppointment = ['AppointmentDetail', 'Call'].includes(route?.name);
  return (
    route?.name === 'Home' || (showsAppointment && route.params.appointmentId === appointmentId)
  );
}

const routeFor = ({ conversationId, appointmentId }) =>
  conversationId ? ['Conversation', { conversationId }] : ['AppointmentDetail', { appointmentId }];

export function useNotifier() {
  const navigation = useNavigation();
  const { user, store } = useSession();
  const { role, notifications } = user;
  const notifier = useMemo(() => createLocalNotifier({ role, store }), [role, store]);
  const toggles = useRef(notifications);

  useEffect(() => {
    toggles.current = notifications;
  }, [notifications]);

  // Notices also work on an unregistered device, and registration is retried on the next
  // connection.
  useSocketEvent('ready', () =>
    notifier
      .register()
      .then(registerDevice)
      .catch(() => {}),
  );

  useEffect(
    () =>
      notifier.onReceive(notice => {
        if (toggles.current?.[notice.topic] === false) return;
        if (isOnScreen(notice, navigation.getCurrentRoute())) return;
        const onPress = () => navigation.dispatch(StackActions.push(...routeFor(notice)));
        toast(notice.text, { tone: 'note', action: { label: 'Open', onPress } });
      }),
    [notifier, navigation],
  );
}
