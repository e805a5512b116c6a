import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dateIn, MINUTE } from '../../../../rules/calendar.js';
import { queryKeys } from '../../services/queryKeys';
import { fetchJustSeen, fetchQueue } from '../../services/queue';
import { useNow } from '../useNow';
import { deskQuery } from './deskQuery';

// Refetches after midnight, so that a screen left open overnight shows the new day.
function useTodayQuery(options) {
  // The socket keeps it current, so a screen or a sheet that opens need not fetch it again.
  const query = useQuery({ ...options, staleTime: MINUTE });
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

// A doctor's latest completed visits of today, so that a slip can be taken back.
export const useJustSeen = (doctorId, today) =>
  useQuery({
    queryKey: queryKeys.appointments.list({ justSeenOn: today }),
    queryFn: () => fetchJustSeen(doctorId),
    meta: { persist: false },
  }).data?.items ?? [];

export const useDesk = () => useTodayQuery(deskQuery);

const hasSeveralDoctors = desk => desk.items.length > 1;

// False at a clinic with one doctor, who has nobody to hand over to. The whole desk is too much to
// fetch again for each visit that is opened.
export const useHasColleagues = ({ enabled }) =>
  useQuery({ ...deskQuery, select: hasSeveralDoctors, staleTime: Infinity, enabled }).data;
