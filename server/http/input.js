import { invalid } from './refusal.js';

export function parseInput(schema, input) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}
