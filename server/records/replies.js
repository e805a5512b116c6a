import * as z from 'zod';
import { recordKind } from '../../rules/schemas/records.js';
import { VITALS } from '../../rules/vitals.js';
import { childProfile } from '../children/replies.js';
import { count, date, id, instant, text, textOrNull } from '../http/replies.js';

const vitals = z.strictObject(
  Object.fromEntries(Object.keys(VITALS).map(name => [name, z.number().nullish()])),
);

export const recordReply = z
  .strictObject({
    id,
    childId: id,
    authorId: id,
    authorName: text,
    authorRole: z.enum(['guardian', 'doctor']),
    kind: recordKind,
    title: text,
    body: textOrNull,
    diagnosisCode: textOrNull,
    diagnosisTitle: textOrNull,
    vitals: vitals.nullable(),
    fileKey: id.nullable(),
    fileMime: textOrNull,
    fileSize: count.nullable(),
    moreFiles: z
      .array(z.strictObject({ fileKey: id, mime: text }))
      .describe('Its pages after the first.'),
    appointmentId: id.nullable(),
    clinic: z.strictObject({ id, name: text, phone: textOrNull, address: textOrNull }).nullable(),
    occurredOn: date,
    keptFromFamily: z.boolean(),
    createdAt: instant,
    amendedAt: instant.nullable().describe('When its doctor last changed what it says.'),
  })
  .meta({ id: 'Record' });

export const savedFileReply = z.strictObject({ fileKey: id, recordId: id });

export const patientReply = childProfile.extend({ guardianName: text });
