import ical from 'ical-generator';
import { clinicPlace } from '../../rules/words.js';

const TITLES = { clinic: 'Clinic visit', remote: 'Remote consult', video: 'Video consult' };
const REMINDER_SECONDS = 60 * 60;

// Calendars are shared and synced to other companies, so the file holds no reason or specialty.
// The id and a rising sequence make a second import update the first.
export function calendarFileOf(appointment) {
  const isCancelled = appointment.status === 'cancelled';
  const isAtClinic = appointment.type === 'clinic';
  const calendar = ical({ prodId: '//Pediatric Telemedicine//Visits//EN', method: 'PUBLISH' });
  calendar.createEvent({
    id: appointment.id,
    sequence: appointment.timesMoved + (isCancelled ? 1 : 0),
    stamp: new Date(Date.now()),
    start: appointment.startsAt,
    end: appointment.endsAt,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    summary: `${TITLES[appointment.type]}: ${appointment.childName} with ${appointment.doctorName}`,
    location: isAtClinic ? clinicPlace(appointment.clinicName, appointment.clinicAddress) : null,
    description: [
      isAtClinic ? 'Check in from the app or at the front desk.' : 'Join from the app.',
      appointment.clinicPhone && `${appointment.clinicName}: ${appointment.clinicPhone}`,
    ]
      .filter(Boolean)
      .join('\n'),
    alarms: isCancelled ? [] : [{ type: 'display', trigger: REMINDER_SECONDS }],
  });
  return `${calendar.toString()}\r\n`;
}
