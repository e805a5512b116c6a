import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dateIn } from '../../../../rules/calendar.js';
import { movedTo } from '../../../../rules/queue.js';
import { refetch } from '../../services/queryCache';
import { DESK_KEY, fetchDesk, fetchQueue, moveEntry } from '../../services/queue';
import { useAction } from '../useAction';
import { useNow } from '../useNow';

// A screen that stays open overnight turns to the new day.
function useTodays(queryKey, queryFn) {
  const query = useQuery({ queryKey, queryFn });
  const now = useNow();
  const { data, refetch: fetchAgain } = query;
  const isOver = Boolean(data) && data.date < dateIn(data.timezone, now);
  useEffect(() => {
    if (isOver) fetchAgain({ cancelRefetch: false });
  }, [isOver, now, fetchAgain]);
  return query;
}

export const useDoctorQueue = doctorId =>
  useTodays(['queue', doctorId], () => fetchQueue(doctorId));

export const useDesk = () => useTodays(DESK_KEY, fetchDesk);

// `entries` shows a move at once, and holds it until the server's own order has arrived.
export function useReorder({ doctorId, entries }) {
  const queryClient = useQueryClient();
  const { run, busy, input } = useAction(entry =>
    moveEntry(doctorId, entry).finally(() => refetch(queryClient, DESK_KEY)),
  );
  const moving = busy && entries.find(entry => entry.appointmentId === input.appointmentId);
  return {
    entries: moving && input.toPosition ? movedTo(entries, moving, input.toPosition) : entries,
    move: (appointmentId, toPosition) => run({ appointmentId, toPosition }),
    skip: appointmentId => run({ appointmentId }),
  };
}
