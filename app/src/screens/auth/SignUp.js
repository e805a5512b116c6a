import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, ErrorNotice, Notice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { usePractice } from '../../hooks/account/usePractice';
import { useSignUpForm } from '../../hooks/auth/usePasswordForms';

export default function SignUp({ navigation }) {
  const { control, submit, busy, error, setFocus, getValues, addressIsTaken } = useSignUpForm();
  const { signInByCode } = usePractice();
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
      {signInByCode && addressIsTaken ? (
        <Notice message="If this address is yours, a code sent there lets you in.">
          <Button
            variant="link"
            label="Sign in with a code"
            onPress={() => navigation.navigate('CodeSignIn', { email: getValues('email') })}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="So that the clinic can reach you about a visit."
        kind="phone"
        {...thenFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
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
