import { applyListEdits } from './list-edits.js';
import { msg } from './text.js';

// A comma inside parentheses is part of one allergy: "Nuts (cashew, pistachio)".
const SEPARATOR = /[;\n]|[,،，、](?![^(]*\))/;

const withTyped = separator => (list, typed) =>
  applyListEdits(list, {
    add: typed
      .split(separator)
      .map(part => part.trim())
      .filter(Boolean),
  });

// The list with what was typed added to it. People type several at once, and some twice.
export const withTypedAllergies = withTyped(SEPARATOR);

// A comma is part of one medicine: "Amoxicillin 5 ml, twice a day".
export const withTypedMedicines = withTyped(/[;\n]/);

// An empty list means "not recorded" unless the guardian has checked "no known allergies".
export const withoutAllergiesInWords = child =>
  child.noKnownAllergies ? msg('None known') : msg('Not recorded');

// What an import stores for a cell that says only "Yes".
const UNNAMED = msg('Unnamed allergy');
export const UNNAMED_ALLERGY = UNNAMED.key;

export const allergyInWords = allergy => (allergy === UNNAMED_ALLERGY ? UNNAMED : allergy);
