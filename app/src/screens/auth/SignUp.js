import { OwnNameField, OwnPhoneField } from '../../components/account/ContactFields';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, ErrorNotice, Notice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { usePractice } from '../../hooks/account/usePractice';
import { useSignUpForm } from '../../hooks/auth/usePasswordForms';
import { t } from '../../utils/i18n';

export default function SignUp({ navigation }) {
  const { control, submit, busy, error, setFocus, getValues, addressIsTaken } = useSignUpForm();
  const { signInByCode } = usePractice();
  const thenFocus = name => ({ enterKeyHint: 'next', onSubmitEditing: () => setFocus(name) });
  return (
    <AuthFrame title={t('Sign up')} subtitle={t('Create an account as a parent or guardian.')}>
      <OwnNameField control={control} {...thenFocus('email')} />
      <TextField
        control={control}
        name="email"
        label={t('Email')}
        kind="email"
        {...thenFocus('phone')}
      />
      {signInByCode && addressIsTaken ? (
        <Notice message={t('If this email is yours, we can send a code there to let you in.')}>
          <Button
            variant="link"
            label={t('Sign in with a code')}
            onPress={() => navigation.navigate('CodeSignIn', { email: getValues('email') })}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
      <OwnPhoneField control={control} {...thenFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('Password')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('Create account')} busy={busy} onPress={submit} className="mt-2" />
      <AuthSwitch
        question={t('Have an account?')}
        label={t('Sign in')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
