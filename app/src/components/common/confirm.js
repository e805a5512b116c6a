import { Alert } from 'react-native';
import { t } from '../../utils/i18n';

// Asks a yes-or-no question, and resolves to the answer.
export function confirm({ title, message, confirmLabel, cancelLabel = t('Cancel'), danger }) {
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
