import { toast } from './toast';

// For a reply of the desk's that has an `approvalId` where the change waits for an admin.
export function toastDoneOrAsked(reply, doneMessage) {
  if (!reply?.approvalId) return toast(doneMessage);
  toast('An admin has been asked. It takes effect once they approve.', { tone: 'note' });
}
