import { useOpenCall } from '../../hooks/calls/useOpenCall';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function JoinButton({ appointment, ...props }) {
  const openCall = useOpenCall();
  return (
    <Button
      label={t('Join call')}
      icon={TYPE_DISPLAY[appointment.type].icon}
      disabled={!appointment.roomOpen}
      onPress={() => openCall(appointment.id)}
      {...props}
    />
  );
}
