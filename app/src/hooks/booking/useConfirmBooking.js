import { useQueryClient } from '@tanstack/react-query';
import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { bookVisits, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { newId } from '../../utils/newId';
import { useUploads } from '../files/useUploads';
import { useAction } from '../useAction';

// After these errors only the time must be chosen again.
export const isSlotUnavailable = error =>
  ['slot_taken', 'not_a_slot', 'child_busy'].includes(error?.code);

const confirmOverLimit = ({ message }) =>
  confirm({
    title: t('Book past the limit?'),
    message,
    confirmLabel: t('Book anyway'),
    cancelLabel: t('Do not book'),
  });

// `run` takes the flow's answers, with `visits` as `{ child, reason, photos }`.
export function useConfirmBooking({ moving, draft, changeDraft, onDone, onSlotLost }) {
  const queryClient = useQueryClient();
  const isDesk = useSession().user.role === 'staff';
  const keysOf = useUploads();

  // All tries for a child share a clientId, so a retry after a lost reply cannot book twice, and one
  // with other answers corrects the visits.
  function nextTry(childIds) {
    const clientId = childIds.map(id => draft.clientIds[id]).find(Boolean) ?? newId();
    const attempt = (draft.attempt ?? 0) + 1;
    const used = Object.fromEntries(childIds.map(id => [id, clientId]));
    changeDraft({ clientIds: { ...draft.clientIds, ...used }, attempt });
    return { clientId, attempt };
  }

  async function requestOf({ doctor, type, purpose, startsAt, visits }) {
    const time = { doctorId: doctor.id, startsAt };
    if (moving.length > 0) {
      // Each visit keeps its own purpose, unless the flow had to ask for one.
      const alongWith = moving.slice(1).map(({ id }) => id);
      return { ...time, purpose: draft.answers.purpose, alongWith };
    }
    const uploaded = [];
    for (const { child, reason, photos } of visits) {
      uploaded.push({ childId: child.id, reason, photoKeys: await keysOf(photos) });
    }
    return {
      ...time,
      type,
      purpose,
      visits: uploaded,
      ...nextTry(visits.map(({ child }) => child.id)),
    };
  }

  const send = request =>
    moving.length > 0 ? rescheduleAppointment(moving[0].id, request) : bookVisits(request);

  // Gives the first visit, or null if the desk decides not to go past the limit.
  async function book(answers) {
    const request = await requestOf(answers);
    try {
      return await send(request);
    } catch (error) {
      if (!isDesk || error.code !== 'limit_reached') throw error;
      return (await confirmOverLimit(error)) ? send({ ...request, overLimit: true }) : null;
    }
  }

  return useAction(book, {
    invalidates: [queryKeys.slots.all, queryKeys.doctors.all],
    pushed: [queryKeys.appointments.all],
    onSuccess(appointment) {
      if (!appointment) return;
      queryClient.setQueryData(queryKeys.appointments.detail(appointment.id), appointment);
      onDone(appointment);
    },
    onError(error, { doctor, clinic, startsAt }) {
      // The person now knows that an earlier try was booked, so the next one is a new booking.
      if (error.fields?.clientId) changeDraft({ clientIds: {} });
      if (!isSlotUnavailable(error)) return;
      // No list that offered the lost slot may be shown again.
      queryClient.removeQueries({ queryKey: queryKeys.slots.all, type: 'inactive' });
      onSlotLost({ doctorId: doctor.id, startsAt, clinicId: clinic.id });
    },
  });
}
