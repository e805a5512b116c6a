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
    unread: count,
    waitingSince: instant.nullable().describe('Set while it needs a reply.'),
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
    writtenAt: instant.nullable(),
    sentAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Message' });

export const messagesReply = pagedListOf(message).extend({
  readUpTo: count.describe('The last `seq` that you have read.'),
  theyReadUpTo: count.describe('The last `seq` that the other side has read.'),
});

export const totalReply = z.strictObject({ total: count });
