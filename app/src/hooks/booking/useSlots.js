import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchDays, fetchSlots } from '../../services/booking';

// Other families' bookings are not announced, so a list on screen asks again now and then.
const SLOTS_REFRESH_MS = 5000;
const DAYS_REFRESH_MS = 30_000;

// Yesterday's free times would only mislead, so none are saved on the device.
function useFresh(queryKey, queryFn, everyMs, options) {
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
  useFresh(['slots', doctorId, 'days'], () => fetchDays(doctorId), DAYS_REFRESH_MS);

export const useSlots = (doctorId, date, options) =>
  useFresh(['slots', doctorId, date], () => fetchSlots(doctorId, date), SLOTS_REFRESH_MS, options);
