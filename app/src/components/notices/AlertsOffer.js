import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useTodaysVisits } from '../../hooks/appointments/useTodaysVisits';
import {
  askForAlerts,
  canSchedule,
  useAlertPermission,
} from '../../hooks/notices/useAlertPermission';
import { useNoticeQuery } from '../../hooks/notices/useNotices';
import { useSuggestion } from '../../hooks/useSuggestion';
import { t } from '../../utils/i18n';
import { Button, IconButton } from '../common';

// What alerts would be good for at this moment, or null.
function useOffer() {
  const isFamily = useSession().user.role === 'guardian';
  const upcoming = useAppointments({ view: 'upcoming' }, { enabled: false }).data;
  const todays = useTodaysVisits();
  const notices = useNoticeQuery().data;
  if (isFamily && todays.length > 0) {
    const isWaiting = todays.some(
      ({ queue, status, stranded }) => queue && status !== 'in_consult' && !stranded,
    );
    return isWaiting ? t('Turn on alerts for your turn') : null;
  }
  if (isFamily && canSchedule && upcoming?.length > 0) return t('Turn on alerts for your visits');
  return notices?.length > 0 ? t('Turn on alerts for messages') : null;
}

// Asks for the system's permission, in one line.
export function AlertsOffer() {
  const offer = useOffer();
  const canAsk = useAlertPermission() === 'default';
  const [isOpen, close] = useSuggestion('alerts');
  if (!isOpen || !canAsk || !offer) return null;

  function accept() {
    askForAlerts();
    close();
  }

  return (
    <View className="flex-row items-center justify-between rounded-2xl bg-card pl-2 pr-1">
      <Button
        variant="link"
        icon="notifications"
        label={offer}
        className="shrink"
        onPress={accept}
      />
      <IconButton icon="close" label={t('No thanks')} color="quiet" onPress={close} />
    </View>
  );
}
