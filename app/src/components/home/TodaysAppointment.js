import { useNavigation } from '@react-navigation/native';
import { formatAppointmentWhen } from '../../../../rules/clinic-time.js';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { FamilyAction } from '../appointments/FamilyAction';
import { ChildAvatar } from '../children/ChildAvatar';
import { Card, EmergencyLine, ListRow } from '../common';
import { QueueCard } from '../queue/QueueCard';

export function TodaysAppointment({ appointment, child = appointment.child, query }) {
  const navigation = useNavigation();
  const { clinic, doctor, type } = appointment;
  const time = formatAppointmentWhen(appointment, useNow());
  return (
    <Card className="pb-1">
      <ListRow
        left={<ChildAvatar child={child} />}
        title={child.fullName}
        subtitle={`${time} · ${TYPE_DISPLAY[type].label}\n${doctor.fullName}`}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
        className="p-0"
      />
      <QueueCard appointment={appointment} query={query} />
      <FamilyAction appointment={appointment} pill />
      <EmergencyLine phone={clinic.phone} className="-mt-2 min-h-11" />
    </Card>
  );
}
