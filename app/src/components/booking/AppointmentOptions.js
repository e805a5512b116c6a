import { useState } from 'react';
import { isInsideCutoff, NOT_YET_SEEN } from '../../../../rules/appointment-status.js';
import { useSession } from '../../context/SessionContext';
import { useReasonForm, useWantsEarlier } from '../../hooks/booking/useAppointmentEdits';
import { useEarlierSlot } from '../../hooks/booking/useEarlierSlot';
import { useNoticeQuery } from '../../hooks/notices/useNotices';
import { useNow } from '../../hooks/useNow';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { ListRow, Notice, RowGroup } from '../common';
import { FormSheet, ToggleRow } from '../inputs';
import { TakeOfferButton } from '../notices/TakeOfferButton';
import { ReasonField } from './ReasonField';
import { usePhotosOf } from './VisitPhotos';
import { PhotosField } from './VisitReasons';

function ReasonSheet({ appointment, onClose }) {
  const isFamily = useSession().user.role === 'guardian';
  const form = useReasonForm(appointment, usePhotosOf(appointment), () => {
    toast(t('The reason is saved.'));
    onClose();
  });
  return (
    <FormSheet title={t('Edit the reason')} {...{ form, onClose }}>
      <ReasonField control={form.control} name="reason" />
      {isFamily ? (
        <PhotosField
          files={form.watch('photos')}
          onChange={files => form.setValue('photos', files, { shouldDirty: true })}
        />
      ) : null}
    </FormSheet>
  );
}

// Notices tell only of times that open later, so one that is free already is shown here.
function FreeAlready({ appointment }) {
  const now = useNow();
  const slot = useEarlierSlot(appointment);
  const notices = useNoticeQuery().data ?? [];
  const { id: appointmentId, doctorId } = appointment;
  const offersSlot = notice =>
    notice.appointmentId === appointmentId && notice.offer?.startsAt === slot.startsAt;
  if (!slot || notices.some(offersSlot)) return null;
  const { startsAt } = slot;
  return (
    <Notice
      role="status"
      icon="event-available"
      title={t('An earlier time is free now')}
      message={formatAppointmentWhen({ ...appointment, startsAt }, now)}
      className="mx-4 mb-3">
      <TakeOfferButton
        notice={{ appointmentId, offer: { doctorId, startsAt } }}
        className="mt-1 self-start"
      />
    </Notice>
  );
}

function EarlierTimeRow({ appointment, isFamily }) {
  const [wantsEarlier, setWantsEarlier] = useWantsEarlier(appointment);
  return (
    <>
      <ToggleRow
        icon="update"
        title={
          isFamily
            ? t('Tell me if an earlier time opens')
            : t('Tell the family if an earlier time opens')
        }
        subtitle={t('The visit stays as it is until an earlier time is taken.')}
        value={wantsEarlier}
        onChange={setWantsEarlier}
      />
      {wantsEarlier ? <FreeAlready appointment={appointment} /> : null}
    </>
  );
}

// A mail about an earlier time leads to the visit, so the offer is repeated there.
export function EarlierOffers({ appointment }) {
  const notices = useNoticeQuery().data ?? [];
  return notices
    .filter(notice => notice.offer && notice.appointmentId === appointment.id)
    .map(notice => (
      <Notice key={notice.id} icon="event-available" title={notice.title} message={notice.text}>
        <TakeOfferButton notice={notice} className="mt-1 self-start" />
      </Notice>
    ));
}

export function AppointmentOptions({ appointment }) {
  const { role } = useSession().user;
  const now = useNow();
  const [isEditing, setEditing] = useState(false);
  const { status, scheduled, startsAt, reason, familyOnApp } = appointment;
  const isEditable = role !== 'doctor' && NOT_YET_SEEN.includes(status);
  const canBeEarlier =
    status === 'booked' && scheduled && familyOnApp !== false && !isInsideCutoff(startsAt, now);
  return (
    <>
      {isEditable ? (
        <RowGroup>
          {canBeEarlier ? (
            <EarlierTimeRow appointment={appointment} isFamily={role === 'guardian'} />
          ) : null}
          <ListRow
            icon="edit-note"
            title={reason ? t('Edit the reason') : t('Add a reason')}
            onPress={() => setEditing(true)}
          />
        </RowGroup>
      ) : null}
      {/* It stays open if the consult starts meanwhile, so that what was typed is not lost. */}
      {isEditing ? (
        <ReasonSheet appointment={appointment} onClose={() => setEditing(false)} />
      ) : null}
    </>
  );
}
