import { useState } from 'react';
import { View } from 'react-native';
import { usePractice } from '../../hooks/account/usePractice';
import { useInviteForm } from '../../hooks/guardians/useAccess';
import { useHandOver } from '../../hooks/guardians/useHandOver';
import { formatLocalDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, Notice, Sheet, Text } from '../common';
import { ChoiceField, FormSheet, TextField } from '../inputs';

const shareButton = method =>
  method === 'share'
    ? { icon: 'share', label: t('Share') }
    : { icon: 'content-copy', label: t('Copy') };

function CodeSheet({ invitation, wasMailed, advice, onClose }) {
  const { code, expiresAt, approvalId, warnings, email } = invitation;
  const { method, share, print } = useHandOver(invitation);
  const footer = <Button label={t('Done')} onPress={onClose} />;
  return (
    <Sheet title={t('Invitation code')} onClose={onClose} footer={footer}>
      <View className="items-center gap-1 rounded-xl bg-inset px-3 py-5">
        <Text selectable variant="title" className="text-center text-2xl tracking-wider">
          {code}
        </Text>
        <Text variant="quiet" className="text-center">
          {t('It works once, until {{date}}, and is not shown again.', {
            date: formatLocalDate(expiresAt),
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {method ? (
          <Button variant="secondary" {...shareButton(method)} onPress={share} className="grow" />
        ) : null}
        <Button
          variant="secondary"
          icon="print"
          label={t('Print')}
          onPress={print}
          className="grow"
        />
      </View>
      {wasMailed ? (
        <Notice tone="good" message={t('It is on its way to {{email}}.', { email })} />
      ) : null}
      {approvalId ? (
        <Notice
          tone="caution"
          message={[t('An admin has been asked. It works once they approve.'), ...warnings].join(
            '\n',
          )}
        />
      ) : null}
      <Text>
        {advice ??
          t(
            "They sign up or sign in, and enter this code with the child's name and date of birth.",
          )}
      </Text>
    </Sheet>
  );
}

// Makes an invitation, then shows its code. `offer` is that of useInviteForm, and `choices` are the
// children to choose among. `advice` says how the code is used, where that is not the usual way.
// With an `emailHint`, the email is asked for even if the practice sends no mail.
export function InviteSheet({ title, intro, offer, choices = [], advice, emailHint, onClose }) {
  const { signInByCode: sendsMail } = usePractice();
  const [invitation, setInvitation] = useState(null);
  const form = useInviteForm(offer, setInvitation);
  if (invitation) {
    const wasMailed = sendsMail && invitation.email;
    return <CodeSheet {...{ invitation, wasMailed, advice, onClose }} />;
  }
  return (
    <FormSheet title={title} submitLabel={t('Create invitation')} {...{ form, onClose }}>
      <Text>{intro}</Text>
      {choices.length > 1 ? (
        <ChoiceField
          control={form.control}
          name="childIds"
          label={t('Children to share')}
          options={choices.map(({ id, fullName }) => ({ value: id, label: fullName }))}
          multiple
        />
      ) : null}
      {sendsMail || emailHint ? (
        <TextField
          control={form.control}
          name="email"
          label={t('Their email (optional)')}
          hint={
            emailHint ||
            t('We email the code there. You also get it here to read out, share, or print.')
          }
          kind="email"
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      ) : null}
    </FormSheet>
  );
}
