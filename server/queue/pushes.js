// Each server reads a changed queue for its own sockets, one read of a doctor's at a time. So no
// socket gets an older queue after a newer one, and a burst of changes costs two reads.
import { toDesk, toUser } from '../realtime/audiences.js';
import { readQueue } from './read.js';

// After the commit. `guardianId` is a family to tell even if it has no entry left.
export const announceQueue = ({ events }, { id, clinicId, timezone }, guardianId) =>
  events.emit('queue.changed', { doctor: { id, clinicId, timezone }, guardianId });

const guardianOf = visit => visit.guardian.id;

// A family learns its own children's places and nothing of anyone else.
function entriesByFamily(entries, alsoTold) {
  const families = new Map([...alsoTold].map(guardianId => [guardianId, []]));
  for (const { appointment, appointmentId, status, position, waitMinutes, range } of entries) {
    const own = families.get(guardianOf(appointment)) ?? [];
    own.push({ appointmentId, status, position, waitMinutes, range });
    families.set(guardianOf(appointment), own);
  }
  return families;
}

export function createPushes(context) {
  const { log, sockets } = context;
  const lines = new Map();

  function send(doctor, queue, alsoTold) {
    const { doctorId, date, lateMinutes } = queue;
    const type = 'queue.updated';
    sockets.sendHere([toUser(doctorId), toDesk(doctor.clinicId)], { type, ...queue });
    for (const [guardianId, entries] of entriesByFamily(queue.entries, alsoTold)) {
      sockets.sendHere([toUser(guardianId)], { type, doctorId, date, lateMinutes, entries });
    }
  }

  async function pushNext(line) {
    const { doctor, guardianIds } = line.next;
    line.next = null;
    const queue = await readQueue(context, doctor);
    if (queue.lateMinutes > 0 || line.wasLate) {
      for (const visit of queue.expected) guardianIds.add(guardianOf(visit));
    }
    line.wasLate = queue.lateMinutes > 0;
    send(doctor, queue, guardianIds);
  }

  function push(doctor, guardianId) {
    if (!lines.has(doctor.id)) lines.set(doctor.id, { turn: Promise.resolve() });
    const line = lines.get(doctor.id);
    if (!line.next) {
      line.next = { doctor, guardianIds: new Set() };
      line.turn = line.turn
        .then(() => pushNext(line))
        .catch(error => log.error({ err: error }, 'queue push failed'));
    }
    if (guardianId) line.next.guardianIds.add(guardianId);
    return line.turn;
  }

  context.events.on('queue.changed', ({ doctor, guardianId }) => push(doctor, guardianId));
  context.onStop(() => Promise.all([...lines.values()].map(line => line.turn)));
  return push;
}
