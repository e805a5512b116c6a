import { t } from './i18n';
import { toast } from './toast';

// For a reply of the desk's that has an `approvalId` where the change waits for an admin.
export function toastDoneOrAsked(reply, doneMessage) {
  if (!reply?.approvalId) return toast(doneMessage);
  const lines = [
    t('An admin has been asked. It takes effect once they approve.'),
    ...reply.warnings,
  ];
  toast(lines.join('\n'), { tone: lines.length > 1 ? 'caution' : 'note' });
}
