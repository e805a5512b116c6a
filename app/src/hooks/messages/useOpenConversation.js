import { useNavigation } from '@react-navigation/native';

// Gives `open({ childId, doctorId })`, or `open({ childId, clinicId })` for the front desk's
// thread. It also works offline: the server starts the thread when it is first reached.
export function useOpenConversation() {
  const navigation = useNavigation();
  return ({ childId, doctorId, clinicId }) =>
    navigation.navigate('Conversation', doctorId ? { childId, doctorId } : { childId, clinicId });
}
