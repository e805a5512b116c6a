import { msg } from './text.js';
import { isInClinic } from './visit-type.js';
import { clinicPlace } from './words.js';

const TITLES = {
  clinic: msg('Clinic visit'),
  remote: msg('Audio visit'),
  video: msg('Video visit'),
};

export const ALARM_MINUTES = 60;

// A visit as a calendar shows it. Calendars are shared and synced to other companies, so it holds
// no reason or specialty, and no names unless `named`. `word` puts a message in the reader's language.
export function calendarEventOf(facts, word, { named = true } = {}) {
  const {
    type,
    childName: child,
    doctorName: doctor,
    clinicName,
    clinicAddress,
    clinicPhone,
  } = facts;
  const isAtClinic = isInClinic(type);
  const title = TITLES[type];
  return {
    summary: word(
      named ? msg('{{title}}: {{child}} with {{doctor}}', { title, child, doctor }) : title,
    ),
    location: isAtClinic ? clinicPlace(clinicName, clinicAddress) : null,
    description: [
      word(
        isAtClinic ? msg('Check in from the app or at the front desk.') : msg('Join from the app.'),
      ),
      clinicPhone && `${clinicName}: ${clinicPhone}`,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}
