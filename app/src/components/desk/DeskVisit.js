import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { PhoneLink, Text } from '../common';
import { StepButton } from '../visits/StepButton';

// A visit with what the desk needs to move or cancel it while on the phone to the family.
export function DeskVisit({ visit, withContact }) {
  const navigation = useNavigation();
  const { fullName, phone, secondPhone } = visit.guardian;
  return (
    <AppointmentCard
      appointment={visit}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {withContact ? (
          <View className="shrink flex-row flex-wrap items-center gap-x-3">
            <Text variant="quiet">{phone || secondPhone ? fullName : `${fullName}, no phone`}</Text>
            <PhoneLink phone={phone} />
            <PhoneLink phone={secondPhone} />
          </View>
        ) : null}
        <View className="shrink flex-row flex-wrap gap-2">
          <StepButton visit={visit} action="reschedule" inList />
          <StepButton visit={visit} action="cancel" inList />
        </View>
      </View>
    </AppointmentCard>
  );
}
