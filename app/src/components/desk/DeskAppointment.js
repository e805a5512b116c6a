import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { isToday } from '../../../../rules/appointment-status.js';
import { useNow } from '../../hooks/useNow';
import { ActionButton } from '../appointments/ActionButton';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { Button, PhoneLink, StatusPill, Text } from '../common';
import { WalkInSheet } from './WalkInSheet';

// Moves a checked-in child whose doctor is away into another doctor's queue. That is quicker than
// rescheduling, since slots can only be booked an hour or more ahead.
function ChangeQueueButton({ appointment }) {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  if (!appointment.stranded || appointment.status !== 'checked_in' || !isToday(appointment, now))
    return null;
  return (
    <>
      <Button
        pill
        variant="secondary"
        icon="swap-horiz"
        label="Another queue"
        aria-label={`Another queue: ${appointment.child.fullName}`}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <WalkInSheet
          child={appointment.child}
          replacing={appointment}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

// An appointment with what the desk needs to move or cancel it while on the phone to the family.
export function DeskAppointment({ appointment, withContact }) {
  const navigation = useNavigation();
  const { fullName, phone, secondPhone } = appointment.guardian;
  return (
    <AppointmentCard
      appointment={appointment}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}>
      {withContact && appointment.familyOnApp === false ? (
        <StatusPill tone="caution" icon="phonelink-off" label="Not on the app" />
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {withContact ? (
          <View className="shrink flex-row flex-wrap items-center gap-x-3">
            <Text variant="quiet">{phone || secondPhone ? fullName : `${fullName}, no phone`}</Text>
            <PhoneLink phone={phone} />
            <PhoneLink phone={secondPhone} />
          </View>
        ) : null}
        <View className="shrink flex-row flex-wrap gap-2">
          <ChangeQueueButton appointment={appointment} />
          <ActionButton appointment={appointment} action="reschedule" inList />
          <ActionButton appointment={appointment} action="cancel" inList />
        </View>
      </View>
    </AppointmentCard>
  );
}
