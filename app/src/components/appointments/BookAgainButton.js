import { useNavigation } from '@react-navigation/native';
import { Button } from '../common';

export function BookAgainButton({ appointment: { childId, doctorId } }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Book again"
      icon="add"
      onPress={() => navigation.navigate('BookAppointment', { childId, doctorId })}
    />
  );
}
