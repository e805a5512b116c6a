import { AuthFrame } from '../../components/auth/AuthFrame';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, ErrorNotice } from '../../components/common';
import { CurrentPasswordField } from '../../components/settings/CurrentPasswordField';
import { useSession } from '../../context/SessionContext';
import { usePasswordForm } from '../../hooks/account/useAccountForms';
import { t } from '../../utils/i18n';

// The only screen of someone whose password an admin has set.
export default function ChoosePassword() {
  const { signOut } = useSession();
  const { control, setFocus, submit, busy, error } = usePasswordForm();
  return (
    <AuthFrame
      icon="lock"
      title={t('Choose your own password')}
      subtitle={t('An admin set your password. Replace it with one that only you know.')}>
      <CurrentPasswordField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} onSubmitEditing={submit} />
      <ErrorNotice error={error} />
      <Button label={t('Save password')} busy={busy} onPress={submit} className="mt-2" />
      <Button variant="link" label={t('Sign out')} onPress={signOut} />
    </AuthFrame>
  );
}
