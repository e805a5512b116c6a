// Keeps forms clear of a phone's keyboard.
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

// Room for the field's hint or error, and for the main button, which rides on the keyboard.
const BELOW_FIELD = 112;

export const FormScroll = props => (
  <KeyboardAwareScrollView bottomOffset={BELOW_FIELD} {...props} />
);
