import { schemaMsg } from '../text.js';

function tooBig({ origin, maximum: max }) {
  if (origin === 'string') return schemaMsg('Use at most {{max}} characters.', { max });
  if (origin === 'array') return schemaMsg('This list is too long. The limit is {{max}}.', { max });
  return schemaMsg('This number is too high. The limit is {{max}}.', { max });
}

function tooSmall({ origin, minimum: min }) {
  if (origin === 'string') return schemaMsg('Use {{min}} or more characters.', { min });
  if (origin === 'array') return schemaMsg('Choose {{min}} or more.', { min });
  return schemaMsg('This number is too low. The limit is {{min}}.', { min });
}

const EXPECTED = {
  string: schemaMsg('Enter this as text.'),
  number: schemaMsg('Enter a number.'),
  int: schemaMsg('Enter a whole number.'),
  boolean: schemaMsg('Answer yes or no.'),
  array: schemaMsg('Send this as a list.'),
  object: schemaMsg('Send this as a JSON object.'),
};

// Zod's own messages are only in English. Given as the `error` option of a parse, this words each
// problem for which the schema has no sentence of its own.
export function fallbackMessage(issue) {
  const { code, input, expected, values, keys } = issue;
  if (input == null || input === '') return schemaMsg('Fill this in.');
  if (code === 'too_big') return tooBig(issue);
  if (code === 'too_small') return tooSmall(issue);
  if (code === 'invalid_value') {
    return schemaMsg('Choose one of these: {{choices}}.', { choices: values.join(', ') });
  }
  if (code === 'unrecognized_keys') return schemaMsg('Leave out {{keys, list}}.', { keys });
  return EXPECTED[expected] ?? schemaMsg('This is not in the right format. Check it.');
}
