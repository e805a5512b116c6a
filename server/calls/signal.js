import * as z from 'zod';
import { id } from '../../rules/schemas/common.js';

const MAX_DESCRIPTION_LENGTH = 48_000;

const description = { linkId: id, sdp: z.string().max(MAX_DESCRIPTION_LENGTH) };

// What the two apps say to each other. A link is one attempt at a direct connection.
const signal = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('here'),
    muted: z.boolean(),
    cameraOn: z.boolean(),
    audioOnly: z.boolean(),
    takesOver: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('offer'), to: id, ...description }),
  z.object({ kind: z.literal('answer'), ...description }),
  z.object({
    kind: z.literal('candidate'),
    linkId: id,
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(100).nullish(),
      sdpMLineIndex: z.int().min(0).max(100).nullish(),
    }),
  }),
  z.object({ kind: z.literal('bye') }),
]);

export const signalFrame = z.object({ clientId: id, token: z.string().max(2000), signal });
