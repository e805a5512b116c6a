// A comma inside brackets is part of one allergy: "Nuts (cashew, pistachio)".
const SEPARATOR = /[;\n]|[,،，、](?![^(]*\))/;

// The list with what was typed added to it. People type several at once, and some twice.
export function withTypedAllergies(allergies, typed) {
  const all = [...allergies];
  for (const allergy of typed.split(SEPARATOR).map(part => part.trim())) {
    const isListed = all.some(listed => listed.toLowerCase() === allergy.toLowerCase());
    if (allergy && !isListed) all.push(allergy);
  }
  return all;
}

// An empty list means "not recorded" unless the guardian has ticked "no known allergies".
export const withoutAllergiesInWords = child =>
  child.noKnownAllergies ? 'None known' : 'Not recorded';
