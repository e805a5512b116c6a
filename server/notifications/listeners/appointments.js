import { dateIn } from '../../../rules/calendar.js';
import { TOPICS } from '../../../rules/topics.js';
import { toDesk, toUser } from '../../realtime/audiences.js';
import { markStale } from '../frames.js';
import { pushQueueAfterCommit } from '../queue-frames.js';
import { tellFamily } from '../tell-family.js';

async function appointmentChanged(context, trx, change) {
  await tellFamily(context, trx, change);
  const { appointment, before } = change;
  const { guardianIds } = appointment;
  const versions = before ? [before, appointment] : [appointment];
  const staff = versions.flatMap(({ doctorId, clinicId }) => [toUser(doctorId), toDesk(clinicId)]);
  markStale(context, trx, [...guardianIds.map(toUser), ...staff], [TOPICS.appointments]);
  for (const { doctorId, clinicId, timezone, date } of versions) {
    const today = dateIn(timezone, Date.now());
    const doctor = { id: doctorId, clinicId, timezone };
    if (date === today) pushQueueAfterCommit(context, trx, doctor, guardianIds);
    // The desk's queue screen lists earlier days' unfinished visits.
    if (date < today) markStale(context, trx, [toDesk(clinicId)], [TOPICS.queue]);
  }
}

export const appointmentListeners = { 'appointment.changed': appointmentChanged };
