// What the kinds about an appointment share.
import { dateIn } from '../../../rules/calendar.js';
import { formatDay, formatTime, zoneName } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';
import { clinicPlace } from '../../../rules/words.js';
import { isInClinic } from '../../../rules/visit-type.js';
import { isAccepted, travelersOf } from '../../appointments/trips.js';

// From a row of `selectAppointments`: where, when and with whom.
export function slotFactsOf(row) {
  const { startsAt, timezone, type, doctorName, clinicName, clinicAddress, clinicPhone } = row;
  return { startsAt, timezone, type, doctorName, clinicName, clinicAddress, clinicPhone };
}

// The part of `notify`'s argument that comes from a row of `selectAppointments`.
export const aboutAppointment = (row, facts) => ({
  to: travelersOf(row),
  // A family that has not yet accepted the child is still told when to come, without names.
  ...(!isAccepted(row) && { nameless: true }),
  childId: row.childId,
  appointmentId: row.id,
  facts: { childName: row.childName, ...slotFactsOf(row), ...facts },
});

const dayAndTime = ({ startsAt, timezone }) => ({
  day: formatDay(dateIn(timezone, startsAt)),
  time: formatTime(startsAt, timezone),
});

// Never "today": it is read later, and perhaps in another time zone.
export const when = slot =>
  msg('{{day}} at {{time}} ({{zone}})', { ...dayAndTime(slot), zone: zoneName(slot.timezone) });

// The time before a move. It leaves out the day and the zone where the new time has the same.
export function whenBefore({ startsAt, timezone, previous }) {
  if (previous.timezone !== timezone) return when(previous);
  const { day, time } = dayAndTime(previous);
  const isSameDay = dateIn(timezone, previous.startsAt) === dateIn(timezone, startsAt);
  return isSameDay ? time : msg('{{day}} at {{time}}', { day, time });
}

export const where = ({ type, clinicName, clinicAddress }) =>
  isInClinic(type) ? clinicPlace(clinicName, clinicAddress) : msg('a call in the app');

export const namesIn = ({ childName, doctorName }) => ({ child: childName, doctor: doctorName });

export const peopleLines = ({ childName: child, doctorName: doctor }, named) =>
  named ? [msg('For: {{child}}', { child }), doctor && msg('With: {{doctor}}', { doctor })] : [];

export const whenLine = facts => msg('When: {{when}}', { when: when(facts) });

export const whereLine = facts => msg('Where: {{place}}', { place: where(facts) });

export const appointmentLines = (facts, named) => [...peopleLines(facts, named), whenLine(facts)];

export const withPlace = (facts, named) => [...appointmentLines(facts, named), whereLine(facts)];

export const appointmentKind = {
  path: ({ appointmentId }) => links.appointment(appointmentId),
  fields: ({ doctorName, startsAt, timezone, previous }) => ({
    doctorName,
    startsAt: new Date(startsAt),
    timezone,
    ...(previous && { previousStartsAt: new Date(previous.startsAt) }),
  }),
};
