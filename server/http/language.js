// The languages that the server speaks: English, and one for each file in locales/.
import { readdirSync, readFileSync } from 'node:fs';
import * as z from 'zod';
import { isMessage, msg, schemaMsg } from '../../rules/text.js';
import { createTranslator, SOURCE_LANGUAGE } from '../../rules/translator.js';

const FOLDER = new URL('../../locales/', import.meta.url);

function readCatalog(file) {
  try {
    return JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8').trim());
  } catch (error) {
    throw new Error(`locales/${file} could not be read: ${error.message}`);
  }
}

// By language: its own `name`, and its sentences for the `app` and for the `server` alone.
export const catalogs = Object.fromEntries([
  [SOURCE_LANGUAGE, { name: 'English', app: {}, server: {} }],
  ...readdirSync(FOLDER)
    .filter(file => file.endsWith('.json'))
    .map(file => [file.replace('.json', ''), readCatalog(file)]),
]);

export const LANGUAGES = Object.keys(catalogs);

export const language = z.enum(
  LANGUAGES,
  schemaMsg('Choose one of these languages: {{codes}}.', { codes: LANGUAGES.join(', ') }),
);

// Adds an optional `language` to a request's schema.
export const withLanguage = schema => schema.extend({ language: language.optional() });

const translator = createTranslator();
for (const [code, { app, server }] of Object.entries(catalogs)) {
  translator.i18n.addResourceBundle(code, 'translation', { ...app, ...server });
}

// translate(language, message). A language of null is English.
export const { translate } = translator;

// Joins whole sentences into one message, leaving out any that are false.
export const sentences = (...all) =>
  all.filter(Boolean).reduce((first, second) => msg('{{first}} {{second}}', { first, second }));

// The best match for the request's Accept-Language, or null if it has none.
export const askedLanguage = request =>
  (request.headers['accept-language'] && request.acceptsLanguages(LANGUAGES)) || null;

// An account's own language comes first. `request.actor` is set once its token is checked.
export const readerLanguage = request => request.actor?.language ?? askedLanguage(request);

// Words every message inside a reply.
export function translateAll(language, value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(item => translateAll(language, item));
  if (isMessage(value)) return translate(language, value);
  let result = value;
  for (const name in value) {
    const worded = translateAll(language, value[name]);
    if (worded !== value[name]) result = { ...result, [name]: worded };
  }
  return result;
}
