import { isInConsult } from '../../../../rules/queue.js';
import { Button, QueryState, Screen } from '../../components/common';
import { HeldRow } from '../../components/lists/HeldRow';
import { HeldSpace } from '../../components/lists/HeldSpace';
import { StaffNotices } from '../../components/notices/StaffNotices';
import { DoctorDay } from '../../components/queue/DoctorDay';
import { formatQueueDay } from '../../components/queue/formatQueueDay';
import { LatePill } from '../../components/queue/LatePill';
import { useSession } from '../../context/SessionContext';
import { useCallNext } from '../../hooks/appointments/useStatusChange';
import { useHold } from '../../hooks/lists/useHeldList';
import { useDoctorQueue } from '../../hooks/queue/useQueues';
import { t } from '../../utils/i18n';

// Complete is on the patient's card and never in this spot, so a double tap on Call next cannot
// finish a visit. As a HeldRow, it takes no press just after its name has changed.
function CallNextButton({ entries = [] }) {
  const { run, busy } = useCallNext();
  const next = entries.some(isInConsult)
    ? undefined
    : entries.find(entry => entry.isFirstToCall)?.appointment;
  return (
    <HeldRow id={next?.id}>
      <Button
        label={next ? t('Call next: {{child}}', { child: next.child.fullName }) : t('Call next')}
        icon="campaign"
        disabled={!next}
        busy={busy}
        onPress={() => run(next.id)}
      />
    </HeldRow>
  );
}

export default function DoctorQueue({ navigation }) {
  const query = useDoctorQueue(useSession().user.id);
  const hold = useHold();
  return (
    <Screen
      title={t('Queue')}
      subtitle={query.data && formatQueueDay(query.data)}
      footer={<CallNextButton entries={query.data?.entries} />}>
      <HeldSpace hold={hold}>
        <StaffNotices />
        <LatePill minutes={query.data?.lateMinutes} />
      </HeldSpace>
      <QueryState query={query}>
        {queue => (
          <DoctorDay {...{ queue, hold }} onSeeSchedule={() => navigation.navigate('Schedule')} />
        )}
      </QueryState>
    </Screen>
  );
}
