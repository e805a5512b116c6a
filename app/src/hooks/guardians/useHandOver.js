import { printHtml } from '../../services/print';
import { serverUrl } from '../../services/serverUrl';
import { shareText, sharingMethod } from '../../services/shareText';
import { t } from '../../utils/i18n';
import { invitationMessage, invitationSlips } from '../../utils/invitationText';
import { toast } from '../../utils/toast';
import { usePractice } from '../account/usePractice';

const reportFailure = () =>
  toast(t('That did not work on this device. Read the code out instead.'), { tone: 'bad' });

export const printInvitations = (invitations, practice) =>
  printHtml(invitationSlips(invitations, serverUrl, practice)).catch(reportFailure);

// The ways to pass an invitation on. `method` is 'share', 'copy' or null.
export function useHandOver(invitation) {
  const practice = usePractice();
  const method = sharingMethod();
  const share = () =>
    shareText(invitationMessage(invitation, serverUrl, practice)).then(
      () => method === 'copy' && toast(t('The invitation is copied. Paste it into a message.')),
      reportFailure,
    );
  return { method, share, print: () => printInvitations([invitation], practice) };
}
