import { useState } from 'react';
import { formatPhone } from '../../../../rules/phone.js';
import { usePractice } from '../../hooks/account/usePractice';
import { usePracticeForm } from '../../hooks/admin/usePracticeSettings';
import { useTestMail } from '../../hooks/admin/useServerStatus';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { ListRow, RowGroup } from '../common';
import { FormSheet, TextField } from '../inputs';

const TEST_TONES = { sent: 'good', waiting: 'caution', failed: 'bad' };

function PracticeSheet({ practice, onClose }) {
  const form = usePracticeForm(practice, onClose);
  const { control } = form;
  return (
    <FormSheet title={t('Practice details')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        hint={t('Families see the name and phone on invitations and when they sign in.')}
        kind="name"
      />
      <TextField
        control={control}
        name="phone"
        label={t('Phone')}
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="privacyUrl"
        label={t('Privacy policy link')}
        hint={t('The app stores require one.')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PracticeRows() {
  const practice = usePractice();
  const [isEditing, setEditing] = useState(false);
  const testMail = useTestMail(({ outcome, message }) =>
    toast(message, { tone: TEST_TONES[outcome] }),
  );
  if (practice.name === undefined) return null;
  return (
    <>
      <RowGroup title={t('Your practice')}>
        <ListRow
          icon="business"
          title={t('Practice details')}
          subtitle={
            practice.privacyUrl
              ? formatPhone(practice.phone)
              : t('There is no privacy policy link yet.')
          }
          onPress={() => setEditing(true)}
        />
        <ListRow
          icon="mail"
          title={t('Send me a test email')}
          subtitle={testMail.busy ? t('Sending…') : null}
          right={null}
          onPress={() => testMail.run()}
        />
      </RowGroup>
      {isEditing ? <PracticeSheet practice={practice} onClose={() => setEditing(false)} /> : null}
    </>
  );
}
