import { useAnotherCode, useCodeForm } from '../../hooks/auth/useCodeForms';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirm, ErrorNotice } from '../common';
import { ChildAnswerFields } from '../guardians/ChildAnswerFields';
import { AuthenticatorQuestion } from './AuthenticatorField';
import { AuthFrame } from './AuthFrame';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';

const QUESTIONS = ['needs_authenticator', 'needs_birth_date', 'no_account'];

const askToStartEmpty = () =>
  confirm({
    title: t('Start an empty account?'),
    message: t(
      'Do this only if someone else gave your email by mistake. You will not see the children who are listed under it.',
    ),
    confirmLabel: t('Start empty'),
  });

export function CodeEntryStep({ email, resetsPassword, onEntered, onBack }) {
  const form = useCodeForm({ email, resetsPassword, onSuccess: onEntered });
  const { control, submit, submitAsNew, busy, error, needsAnswers } = form;
  const anotherCode = useAnotherCode(() => {
    form.resetField('code');
    toast(t('A new code is on its way. Use the newest one.'));
  });
  const mainAction =
    error?.code === 'no_account'
      ? { label: t('Make a new account'), onPress: submitAsNew }
      : { label: resetsPassword ? t('Save and sign in') : t('Sign in'), onPress: submit };

  return (
    <AuthFrame
      icon="mark-email-unread"
      title={t('Enter your code')}
      subtitle={t('We sent it to {{email}}.', { email })}>
      <CodeField control={control} name="code" onSubmitEditing={submit} />
      {resetsPassword ? <NewPasswordField control={control} onSubmitEditing={submit} /> : null}
      <ErrorNotice error={error} tone={QUESTIONS.includes(error?.code) ? 'note' : 'bad'} />
      {needsAnswers ? <ChildAnswerFields control={control} /> : null}
      <AuthenticatorQuestion form={form} />
      <Button {...mainAction} busy={busy} className="mt-2" />
      {needsAnswers || error?.code === 'forbidden' ? (
        <Button
          variant="link"
          label={t("I don't have a child at this practice yet")}
          onPress={async () => (await askToStartEmpty()) && submitAsNew()}
        />
      ) : null}
      <Button
        variant="link"
        label={t('Send a new code')}
        busy={anotherCode.busy}
        onPress={() => anotherCode.run({ email })}
      />
      <Button variant="link" label={t('Use another email')} onPress={onBack} />
    </AuthFrame>
  );
}
