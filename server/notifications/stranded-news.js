import { NOT_YET_SEEN } from '../../rules/appointment-status.js';
import { DAY } from '../../rules/calendar.js';
import { appointmentView } from '../appointments/view.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { noticesAbout, notify, withdrawNotices } from './notify.js';

// Call it when an appointment may have lost its doctor or got them back. A family that never
// learned of the loss hears nothing of the return.
export async function tellOfStranding(context, trx, appointment) {
  const notices = await noticesAbout(trx, 'stranded', appointment.id);
  const wasStranded = notices.some(notice => notice.kind === 'stranded');
  const { stranded } = appointmentView(appointment);
  if (stranded === wasStranded) return;

  const isKnown = !stranded && (await withdrawNotices(context, trx, notices));
  const standsAgain = isKnown && NOT_YET_SEEN.includes(appointment.status);
  if (!stranded && !standsAgain) return;
  await notify(context, trx, {
    kind: stranded ? 'stranded' : 'restored',
    ...aboutAppointment(appointment),
    deskClinicId: appointment.scheduled ? appointment.clinicId : null,
    expiresAt: new Date(+appointment.endsAt + DAY),
  });
}
