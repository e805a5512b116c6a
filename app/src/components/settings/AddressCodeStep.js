import { useAddressCodeRequest, useAddressProofForm } from '../../hooks/account/useAccountForms';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { CodeField } from '../auth/CodeField';
import { Button, Card, ErrorNotice, Screen, Text } from '../common';

// `request` is the body that asked for the code. It is sent again for a new code.
export function AddressCodeStep({ request, onConfirmed, onBack }) {
  const form = useAddressProofForm(request.email, onConfirmed);
  const anotherCode = useAddressCodeRequest(() => {
    form.resetField('code');
    toast(t('A new code is on its way. Use the newest one.'));
  });

  return (
    <Screen
      title={t('Enter your code')}
      onBack={onBack}
      footer={<Button label={t('Confirm email')} busy={form.busy} onPress={form.submit} />}>
      <Card className="gap-4">
        <Text>{t('We sent it to {{email}}.', { email: request.email })}</Text>
        <CodeField control={form.control} name="code" onSubmitEditing={form.submit} />
      </Card>
      <ErrorNotice error={form.error} />
      <Button
        variant="link"
        label={t('Send a new code')}
        busy={anotherCode.busy}
        onPress={() => anotherCode.run(request)}
      />
    </Screen>
  );
}
