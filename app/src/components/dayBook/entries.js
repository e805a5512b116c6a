// A day book's column is `{ doctor, appointments, freeSlots, timeOff }`, as the API gives it.
import { formatClock } from '../../../../rules/clinic-time.js';
import { periodOf } from '../../../../rules/slots.js';

// A column's visits and free slots in order, each `{ key, doctor, period, appointment?, slot? }`.
export function entriesOf({ doctor, appointments, freeSlots }) {
  return [
    ...appointments.map(appointment => ({
      key: appointment.id,
      period: periodOf(appointment),
      appointment,
    })),
    ...freeSlots.map(slot => ({ key: doctor.id + slot.startsAt, period: periodOf(slot), slot })),
  ]
    .map(entry => ({ ...entry, doctor }))
    .sort((one, other) => one.period[0] - other.period[0]);
}

export const takesSlot = ({ slot, appointment }) => Boolean(slot) || appointment.scheduled;

export function timeOffText({ timeOff }) {
  if (timeOff.length === 0) return null;
  if (timeOff.some(({ start }) => !start)) return 'Away all day';
  return `Away ${timeOff.map(({ start, end }) => `${formatClock(start)} – ${formatClock(end)}`).join(', ')}`;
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
