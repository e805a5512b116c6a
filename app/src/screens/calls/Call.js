import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useRef } from 'react';
import { msg } from '../../../../rules/text.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { View } from 'react-native';
import { NoteBesideCall } from '../../components/calls/NoteBesideCall';
import { OpenCall } from '../../components/calls/OpenCall';
import { EmergencyLine, EmptyState, Loading, QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useSession } from '../../context/SessionContext';
import { useAppointment } from '../../hooks/appointments/useAppointment';
import { useKeepScreenOn } from '../../hooks/calls/useKeepScreenOn';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useHasNoteDraft } from '../../hooks/records/useNoteDraft';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { useParamState } from '../../hooks/useParamState';
import { useStableCallback } from '../../hooks/useStableCallback';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

const NOT_OPEN_YET = msg('This call is not open. It opens when the doctor starts the visit.');
const OVER = {
  completed: msg('This call has ended, and the visit is complete.'),
  cancelled: msg('This visit was canceled, so there is no call.'),
  no_show: msg('This visit was marked as missed, so there is no call.'),
};

const whyClosed = ({ type, status }) =>
  isInClinic(type)
    ? t('This visit is at the clinic. It has no call.')
    : t(OVER[status] ?? NOT_OPEN_YET);

const nextAttempt = ({ count }, options) => ({ count: count + 1, ...options });

function AppointmentCall({ appointmentId, navigation }) {
  useKeepScreenOn();
  const query = useAppointment(appointmentId);
  const appointment = usableData(query);
  const openConversation = useOpenConversation();
  const [attempt, rejoin] = useReducer(nextAttempt, { count: 0 });
  const focused = useIsFocused();
  const isOpen = Boolean(appointment?.roomOpen);
  const wasOpen = useRef(false);

  const isDoctor = useSession().user.role === 'doctor';
  const isWide = useDeskWidth();
  const hasNoteDraft = useHasNoteDraft();
  const [panel, setPanel] = useParamState('panelId', [undefined, 'note']);
  const hasNoteBeside = isDoctor && isWide && panel === 'note';
  const openNoteEditor = () =>
    navigation.navigate('NoteEditor', { childId: query.data.childId, appointmentId });

  // A note that is being written beside the call stays open when the call ends.
  const end = useStableCallback(async () => {
    const isWriting = hasNoteBeside && (await hasNoteDraft(query.data.childId));
    navigation.popTo('AppointmentDetail', { appointmentId });
    if (isWriting) openNoteEditor();
  });

  useEffect(() => {
    if (isOpen) wasOpen.current = true;
    if (isOpen || !wasOpen.current || !focused) return;
    toast(t('The call has ended.'), { tone: 'note' });
    end();
  }, [isOpen, focused, end]);

  const message = () => openConversation(appointment);
  if (isOpen) {
    return (
      <View className="flex-1 flex-row">
        <OpenCall
          key={`${appointment.roomName}:${attempt.count}`}
          takesOver={attempt.takesOver}
          appointment={appointment}
          onEnd={end}
          onRejoin={rejoin}
          onMessage={message}
          onAddNote={hasNoteBeside ? null : () => (isWide ? setPanel('note') : openNoteEditor())}
        />
        {hasNoteBeside ? (
          <NoteBesideCall appointment={appointment} onClose={() => setPanel(undefined)} />
        ) : null}
      </View>
    );
  }

  const action = { label: t('Send a message'), onPress: message };
  return (
    <Screen
      title={t('Call')}
      subtitle={appointment?.child.fullName}
      footer={appointment ? <EmergencyLine phone={appointment.clinic.phone} /> : null}>
      <QueryState query={query}>
        {() =>
          query.isFetchedAfterMount || !query.isFetching ? (
            <EmptyState icon="videocam-off" message={whyClosed(appointment)} action={action} />
          ) : (
            <Loading />
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function Call({ route, navigation }) {
  const { appointmentId } = route.params;
  return (
    <AppointmentCall key={appointmentId} appointmentId={appointmentId} navigation={navigation} />
  );
}
