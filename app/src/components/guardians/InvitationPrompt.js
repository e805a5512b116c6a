import { useNavigation } from '@react-navigation/native';
import { useLinkedCode, useWaitingInvitations } from '../../hooks/guardians/useInvitations';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

// On Home, for an invitation that came by a link or waits for this account's address.
export function InvitationPrompt() {
  const navigation = useNavigation();
  const linkedCode = useLinkedCode();
  const waiting = useWaitingInvitations();
  const invitation = waiting.find(({ needsApproval }) => !needsApproval) ?? waiting[0];
  if (!linkedCode && !invitation) return null;
  const isHeldUp = !linkedCode && invitation.needsApproval;
  return (
    <ListRow
      icon="group-add"
      tone="note"
      title={t('You have an invitation')}
      subtitle={
        isHeldUp
          ? t('The practice has not approved it yet.')
          : t("Accept it with the child's name and date of birth.")
      }
      onPress={() =>
        navigation.navigate('AcceptInvitation', linkedCode ? {} : { invitationId: invitation.id })
      }
      className="rounded-2xl bg-card"
    />
  );
}
