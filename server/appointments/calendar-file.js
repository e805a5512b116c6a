import ical from 'ical-generator';
import { ALARM_MINUTES, calendarEventOf } from '../../rules/calendar-event.js';
import { msg } from '../../rules/text.js';
import { translate } from '../http/language.js';

// The server reads no replies, so a parent who declines the invitation would still be expected.
export const HOW_TO_CANCEL = msg(
  'To cancel, use the app or call the clinic. Replying by email or declining in your calendar does not cancel the visit.',
);

// Rises with every move and with the cancellation, so that a calendar takes the latest version.
export const revisionOf = ({ timesMoved, status }) => timesMoved + (status === 'cancelled' ? 1 : 0);

function calendarOf(appointment, method, { named = true, language, ...people }) {
  const word = message => translate(language, message);
  const isCancelled = appointment.status === 'cancelled';
  const event = {
    id: appointment.id,
    sequence: revisionOf(appointment),
    stamp: new Date(Date.now()),
    start: appointment.startsAt,
    end: appointment.endsAt,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    ...calendarEventOf(appointment, word, { named }),
    alarms: isCancelled ? [] : [{ type: 'display', trigger: ALARM_MINUTES * 60 }],
    ...people,
  };
  if (method === 'REQUEST') event.description += `\n${word(HOW_TO_CANCEL)}`;
  return { prodId: '//Pediatric Telemedicine//Visits//EN', method, events: [event] };
}

export const calendarFileOf = (appointment, options) =>
  `${ical(calendarOf(appointment, 'PUBLISH', options))}\r\n`;

// The calendar part of a mail (RFC 5546), as ical-generator's data. `from` and `to` are addresses.
export function calendarInvitationOf(appointment, { from, to, ...wording }) {
  const method = appointment.status === 'cancelled' ? 'CANCEL' : 'REQUEST';
  const organizer = { name: appointment.clinicName, email: from };
  const attendees = [{ email: to, status: 'ACCEPTED', rsvp: false }];
  return calendarOf(appointment, method, { ...wording, organizer, attendees });
}
