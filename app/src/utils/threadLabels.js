import { ageInWords } from '../../../rules/age.js';
import { dateIn } from '../../../rules/calendar.js';

// A doctor who has been given another role has no clinic any more.
export const zoneOf = thread => thread.clinic?.timezone ?? 'UTC';

// A family sees a thread titled by its recipient; staff see it titled by the child.
export function threadLabels(thread, role, now) {
  const { child, doctor, clinic, guardian } = thread;
  if (role !== 'guardian') {
    const age = ageInWords(child.dateOfBirth, dateIn(zoneOf(thread), now));
    return { title: child.fullName, subtitle: `${age} · ${guardian.fullName}` };
  }
  const about = `About ${child.fullName}`;
  return doctor
    ? { title: doctor.fullName, subtitle: about }
    : { title: 'Front desk', subtitle: `${about} · ${clinic.name}` };
}
