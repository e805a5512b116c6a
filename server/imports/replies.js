import * as z from 'zod';
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { count, date, listOf, text } from '../http/replies.js';

const row = count.describe('As a spreadsheet numbers it, from 1.');
const remarks = z.array(z.strictObject({ row, message: text }));
const children = z.array(
  z.strictObject({ row, childName: text, dateOfBirth: date, guardianName: text }),
);

export const importReply = z.strictObject({
  families: count.describe('New families.'),
  children: count.describe('New children.'),
  unchanged: count.describe('Rows that were there already.'),
  rejected: remarks,
  warnings: remarks.describe('Rows that are added, and that the desk should look at.'),
  examples: z
    .strictObject({ added: children, unchanged: children })
    .describe('The first 100 rows of each kind.'),
});

export const columnsReply = listOf(
  z.strictObject({
    heading: text,
    example: text,
    field: z.enum(Object.keys(IMPORT_FIELDS)).nullable(),
  }),
);
