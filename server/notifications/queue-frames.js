// Each server reads a changed queue for its own sockets, one read of a doctor's at a time. So no
// socket gets an older queue after a newer one, and a burst of changes costs two reads.
import { queueAtDesk } from '../access/sites.js';
import { readDay } from '../appointments/queue-view.js';
import { toDesk, toUser } from '../realtime/audiences.js';

// Has every server push the queue. With `guardianIds`, those get a frame even if they have no entry
// left, and the others only if theirs changed. Without, every family in the queue gets one.
export const pushQueueAfterCommit = ({ events }, trx, { id, clinicId, timezone }, guardianIds) =>
  trx.afterCommit(() =>
    events.emit('queue.changed', { doctor: { id, clinicId, timezone }, guardianIds }),
  );

// A family learns its own children's places and nothing of anyone else.
function entriesByGuardian(entries, guardiansOf, alsoTold) {
  const byGuardian = new Map([...alsoTold].map(guardianId => [guardianId, []]));
  for (const { appointment, appointmentId, status, position, waitMinutes, range } of entries) {
    const { stranded } = appointment;
    const entry = { appointmentId, status, position, waitMinutes, range, stranded };
    for (const guardianId of guardiansOf.get(appointmentId)) {
      byGuardian.set(guardianId, [...(byGuardian.get(guardianId) ?? []), entry]);
    }
  }
  return byGuardian;
}

// Gives `pushQueue(doctor, guardianIds?)`, for this server's sockets.
export function createQueuePusher(context) {
  const { log, sockets } = context;
  const streams = new Map();

  // Most changes leave most places as they were, and those families are spared the frame.
  function sendChanged(stream, { doctorId, date, lateMinutes }, byGuardian) {
    const sentBefore = stream.sent;
    stream.sent = new Map();
    for (const [guardianId, entries] of byGuardian) {
      const frame = { type: 'queue.updated', doctorId, date, lateMinutes, entries };
      const text = JSON.stringify(frame);
      stream.sent.set(guardianId, text);
      if (text !== sentBefore?.get(guardianId)) sockets.sendHere([toUser(guardianId)], frame);
    }
  }

  function sendToStaff(queue, clinicIds) {
    const frame = { type: 'queue.updated', ...queue };
    const doctor = toUser(queue.doctorId);
    if (clinicIds.size === 1) return sockets.sendHere([doctor, toDesk(...clinicIds)], frame);
    sockets.sendHere([doctor], frame);
    for (const id of clinicIds) sockets.sendHere([toDesk(id)], queueAtDesk(frame, id));
  }

  async function pushPending(stream) {
    const { doctor, clinicIds, guardianIds, toEveryone } = stream.pending;
    stream.pending = null;
    const { queue, appointments } = await readDay(context, doctor);
    sendToStaff(queue, new Set([...clinicIds, ...appointments.map(row => row.clinicId)]));
    const guardiansOf = new Map(appointments.map(row => [row.id, row.guardianIds]));
    if (toEveryone) stream.sent = null;
    for (const guardianId of guardianIds) stream.sent?.delete(guardianId);
    if (queue.lateMinutes > 0 || stream.wasLate) {
      for (const id of queue.expected.flatMap(({ id }) => guardiansOf.get(id))) guardianIds.add(id);
    }
    stream.wasLate = queue.lateMinutes > 0;
    sendChanged(stream, queue, entriesByGuardian(queue.entries, guardiansOf, guardianIds));
  }

  function pushQueue(doctor, guardianIds) {
    // Sites in different zones can be on different days.
    const key = `${doctor.id} ${doctor.timezone}`;
    if (!streams.has(key)) streams.set(key, { last: Promise.resolve() });
    const stream = streams.get(key);
    if (!stream.pending) {
      stream.pending = { doctor, clinicIds: new Set(), guardianIds: new Set() };
      stream.last = stream.last
        .then(() => pushPending(stream))
        .catch(error => log.error({ err: error }, 'queue push failed'));
    }
    stream.pending.clinicIds.add(doctor.clinicId);
    for (const guardianId of guardianIds ?? []) stream.pending.guardianIds.add(guardianId);
    stream.pending.toEveryone ||= !guardianIds;
    return stream.last;
  }

  context.events.on('queue.changed', ({ doctor, guardianIds }) => pushQueue(doctor, guardianIds));
  context.onStop(() => Promise.all([...streams.values()].map(stream => stream.last)));
  return pushQueue;
}
