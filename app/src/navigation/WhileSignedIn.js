import { Platform } from 'react-native';
import { useSession } from '../context/SessionContext';
import { useLazyModule } from '../hooks/useLazyModule';
import { useNotifier } from '../hooks/notices/useNotifier';
import { useOfflineThumbnails } from '../hooks/files/useOfflineThumbnails';
import { useScheduledAlerts } from '../hooks/notices/useScheduledAlerts';
import { useMessaging } from '../hooks/messages/useMessaging';
import { useLostChildren } from '../hooks/guardians/useLostChildren';
import { useLiveSession } from '../hooks/useLiveSession';

const loadIdleWarning = () => import('../components/account/IdleWarning');

function IdleSignOut() {
  const loaded = useLazyModule(loadIdleWarning);
  return loaded ? <loaded.IdleWarning /> : null;
}

// The hooks that run for as long as someone is signed in, whatever screen is open.
export function WhileSignedIn() {
  const { role } = useSession().user;
  useLiveSession();
  useNotifier();
  useScheduledAlerts();
  useMessaging();
  useOfflineThumbnails();
  useLostChildren();
  return Platform.OS === 'web' && role !== 'guardian' ? <IdleSignOut /> : null;
}
