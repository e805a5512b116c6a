import { AuthFrame } from '../../components/auth/AuthFrame';
import { AuthSwitch } from '../../components/auth/AuthSwitch';
import { PASSWORD_HINT } from '../../components/auth/NewPasswordField';
import { Button, ErrorNotice } from '../../components/common';
import { TextField } from '../../components/inputs';
import { useSetUpForm } from '../../hooks/admin/useSetUpForm';
import { t } from '../../utils/i18n';

export default function SetUp({ navigation }) {
  const { control, submit, busy, error } = useSetUpForm();
  return (
    <AuthFrame title={t('Set up the practice')} subtitle={t('Make the first admin account.')}>
      <TextField
        control={control}
        name="setupCode"
        label={t('Setup code')}
        hint={t('The server showed it when it started.')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="fullName" label={t('Your name')} kind="name" />
      <TextField control={control} name="email" label={t('Email')} kind="email" />
      <TextField
        control={control}
        name="password"
        label={t('Password')}
        hint={t(PASSWORD_HINT)}
        kind="newPassword"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('Set up')} busy={busy} onPress={submit} className="mt-2" />
      <AuthSwitch
        question={t('Set up already?')}
        label={t('Sign in')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
