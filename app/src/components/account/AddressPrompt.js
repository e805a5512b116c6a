import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useDismissCorrection } from '../../hooks/account/useDismissCorrection';
import { usePractice } from '../../hooks/account/usePractice';
import { t } from '../../utils/i18n';
import { Button, ListRow, Notice } from '../common';

function CorrectionNotice({ correction: { from, to } }) {
  const dismiss = useDismissCorrection();
  const message = from
    ? t(
        'The front desk changed your email from {{from}} to {{to}}. If that is wrong, tell the clinic.',
        { from, to },
      )
    : t('The front desk set your email to {{to}}. If that is wrong, tell the clinic.', {
        to,
      });
  return (
    <Notice tone="caution" message={message}>
      <Button
        variant="link"
        label={t('Got it')}
        busy={dismiss.busy}
        onPress={dismiss.run}
        className="-ml-2 self-start"
      />
    </Notice>
  );
}

// Prompts about the user's e-mail address when it is missing or unconfirmed, or the desk has changed it.
export function AddressPrompt({ onlyUrgent }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { signInByCode } = usePractice();
  return (
    <>
      {user.emailCorrection ? <CorrectionNotice correction={user.emailCorrection} /> : null}
      {!onlyUrgent && signInByCode && user.email && !user.emailProven ? (
        <ListRow
          icon="mark-email-unread"
          tone="note"
          title={t('Confirm your email')}
          subtitle={t('Then you can always get back in, and invitations can reach you.')}
          onPress={() => navigation.navigate('EmailAddress')}
          className="rounded-2xl bg-card"
        />
      ) : null}
      {user.email === null ? (
        <ListRow
          icon="mark-email-unread"
          tone="caution"
          title={t('Add an email')}
          subtitle={t('The email you gave belongs to someone else. You need one to sign in again.')}
          onPress={() => navigation.navigate('EmailAddress')}
          className="rounded-2xl bg-card"
        />
      ) : null}
    </>
  );
}
