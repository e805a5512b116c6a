import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../../../rules/calendar.js';
import { findMoved, rescheduleAppointment } from '../../services/appointments';
import { fetchDayBook } from '../../services/booking';
import { printHtml } from '../../services/print';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

// Changes arrive by the socket. The timer is for free slots, which lapse as they come near.
export const useDayBook = (clinicId, date, { persist }) =>
  useQuery({
    queryKey: queryKeys.appointments.dayBook(date),
    queryFn: () => fetchDayBook(clinicId, date),
    refetchInterval: useIsFocused() && MINUTE,
    meta: { persist },
  });

export const printDay = html =>
  printHtml(html).catch(() => toast(t("This device can't print."), { tone: 'bad' }));

export const useMoveAppointment = onSuccess =>
  useAction(({ id, ...time }) => rescheduleAppointment(id, time), {
    findResult: ({ id, ...time }) => findMoved(id, time),
    invalidates: [queryKeys.appointments.all, queryKeys.slots.all],
    onSuccess,
  });
