import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { useDismissNotice, useAppointmentChanges } from '../../hooks/notices/useAppointmentChanges';
import { useNow } from '../../hooks/useNow';
import { Button, Notice } from '../common';

function AppointmentChange({ notice }) {
  const { id, kind, appointmentId, childName, doctorName, timezone } = notice;
  const navigation = useNavigation();
  const dismiss = useDismissNotice();
  const now = useNow(60_000);
  const lines = [
    kind === 'moved' && `Now: ${formatWhen(notice.startsAt, timezone, now)}, with ${doctorName}`,
    `Was: ${formatWhen(notice.previousStartsAt, timezone, now)}`,
  ];

  return (
    <Notice
      role="status"
      tone="caution"
      icon={kind === 'moved' ? 'update' : 'event-busy'}
      title={`The clinic ${kind} the visit for ${childName}`}
      message={lines.filter(Boolean).join('\n')}
      className="rounded-2xl p-4">
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          pill
          label="See the visit"
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        />
        <Button
          pill
          label="Got it"
          variant="secondary"
          className="bg-card"
          busy={dismiss.busy}
          onPress={() => dismiss.run(id)}
        />
      </View>
    </Notice>
  );
}

// Shown even with notifications switched off, so that no family comes to a cancelled appointment.
export const AppointmentChanges = () =>
  useAppointmentChanges().map(notice => <AppointmentChange key={notice.id} notice={notice} />);
