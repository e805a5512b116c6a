import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchFollowed, takeFollowedStep } from '../../services/follow';
import { showLanguageOf } from '../../services/language';
import { createQueryClient } from '../../services/queryCache';
import { setServerTime } from '../../utils/clock';
import { useAction } from '../useAction';
import { useLanguage } from '../useLanguage';

// A link's token opens no socket, so the page asks again and again.
const ASK_EVERY_MS = 4000;
const queryKey = ['follow'];

// What the session sets up for every other page.
export function useStandalonePage() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => void showLanguageOf(null), []);
  return { queryClient, isReady: Boolean(useLanguage()) };
}

export const hasEnded = error => error?.code === 'unauthorized';

export const useFollowed = token =>
  useQuery({
    queryKey,
    async queryFn() {
      const { clinic, visits, now } = await fetchFollowed(token);
      setServerTime(Date.parse(now));
      return { clinic, visits: visits.map(visit => ({ ...visit, type: 'clinic', clinic })) };
    },
    retry: false,
    refetchInterval: ({ state }) => !hasEnded(state.error) && ASK_EVERY_MS,
  });

// run({ action, travelMinutes })
export const useFollowedStep = (token, onSuccess) =>
  useAction(({ action, ...fields }) => takeFollowedStep(token, action, fields), {
    invalidates: [queryKey],
    onSuccess,
  });
