// Collects the sentences in the code, and says which entries a language's catalog needs for them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Linter } from 'eslint';
import { root } from '../run.js';
import { isCatalogCall, sentenceOf } from './calls.js';

// The app downloads only its own section. The server reads both.
const FOLDERS_OF_SECTION = { app: ['app/src', 'app/plugins', 'rules'], server: ['server'] };

export const localesFolder = path.join(root, 'locales');

export const catalogFiles = () => readdirSync(localesFolder).filter(file => file.endsWith('.json'));

const sourceFilesIn = folder =>
  readdirSync(path.join(root, folder), { recursive: true })
    .filter(file => file.endsWith('.js') && !/\.test\.js$|^testing\b/.test(file))
    .map(file => path.join(folder, file))
    .sort();

function sentencesIn(file) {
  const found = [];
  const collect = { CallExpression: node => isCatalogCall(node) && found.push(sentenceOf(node)) };
  new Linter().verify(readFileSync(path.join(root, file), 'utf8'), {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { catalog: { rules: { collect: { create: () => collect } } } },
    rules: { 'catalog/collect': 'error' },
  });
  return found.filter(Boolean).map(sentence => ({ ...sentence, file }));
}

// In the order of the code, so that a translator meets a screen's sentences together.
export const collectSentences = () =>
  Object.entries(FOLDERS_OF_SECTION).flatMap(([section, folders]) =>
    folders
      .flatMap(sourceFilesIn)
      .flatMap(sentencesIn)
      .map(sentence => ({ ...sentence, section })),
  );

// The plural forms that a clinic's counts can take. Spanish has one more, for millions.
function pluralFormsOf(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))].sort();
}

// A Map from each entry's name, as i18next looks it up, to its `section` and its `english`.
export function entriesFor(language, sentences) {
  const forms = pluralFormsOf(language);
  const entries = new Map();
  const add = (name, entry) => entries.has(name) || entries.set(name, entry);
  for (const { key, one, context, section } of sentences) {
    const name = context ? `${key}_${context}` : key;
    if (!one) add(name, { section, english: key });
    for (const form of one ? forms : []) {
      add(`${name}_${form}`, { section, english: form === 'one' ? one : key });
    }
  }
  return entries;
}
