// Who a frame is for. Each socket belongs to these from the moment it is signed in.
export const toUser = userId => `user:${userId}`;
export const toSession = sessionId => `session:${sessionId}`;
export const toDesk = clinicId => `desk:${clinicId}`;
export const toStaffOf = ({ doctorId, clinicId }) => [toUser(doctorId), toDesk(clinicId)];
export const isDesk = audience => audience.startsWith('desk:');

export const audiencesOf = actor => [
  toUser(actor.id),
  toSession(actor.sessionId),
  ...(actor.role === 'staff' ? [toDesk(actor.clinicId)] : []),
];
