import { idParams } from '../../rules/schemas/common.js';
import { isRoomOpen } from '../../rules/appointment-status.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { requireAppointment } from '../appointments/view.js';
import { Refusal } from '../http/refusal.js';
import { toUser } from '../realtime/audiences.js';
import { findUser } from '../users/users.js';
import { issueCallToken, readCallToken } from './call-token.js';
import { iceServersUntil } from './ice-servers.js';
import { callTokenReply } from './replies.js';
import { signalFrame } from './signal.js';

const PARTICIPANTS = ['guardian', 'doctor'];

const roomClosed = () =>
  new Refusal('room_closed', msg('This call is not open. You can join once the doctor starts it.'));

async function requireOpenRoom(db, actor, appointmentId) {
  const appointment = await requireAppointment(db, actor, appointmentId);
  if (!isRoomOpen(appointment)) throw roomClosed();
  return appointment;
}

// A guardian's answer and candidates hold their network address, which another guardian must not get.
function recipientsOf(signal, actor, { guardianIds, doctorId }) {
  const isForEveryone = actor.role === 'doctor' || ['here', 'bye'].includes(signal.kind);
  return [...(isForEveryone ? guardianIds : [actor.id]), doctorId];
}

const routes = [
  {
    method: 'POST',
    path: '/appointments/:id/call-token',
    summary: "Get a two-hour token for a visit's open call",
    roles: PARTICIPANTS,
    params: idParams,
    reply: callTokenReply,
    async handle({ db, settings, signingKey }, { actor, params }) {
      const appointment = await requireOpenRoom(db, actor, params.id);
      const { id, childId, roomName } = appointment;
      await audit(db, actor, 'call.joined', { childId, subjectId: id });
      const { fullName } = await findUser(db, actor.id);
      const grant = issueCallToken(signingKey, actor, appointment, fullName);
      const iceServers = iceServersUntil(settings.ICE_SERVERS, grant.expiresAt, roomName);
      return { ...grant, roomName, iceServers };
    },
  },
];

// The server keeps nothing about a call, so any server can carry any signal, also after a restart.
// The sender's other devices get the signal too, so that one that joined earlier knows to hang up.
const frames = [
  {
    type: 'call.signal',
    roles: PARTICIPANTS,
    schema: signalFrame,
    async handle({ db, signingKey, sockets }, { actor, frame }) {
      const { clientId, token, signal } = frame;
      const { appointmentId, roomName, fullName, issuedAt } = readCallToken(
        signingKey,
        actor,
        token,
      );
      const appointment = await requireOpenRoom(db, actor, appointmentId);
      if (appointment.roomName !== roomName) throw roomClosed();
      sockets.send(recipientsOf(signal, actor, appointment).map(toUser), {
        type: 'call.signal',
        roomName,
        from: {
          clientId,
          userId: actor.id,
          role: actor.role,
          fullName,
          issuedAt: new Date(issuedAt),
        },
        signal,
      });
    },
  },
];

export const calls = { routes, frames };
