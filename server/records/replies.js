import * as z from 'zod';
import { recordKind, VITALS } from '../../rules/schemas/records.js';
import { childProfile } from '../children/replies.js';
import { count, id, instant, text, textOrNull } from '../http/replies.js';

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
    appointmentId: id.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Record' });

export const patientReply = childProfile.extend({ guardianName: text });
