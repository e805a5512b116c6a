// Text for users, before anyone knows who will read it. A message is its English sentence, which is
// also its key in the catalogs, and the values that go into it. A value may be another message.
export const msg = (key, values = {}) => ({ key, values });

export const isMessage = value => typeof value?.key === 'string' && Boolean(value.values);

// Zod keeps only a string as an error's message, so a schema's message travels as JSON.
export const schemaMsg = (key, values) => JSON.stringify(msg(key, values));

// The message in a `schemaMsg`. Anything else is given back as it is.
export const fromSchema = text =>
  typeof text === 'string' && text.startsWith('{"key":') ? JSON.parse(text) : text;
