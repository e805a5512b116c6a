import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, Card, ErrorNotice, Screen, Text } from '../../components/common';
import { CurrentPasswordField } from '../../components/settings/CurrentPasswordField';
import { OwnerProof } from '../../components/settings/OwnerProof';
import { useSession } from '../../context/SessionContext';
import { usePasswordForm } from '../../hooks/account/useAccountForms';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

export default function Password({ navigation }) {
  const { hasPassword } = useSession().user;
  const form = usePasswordForm(() => {
    navigation.goBack();
    toast(t('Your new password is saved.'));
  });
  const { control, setFocus, submit, busy, error } = form;

  return (
    <Screen
      title={t('Password')}
      footer={<Button label={t('Save password')} busy={busy} onPress={submit} />}>
      <Card className="gap-4">
        <CurrentPasswordField
          control={control}
          hint={t('Forgot it? Sign out, then choose "Forgot password?".')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordField control={control} onSubmitEditing={submit} />
        {hasPassword === false ? <OwnerProof form={form} /> : null}
      </Card>
      <ErrorNotice error={error} />
      <Text variant="quiet" className="px-1">
        {t('Saving signs out your other devices.')}
      </Text>
    </Screen>
  );
}
