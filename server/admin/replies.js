import * as z from 'zod';
import { practiceReply, userReply } from '../accounts/replies.js';

export const managedUserReply = userReply
  .omit({ phone: true, secondPhone: true })
  .meta({ id: 'ManagedUser' });

export const managedPracticeReply = practiceReply
  .pick({ name: true, phone: true, privacyUrl: true })
  .extend({ requiresAuthenticator: z.boolean() });
