import * as z from 'zod';
import { id, optional, requiredText, text } from './common.js';

export const MAX_TITLE_LENGTH = 80;
const MAX_NOTE_LENGTH = 10_000;

export const RECORD_KINDS = ['visit_note', 'lab_result', 'vaccination', 'prescription', 'document'];

export const recordKind = z.enum(RECORD_KINDS, 'Choose a kind of record.');

// From an extremely premature baby to a very large teenager.
export const VITALS = {
  weightKg: { label: 'Weight', unit: 'kg', min: 0.2, max: 300 },
  heightCm: { label: 'Height', unit: 'cm', min: 20, max: 230 },
  tempC: { label: 'Temperature', unit: '°C', min: 25, max: 45 },
};

function measurement({ label, unit, min, max }) {
  const problem = `Enter the ${label.toLowerCase()} in ${unit}, from ${min} to ${max}.`;
  const asTyped = new RegExp(`^(\\d+[.,]?\\d*|[.,]\\d+) *(${unit.replace('°', '°?')})?$`, 'i');
  function read(value) {
    const digits = typeof value === 'string' && asTyped.exec(value.trim())?.[1];
    return digits ? Number(digits.replace(',', '.')) : value;
  }
  return optional(z.preprocess(read, z.number(problem).min(min, problem).max(max, problem)));
}

const vitals = z.object(
  Object.fromEntries(Object.entries(VITALS).map(([name, vital]) => [name, measurement(vital)])),
  'Give the vitals as weightKg, heightCm and tempC.',
);

export const newRecord = z.object({
  kind: recordKind,
  title: requiredText('a title', MAX_TITLE_LENGTH),
  body: optional(text('the note', MAX_NOTE_LENGTH)),
  diagnosisCode: optional(text('a diagnosis code', 8)),
  diagnosisTitle: optional(text('the name of the diagnosis', 300)),
  vitals: optional(vitals),
  fileKey: optional(id),
  appointmentId: optional(id),
  clientId: optional(id),
});

// A diagnosis that was typed and never chosen must not be left out unnoticed.
export const noteForm = newRecord.extend({
  diagnosisSearch: z.string().trim().max(0, 'Choose a diagnosis, or clear the search.'),
});
