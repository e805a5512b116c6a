import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { isToday } from '../../../../rules/appointment-status.js';
import { useNow } from '../../hooks/useNow';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { Button, PhoneLink, Text } from '../common';
import { StepButton } from '../visits/StepButton';
import { WalkInSheet } from './WalkInSheet';

// A slot is an hour away at the least, and a child in the waiting room can be seen sooner.
function AnotherQueue({ visit }) {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  if (!visit.stranded || visit.status !== 'checked_in' || !isToday(visit, now)) return null;
  return (
    <>
      <Button
        pill
        variant="secondary"
        icon="swap-horiz"
        label="Another queue"
        aria-label={`Another queue: ${visit.child.fullName}`}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <WalkInSheet child={visit.child} replacing={visit} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}

// A visit with what the desk needs to move or cancel it while on the phone to the family.
export function DeskVisit({ visit, withContact }) {
  const navigation = useNavigation();
  const { fullName, phone, secondPhone } = visit.guardian;
  return (
    <AppointmentCard
      appointment={visit}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {withContact ? (
          <View className="shrink flex-row flex-wrap items-center gap-x-3">
            <Text variant="quiet">{phone || secondPhone ? fullName : `${fullName}, no phone`}</Text>
            <PhoneLink phone={phone} />
            <PhoneLink phone={secondPhone} />
          </View>
        ) : null}
        <View className="shrink flex-row flex-wrap gap-2">
          <AnotherQueue visit={visit} />
          <StepButton visit={visit} action="reschedule" inList />
          <StepButton visit={visit} action="cancel" inList />
        </View>
      </View>
    </AppointmentCard>
  );
}
