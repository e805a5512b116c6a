import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectSentences, entriesFor } from '../scripts/catalog/sentences.js';
import { catalogs } from '../server/http/language.js';

const sentences = collectSentences();

// A singular may spell out its number or leave it out, in any language.
const placeholdersIn = (text, name) =>
  [...new Set(text.match(/{{.*?}}/g))]
    .filter(placeholder => !(name.endsWith('_one') && placeholder.startsWith('{{count')))
    .sort();

for (const [language, catalog] of Object.entries(catalogs).filter(([code]) => code !== 'en')) {
  const entries = entriesFor(language, sentences);
  const namesWhere = isWrong =>
    [...entries]
      .filter(([name, { section, english }]) => isWrong(catalog[section][name], english, name))
      .map(([name]) => name);

  test(`locales/${language}.json translates every sentence`, () => {
    assert.deepEqual(
      namesWhere(translation => !translation),
      [],
    );
  });

  test(`locales/${language}.json holds no unused sentence`, () => {
    const unusedIn = section =>
      Object.keys(catalog[section]).filter(name => entries.get(name)?.section !== section);
    assert.deepEqual(['app', 'server'].flatMap(unusedIn), []);
  });

  test(`locales/${language}.json uses the same values as the English`, () => {
    const differs = (translation, english, name) =>
      translation && `${placeholdersIn(translation, name)}` !== `${placeholdersIn(english, name)}`;
    assert.deepEqual(namesWhere(differs), []);
  });
}

test('a plural has the same singular wherever it is used', () => {
  const singulars = new Map(sentences.map(({ key, one }) => [key, one]));
  assert.deepEqual(
    sentences.filter(({ key, one }) => singulars.get(key) !== one),
    [],
  );
});
