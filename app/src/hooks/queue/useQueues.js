import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dateIn } from '../../../../rules/calendar.js';
import { movedTo } from '../../../../rules/queue.js';
import { refetch } from '../../services/queryCache';
import { queryKeys } from '../../services/queryKeys';
import { fetchDesk, fetchQueue, moveEntry } from '../../services/queue';
import { useAction } from '../useAction';
import { useNow } from '../useNow';

// Refetches after midnight, so that a screen left open overnight shows the new day.
function useTodayQuery(queryKey, queryFn) {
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
  useTodayQuery(queryKeys.queue.ofDoctor(doctorId), () => fetchQueue(doctorId));

export const useDesk = () => useTodayQuery(queryKeys.queue.desk, fetchDesk);

// `entries` is updated optimistically until the server's order has been fetched.
export function useReorder({ doctorId, entries }) {
  const queryClient = useQueryClient();
  const { run, busy, input } = useAction(entry =>
    moveEntry(doctorId, entry).finally(() => refetch(queryClient, queryKeys.queue.desk)),
  );
  const moving = busy && entries.find(entry => entry.appointmentId === input.appointmentId);
  return {
    entries: moving && input.toPosition ? movedTo(entries, moving, input.toPosition) : entries,
    move: (appointmentId, toPosition) => run({ appointmentId, toPosition }),
    skip: appointmentId => run({ appointmentId }),
  };
}
