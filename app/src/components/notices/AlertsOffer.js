import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { askForAlerts, useAlertPermission } from '../../hooks/notices/useAlertPermission';
import { useNoticeQuery } from '../../hooks/notices/useNotices';
import { useSuggestion } from '../../hooks/useSuggestion';
import { Suggestion } from '../common';

// Asks for the system's permission once it helps: when a visit is booked or a notice has come.
export function AlertsOffer() {
  const isFamily = useSession().user.role === 'guardian';
  const appointments = useAppointments({ view: 'upcoming' }, { enabled: false }).data;
  const notices = useNoticeQuery().data;
  const canAsk = useAlertPermission() === 'default';
  const [isOpen, close] = useSuggestion('alerts');
  if (!isOpen || !canAsk || !(appointments?.length || notices?.length)) return null;

  return (
    <Suggestion
      icon="notifications"
      title="Get alerts on this device"
      message={
        isFamily
          ? 'So that you hear of your turn or a reply while you do something else.'
          : 'So that you hear of a message while you work in another window.'
      }
      action={{ label: 'Turn on alerts', onPress: askForAlerts }}
      onClose={close}
    />
  );
}
