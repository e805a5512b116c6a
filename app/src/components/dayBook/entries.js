// A day book's column is `{ doctor, appointments, freeSlots, timeOff }`, as the API gives it.
import { periodOf } from '../../../../rules/slots.js';
import { formatClock } from '../../utils/dates';
import { t } from '../../utils/i18n';

// A column's visits and free slots in order, each `{ key, doctor, period, hasSlot }` with its
// `appointment` or `slot`. A slot keeps its key whether it is free or booked, so its cell and the
// focus stay where they are. A walk-in has no slot, nor has a visit squeezed in beside another.
export function entriesOf({ doctor, consultTypes, appointments, freeSlots }) {
  const entries = [
    ...freeSlots.map(slot => ({ period: periodOf(slot), slot, consultTypes })),
    ...appointments.map(appointment => ({ period: periodOf(appointment), appointment })),
  ].sort((one, other) => one.period[0] - other.period[0]);
  let takenUntil = 0;
  return entries.map(entry => {
    const { slot, appointment, period } = entry;
    const hasSlot = Boolean(slot) || (appointment.scheduled && period[0] >= takenUntil);
    if (hasSlot) takenUntil = period[1];
    return { ...entry, doctor, hasSlot, key: hasSlot ? doctor.id + period[0] : appointment.id };
  });
}

export const keyOfEntry = entry => entry.key;

// What a HeldRow takes an entry to be: when a slot is booked or freed, it becomes another thing.
export const idOfEntry = entry => entry.appointment?.id ?? entry.key;

export function timeOffText({ timeOff }) {
  if (timeOff.length === 0) return null;
  if (timeOff.some(({ start }) => !start)) return t('Away all day');
  const hours = timeOff.map(({ start, end }) => `${formatClock(start)} – ${formatClock(end)}`);
  return t('Away {{hours, list}}', { hours });
}

const STEPS = { ArrowUp: [0, -1], ArrowDown: [0, 1], ArrowLeft: [-1, 0], ArrowRight: [1, 0] };

// The entry that an arrow key leads to, in lists of entries that stand side by side.
export function neighbourOf(lists, entryKey, arrow) {
  if (!STEPS[arrow]) return null;
  const [sideways, down] = STEPS[arrow];
  const columns = lists.filter(list => list.length > 0);
  const column = columns.findIndex(list => list.some(({ key }) => key === entryKey));
  if (column < 0) return null;
  const row = columns[column].findIndex(({ key }) => key === entryKey);
  const entry = columns[column][row];
  if (down) return columns[column][row + down] ?? entry;
  const distance = ({ period }) => Math.abs(period[0] - entry.period[0]);
  return [...(columns[column + sideways] ?? [entry])].sort(
    (one, other) => distance(one) - distance(other),
  )[0];
}
