import * as z from 'zod';
import { schemaMsg } from '../text.js';
import { readVital, VITALS } from '../vitals.js';
import { attempt, date, id, optional, requiredText, text, yesOrNo } from './common.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_PAGES = 20;
const MAX_NOTE_LENGTH = 10_000;

// For so long a completed visit is listed as needing its note.
export const NOTE_DUE_DAYS = 30;

export const RECORD_KINDS = ['visit_note', 'lab_result', 'vaccination', 'prescription', 'document'];

export const recordKind = z.enum(RECORD_KINDS, schemaMsg('Choose a record type.'));

const VITAL_PROBLEMS = {
  weightKg: ({ min, max, example }) =>
    schemaMsg(
      'Enter the weight in kg, from {{min}} to {{max}}, or with its unit, as {{example}}.',
      { min, max, example },
    ),
  heightCm: ({ min, max, example }) =>
    schemaMsg(
      'Enter the height in cm, from {{min}} to {{max}}, or with its unit, as {{example}}.',
      { min, max, example },
    ),
  tempC: ({ min, max, example }) =>
    schemaMsg(
      'Enter the temperature in °C, from {{min}} to {{max}}, or with its unit, as {{example}}.',
      { min, max, example },
    ),
};

function measurement(name) {
  const { min, max } = VITALS[name];
  const problem = VITAL_PROBLEMS[name](VITALS[name]);
  const read = value => (typeof value === 'string' ? (readVital(name, value) ?? value) : value);
  return optional(z.preprocess(read, z.number(problem).min(min, problem).max(max, problem)));
}

const vitals = z.object(
  Object.fromEntries(Object.keys(VITALS).map(name => [name, measurement(name)])),
  schemaMsg('Give the vitals as weightKg, heightCm and tempC.'),
);

export const newRecord = z.object({
  kind: recordKind,
  title: requiredText(schemaMsg('Enter a title.'), MAX_TITLE_LENGTH),
  body: optional(text(schemaMsg('Enter the note.'), MAX_NOTE_LENGTH)),
  diagnosisCode: optional(text(schemaMsg('Enter a diagnosis code.'), 8)),
  diagnosisTitle: optional(text(schemaMsg('Enter the name of the diagnosis.'), 300)),
  vitals: optional(vitals),
  fileKey: optional(id),
  moreFileKeys: z
    .array(id)
    .max(MAX_PAGES - 1, schemaMsg('A record holds at most {{max}} pages.', { max: MAX_PAGES }))
    .optional(),
  appointmentId: optional(id),
  occurredOn: optional(date),
  keptFromFamily: yesOrNo.optional(),
  clientId: optional(id),
  attempt,
});

export const recordChanges = newRecord
  .pick({ title: true, body: true, diagnosisCode: true, diagnosisTitle: true, vitals: true })
  .extend({ occurredOn: date, keptFromFamily: yesOrNo })
  .partial();

// A diagnosis that was typed and never chosen must not be left out unnoticed.
export const noteForm = newRecord.extend({
  diagnosisSearch: z.string().trim().max(0, schemaMsg('Choose a diagnosis, or clear the search.')),
});

export const amendmentForm = recordChanges.extend({
  diagnosisSearch: noteForm.shape.diagnosisSearch,
});
