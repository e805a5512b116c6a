import * as z from 'zod';
import { date, id, text, textOrNull } from '../http/replies.js';

// Here rather than in `children`, because appointments show it and lie below that folder.
export const childSummary = z
  .strictObject({
    id,
    fullName: text,
    dateOfBirth: date,
    formerIds: z.array(id).optional().describe('The entries that were merged into this one.'),
  })
  .meta({ id: 'ChildSummary' });

export const languageFields = {
  language: text,
  languageKnown: z.boolean().describe('False while English is only assumed.'),
};

const guardianContact = z
  .strictObject({
    id,
    fullName: text,
    phone: textOrNull,
    secondPhone: textOrNull,
    language: textOrNull.describe('Null while it is unknown.'),
  })
  .meta({ id: 'GuardianContact', description: "A guardian gets null for another's details." });

export const guardianContacts = {
  guardian: guardianContact,
  guardians: z.array(guardianContact).describe('Every guardian of the child, the main one first.'),
  familyOnApp: z.boolean().describe('False while no guardian has ever signed in.'),
};
