import * as z from 'zod';
import { instant, text } from '../http/replies.js';

export const callTokenReply = z.strictObject({
  token: text,
  roomName: text,
  issuedAt: instant,
  expiresAt: instant,
  iceServers: z.array(
    z.strictObject({ urls: z.array(text), username: text.optional(), credential: text.optional() }),
  ),
});
