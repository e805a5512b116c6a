import { useQuery } from '@tanstack/react-query';
import { addDays } from '../../../../rules/calendar.js';
import { daysOff, hoursForm } from '../../../../rules/schemas/schedule.js';
import { queryKeys } from '../../services/queryKeys';
import {
  blockDates,
  fetchBlockedDates,
  fetchHours,
  saveHours,
  unblockDates,
} from '../../services/schedule';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.doctors.all, queryKeys.slots.all, queryKeys.appointments.all];

const saved = (what, onDone) => ({
  invalidates,
  onSuccess({ strandedCount: count }) {
    const countText = count === 1 ? '1 booked visit needs' : `${count} booked visits need`;
    toast(count > 0 ? `${what} ${countText} a new time.` : what, {
      tone: count > 0 ? 'caution' : 'good',
    });
    onDone();
  },
});

export const useHours = doctorId =>
  useQuery({ queryKey: queryKeys.doctors.hours(doctorId), queryFn: () => fetchHours(doctorId) });

// Saves `block` on the chosen weekdays. `others` are the week's remaining blocks, which are kept.
export const useHoursForm = (doctorId, { block, others, onDone }) =>
  useSchemaForm({
    schema: hoursForm(others),
    defaultValues: {
      weekdays: [block.weekday],
      start: block.start,
      end: block.end === '24:00' ? '00:00' : block.end,
      slotMinutes: String(block.slotMinutes),
    },
    send: hours => saveHours(doctorId, hours),
    ...saved('Hours saved.', onDone),
  });

export const useRemoveHours = (doctorId, { others, onDone }) =>
  useAction(() => saveHours(doctorId, { blocks: others }), saved('Hours removed.', onDone));

// Merges consecutive dates with the same reason into one `{ date, until, reason }`.
function toDateRanges(blockedDates) {
  const ranges = [];
  for (const { date, reason } of blockedDates) {
    const last = ranges.at(-1);
    if (last?.reason === reason && addDays(last.until, 1) === date) last.until = date;
    else ranges.push({ date, until: date, reason });
  }
  return ranges;
}

export const useBlockedRanges = doctorId =>
  useQuery({
    queryKey: queryKeys.doctors.blockedDates(doctorId),
    queryFn: () => fetchBlockedDates(doctorId),
    select: toDateRanges,
  });

export const useBlockForm = (doctorId, { today, onDone }) =>
  useSchemaForm({
    schema: daysOff,
    defaultValues: { date: today, until: '', reason: '' },
    send: days => blockDates(doctorId, days),
    ...saved('Blocked.', onDone),
  });

export const useUnblock = doctorId =>
  useAction(range => unblockDates(doctorId, range), {
    invalidates,
    onSuccess: () => toast('Open for booking again.'),
  });
