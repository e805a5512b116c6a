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

const signedOut = () => ({
  icon: 'logout',
  title: t('You are signed out'),
  subtitle: t('This happens on every device. You can use your email for a new, empty account.'),
});

const forAFamily = () => ({
  retained: {
    title: t("Your children's medical history"),
    subtitle: t(
      'Profiles, visits, records, uploads and messages, with your name and contact details, for as long as its policy requires.',
    ),
  },
  effects: [
    {
      icon: 'event-busy',
      title: t('Children with no other parent or guardian are removed from the app'),
      subtitle: t('Their upcoming visits are canceled.'),
    },
    {
      icon: 'people',
      title: t('Children you share stay in the app'),
      subtitle: t('Their other parents or guardians keep the visits, records, and messages.'),
    },
    signedOut(),
  ],
});

const forStaff = () => ({
  retained: {
    title: t('Your work'),
    subtitle: t(
      'Your details, the notes and messages that you wrote, and the log of your actions.',
    ),
  },
  effects: [signedOut()],
});

const askToDelete = () =>
  confirm({
    title: t('Delete your account?'),
    message: t('This cannot be undone.'),
    confirmLabel: t('Delete permanently'),
    cancelLabel: t('Keep my account'),
    danger: true,
  });

export default function DeleteAccount() {
  const isFamily = useSession().user.role === 'guardian';
  const { retained, effects } = isFamily ? forAFamily() : forStaff();
  const form = useDeletionForm(askToDelete);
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
