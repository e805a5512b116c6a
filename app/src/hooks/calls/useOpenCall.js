import { useNavigation } from '@react-navigation/native';
import { requestWakeLock } from '../../services/calls/wakeLock';

// Gives `open(appointmentId)`. It goes back to a Call screen that is open, so there is never a second.
export function useOpenCall() {
  const navigation = useNavigation();
  return appointmentId => {
    requestWakeLock();
    navigation.navigate('Call', { appointmentId }, { pop: true });
  };
}
