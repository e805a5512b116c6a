import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { datesInWindow } from '../../../../rules/slots.js';
import { fetchDays, fetchFirstSlots, fetchSlots } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';
import { now } from '../../utils/clock';

// The server sends no event when another family books, so slots on screen are polled.
const SLOTS_REFRESH_MS = 5000;
const FIRST_SLOTS_REFRESH_MS = 15_000;
const DAYS_REFRESH_MS = 30_000;

// Free slots go out of date quickly, so they are never saved on the device.
function usePolledQuery(queryKey, queryFn, everyMs) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn,
    refetchInterval: isFocused && everyMs,
    gcTime: 60_000,
    meta: { persist: false },
  });
}

// A `search` is `{ purpose?, count?, moving? }`.
export const useDays = (doctorId, search) =>
  usePolledQuery(
    queryKeys.slots.days(doctorId, search),
    () => fetchDays(doctorId, search),
    DAYS_REFRESH_MS,
  );

export const useSlots = (doctorId, date, search) =>
  usePolledQuery(
    queryKeys.slots.onDate(doctorId, date, search),
    () => fetchSlots(doctorId, { from: date, to: date, ...search }),
    SLOTS_REFRESH_MS,
  );

// Those of every day that can be booked, or up to `search.to`.
export const useAllSlots = (doctorId, search) =>
  usePolledQuery(
    queryKeys.slots.everyDay(doctorId, search),
    () => fetchSlots(doctorId, { ...datesInWindow(now()), ...search }),
    DAYS_REFRESH_MS,
  );

export const useFirstSlots = search =>
  usePolledQuery(
    queryKeys.slots.first(search),
    () => fetchFirstSlots(search),
    FIRST_SLOTS_REFRESH_MS,
  );
