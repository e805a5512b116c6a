import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { JoinButton } from '../appointments/JoinButton';
import { VisitPhotosButton } from '../booking/VisitPhotos';
import { Avatar, Button, Card } from '../common';
import { CompleteWithFollowUp } from '../followUps/CompleteWithFollowUp';
import { AppointmentSummary } from './AppointmentSummary';

export function CurrentPatient({ entry }) {
  const navigation = useNavigation();
  const appointment = entry.appointment;
  const { id: appointmentId, childId } = appointment;
  const pill = { pill: true, variant: 'secondary', className: 'grow' };

  return (
    <Card
      title={t('With you now')}
      role="group"
      aria-label={t('With you now')}
      className="border-2 border-brand">
      <View className="flex-row items-center gap-3">
        <Avatar name={appointment.child.fullName} size={52} />
        <AppointmentSummary appointment={appointment} entry={entry} note={appointment.reason} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {appointment.roomOpen ? <JoinButton appointment={appointment} {...pill} /> : null}
        <VisitPhotosButton appointment={appointment} className="grow" />
        <Button
          label={t('Chart')}
          icon="folder-shared"
          onPress={() => navigation.navigate('PatientChart', { childId })}
          {...pill}
        />
        <Button
          label={t('Add note')}
          icon="note-add"
          onPress={() => navigation.navigate('NoteEditor', { childId, appointmentId })}
          {...pill}
        />
        <ActionButton appointment={appointment} action="return" {...pill} />
        <CompleteWithFollowUp appointment={appointment} {...pill} />
      </View>
      <ActionButton appointment={appointment} action="complete" variant="main" />
    </Card>
  );
}
