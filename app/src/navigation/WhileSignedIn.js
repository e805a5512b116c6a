import { useNotifier } from '../hooks/notices/useNotifier';
import { useOfflineThumbnails } from '../hooks/files/useOfflineThumbnails';
import { useScheduledAlerts } from '../hooks/notices/useScheduledAlerts';
import { useMessaging } from '../hooks/messages/useMessaging';
import { useLostChildren } from '../hooks/guardians/useLostChildren';
import { useLiveSession } from '../hooks/useLiveSession';

// The hooks that run for as long as someone is signed in, whatever screen is open.
export function WhileSignedIn() {
  useLiveSession();
  useNotifier();
  useScheduledAlerts();
  useMessaging();
  useOfflineThumbnails();
  useLostChildren();
  return null;
}
