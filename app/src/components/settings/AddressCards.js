import { useSession } from '../../context/SessionContext';
import { useAddressCodeRequest, useNewAddressForm } from '../../hooks/account/useAccountForms';
import { t } from '../../utils/i18n';
import { Button, Card, ErrorNotice, StatusPill, Text } from '../common';
import { TextField } from '../inputs';
import { CurrentPasswordField } from './CurrentPasswordField';
import { OwnerProof } from './OwnerProof';

export function CurrentAddressCard({ canConfirm, onSent }) {
  const { email, emailProven } = useSession().user;
  const { run, busy } = useAddressCodeRequest(onSent);
  const status = emailProven
    ? { label: t('Confirmed'), tone: 'good', icon: 'verified' }
    : { label: t('Not confirmed'), tone: 'caution' };

  return (
    <Card title={t('Your email')} action={<StatusPill {...status} />}>
      <Text>{email ?? t('None yet')}</Text>
      {canConfirm && email && !emailProven ? (
        <Button label={t('Confirm it with a code')} busy={busy} onPress={() => run({ email })} />
      ) : null}
    </Card>
  );
}

export function NewAddressCard({ onSent }) {
  const { hasPassword } = useSession().user;
  const form = useNewAddressForm(onSent);
  const { control, submit, busy, error } = form;
  return (
    <Card title={t('Change it')} className="gap-4">
      <TextField
        control={control}
        name="email"
        label={t('New email')}
        hint={t('Nothing changes until you enter the code that we send there.')}
        kind="email"
        onSubmitEditing={submit}
      />
      <CurrentPasswordField control={control} enterKeyHint="send" onSubmitEditing={submit} />
      {hasPassword === false ? <OwnerProof form={form} /> : null}
      <ErrorNotice error={error} />
      <Button variant="secondary" label={t('Send code')} busy={busy} onPress={submit} />
    </Card>
  );
}
