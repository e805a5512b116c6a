import { useQuery } from '@tanstack/react-query';
import { addDays } from '../../../../rules/calendar.js';
import { daysOff, hoursForm } from '../../../../rules/schemas/schedule.js';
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

const invalidates = [['doctors'], ['slots'], ['appointments']];

const saved = (what, onDone) => ({
  invalidates,
  onSuccess({ strandedCount: count }) {
    const visits = count === 1 ? '1 booked visit needs' : `${count} booked visits need`;
    toast(count > 0 ? `${what} ${visits} a new time.` : what, {
      tone: count > 0 ? 'caution' : 'good',
    });
    onDone();
  },
});

export const useHours = doctorId =>
  useQuery({ queryKey: ['doctors', doctorId, 'hours'], queryFn: () => fetchHours(doctorId) });

// Saves `block` on the chosen days, beside the week's `others`.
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

// Days that follow each other for the same reason read as one `{ date, until, reason }`.
function inRuns(blockedDates) {
  const runs = [];
  for (const { date, reason } of blockedDates) {
    const last = runs.at(-1);
    if (last?.reason === reason && addDays(last.until, 1) === date) last.until = date;
    else runs.push({ date, until: date, reason });
  }
  return runs;
}

export const useBlockedRuns = doctorId =>
  useQuery({
    queryKey: ['doctors', doctorId, 'blocked-dates'],
    queryFn: () => fetchBlockedDates(doctorId),
    select: inRuns,
  });

export const useBlockForm = (doctorId, { today, onDone }) =>
  useSchemaForm({
    schema: daysOff,
    defaultValues: { date: today, until: '', reason: '' },
    send: days => blockDates(doctorId, days),
    ...saved('Blocked.', onDone),
  });

export const useUnblock = doctorId =>
  useAction(run => unblockDates(doctorId, run), {
    invalidates,
    onSuccess: () => toast('Open for booking again.'),
  });
