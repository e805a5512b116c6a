import { Button, confirm, ErrorNotice, ListRow, RowGroup, Screen } from '../../components/common';
import { DownloadButton } from '../../components/settings/DownloadButton';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccount } from '../../hooks/account/useAccountForms';

const signedOut = {
  icon: 'logout',
  title: 'Your sign-in ends',
  subtitle: 'On every device. Your address is free for a new, empty account.',
};

const FOR_A_FAMILY = {
  retained: {
    title: "Your children's medical history",
    subtitle:
      'Profiles, visits, records, uploads and messages, with your name and contact details, for as long as its policy requires. They no longer show in the app, to anyone.',
  },
  effects: [
    {
      icon: 'event-busy',
      title: 'Upcoming visits are cancelled',
      subtitle: 'For all of your children.',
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
  const { run, busy, error } = useDeleteAccount();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label="Delete my account"
        busy={busy}
        onPress={async () => (await confirm(LAST_QUESTION)) && run()}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <RowGroup title="What the clinic keeps">
        <ListRow icon="inventory-2" tone="caution" top {...retained} />
      </RowGroup>
      <RowGroup title="What happens now">
        {effects.map(effect => (
          <ListRow key={effect.title} top {...effect} />
        ))}
      </RowGroup>
      {isFamily ? <DownloadButton variant="secondary" /> : null}
    </Screen>
  );
}
