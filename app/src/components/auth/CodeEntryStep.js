import { useAnotherCode, useCodeForm } from '../../hooks/auth/useCodeForms';
import { toast } from '../../utils/toast';
import { Button, DateField, ErrorNotice } from '../common';
import { AuthFrame } from './AuthFrame';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';

export function CodeEntryStep({ email, resetsPassword, onEntered, onBack }) {
  const form = useCodeForm({ email, resetsPassword, onSuccess: onEntered });
  const { control, submit, busy, error, needsBirthDate } = form;
  const anotherCode = useAnotherCode(() => {
    form.resetField('code');
    toast('A new code is on its way. Use the newest one.');
  });
  const isQuestion = error?.code === 'needs_birth_date';

  return (
    <AuthFrame
      icon="mark-email-unread"
      title="Enter your code"
      subtitle={`We sent it to ${email}.`}>
      <CodeField control={control} name="code" onSubmitEditing={submit} />
      {resetsPassword ? <NewPasswordField control={control} onSubmitEditing={submit} /> : null}
      <ErrorNotice error={error} tone={isQuestion ? 'note' : 'bad'} />
      {needsBirthDate ? (
        <DateField control={control} name="childDateOfBirth" label="Child's date of birth" />
      ) : null}
      <Button
        label={resetsPassword ? 'Save and sign in' : 'Sign in'}
        busy={busy}
        onPress={submit}
        className="mt-2"
      />
      <Button
        variant="link"
        label="Send a new code"
        busy={anotherCode.busy}
        onPress={() => anotherCode.run({ email })}
      />
      <Button variant="link" label="Use another address" onPress={onBack} />
    </AuthFrame>
  );
}
