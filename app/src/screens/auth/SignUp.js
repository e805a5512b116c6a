import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { Button, ErrorNotice, TextField } from '../../components/common';
import { useSignUpForm } from '../../hooks/auth/usePasswordForms';

export default function SignUp({ navigation }) {
  const { control, submit, busy, error, setFocus } = useSignUpForm();
  const thenFocus = name => ({ enterKeyHint: 'next', onSubmitEditing: () => setFocus(name) });
  return (
    <AuthFrame title="Sign up" subtitle="An account for a parent or carer.">
      <TextField
        control={control}
        name="fullName"
        label="Your name"
        kind="name"
        autoComplete="name"
        {...thenFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        {...thenFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="So that the clinic can reach you about a visit."
        kind="phone"
        {...thenFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        kind="newPassword"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label="Create account" busy={busy} onPress={submit} className="mt-2" />
      <AuthSwitch
        question="Have an account?"
        label="Sign in"
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
