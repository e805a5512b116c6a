import ical from 'ical-generator';
import { clinicPlace } from '../../rules/words.js';

const TITLES = { clinic: 'Clinic visit', remote: 'Remote consult', video: 'Video consult' };
const REMINDER_SECONDS = 60 * 60;

// Calendars are shared and synced to other companies, so the file holds no reason or specialty.
// The id and a rising sequence make a second import update the first.
export function calendarFileOf(visit) {
  const isCancelled = visit.status === 'cancelled';
  const isAtClinic = visit.type === 'clinic';
  const calendar = ical({ prodId: '//Pediatric Telemedicine//Visits//EN', method: 'PUBLISH' });
  calendar.createEvent({
    id: visit.id,
    sequence: visit.timesMoved + (isCancelled ? 1 : 0),
    stamp: new Date(Date.now()),
    start: visit.startsAt,
    end: visit.endsAt,
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    summary: `${TITLES[visit.type]}: ${visit.childName} with ${visit.doctorName}`,
    location: isAtClinic ? clinicPlace(visit.clinicName, visit.clinicAddress) : null,
    description: [
      isAtClinic ? 'Check in from the app or at the front desk.' : 'Join from the app.',
      visit.clinicPhone && `${visit.clinicName}: ${visit.clinicPhone}`,
    ]
      .filter(Boolean)
      .join('\n'),
    alarms: isCancelled ? [] : [{ type: 'display', trigger: REMINDER_SECONDS }],
  });
  return `${calendar.toString()}\r\n`;
}
