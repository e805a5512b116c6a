import { useNavigation } from '@react-navigation/native';
import { isOver, NOT_YET_SEEN } from '../../../../rules/appointment-status.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useSession } from '../../context/SessionContext';
import { useAddToCalendar } from '../../hooks/appointments/useAddToCalendar';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { ListRow, RowGroup } from '../common';
import { ShareWaitRow } from '../trips/ShareWait';

export function AppointmentLinks({ appointment, visits }) {
  const { id, childId, doctorId, clinic, status } = appointment;
  const { role } = useSession().user;
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const addToCalendar = useAddToCalendar();
  const thread = role === 'staff' ? { childId, clinicId: clinic.id } : { childId, doctorId };
  const hasWait =
    isInClinic(appointment.type) && NOT_YET_SEEN.includes(status) && !isOver(appointment, now());

  return (
    <RowGroup>
      {hasWait && role !== 'doctor' ? <ShareWaitRow visits={visits} /> : null}
      {role === 'guardian' && status === 'booked' ? (
        <ListRow
          icon="event"
          title={t('Add to calendar')}
          onPress={() => addToCalendar.run(appointment)}
        />
      ) : null}
      {role === 'doctor' ? (
        <ListRow
          icon="folder-shared"
          title={t('Open chart')}
          onPress={() => navigation.navigate('PatientChart', { childId })}
        />
      ) : null}
      {role === 'doctor' && (status === 'in_consult' || status === 'completed') ? (
        <ListRow
          icon="note-add"
          title={t('Add note')}
          onPress={() => navigation.navigate('NoteEditor', { childId, appointmentId: id })}
        />
      ) : null}
      <ListRow
        icon="chat"
        title={role === 'guardian' ? t('Message the doctor') : t('Message the family')}
        onPress={() => openConversation(thread)}
      />
    </RowGroup>
  );
}
