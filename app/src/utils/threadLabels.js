import { dateIn } from '../../../rules/calendar.js';
import { ageInWords } from './childDisplay';
import { formatDate } from './dates';
import { t } from './i18n';

// The `viewId` of the threads that wait for the practice.
export const NEEDS_REPLY = 'needs-reply';

// A doctor who has been given another role has no clinic any more.
export const zoneOf = thread => thread.clinic?.timezone ?? 'UTC';

// Whether this doctor has the thread only as cover for its own doctor.
export const isCovering = (thread, user) =>
  user.role === 'doctor' && Boolean(thread.doctorId) && thread.doctorId !== user.id;

// The doctor's leave, unless a saved copy has outlived it.
export const leaveOf = (thread, now) =>
  thread.away?.until >= dateIn(zoneOf(thread), now) ? thread.away : null;

export const lastDayOfLeave = ({ until }) => formatDate(until, 'day');

// A sender is named unless that is the reader, or the one person whom the thread's title names.
export function needsName({ senderId }, { doctorId, guardian, guardians = [] }, user) {
  const onlyGuardianId = guardians.length > 1 ? null : guardian?.id;
  return (
    senderId !== user.id && senderId !== (user.role === 'guardian' ? doctorId : onlyGuardianId)
  );
}

// A family sees a thread titled by its recipient; staff see it titled by the child.
export function threadLabels(thread, role, now) {
  const { child, doctor, clinic, guardian } = thread;
  if (role !== 'guardian') {
    const age = ageInWords(child.dateOfBirth, dateIn(zoneOf(thread), now));
    return { title: child.fullName, subtitle: `${age} · ${guardian.fullName}` };
  }
  const about = t('About {{child}}', { child: child.fullName });
  return doctor
    ? { title: doctor.fullName, subtitle: about }
    : { title: t('Front desk'), subtitle: `${about} · ${clinic.name}` };
}
