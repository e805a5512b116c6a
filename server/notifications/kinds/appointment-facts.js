// What the kinds about an appointment share.
import { dateIn } from '../../../rules/calendar.js';
import { formatDay, formatTime, zoneName } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { clinicPlace } from '../../../rules/words.js';
import { isInClinic } from '../../../rules/visit-type.js';

// From a row of `selectAppointments`: where, when and with whom.
export function slotFactsOf(row) {
  const { startsAt, timezone, type, doctorName, clinicName, clinicAddress, clinicPhone } = row;
  return { startsAt, timezone, type, doctorName, clinicName, clinicAddress, clinicPhone };
}

// The part of `notify`'s argument that comes from a row of `selectAppointments`.
export const aboutAppointment = (row, facts) => ({
  ...recipientsOfAppointment(row),
  childId: row.childId,
  appointmentId: row.id,
  facts: { childName: row.childName, ...slotFactsOf(row), ...facts },
});

// Never "today": it is read later, and perhaps in another zone.
export const when = ({ startsAt, timezone }) =>
  `${formatDay(dateIn(timezone, startsAt))} at ${formatTime(startsAt, timezone)} (${zoneName(timezone)})`;

// The time before a move, without the day or the zone where `when(facts)` has just said the same.
export function whenBefore({ startsAt, timezone, previous }) {
  if (previous.timezone !== timezone) return when(previous);
  const date = dateIn(timezone, previous.startsAt);
  const time = formatTime(previous.startsAt, timezone);
  return date === dateIn(timezone, startsAt) ? time : `${formatDay(date)} at ${time}`;
}

export const where = ({ type, clinicName, clinicAddress }) =>
  isInClinic(type) ? clinicPlace(clinicName, clinicAddress) : 'a call in the app';

export const peopleLines = ({ childName, doctorName }, named) =>
  named ? [`For: ${childName}`, `With: ${doctorName}`] : [];

export const appointmentLines = (facts, named) => [
  ...peopleLines(facts, named),
  `When: ${when(facts)}`,
];

export const withPlace = (facts, named) => [
  ...appointmentLines(facts, named),
  `Where: ${where(facts)}`,
];

export const appointmentKind = {
  path: ({ appointmentId }) => links.appointment(appointmentId),
  fields: ({ doctorName, startsAt, timezone, previous }) => ({
    doctorName,
    startsAt: new Date(startsAt),
    timezone,
    ...(previous && { previousStartsAt: new Date(previous.startsAt) }),
  }),
};

// A family that has yet to accept the child must still hear when to come, but of no name.
export function recipientsOfAppointment({ guardianIds, guardianId }) {
  return guardianIds.length > 0 ? { to: guardianIds } : { to: [guardianId], nameless: true };
}
