import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchDays, fetchSlots } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';

// The server sends no event when another family books, so slots on screen are polled.
const SLOTS_REFRESH_MS = 5000;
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

export const useDays = doctorId =>
  usePolledQuery(queryKeys.slots.days(doctorId), () => fetchDays(doctorId), DAYS_REFRESH_MS);

export const useSlots = (doctorId, date, options) =>
  usePolledQuery(
    queryKeys.slots.onDate(doctorId, date),
    () => fetchSlots(doctorId, date),
    SLOTS_REFRESH_MS,
    options,
  );
