import * as z from 'zod';
import { requiredText } from '../../rules/schemas/common.js';
import { schemaMsg } from '../../rules/text.js';
import { SIGNED_IN } from '../http/roles.js';
import { deviceReply } from './replies.js';

// A session has one device, and a device belongs to whoever signed in on it last.
const registerDevice = (context, { id: userId, sessionId }, { pushToken, platform }) =>
  context.transaction(async trx => {
    await trx
      .deleteFrom('devices')
      .where('sessionId', '=', sessionId)
      .where('pushToken', '<>', pushToken)
      .execute();
    return trx
      .insertInto('devices')
      .values({ userId, sessionId, pushToken, platform })
      .onConflict(taken => taken.column('pushToken').doUpdateSet({ userId, sessionId, platform }))
      .returning(['id', 'userId', 'pushToken', 'platform'])
      .executeTakeFirstOrThrow();
  });

export const deviceRoute = {
  method: 'POST',
  path: '/devices',
  summary: 'Register this device for notices',
  roles: SIGNED_IN,
  body: z.object({
    pushToken: requiredText(schemaMsg('Enter a push token.'), 512),
    platform: requiredText(schemaMsg('Enter a platform.'), 20),
  }),
  reply: deviceReply,
  handle: (context, { actor, body }) => registerDevice(context, actor, body),
};
