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
function usePolledQuery(queryKey, queryFn, everyMs, options) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn,
    refetchInterval: isFocused && everyMs,
    gcTime: 60_000,
    meta: { persist: false },
    ...options,
  });
}

export const useDays = (doctorId, purpose) =>
  usePolledQuery(
    queryKeys.slots.days(doctorId, purpose),
    () => fetchDays(doctorId, purpose),
    DAYS_REFRESH_MS,
  );

export const useSlots = (doctorId, date, { purpose, ...options } = {}) =>
  usePolledQuery(
    queryKeys.slots.onDate(doctorId, date, purpose),
    () => fetchSlots(doctorId, { from: date, to: date, purpose }),
    SLOTS_REFRESH_MS,
    options,
  );

export const useAllSlots = (doctorId, purpose) =>
  usePolledQuery(
    queryKeys.slots.everyDay(doctorId, purpose),
    () => fetchSlots(doctorId, { ...datesInWindow(now()), purpose }),
    DAYS_REFRESH_MS,
  );

export const useFirstSlots = search =>
  usePolledQuery(
    queryKeys.slots.first(search),
    () => fetchFirstSlots(search),
    FIRST_SLOTS_REFRESH_MS,
  );
