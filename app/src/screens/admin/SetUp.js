import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { PASSWORD_HINT } from '../../components/auth/NewPasswordField';
import { Button, ErrorNotice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { useSetUpForm } from '../../hooks/admin/useSetUpForm';

export default function SetUp({ navigation }) {
  const { control, submit, busy, error } = useSetUpForm();
  return (
    <AuthFrame title="Set up the practice" subtitle="Make the first admin account.">
      <TextField
        control={control}
        name="setupCode"
        label="Set-up code"
        hint="The server showed it when it started."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="fullName" label="Your name" kind="name" />
      <TextField control={control} name="email" label="E-mail" kind="email" />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint={PASSWORD_HINT}
        kind="newPassword"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label="Set up" busy={busy} onPress={submit} className="mt-2" />
      <AuthSwitch
        question="Set up already?"
        label="Sign in"
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
