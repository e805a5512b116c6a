// Each server reads a changed queue for its own sockets, one read of a doctor's at a time. So no
// socket gets an older queue after a newer one, and a burst of changes costs two reads.
import { toDesk, toUser } from '../realtime/audiences.js';
import { readQueue } from './read.js';

// After the commit. `guardianId` is a family to tell even if it has no entry left.
export const announceQueue = ({ events }, { id, clinicId, timezone }, guardianId) =>
  events.emit('queue.changed', { doctor: { id, clinicId, timezone }, guardianId });

const guardianOf = appointment => appointment.guardian.id;

// A family learns its own children's places and nothing of anyone else.
function entriesByFamily(entries, alsoTold) {
  const families = new Map([...alsoTold].map(guardianId => [guardianId, []]));
  for (const { appointment, appointmentId, status, position, waitMinutes, range } of entries) {
    const own = families.get(guardianOf(appointment)) ?? [];
    const { stranded } = appointment;
    own.push({ appointmentId, status, position, waitMinutes, range, stranded });
    families.set(guardianOf(appointment), own);
  }
  return families;
}

export function createPushes(context) {
  const { log, sockets } = context;
  const lines = new Map();

  // Most changes leave most places as they were, and those families are spared the frame.
  function tellFamilies(line, { doctorId, date, lateMinutes, entries: all }, guardianIds) {
    const toldBefore = line.told;
    line.told = new Map();
    for (const [guardianId, entries] of entriesByFamily(all, guardianIds)) {
      const frame = { type: 'queue.updated', doctorId, date, lateMinutes, entries };
      const text = JSON.stringify(frame);
      line.told.set(guardianId, text);
      if (text !== toldBefore?.get(guardianId)) {
        sockets.sendHere([toUser(guardianId)], frame);
      }
    }
  }

  async function pushNext(line) {
    const { doctor, guardianIds, toEveryone } = line.next;
    line.next = null;
    const queue = await readQueue(context, doctor);
    sockets.sendHere([toUser(doctor.id), toDesk(doctor.clinicId)], {
      type: 'queue.updated',
      ...queue,
    });
    if (toEveryone) line.told = null;
    for (const guardianId of guardianIds) line.told?.delete(guardianId);
    if (queue.lateMinutes > 0 || line.wasLate) {
      for (const appointment of queue.expected) guardianIds.add(guardianOf(appointment));
    }
    line.wasLate = queue.lateMinutes > 0;
    tellFamilies(line, queue, guardianIds);
  }

  // A push that no one family's visit brought about goes to them all.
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
    else line.next.toEveryone = true;
    return line.turn;
  }

  context.events.on('queue.changed', ({ doctor, guardianId }) => push(doctor, guardianId));
  context.onStop(() => Promise.all([...lines.values()].map(line => line.turn)));
  return push;
}
