import { useNavigation } from '@react-navigation/native';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { useNow } from '../../hooks/useNow';
import { TYPE_LOOKS } from '../../utils/visitLooks';
import { ChildAvatar } from '../children/ChildAvatar';
import { Card, EmergencyLine, ListRow } from '../common';
import { QueueCard } from '../queue/QueueCard';
import { FamilyAction } from '../visits/FamilyAction';

export function TodaysVisit({ visit, child = visit.child, query }) {
  const navigation = useNavigation();
  const { clinic, doctor, type } = visit;
  const time = formatWhen(visit.startsAt, clinic.timezone, useNow());
  return (
    <Card className="pb-1">
      <ListRow
        left={<ChildAvatar child={child} />}
        title={child.fullName}
        subtitle={`${time} · ${TYPE_LOOKS[type].label}\n${doctor.fullName}`}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
        className="p-0"
      />
      <QueueCard visit={visit} query={query} />
      <FamilyAction visit={visit} pill />
      <EmergencyLine phone={clinic.phone} className="-mt-2 min-h-11" />
    </Card>
  );
}
