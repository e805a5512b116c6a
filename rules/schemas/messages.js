import * as z from 'zod';
import { MAX_FILE_NAME_LENGTH, MAX_MESSAGE_LENGTH, MAX_PAGE_SIZE } from '../limits.js';
import { isBlank } from '../messages.js';
import { schemaMsg } from '../text.js';
import { id, instant, optional, text } from './common.js';

export const seq = z.int32().min(0);

const withDoctorOrDesk = fields =>
  z
    .object({ ...fields, doctorId: optional(id), clinicId: optional(id) })
    .refine(({ doctorId, clinicId }) => Boolean(doctorId) !== Boolean(clinicId), {
      path: ['doctorId'],
      error: schemaMsg("Choose either a doctor or a clinic's front desk."),
    });

export const conversationPair = withDoctorOrDesk({ childId: id });

const chooseMessages = schemaMsg('Choose the messages to pass on.');

export const messagesToPassOn = withDoctorOrDesk({
  seqs: z
    .array(seq, chooseMessages)
    .min(1, chooseMessages)
    .max(MAX_PAGE_SIZE, schemaMsg('Choose at most {{max}} messages.', { max: MAX_PAGE_SIZE })),
  messageIds: z.array(id, chooseMessages).max(MAX_PAGE_SIZE, chooseMessages).nullish(),
});

export const newMessage = z
  .object({
    clientId: id,
    conversationId: id,
    body: text(schemaMsg('Enter a message.'), MAX_MESSAGE_LENGTH)
      .overwrite(typed => (isBlank(typed) ? '' : typed))
      .nullish(),
    attachmentKey: optional(id),
    attachmentName: optional(text(schemaMsg("Enter the file's name."), MAX_FILE_NAME_LENGTH)),
    writtenAt: optional(instant),
    upToSeq: seq.nullish(),
  })
  .refine(({ body, attachmentKey }) => Boolean(body || attachmentKey), {
    path: ['body'],
    error: schemaMsg('Write a message or add an image or a PDF.'),
  });
