import { useNavigation } from '@react-navigation/native';
import { useRecoveryForm } from '../../hooks/auth/useRecoveryForm';
import { t } from '../../utils/i18n';
import { Button, ErrorNotice, Notice } from '../common';
import { TextField } from '../inputs';
import { ChildAnswerFields } from '../guardians/ChildAnswerFields';
import { InvitationCodeField } from '../guardians/InvitationCodeField';
import { AuthFrame } from './AuthFrame';
import { NewPasswordField } from './NewPasswordField';

// The way back in where no code can be mailed: the practice sends no mail, or the mailbox is lost.
export function RecoveryStep({ email }) {
  const navigation = useNavigation();
  const { control, submit, busy, error } = useRecoveryForm(email);
  return (
    <AuthFrame
      icon="support-agent"
      title={t('Get back in')}
      subtitle={t("Call or visit your clinic's front desk, and ask for an invitation code.")}>
      <Notice message={t('If you work at the practice, ask an admin to set a new password.')} />
      <InvitationCodeField control={control} />
      <ChildAnswerFields control={control} />
      <TextField control={control} name="email" label={t('Your email')} kind="email" />
      <NewPasswordField control={control} onSubmitEditing={submit} />
      <ErrorNotice error={error} tone={error?.code === 'needs_approval' ? 'note' : 'bad'} />
      <Button label={t('Save and sign in')} busy={busy} onPress={submit} className="mt-2" />
      <Button
        variant="link"
        label={t('Back to sign in')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
}
