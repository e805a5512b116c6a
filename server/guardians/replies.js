import * as z from 'zod';
import { childForDesk } from '../children/replies.js';
import { id, instant, listOf, text, textOrNull } from '../http/replies.js';
import { languageFields } from '../users/replies.js';

export const familyReply = z
  .strictObject({
    id,
    role: z.literal('guardian'),
    fullName: text,
    email: textOrNull,
    emailProven: z.boolean(),
    phone: textOrNull,
    secondPhone: textOrNull,
    otherPhones: z.array(text).describe('Further numbers, from entries merged into this one.'),
    homeAddress: textOrNull,
    keptByDesk: z.boolean().describe('The family has never signed in, so the desk can edit it.'),
    imported: z.boolean().describe('It came from a spreadsheet and has not been invited.'),
    createdAt: instant,
    ...languageFields,
    children: z.array(childForDesk),
  })
  .meta({ id: 'Family' });

export const familySearchReply = listOf(familyReply).extend({ hasMore: z.boolean() });
