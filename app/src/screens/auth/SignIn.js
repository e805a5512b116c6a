import { AuthenticatorQuestion } from '../../components/auth/AuthenticatorField';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { InvitedNotice } from '../../components/auth/InvitedNotice';
import { Button, ErrorNotice, Notice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { usePractice } from '../../hooks/account/usePractice';
import { useSignInForm } from '../../hooks/auth/usePasswordForms';

export default function SignIn({ navigation }) {
  const form = useSignInForm();
  const { control, submit, busy, error, setFocus, getValues } = form;
  const { signInByCode, needsFirstAdmin } = usePractice();
  const open = screen => () => navigation.navigate(screen, { email: getValues('email') });

  return (
    <AuthFrame title="Sign in" subtitle="Your child's clinic, wherever you are.">
      <InvitedNotice />
      {needsFirstAdmin ? (
        <Notice message="This practice has no admin yet.">
          <Button
            variant="link"
            label="Set up the practice"
            onPress={() => navigation.navigate('SetUp')}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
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
      <Button
        variant="link"
        label="Forgot password?"
        onPress={open('PasswordReset')}
        className="-my-3 -mr-2 self-end"
      />
      <ErrorNotice error={error} tone={error?.code === 'needs_authenticator' ? 'note' : 'bad'} />
      <AuthenticatorQuestion form={form} />
      <Button label="Sign in" busy={busy} onPress={submit} className="mt-2" />
      {signInByCode ? (
        <Button
          variant="secondary"
          icon="mail"
          label="E-mail me a code"
          onPress={open('CodeSignIn')}
        />
      ) : null}
      <AuthSwitch
        question="New here?"
        label="Sign up"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthFrame>
  );
}
