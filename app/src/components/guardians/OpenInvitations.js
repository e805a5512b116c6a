import { formatLocalDate } from '../../../../rules/clinic-time.js';
import { useEndInvitation } from '../../hooks/guardians/useAccess';
import { toast } from '../../utils/toast';
import { Button, ListRow, RowGroup } from '../common';

const describe = ({ byDesk, invitedByName, expiresAt, needsApproval }) =>
  [
    byDesk ? 'From the front desk.' : `From ${invitedByName}.`,
    expiresAt && `It works until ${formatLocalDate(expiresAt)}.`,
    needsApproval && 'It waits for an admin.',
  ]
    .filter(Boolean)
    .join(' ');

export function OpenInvitations({ invitations, canWithdraw }) {
  const withdraw = useEndInvitation(() => toast('The invitation no longer works.'));
  if (invitations.length === 0) return null;
  return (
    <RowGroup title="Invited, and not yet accepted" footnote="They see nothing until they accept.">
      {invitations.map(invitation => {
        const title = invitation.email ?? 'Whoever has the code';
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
                  label="Withdraw"
                  aria-label={`Withdraw: ${title}`}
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
