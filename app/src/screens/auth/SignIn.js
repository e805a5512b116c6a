import { AuthenticatorQuestion } from '../../components/auth/AuthenticatorField';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { InvitedNotice } from '../../components/auth/InvitedNotice';
import { Button, ErrorNotice, Notice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { usePractice } from '../../hooks/account/usePractice';
import { useSignInForm } from '../../hooks/auth/usePasswordForms';
import { t } from '../../utils/i18n';

export default function SignIn({ navigation }) {
  const form = useSignInForm();
  const { control, submit, busy, error, setFocus, getValues } = form;
  const { signInByCode, needsFirstAdmin } = usePractice();
  const open = screen => () => navigation.navigate(screen, { email: getValues('email') });

  return (
    <AuthFrame title={t('Sign in')} subtitle={t("Your child's clinic, wherever you are.")}>
      <InvitedNotice />
      {needsFirstAdmin ? (
        <Notice message={t('This practice has no admin yet.')}>
          <Button
            variant="link"
            label={t('Set up the practice')}
            onPress={() => navigation.navigate('SetUp')}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
      <TextField
        control={control}
        name="email"
        label={t('Email')}
        kind="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('Password')}
        kind="password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="link"
        label={t('Forgot password?')}
        onPress={open('PasswordReset')}
        className="-my-3 -mr-2 self-end"
      />
      <ErrorNotice error={error} tone={error?.code === 'needs_authenticator' ? 'note' : 'bad'} />
      <AuthenticatorQuestion form={form} />
      <Button label={t('Sign in')} busy={busy} onPress={submit} className="mt-2" />
      {signInByCode ? (
        <Button
          variant="secondary"
          icon="mail"
          label={t('Email me a code')}
          onPress={open('CodeSignIn')}
        />
      ) : null}
      <AuthSwitch
        question={t('New here?')}
        label={t('Sign up')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthFrame>
  );
}
