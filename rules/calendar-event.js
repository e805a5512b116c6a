import { clinicPlace } from './words.js';
import { isInClinic } from './visit-type.js';

const TITLES = { clinic: 'Clinic visit', remote: 'Remote consult', video: 'Video consult' };

export const ALARM_MINUTES = 60;

// A visit as a calendar shows it. Calendars are shared and synced to other companies, so it holds
// no reason or specialty, and no names unless `named`.
export function calendarEventOf(facts, { named = true } = {}) {
  const { type, childName, doctorName, clinicName, clinicAddress, clinicPhone } = facts;
  const isAtClinic = isInClinic(type);
  return {
    summary: named ? `${TITLES[type]}: ${childName} with ${doctorName}` : TITLES[type],
    location: isAtClinic ? clinicPlace(clinicName, clinicAddress) : null,
    description: [
      isAtClinic ? 'Check in from the app or at the front desk.' : 'Join from the app.',
      clinicPhone && `${clinicName}: ${clinicPhone}`,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}
