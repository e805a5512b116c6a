import * as z from 'zod';
import { withTypedAllergies, withTypedMedicines } from '../allergies.js';
import { CARD_SIDES, MAX_ADDRESS_LENGTH, MAX_ALLERGIES, MAX_MEDICINES } from '../limits.js';
import { fromSchema, schemaMsg } from '../text.js';
import { date, fullName, id, optional, requiredText, text, yesOrNo } from './common.js';

const childFields = z.object({
  fullName,
  dateOfBirth: date,
  sex: z.enum(['f', 'm', 'other'], schemaMsg('Choose one.')),
  bloodGroup: optional(text(schemaMsg('Enter a blood type.'), 20)),
  allergies: z
    .array(requiredText(schemaMsg('Enter an allergy.'), 80), schemaMsg('List the allergies.'))
    .max(MAX_ALLERGIES, schemaMsg('List at most {{max}} allergies.', { max: MAX_ALLERGIES }))
    .optional(),
  noKnownAllergies: yesOrNo.optional(),
  medicines: z
    .array(requiredText(schemaMsg('Enter a medication.'), 120), schemaMsg('List the medications.'))
    .max(MAX_MEDICINES, schemaMsg('List at most {{max}} medications.', { max: MAX_MEDICINES }))
    .optional(),
  interpreterLanguage: optional(text(schemaMsg('Enter a language.'), 40)),
  primaryDoctorId: optional(id),
  photoKey: optional(id),
  pharmacy: optional(text(schemaMsg('Enter a pharmacy.'), MAX_ADDRESS_LENGTH)),
  insuranceCardKeys: z
    .array(id, schemaMsg('Add the front and the back of the card.'))
    .max(CARD_SIDES, schemaMsg('Add only the front and the back of the card.'))
    .optional(),
});

export const newChild = childFields.extend({ guardianId: id.optional(), clientId: id.optional() });

const editsOf = list => z.object({ add: list, remove: list }).optional();

export const childChanges = childFields.partial().extend({
  edits: z
    .object({
      allergies: editsOf(childFields.shape.allergies),
      medicines: editsOf(childFields.shape.medicines),
    })
    .describe('Changes a list by item, which keeps what another device added meanwhile.')
    .optional(),
});

const listError = (name, list) => childFields.shape[name].safeParse(list).error?.issues[0].message;

// A `msg` that says why the list cannot be saved, if so. `name` is "allergies" or "medicines".
export const listProblem = (name, list) => fromSchema(listError(name, list));

// Each list of the app's form, with the text box that adds to it.
export const TYPED_LISTS = {
  allergies: { typedIn: 'typedAllergy', withTyped: withTypedAllergies },
  medicines: { typedIn: 'typedMedicine', withTyped: withTypedMedicines },
};

// In the app's forms a card is a list of files, stored or just picked.
export const paperworkForm = childFields
  .pick({ pharmacy: true })
  .extend({ insuranceCard: z.array(z.any()).optional() });

// The app's form. What is still in a list's text box counts as entered.
export const childForm = childFields
  .extend({
    dateOfBirth: z.string().min(1, schemaMsg('Enter the date of birth.')).pipe(date),
    typedAllergy: z.string(),
    typedMedicine: z.string().default(''),
    newPhoto: z.any().optional(),
    ...paperworkForm.shape,
  })
  .transform((fields, context) => {
    for (const [name, { typedIn, withTyped }] of Object.entries(TYPED_LISTS)) {
      fields[name] = withTyped(fields[name] ?? [], fields[typedIn]);
      delete fields[typedIn];
      const message = listError(name, fields[name]);
      if (message) context.issues.push({ code: 'custom', path: [typedIn], message });
    }
    return fields;
  });
