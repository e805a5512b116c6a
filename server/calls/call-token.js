import jwt from 'jsonwebtoken';
import { HOUR } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { forbidden, Refusal } from '../http/refusal.js';

const TOKEN_LIFE = 2 * HOUR;
const AUDIENCE = 'call';

export function issueCallToken(signingKey, actor, { id, roomName }, fullName) {
  const issuedAt = Date.now();
  const expiresAt = issuedAt + TOKEN_LIFE;
  const claims = {
    appointmentId: id,
    roomName,
    fullName,
    issuedAt,
    exp: Math.floor(expiresAt / 1000),
  };
  const token = jwt.sign(claims, signingKey, { subject: actor.id, audience: AUDIENCE });
  return { token, issuedAt: new Date(issuedAt), expiresAt: new Date(expiresAt) };
}

// A bad token is `forbidden`: `unauthorized` would sign its holder out of the app.
export function readCallToken(signingKey, actor, token) {
  try {
    return jwt.verify(token, signingKey, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      subject: actor.id,
    });
  } catch (error) {
    if (error.name !== 'TokenExpiredError') throw forbidden();
    throw new Refusal('forbidden', msg('This call has reached its two-hour limit. Join it again.'));
  }
}
