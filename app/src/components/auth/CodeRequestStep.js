import { useNavigation } from '@react-navigation/native';
import { msg } from '../../../../rules/text.js';
import { useCodeRequestForm } from '../../hooks/auth/useCodeForms';
import { t } from '../../utils/i18n';
import { Button, ErrorNotice } from '../common';
import { TextField } from '../inputs';
import { AuthFrame } from './AuthFrame';

const FIRST_CODE_HINT = msg(
  'If you never confirmed this email, your old password will stop working. You can then set a new one.',
);

export function CodeRequestStep({ title, email, resetsPassword, onSent, onNoMailbox }) {
  const navigation = useNavigation();
  const { control, submit, handleSubmit, busy, error } = useCodeRequestForm(email, onSent);
  return (
    <AuthFrame title={title} subtitle={t('We will email you a six-digit code.')}>
      <TextField
        control={control}
        name="email"
        label={t('Email')}
        hint={resetsPassword ? undefined : t(FIRST_CODE_HINT)}
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('Send code')} busy={busy} onPress={submit} className="mt-2" />
      {/* A phone's browser may reload the page while the user is in the mail app. */}
      <Button
        variant="link"
        label={t('I already have a code')}
        onPress={handleSubmit(request => onSent(request.email))}
      />
      {resetsPassword ? (
        <Button variant="link" label={t("I can't get to my email")} onPress={onNoMailbox} />
      ) : null}
      <Button
        variant="link"
        label={t('Back to sign in')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
