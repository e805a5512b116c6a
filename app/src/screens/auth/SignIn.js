import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { Button, ErrorNotice, TextField } from '../../components/common';
import { useSignInForm } from '../../hooks/auth/usePasswordForms';

export default function SignIn({ navigation }) {
  const { control, submit, busy, error, setFocus } = useSignInForm();
  return (
    <AuthFrame title="Sign in" subtitle="Your child's clinic, wherever you are.">
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label="Sign in" busy={busy} onPress={submit} className="mt-2" />
      <AuthSwitch
        question="New here?"
        label="Sign up"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthFrame>
  );
}
