import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { canSchedule, scheduleNotifications } from '../../services/notices/systemNotifications';
import { now } from '../../utils/clock';
import { appointmentAlerts } from '../../utils/appointmentAlerts';
import { useAppointments } from '../appointments/useAppointments';
import { useAlertPermission } from './useAlertPermission';

// Keeps the phone's scheduled notifications in step with the family's visits, so that they are
// right whenever the phone goes to sleep.
export function useScheduledAlerts() {
  const { role, notifications: toggles } = useSession().user;
  const enabled = useAlertPermission() === 'granted' && canSchedule && role === 'guardian';
  const { data: appointments } = useAppointments({ view: 'upcoming' }, { enabled });

  useEffect(() => {
    if (enabled && appointments)
      scheduleNotifications(appointmentAlerts(appointments, toggles, now()));
  }, [enabled, appointments, toggles]);
}
