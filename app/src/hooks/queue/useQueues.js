import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isToday } from '../../../../rules/appointment-status.js';
import { dateIn } from '../../../../rules/calendar.js';
import { inBookedOrder, movedTo } from '../../../../rules/queue.js';
import { refetch } from '../../services/queryCache';
import { queryKeys } from '../../services/queryKeys';
import { fetchQueue, moveEntry, orderByBookedTime } from '../../services/queue';
import { useAppointments } from '../appointments/useAppointments';
import { useAction } from '../useAction';
import { useNow } from '../useNow';
import { deskQuery } from './deskQuery';

// Refetches after midnight, so that a screen left open overnight shows the new day.
function useTodayQuery(options) {
  const query = useQuery(options);
  const now = useNow();
  const { data, refetch: fetchAgain } = query;
  const isOver = Boolean(data) && data.date < dateIn(data.timezone, now);
  useEffect(() => {
    if (isOver) fetchAgain({ cancelRefetch: false });
  }, [isOver, now, fetchAgain]);
  return query;
}

export const useDoctorQueue = doctorId =>
  useTodayQuery({
    queryKey: queryKeys.queue.ofDoctor(doctorId),
    queryFn: () => fetchQueue(doctorId),
  });

const JUST_SEEN = 2;

// A doctor's latest completed visits of today, so that a slip can be taken back.
export function useJustSeen() {
  const past = useAppointments({ view: 'past', limit: 10 }).data ?? [];
  const now = useNow();
  return past.filter(one => one.status === 'completed' && isToday(one, now)).slice(0, JUST_SEEN);
}

export const useDesk = () => useTodayQuery(deskQuery);

const hasSeveralDoctors = desk => desk.items.length > 1;

// False at a clinic with one doctor, who has nobody to hand over to. The whole desk is too much to
// fetch again for each visit that is opened.
export const useHasColleagues = ({ enabled }) =>
  useQuery({ ...deskQuery, select: hasSeveralDoctors, staleTime: Infinity, enabled }).data;

function byBookedTime(waiting) {
  const timesOf = entry => ({
    entry,
    scheduled: entry.appointment.scheduled,
    startsAt: Date.parse(entry.appointment.startsAt),
    enteredAt: Date.parse(entry.enteredAt),
  });
  return inBookedOrder(waiting.map(timesOf)).map(({ entry }) => entry);
}

// The order of those `waiting`, updated optimistically until the server's has been fetched, and
// the `positions` that they hold. `byBookedTime` is there only while it would change the order.
export function useReorder({ doctorId, entries }) {
  const queryClient = useQueryClient();
  const { run, busy, input } = useAction(({ send }) =>
    send().finally(() => refetch(queryClient, queryKeys.queue.desk)),
  );
  const stored = entries.filter(entry => entry.status !== 'in_consult');
  const positions = stored.map(entry => entry.position);
  const waiting = busy && input.reorder ? input.reorder(stored) : stored;
  const isSorted = byBookedTime(waiting).every((entry, index) => entry === waiting[index]);

  const move = (appointmentId, index) =>
    run({
      send: () => moveEntry(doctorId, { appointmentId, toPosition: positions[index] }),
      reorder(queue) {
        const moving = queue.find(entry => entry.appointmentId === appointmentId);
        return moving ? movedTo(queue, moving, index + 1) : queue;
      },
    });
  const sort = () => run({ send: () => orderByBookedTime(doctorId), reorder: byBookedTime });
  return {
    waiting,
    positions,
    move,
    skip: appointmentId => run({ send: () => moveEntry(doctorId, { appointmentId }) }),
    byBookedTime: isSorted ? null : sort,
  };
}
