// Whether a family that is waiting for a call has the app open. Each server keeps saying which of
// them it holds a socket for; what a server said lapses when it falls silent, so a killed one
// leaves nobody online.
import { randomUUID } from 'node:crypto';
import { toUser } from '../realtime/audiences.js';

const LAPSES_AFTER_MS = 10_000;

export function createOnline({ broadcast, sockets }, pushQueue) {
  const serverId = randomUUID();
  const reports = new Map();
  const isHere = appointment => appointment.guardianIds.some(id => sockets.isHere(toUser(id)));

  // `doctors` maps a visit's id to its doctor.
  function receive(from, doctors) {
    const before = reports.get(from)?.doctors ?? {};
    if (Object.keys(doctors).length > 0) reports.set(from, { doctors, receivedAt: Date.now() });
    else reports.delete(from);
    for (const [appointmentId, doctor] of Object.entries({ ...before, ...doctors })) {
      if (appointmentId in before !== appointmentId in doctors) pushQueue(doctor);
    }
  }
  broadcast.on('who-is-online', ({ from, doctors }) => receive(from, doctors));

  return {
    has: appointment =>
      isHere(appointment) ||
      [...reports].some(([from, { doctors }]) => from !== serverId && appointment.id in doctors),

    report(calls) {
      const here = calls.filter(isHere).map(({ id, doctor }) => [id, doctor]);
      if (here.length > 0 || reports.has(serverId)) {
        broadcast.emit('who-is-online', { from: serverId, doctors: Object.fromEntries(here) });
      }
      for (const [from, { receivedAt }] of reports) {
        if (Date.now() - receivedAt > LAPSES_AFTER_MS) receive(from, {});
      }
    },
  };
}
