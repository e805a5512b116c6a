import { useEffect } from 'react';
import { create } from 'zustand';
import * as system from '../../services/notices/systemNotifications';
import { useAppInView } from '../useInView';

const usePermission = create(() => null);
const remember = permission => usePermission.setState(permission, true);

// 'granted', 'denied', 'default' or 'unsupported', and null until it is known. It is read again on
// each return to the app, perhaps from the system's settings.
export function useAlertPermission() {
  const isInView = useAppInView();
  useEffect(() => {
    if (isInView) system.readPermission().then(remember);
  }, [isInView]);
  return usePermission();
}

// Call it from a tap: browsers ask only then.
export const askForAlerts = () => system.requestPermission().then(remember);

export const { canSchedule, mayDelayAlarms, openAlarmSettings, openPermissionSettings } = system;
