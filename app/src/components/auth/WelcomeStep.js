import { useWelcomeForm } from '../../hooks/auth/useCodeForms';
import { t } from '../../utils/i18n';
import { ContactFields } from '../account/ContactFields';
import { Button, ErrorNotice, Notice } from '../common';
import { AuthFrame } from './AuthFrame';
import { NewPasswordField } from './NewPasswordField';

export function WelcomeStep({ entry }) {
  const { control, setFocus, submit, busy, error } = useWelcomeForm(entry);
  const { user, arrival } = entry;
  const subtitle =
    arrival === 'new'
      ? t('{{email}} had no account, so this is a new one.', { email: user.email })
      : t('Your email is confirmed. Check your details.');

  return (
    <AuthFrame title={t('Welcome')} subtitle={subtitle}>
      <ContactFields control={control} setFocus={setFocus} />
      {arrival === 'first' && !user.hasPassword ? (
        <Notice
          message={t(
            'To keep your account safe, any earlier password has stopped working. Set a new one, or sign in with a code each time.',
          )}
        />
      ) : null}
      {user.hasPassword ? null : (
        <NewPasswordField
          control={control}
          label={t('New password (optional)')}
          onSubmitEditing={submit}
        />
      )}
      <ErrorNotice error={error} />
      <Button label={t('Continue')} busy={busy} onPress={submit} className="mt-2" />
    </AuthFrame>
  );
}
