// npm run catalog [LANGUAGE]
// Brings each file in locales/ up to date with the code, or starts one for a new language. A sentence
// that has no translation yet gets an empty one, and shows in English until that is filled in.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { catalogFiles, collectSentences, entriesFor, localesFolder } from './sentences.js';

const sentences = collectSentences();
const added = process.argv.slice(2).map(language => `${language}.json`);

for (const name of new Set([...catalogFiles(), ...added])) {
  const [file, language] = [path.join(localesFolder, name), path.basename(name, '.json')];
  const before = existsSync(file)
    ? JSON.parse(readFileSync(file))
    : { name: new Intl.DisplayNames(language, { type: 'language' }).of(language) };
  const known = { ...before.app, ...before.server };
  const catalog = { name: before.name, app: {}, server: {} };
  const entries = [...entriesFor(language, sentences)];
  for (const [entry, { section }] of entries) catalog[section][entry] = known[entry] ?? '';
  writeFileSync(file, `${JSON.stringify(catalog, null, 2)}\n`);
  const left = entries.filter(([entry]) => !known[entry]).length;
  console.log(`locales/${name}: ${entries.length} entries, ${left} left to translate.`);
}
