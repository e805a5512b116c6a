// Sends `queue.updated` frames. Each server reads a changed queue for its own sockets.
import { HOUR, MINUTE } from '../../rules/calendar.js';
import { dayKeyOf, queueAtClinic, readDay } from '../queue/view.js';
import { toDesk, toUser } from '../realtime/audiences.js';

// The forecast of a later visit hardly moves, so its family is sent only lateness.
export const FORECAST_HORIZON = 3 * HOUR;
// Before check-in, a smaller move of the forecast waits for the periodic refresh.
const NOTABLE_MOVE = 10 * MINUTE;

// Has every server push the queue. With `guardianIds`, those get a frame even if they have no entry
// left, and the others only if theirs changed. Without, every family in the queue gets one.
export const pushQueueAfterCommit = ({ broadcast }, trx, { id, clinicId, timezone }, guardianIds) =>
  trx.afterCommit(() =>
    broadcast.emit('push-queue', { doctor: { id, clinicId, timezone }, guardianIds }),
  );

// A family learns its own children's places and times, and nothing of anyone else.
function sharesByGuardian({ queue, appointments }, alsoTold, hasNews) {
  const guardiansOf = new Map(appointments.map(row => [row.id, row.guardianIds]));
  const shares = new Map();
  function shareOf(guardianId) {
    if (!shares.has(guardianId)) shares.set(guardianId, { entries: [], expected: [] });
    return shares.get(guardianId);
  }
  for (const guardianId of alsoTold) shareOf(guardianId);
  for (const { appointment } of queue.entries) {
    const { id: appointmentId, status, stranded, doctorLeft, forecast } = appointment;
    const entry = { appointmentId, status, ...appointment.queue, stranded, doctorLeft, forecast };
    for (const guardianId of guardiansOf.get(appointmentId))
      shareOf(guardianId).entries.push(entry);
  }
  for (const { id } of queue.expected.filter(hasNews)) guardiansOf.get(id).forEach(shareOf);
  for (const { id: appointmentId, forecast, checkInClosesAt } of queue.expected) {
    for (const guardianId of guardiansOf.get(appointmentId)) {
      shares.get(guardianId)?.expected.push({ appointmentId, forecast, checkInClosesAt });
    }
  }
  return shares;
}

// Gives whether a family that has not checked in gets a frame, and notes on the stream what it was told.
function newsFilter(stream, { lateMinutes }, toEveryone) {
  const toldBefore = stream.likelyTimes;
  const tellsLateness =
    lateMinutes !== (stream.lateMinutes ?? 0) || (toEveryone && lateMinutes > 0);
  const horizon = Date.now() + FORECAST_HORIZON;
  Object.assign(stream, { lateMinutes, likelyTimes: new Map() });
  return ({ id, startsAt, forecast }) => {
    const told = toldBefore?.get(id) ?? 0;
    const likelyAt = forecast ? +forecast.likelyAt : 0;
    const hasMoved = toEveryone || Math.abs(likelyAt - told) >= NOTABLE_MOVE;
    const hasNews = tellsLateness || (hasMoved && startsAt <= horizon);
    stream.likelyTimes.set(id, hasNews ? likelyAt : told);
    return hasNews;
  };
}

// Gives `pushQueue(doctor, guardianIds?)`, for this server's sockets.
export function createQueuePusher(context) {
  const { log, sockets } = context;
  const streams = new Map();

  // Most changes leave most places as they were, and those families are spared the frame.
  function sendChanged(stream, { doctorId, date, lateMinutes }, shares) {
    const sentBefore = stream.sent;
    stream.sent = new Map();
    for (const [guardianId, share] of shares) {
      if (!sockets.isHere(toUser(guardianId))) continue;
      const frame = { type: 'queue.updated', doctorId, date, lateMinutes, ...share };
      const text = JSON.stringify(frame);
      stream.sent.set(guardianId, text);
      if (text !== sentBefore?.get(guardianId)) sockets.sendHere([toUser(guardianId)], frame, text);
    }
  }

  function sendToStaff(day, clinicIds) {
    const send = (audiences, queue) =>
      sockets.sendHere(audiences, { type: 'queue.updated', ...queue });
    const doctor = toUser(day.queue.doctorId);
    for (const { clinicId } of [...day.periods, ...day.appointments]) clinicIds.add(clinicId);
    // With one clinic, its desk sees all that the doctor does.
    if (clinicIds.size === 1) return send([doctor, toDesk(...clinicIds)], day.queue);
    send([doctor], day.queue);
    for (const clinicId of clinicIds) send([toDesk(clinicId)], queueAtClinic(day, clinicId));
  }

  function sendDay(stream, day) {
    const { clinicIds, guardianIds, toEveryone } = stream.pending;
    sendToStaff(day, clinicIds);
    if (toEveryone) stream.sent = null;
    for (const guardianId of guardianIds) stream.sent?.delete(guardianId);
    const hasNews = newsFilter(stream, day.queue, toEveryone);
    sendChanged(stream, day.queue, sharesByGuardian(day, guardianIds, hasNews));
  }

  // A read that a change overtakes is thrown away, so no socket gets an older queue after it has
  // heard of a newer change.
  async function pushPending(stream) {
    const { pending } = stream;
    try {
      let day;
      while (pending.hasChanged) {
        pending.hasChanged = false;
        day = await readDay(context, pending.doctor);
      }
      sendDay(stream, day);
    } catch (error) {
      log.error({ err: error }, 'queue push failed');
    } finally {
      stream.pending = null;
    }
  }

  function pushQueue(doctor, guardianIds) {
    const key = dayKeyOf(doctor);
    if (!streams.has(key)) streams.set(key, {});
    const stream = streams.get(key);
    if (!stream.pending) {
      stream.pending = { doctor, clinicIds: new Set(), guardianIds: new Set() };
      // It starts after this commit's other changes have been added.
      stream.last = Promise.resolve(stream).then(pushPending);
    }
    stream.pending.hasChanged = true;
    stream.pending.clinicIds.add(doctor.clinicId);
    for (const guardianId of guardianIds ?? []) stream.pending.guardianIds.add(guardianId);
    stream.pending.toEveryone ||= !guardianIds;
    return stream.last;
  }

  context.broadcast.on('push-queue', ({ doctor, guardianIds }) => pushQueue(doctor, guardianIds));
  context.onStop(() => Promise.all([...streams.values()].map(stream => stream.last)));
  return pushQueue;
}
