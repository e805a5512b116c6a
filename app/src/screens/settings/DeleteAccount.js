import {
  Button,
  Card,
  confirm,
  ErrorNotice,
  ListRow,
  RowGroup,
  Screen,
} from '../../components/common';
import { DownloadButton } from '../../components/settings/DownloadButton';
import { OwnerProof } from '../../components/settings/OwnerProof';
import { useSession } from '../../context/SessionContext';
import { useDeletionForm } from '../../hooks/account/useAccountForms';
import { t } from '../../utils/i18n';

const signedOut = {
  icon: 'logout',
  title: 'Your sign-in ends',
  subtitle: 'On every device. Your address is free for a new, empty account.',
};

const FOR_A_FAMILY = {
  retained: {
    title: "Your children's medical history",
    subtitle:
      'Profiles, visits, records, uploads and messages, with your name and contact details, for as long as its policy requires.',
  },
  effects: [
    {
      icon: 'event-busy',
      title: 'Children with no other guardian leave the app',
      subtitle: 'Their upcoming visits are cancelled.',
    },
    {
      icon: 'people',
      title: 'Children whom you share stay',
      subtitle: 'Their other guardians keep the visits, records and messages.',
    },
    signedOut,
  ],
};

const FOR_STAFF = {
  retained: {
    title: 'Your work',
    subtitle: 'Your details, the notes and messages that you wrote, and the log of your actions.',
  },
  effects: [signedOut],
};

const LAST_QUESTION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  danger: true,
};

export default function DeleteAccount() {
  const isFamily = useSession().user.role === 'guardian';
  const { retained, effects } = isFamily ? FOR_A_FAMILY : FOR_STAFF;
  const form = useDeletionForm(() => confirm(LAST_QUESTION));
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        variant="danger"
        label={t('Delete my account')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t('Delete account')} footer={footer}>
      <RowGroup title={t('What the clinic keeps')}>
        <ListRow icon="inventory-2" tone="caution" top {...retained} />
      </RowGroup>
      <RowGroup title={t('What happens now')}>
        {effects.map(effect => (
          <ListRow key={effect.title} top {...effect} />
        ))}
      </RowGroup>
      {isFamily ? <DownloadButton variant="secondary" /> : null}
      <Card title={t('Confirm that it is you')}>
        <OwnerProof form={form} />
      </Card>
    </Screen>
  );
}
