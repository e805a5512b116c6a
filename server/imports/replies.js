import * as z from 'zod';
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { count, date, listOf, text, textOrNull } from '../http/replies.js';

const row = count.describe('As a spreadsheet numbers it, from 1.');

const guardian = z.strictObject({
  fullName: text,
  email: textOrNull,
  phones: z.array(text),
  homeAddress: textOrNull,
  language: textOrNull,
});

const children = z.array(
  z
    .strictObject({
      row,
      childName: text,
      dateOfBirth: date,
      sex: z.enum(['f', 'm', 'other']).nullable(),
      chartNumber: textOrNull,
      allergies: z.array(text),
      noKnownAllergies: z.boolean(),
      pharmacy: textOrNull,
      guardianName: text,
      guardians: z.array(guardian).describe('The main guardian comes first.'),
    })
    .meta({ id: 'ImportedChild' }),
);

export const importReply = z.strictObject({
  families: count.describe('New families.'),
  children: count.describe('New children.'),
  updated: count.describe('Children on file about whom a row adds something.'),
  unchanged: count.describe("Rows that were there already, or that repeat another row's child."),
  rejected: z.array(z.strictObject({ row, message: text })),
  rejectedCsv: textOrNull.describe('The refused rows, as a file to correct and import.'),
  warnings: z.array(
    z.strictObject({
      row,
      childName: text,
      kind: z
        .enum(['change', 'check'])
        .describe('A change to what is on file, or something that is unclear or not saved.'),
      message: text,
    }),
  ),
  leftOut: z
    .strictObject({ columns: z.array(text), sheets: z.array(text) })
    .describe('Those that hold something and are not read.'),
  examples: z
    .strictObject({ added: children, updated: children, unchanged: children })
    .describe('The first 500 children from `fromRow` on.'),
  nextRow: count.nullable().describe('The `fromRow` that gives the next children.'),
});

export const columnsReply = listOf(
  z.strictObject({
    heading: text,
    example: text,
    field: z.enum(Object.keys(IMPORT_FIELDS)).nullable(),
  }),
);
