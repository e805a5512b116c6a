import * as z from 'zod';
import { doctorSummary } from '../clinics/replies.js';
import { count, id, instant, pagedListOf, text, textOrNull } from '../http/replies.js';
import { childSummary, guardianContacts } from '../users/replies.js';

const parties = z.strictObject({
  childId: id,
  doctorId: id.nullable(),
  clinicId: id.nullable().describe('Set instead of `doctorId` for a front desk.'),
  child: childSummary,
  doctor: doctorSummary.nullable(),
  clinic: z.strictObject({ id, name: text, phone: textOrNull, timezone: text }).nullable(),
  away: z
    .strictObject({ until: z.iso.date(), cover: z.strictObject({ id, fullName: text }).nullable() })
    .nullable()
    .optional()
    .describe("For a family: the last day of the doctor's leave, and who covers."),
});

export const recipientReply = parties.extend({ isPrimary: z.boolean() });

export const conversationReply = parties
  .extend({
    id,
    ...guardianContacts,
    open: z.boolean().describe('False once its doctor has left the practice.'),
    careFacts: z
      .strictObject({
        allergies: z.array(text),
        noKnownAllergies: z.boolean(),
        medicines: z.array(text),
        lastWeight: z.strictObject({ kg: z.number(), date: z.iso.date() }).nullable(),
      })
      .optional()
      .describe('For its doctor or their cover. Lists leave it out.'),
    unread: count,
    waitingSince: instant.nullable().describe('Set while it needs a reply.'),
    waitingFromSeq: count.nullable().describe('The first message that still needs a reply.'),
    lastSeq: count,
    lastMessageAt: instant.nullable(),
    lastMessage: z
      .strictObject({
        preview: text,
        hasImage: z.boolean(),
        hasPdf: z.boolean(),
        fromFamily: z.boolean(),
        senderId: id,
        senderName: text,
      })
      .nullable(),
  })
  .meta({ id: 'Conversation' });

const message = z
  .strictObject({
    id,
    conversationId: id,
    seq: count,
    clientId: id,
    senderId: id,
    senderName: text,
    fromFamily: z.boolean(),
    body: text,
    attachmentKey: id.nullable(),
    attachmentMime: textOrNull,
    attachmentName: textOrNull,
    passedTo: z
      .strictObject({ doctorId: id.nullable(), clinicId: id.nullable(), doctorName: textOrNull })
      .nullable()
      .describe('The doctor or the front desk that got a copy of it.'),
    passedByName: textOrNull.describe('On such a copy: who passed it on.'),
    writtenAt: instant.nullable(),
    sentAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Message' });

export const messagesReply = pagedListOf(message).extend({
  readUpTo: count.describe('The last `seq` that you have read.'),
  theyReadUpTo: count.describe('The last `seq` that the other side has read.'),
});

export const passedOnReply = z.strictObject({ id: id.describe('The other conversation.') });

export const totalReply = z.strictObject({ total: count });
