import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  askForExactAlarms,
  canSchedule,
  mayDelayAlarms,
  scheduleNotifications,
} from '../../services/notices/systemNotifications';
import { now } from '../../utils/clock';
import { appointmentAlerts } from '../../utils/appointmentAlerts';
import { useAppointments } from '../appointments/useAppointments';
import { useAppInView } from '../useInView';
import { useLanguage } from '../useLanguage';
import { useSuggestion } from '../useSuggestion';
import { useAlertPermission } from './useAlertPermission';

// Asks once, when there is first something to be on time for. Settings offers it again.
function useExactAlarmsQuestion(isWanted) {
  const [isUnasked, markAsked] = useSuggestion('exact-alarms');
  useEffect(() => {
    if (!isWanted || !isUnasked || !mayDelayAlarms()) return;
    markAsked();
    askForExactAlarms();
  }, [isWanted, isUnasked, markAsked]);
}

// Keeps the phone's scheduled notifications in step with the family's visits, so that they are
// right whenever the phone goes to sleep.
export function useScheduledAlerts() {
  const { role, notifications: toggles } = useSession().user;
  const enabled = useAlertPermission() === 'granted' && canSchedule && role === 'guardian';
  const { data: appointments } = useAppointments({ view: 'upcoming' }, { enabled });
  const isInView = useAppInView();
  const language = useLanguage();
  useExactAlarmsQuestion(enabled && isInView && appointments?.length > 0);

  // Also on each return to the app: an alarm is exact only if that was allowed when it was set.
  useEffect(() => {
    if (enabled && appointments)
      scheduleNotifications(appointmentAlerts(appointments, toggles, now()));
  }, [enabled, appointments, toggles, isInView, language]);
}
