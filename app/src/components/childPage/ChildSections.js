import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useThreadList } from '../../hooks/messages/useThreadList';
import { useRecords } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { formatRecordDate, KIND_DISPLAY } from '../../utils/recordDisplay';
import { ListRow } from '../common';
import { ThreadRow } from '../messages/ThreadRow';
import { Section } from './Section';

const SHOWN = 3;

// Visits and threads come from the family's own lists, which the device keeps for offline use.
const about = childId => items => items.filter(item => item.childId === childId);

export function NextAppointment({ childId }) {
  const navigation = useNavigation();
  const now = useNow(60_000);
  return (
    <Section
      title={t('Next visit')}
      query={useAppointments({ view: 'upcoming' })}
      pick={all => about(childId)(all).slice(0, 1)}
      empty={t('No visit is booked.')}>
      {appointment => {
        const { id, type, doctor, stranded } = appointment;
        return (
          <ListRow
            key={id}
            icon={stranded ? 'event-busy' : TYPE_DISPLAY[type].icon}
            tone={stranded ? STRANDED_DISPLAY.tone : undefined}
            title={formatAppointmentWhen(appointment, now)}
            subtitle={`${doctor.fullName} · ${(stranded ? STRANDED_DISPLAY : TYPE_DISPLAY[type]).label}`}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
          />
        );
      }}
    </Section>
  );
}

export function RecentRecords({ childId }) {
  const navigation = useNavigation();
  const query = useRecords(childId);
  const seeAll = {
    label: t('See all'),
    'aria-label': t('See all records'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Records', params: { childId } }),
  };
  return (
    <Section
      title={t('Recent records')}
      query={query}
      pick={all => all.slice(0, SHOWN)}
      link={seeAll}>
      {record => (
        <ListRow
          key={record.id}
          icon={KIND_DISPLAY[record.kind].icon}
          tone={KIND_DISPLAY[record.kind].tone}
          title={record.title}
          subtitle={`${formatRecordDate(record)} · ${record.authorName}`}
          onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        />
      )}
    </Section>
  );
}

export function Threads({ childId }) {
  const { user } = useSession();
  const openConversation = useOpenConversation();
  const now = useNow(60_000);
  return (
    <Section title={t('Messages')} query={useThreadList({})} pick={about(childId)}>
      {thread => (
        <ThreadRow
          key={thread.key}
          thread={thread}
          user={user}
          now={now}
          onOpen={openConversation}
        />
      )}
    </Section>
  );
}
