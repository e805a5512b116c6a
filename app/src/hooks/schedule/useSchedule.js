import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { addDays } from '../../../../rules/calendar.js';
import {
  daysOffForm,
  hasHoursOn,
  hoursForm,
  withHours,
  withoutHours,
} from '../../../../rules/schemas/hours-form.js';
import { closure } from '../../../../rules/schemas/schedule.js';
import { ApiError } from '../../services/ApiError';
import { queryKeys } from '../../services/queryKeys';
import {
  blockDates,
  closeClinic,
  fetchBlockedDates,
  fetchClosures,
  fetchHours,
  reopenClinic,
  saveHours,
  unblockDates,
} from '../../services/schedule';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.doctors.all, queryKeys.slots.all, queryKeys.appointments.all];

const saved = (what, onDone) => ({
  invalidates,
  onSuccess({ strandedCount: count }) {
    const stranded =
      count > 0 &&
      t('{{count}} booked visits need rescheduling.', {
        count,
        defaultValue_one: '1 booked visit needs rescheduling.',
      });
    toast(stranded ? `${what} ${stranded}` : what, { tone: stranded ? 'caution' : 'good' });
    onDone();
  },
});

const reopened = { invalidates, onSuccess: () => toast(t('Open for booking again.')) };

export const hoursQuery = doctorId => ({
  queryKey: queryKeys.doctors.hours(doctorId),
  queryFn: () => fetchHours(doctorId),
});

export const useHours = doctorId => useQuery(hoursQuery(doctorId));

// The week is saved whole, so it is read again first: someone else may have changed another part.
// Its `version` covers the moment between that read and the save.
function useHoursChange(doctorId) {
  const queryClient = useQueryClient();
  return async change => {
    const latest = await fetchHours(doctorId);
    const reply = await saveHours(doctorId, {
      blocks: change(latest.blocks),
      version: latest.version,
    });
    queryClient.setQueryData(queryKeys.doctors.hours(doctorId), {
      ...latest,
      blocks: reply.blocks,
      version: reply.version,
    });
    return reply;
  };
}

const changedMeanwhile = () =>
  new ApiError({
    code: 'changed',
    status: 409,
    message: t(
      'These hours have changed since you opened them. Close this to see them as they are.',
    ),
  });

// The form starts as `block` on `weekdays`. `original` is the block that it replaces there, if any.
export function useHoursForm(doctor, { blocks, block, weekdays, original, clinics, onDone }) {
  const changeHours = useHoursChange(doctor.id);
  const [shownWeekdays] = useState(weekdays);
  const zoneOf = clinicId =>
    clinics.find(({ id }) => id === (clinicId ?? doctor.clinicId))?.timezone;

  // Hours that someone else has changed or removed must not come back from this older copy.
  function applyTo(latest, edit) {
    const replaced = shownWeekdays.filter(weekday => edit.weekdays.includes(weekday));
    if (original && !hasHoursOn(latest, replaced, original, edit)) throw changedMeanwhile();
    return withHours(latest, edit, original);
  }

  return useSchemaForm({
    schema: hoursForm({ blocks, original, zoneOf, now: now() }),
    defaultValues: {
      weekdays,
      start: block.start,
      end: block.end === '24:00' ? '00:00' : block.end,
      slotMinutes: String(block.slotMinutes),
      purpose: block.purpose ?? 'any',
      opensHoursBefore: String(block.opensHoursBefore ?? ''),
      clinicId: block.clinicId ?? doctor.clinicId,
    },
    send: edit => changeHours(latest => applyTo(latest, edit)),
    ...saved(t('Hours saved.'), onDone),
  });
}

export function useRemoveHours(doctorId, { original, onDone }) {
  const changeHours = useHoursChange(doctorId);
  function removeFrom(latest, weekdays) {
    if (!hasHoursOn(latest, weekdays, original)) throw changedMeanwhile();
    return withoutHours(latest, original, weekdays);
  }
  async function findResult(weekdays) {
    const hours = await fetchHours(doctorId);
    return !weekdays.some(weekday => hasHoursOn(hours.blocks, [weekday], original)) && hours;
  }
  return useAction(weekdays => changeHours(latest => removeFrom(latest, weekdays)), {
    ...saved(t('Hours removed.'), onDone),
    findResult,
  });
}

// Merges consecutive dates that are otherwise alike into one range, from `date` to `until`.
function toDateRanges(rows) {
  const ranges = [];
  for (const { date, start, end, reason, coverDoctorId } of rows) {
    const details = { start, end, reason, coverDoctorId };
    const continued = ranges.find(
      range =>
        addDays(range.until, 1) === date &&
        Object.keys(details).every(name => range[name] === details[name]),
    );
    if (continued) continued.until = date;
    else ranges.push({ date, until: date, ...details });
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
    schema: daysOffForm,
    defaultValues: {
      date: today,
      until: '',
      reason: '',
      isPartOfDay: false,
      start: '',
      end: '',
      coverDoctorId: '',
    },
    send: days => blockDates(doctorId, days),
    ...saved(t('Blocked.'), onDone),
  });

export const useUnblock = doctorId => useAction(range => unblockDates(doctorId, range), reopened);

export const useClosedRanges = clinicId =>
  useQuery({
    queryKey: queryKeys.doctors.closures(clinicId),
    queryFn: () => fetchClosures(clinicId),
    select: toDateRanges,
  });

export const useClosureForm = (clinicId, onDone) =>
  useSchemaForm({
    schema: closure,
    defaultValues: { date: '', until: '', reason: '' },
    send: days => closeClinic(clinicId, days),
    ...saved(t('The clinic is closed then.'), onDone),
  });

export const useReopen = clinicId => useAction(range => reopenClinic(clinicId, range), reopened);
