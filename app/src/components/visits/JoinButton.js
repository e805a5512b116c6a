import { useNavigation } from '@react-navigation/native';
import { TYPE_LOOKS } from '../../utils/visitLooks';
import { Button } from '../common';

export function JoinButton({ visit, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Join call"
      icon={TYPE_LOOKS[visit.type].icon}
      disabled={!visit.roomOpen}
      onPress={() => navigation.navigate('Call', { appointmentId: visit.id })}
      {...props}
    />
  );
}
