// What a family is told when its appointment loses its doctor, or gets them back.
import { NOT_YET_SEEN, QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { DAY } from '../../rules/calendar.js';
import { appointmentView } from '../appointments/view.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { noticesAbout, notify, withdrawNotices, withdrawSeries } from './notify.js';

// With its doctor gone, no family is counted on to be in the building, so the desk lists each.
function tell(context, trx, kind, appointment, noticeFacts) {
  const { doctorLeft } = appointmentView(appointment);
  const isQueued = QUEUED_STATUSES.includes(appointment.status);
  return notify(context, trx, {
    kind,
    ...aboutAppointment(appointment, { doctorLeft, isQueued }),
    noticeFacts,
    mailOptions: () => ({ isUrgent: doctorLeft || isQueued }),
    deskClinicId: appointment.clinicId,
    expiresAt: new Date(+appointment.endsAt + DAY),
  });
}

// Any `notices` say that the doctor was back after an earlier absence. A family that missed them
// still thinks that the doctor is away, which `isKnown` records.
async function tellOfLoss(context, trx, appointment, notices) {
  const isKnown = notices.some(notice => !notice.seenAt && !notice.phonedAt);
  if (appointment.comeInAt) await withdrawSeries(context, trx, 'come_in', appointment.id);
  await tell(context, trx, 'stranded', appointment, { isKnown });
}

// A family that never heard that the doctor was away is not told that they are back.
async function tellOfReturn(context, trx, appointment, notices) {
  const wasReached = await withdrawNotices(context, trx, notices);
  const isKnown = wasReached || notices.some(notice => notice.facts.isKnown);
  if (isKnown && NOT_YET_SEEN.includes(appointment.status)) {
    await tell(context, trx, 'restored', appointment);
  }
}

// Call it whenever either may have happened.
export async function tellOfStranding(context, trx, appointment) {
  const notices = await noticesAbout(trx, 'stranded', appointment.id);
  const wasStranded = notices.some(notice => notice.kind === 'stranded');
  const { stranded } = appointmentView(appointment);
  if (stranded === wasStranded) return;
  await (stranded ? tellOfLoss : tellOfReturn)(context, trx, appointment, notices);
}
