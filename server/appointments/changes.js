import { dateIn } from '../../rules/calendar.js';
import { audit } from '../access/audit.js';
import { tellFamily } from '../notices/tell-family.js';
import { announceQueue } from '../queue/pushes.js';
import { toDesk, toUser } from '../realtime/audiences.js';

// Every change to a visit passes through here, in its transaction. `action` reads like "booked" or
// "cancelled"; `actor` is null when the clock made the change. `before` is the row before a move.
// Both rows carry their clinic's `timezone`. Gives the step that tells the open apps, to be called
// after the commit.
export async function recordChange(context, trx, { actor, action, appointment, before }) {
  const { id, childId, guardianId } = appointment;
  await audit(trx, actor, `appointment.${action}`, { childId, subjectId: id });
  const sendNotices = await tellFamily(context, trx, { actor, action, appointment, before });
  return () => {
    sendNotices();
    const places = before ? [before, appointment] : [appointment];
    const workers = places.flatMap(({ doctorId, clinicId }) => [
      toUser(doctorId),
      toDesk(clinicId),
    ]);
    context.sockets.refresh([toUser(guardianId), ...workers], [['appointments']]);
    for (const { doctorId, clinicId, timezone, date } of places) {
      const today = dateIn(timezone, Date.now());
      if (date === today) announceQueue(context, { id: doctorId, clinicId, timezone }, guardianId);
      // The desk's queue screen lists earlier days' unfinished visits.
      if (date < today) context.sockets.refresh([toDesk(clinicId)], [['queue']]);
    }
  };
}
