import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatAppointmentTime } from '../../../../rules/clinic-time.js';
import { useSiblingOffer } from '../../hooks/booking/useSiblingOffer';
import { Button, Card, Text } from '../common';

// Opens the last step of a booking, with everything but the reason filled in.
export function SiblingOffer({ appointment }) {
  const navigation = useNavigation();
  const { guardianId, siblings, slot, purpose } = useSiblingOffer(appointment);
  if (!slot || siblings.length === 0) return null;

  const { doctor, clinic, type } = appointment;
  const time = formatAppointmentTime({ ...appointment, startsAt: slot.startsAt });
  const choices = {
    guardianId,
    doctorId: doctor.id,
    clinicId: clinic.id,
    type,
    purpose,
    startsAt: slot.startsAt,
  };
  return (
    <Card title="A visit for a sibling too?">
      <Text variant="quiet">
        {doctor.fullName} is next free at {time} that day.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {siblings.map(child => (
          <Button
            key={child.id}
            pill
            variant="secondary"
            icon="add"
            label={`Book ${child.fullName} at ${time}`}
            onPress={() => navigation.push('BookAppointment', { ...choices, childId: child.id })}
          />
        ))}
      </View>
    </Card>
  );
}
