import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { StatusPill } from '../common';
import { GuardianContacts } from '../guardians/GuardianContacts';
import { HandOverButton } from '../queue/HandOver';

// An appointment with what the desk needs to move or cancel it while on the phone to the family.
export function DeskAppointment({ appointment, withContact }) {
  const navigation = useNavigation();
  return (
    <AppointmentCard
      appointment={appointment}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}>
      {withContact && appointment.familyOnApp === false ? (
        <StatusPill tone="caution" icon="phonelink-off" label={t('Not on the app')} />
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {withContact ? (
          <View className="shrink">
            <GuardianContacts of={appointment} />
          </View>
        ) : null}
        <View className="shrink flex-row flex-wrap gap-2">
          <HandOverButton appointment={appointment} pill />
          <ActionButton appointment={appointment} action="reschedule" inList />
          <ActionButton appointment={appointment} action="cancel" inList />
        </View>
      </View>
    </AppointmentCard>
  );
}
