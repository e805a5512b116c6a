import { ContactFields } from '../../components/account/ContactFields';
import { Button, Card, ErrorNotice, Screen } from '../../components/common';
import { TextField } from '../../components/inputs';
import { useSession } from '../../context/SessionContext';
import { useContactForm } from '../../hooks/account/useAccountForms';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

export default function ContactDetails({ navigation }) {
  const { control, setFocus, submit, busy, error, formState } = useContactForm(() => {
    allowLeaving();
    navigation.goBack();
    toast(t('Your details are saved.'));
  });
  const isFamily = useSession().user.role === 'guardian';
  const allowLeaving = useLeaveGuard(formState.isDirty);

  return (
    <Screen
      title={t('Contact details')}
      footer={<Button label={t('Save')} busy={busy} onPress={submit} />}>
      <Card className="gap-4">
        <ContactFields control={control} setFocus={setFocus} />
        <TextField
          control={control}
          name="secondPhone"
          label={t('Second phone (optional)')}
          hint={t('A number to try when you do not answer.')}
          kind="phone"
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {isFamily ? (
          <TextField
            control={control}
            name="homeAddress"
            label={t('Home address (optional)')}
            hint={t('The clinic sees it. Other parents or guardians do not.')}
            kind="name"
            autoComplete="street-address"
            multiline
          />
        ) : null}
      </Card>
      <ErrorNotice error={error} />
    </Screen>
  );
}
