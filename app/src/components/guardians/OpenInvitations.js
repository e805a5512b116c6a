import { useEndInvitation } from '../../hooks/guardians/useAccess';
import { formatLocalDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, ListRow, RowGroup } from '../common';

const describe = ({ byDesk, invitedByName, expiresAt, awaitsMail, needsApproval }) =>
  [
    byDesk ? t('From the front desk.') : t('From {{invitedBy}}.', { invitedBy: invitedByName }),
    awaitsMail
      ? t('Its email has not gone out yet.')
      : expiresAt && t('It works until {{date}}.', { date: formatLocalDate(expiresAt) }),
    needsApproval && t('An admin must approve it.'),
  ]
    .filter(Boolean)
    .join(' ');

export function OpenInvitations({ invitations, canWithdraw }) {
  const withdraw = useEndInvitation(() => toast(t('The invitation no longer works.')));
  if (invitations.length === 0) return null;
  return (
    <RowGroup
      title={t('Invited, and not yet accepted')}
      footnote={t('They see nothing until they accept.')}>
      {invitations.map(invitation => {
        const title = invitation.email ?? t('Whoever has the code');
        return (
          <ListRow
            key={invitation.id}
            title={title}
            subtitle={describe(invitation)}
            className="flex-wrap"
            right={
              canWithdraw ? (
                <Button
                  variant="link"
                  label={t('Withdraw')}
                  aria-label={t('Withdraw: {{title}}', { title })}
                  busy={withdraw.busy && withdraw.input === invitation.id}
                  onPress={() => withdraw.run(invitation.id)}
                  className="max-w-[45%]"
                />
              ) : null
            }
          />
        );
      })}
    </RowGroup>
  );
}
