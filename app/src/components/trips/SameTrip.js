import { useNavigation } from '@react-navigation/native';
import { formatAppointmentTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Avatar, ListRow, RowGroup } from '../common';

// The way from a visit's page to those of its siblings.
export function SameTrip({ appointment, visits }) {
  const navigation = useNavigation();
  if (visits.length < 2) return null;
  return (
    <RowGroup title={t('On the same trip')}>
      {visits
        .filter(visit => visit !== appointment)
        .map(visit => (
          <ListRow
            key={visit.id}
            left={<Avatar name={visit.child.fullName} size={36} />}
            title={visit.child.fullName}
            subtitle={`${formatAppointmentTime(visit)} · ${visit.doctor.fullName}`}
            onPress={() => navigation.replace('AppointmentDetail', { appointmentId: visit.id })}
          />
        ))}
    </RowGroup>
  );
}
