import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { statusDisplay, STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatAppointmentDay, formatAppointmentTime } from '../../utils/dates';
import { Avatar, Card, Icon, StatusPill, Text, Touchable } from '../common';

function Fact({ icon, label }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="link" />
      <Text className="shrink text-sm">{label}</Text>
    </View>
  );
}

// `children` are rendered outside the pressable area, so they may be buttons.
export function AppointmentCard({ appointment, onPress, children, className }) {
  const { child, doctor, type, reason } = appointment;
  const now = useNow(60_000);
  const Summary = onPress ? Touchable : View;
  return (
    <Card className={className}>
      <Summary className="gap-3" {...(onPress && { onPress })}>
        <View className="flex-row items-start gap-3">
          <Avatar name={child.fullName} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-0.5">
              <Text variant="strong" className="shrink">
                {child.fullName}
              </Text>
              <StatusPill
                {...(appointment.stranded ? STRANDED_DISPLAY : statusDisplay(appointment, now))}
              />
            </View>
            <Text variant="quiet">{doctor.fullName}</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
          <Fact icon="event" label={formatAppointmentDay(appointment, now)} />
          <Fact icon="schedule" label={formatAppointmentTime(appointment)} />
          <Fact {...TYPE_DISPLAY[type]} />
        </View>
        {reason ? (
          <View className="rounded-lg bg-inset px-3 py-2">
            <Text variant="quiet" numberOfLines={2}>
              {reason}
            </Text>
          </View>
        ) : null}
      </Summary>
      {children}
    </Card>
  );
}
