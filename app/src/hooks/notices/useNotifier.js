import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useSession } from '../../context/SessionContext';
import { createLocalNotifier } from '../../services/notices/localNotifier';
import { registerDevice } from '../../services/notices/notices';
import { conversationInView } from '../../utils/conversationInView';
import { toast } from '../../utils/toast';
import { useFrame } from '../useConnection';

// Home has the queue cards and the clinic's changes, so it needs no notice of either.
function isOnScreen({ conversationId, appointmentId }, route) {
  if (conversationId) return conversationInView.getState().id === conversationId;
  const showsVisit = ['AppointmentDetail', 'Call'].includes(route?.name);
  return route?.name === 'Home' || (showsVisit && route.params.appointmentId === appointmentId);
}

const placeOf = ({ conversationId, appointmentId }) =>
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

  // Notices work without it, and the next connection tries again.
  useFrame('ready', () =>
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
        const onPress = () => navigation.dispatch(StackActions.push(...placeOf(notice)));
        toast(notice.text, { tone: 'note', action: { label: 'Open', onPress } });
      }),
    [notifier, navigation],
  );
}
