import { useNavigation } from '@react-navigation/native';
import { Button } from '../common';

export function BookAgainButton({ appointment: { child, childId, doctorId }, inList }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Book again"
      icon="add"
      onPress={() => navigation.navigate('BookAppointment', { childId, doctorId })}
      {...(inList && {
        pill: true,
        variant: 'secondary',
        className: 'self-start',
        'aria-label': `Book again: ${child.fullName}`,
      })}
    />
  );
}
