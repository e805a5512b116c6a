import { fromSchema, msg } from '../../rules/text.js';
import { invalid } from './refusal.js';
import { fallbackMessage } from '../../rules/schemas/fallback.js';

const MAX_DEPTH = 16;

const nestsDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(inner => nestsDeeperThan(levels - 1, inner)));

export function parseInput(schema, input) {
  if (!schema) return undefined;
  if (nestsDeeperThan(MAX_DEPTH, input)) {
    throw invalid({ body: msg('Nest JSON at most {{max}} levels deep.', { max: MAX_DEPTH }) });
  }
  const { data, error } = schema.safeParse(input ?? {}, { error: fallbackMessage });
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= fromSchema(message);
  throw invalid(fields);
}
