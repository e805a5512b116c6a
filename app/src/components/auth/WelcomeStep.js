import { useWelcomeForm } from '../../hooks/auth/useCodeForms';
import { ContactFields } from '../account/ContactFields';
import { Button, ErrorNotice, Notice } from '../common';
import { AuthFrame } from './AuthFrame';
import { NewPasswordField } from './NewPasswordField';

export function WelcomeStep({ entry }) {
  const { control, setFocus, submit, busy, error } = useWelcomeForm(entry);
  const { user, arrival } = entry;
  const subtitle =
    arrival === 'new'
      ? `${user.email} had no account, so this is a new one.`
      : 'Your address is confirmed. Check your details.';

  return (
    <AuthFrame title="Welcome" subtitle={subtitle}>
      <ContactFields control={control} setFocus={setFocus} />
      {arrival === 'first' && !user.hasPassword ? (
        <Notice message="To keep your account safe, any earlier password has stopped working. Set a new one, or sign in by code each time." />
      ) : null}
      {user.hasPassword ? null : (
        <NewPasswordField
          control={control}
          label="New password (optional)"
          onSubmitEditing={submit}
        />
      )}
      <ErrorNotice error={error} />
      <Button label="Continue" busy={busy} onPress={submit} className="mt-2" />
    </AuthFrame>
  );
}
