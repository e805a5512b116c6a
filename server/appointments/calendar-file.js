import ical from 'ical-generator';
import { clinicPlace } from '../../rules/words.js';

const TITLES = { clinic: 'Clinic visit', remote: 'Remote consult', video: 'Video consult' };
const REMINDER_SECONDS = 60 * 60;

// Rises with every move and with the cancellation, so that a calendar takes the latest version.
export const revisionOf = ({ timesMoved, status }) => timesMoved + (status === 'cancelled' ? 1 : 0);

// Calendars are shared and synced to other companies, so the event holds no reason or specialty.
function calendarOf(appointment, method, { named = true, ...people } = {}) {
  const { type, childName, doctorName, clinicName, clinicPhone } = appointment;
  const isCancelled = appointment.status === 'cancelled';
  const isAtClinic = type === 'clinic';
  const event = {
    id: appointment.id,
    sequence: revisionOf(appointment),
    stamp: new Date(Date.now()),
    start: appointment.startsAt,
    end: appointment.endsAt,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    summary: named ? `${TITLES[type]}: ${childName} with ${doctorName}` : TITLES[type],
    location: isAtClinic ? clinicPlace(clinicName, appointment.clinicAddress) : null,
    description: [
      isAtClinic ? 'Check in from the app or at the front desk.' : 'Join from the app.',
      clinicPhone && `${clinicName}: ${clinicPhone}`,
    ]
      .filter(Boolean)
      .join('\n'),
    alarms: isCancelled ? [] : [{ type: 'display', trigger: REMINDER_SECONDS }],
    ...people,
  };
  return { prodId: '//Pediatric Telemedicine//Visits//EN', method, events: [event] };
}

export const calendarFileOf = appointment => `${ical(calendarOf(appointment, 'PUBLISH'))}\r\n`;

// The calendar part of a mail (RFC 5546), as ical-generator's data. `from` and `to` are addresses.
export function calendarInvitationOf(appointment, { from, to, named }) {
  const method = appointment.status === 'cancelled' ? 'CANCEL' : 'REQUEST';
  const organizer = { name: appointment.clinicName, email: from };
  const attendees = [{ email: to, status: 'ACCEPTED', rsvp: false }];
  return calendarOf(appointment, method, { named, organizer, attendees });
}
