import { useNavigation } from '@react-navigation/native';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { Button } from '../common';

export function JoinButton({ appointment, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Join call"
      icon={TYPE_DISPLAY[appointment.type].icon}
      disabled={!appointment.roomOpen}
      onPress={() => navigation.navigate('Call', { appointmentId: appointment.id })}
      {...props}
    />
  );
}
