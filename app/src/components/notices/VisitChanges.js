import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { useDismissNotice, useVisitChanges } from '../../hooks/notices/useVisitChanges';
import { useNow } from '../../hooks/useNow';
import { Button, Notice } from '../common';

function VisitChange({ notice }) {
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

// These stay whatever the toggles say: a family must not come to a visit that is gone.
export const VisitChanges = () =>
  useVisitChanges().map(notice => <VisitChange key={notice.id} notice={notice} />);
