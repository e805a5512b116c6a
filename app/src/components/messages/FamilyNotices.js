import { ScrollView } from 'react-native';
import { useClosedClinic } from '../../hooks/clinics/useClosedClinics';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { lastDayOfLeave, leaveOf } from '../../utils/threadLabels';
import { ClosedNotice } from '../clinics/ClosedNotice';
import { Notice } from '../common';

function LeaveNotice({ doctor, leave }) {
  return (
    <Notice
      icon="event-busy"
      title={t('{{doctor}} is away through {{date}}', {
        doctor: doctor.fullName,
        date: lastDayOfLeave(leave),
      })}
      message={
        leave.cover
          ? t('{{name}} is covering and will read your messages.', {
              name: leave.cover.fullName,
            })
          : t('Nobody is covering these messages. For a faster answer, call the clinic.')
      }
    />
  );
}

// What a family should know before it writes. It scrolls, so that large text or an open keyboard
// leaves room for the messages.
export function FamilyNotices({ conversation }) {
  const closed = useClosedClinic(conversation.clinic?.id);
  const leave = leaveOf(conversation, useNow(60_000));
  if (!closed && !leave) return null;
  return (
    <ScrollView
      tabIndex={0}
      className="max-h-[45%] shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-2">
      {closed ? <ClosedNotice clinic={closed} /> : null}
      {leave ? <LeaveNotice doctor={conversation.doctor} leave={leave} /> : null}
    </ScrollView>
  );
}
