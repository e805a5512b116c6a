import { Alert } from 'react-native';

// Asks a yes-or-no question, and resolves to the answer.
export function confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', danger }) {
  return new Promise(resolve => {
    const no = () => resolve(false);
    const yes = () => resolve(true);
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: no },
      { text: confirmLabel, style: danger ? 'destructive' : 'default', onPress: yes },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: no });
  });
}

export const ConfirmHost = () => null;
