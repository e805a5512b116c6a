import { useNavigation } from '@react-navigation/native';
import { useCodeRequestForm } from '../../hooks/auth/useCodeForms';
import { Button, ErrorNotice, TextField } from '../common';
import { AuthFrame } from './AuthFrame';

export function CodeRequestStep({ title, email, onSent }) {
  const navigation = useNavigation();
  const { control, submit, handleSubmit, busy, error } = useCodeRequestForm(email, onSent);
  return (
    <AuthFrame title={title} subtitle="We will e-mail you a six-digit code.">
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label="Send code" busy={busy} onPress={submit} className="mt-2" />
      {/* A phone's browser may reload the page while the user is in the mail app. */}
      <Button
        variant="link"
        label="I already have a code"
        onPress={handleSubmit(request => onSent(request.email))}
      />
      <Button variant="link" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
    </AuthFrame>
  );
}
