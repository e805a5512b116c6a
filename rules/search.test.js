import assert from 'node:assert/strict';
import { test } from 'node:test';
import anyAscii from 'any-ascii';
import fc from 'fast-check';
import { searchKey } from './search-key.js';
import { latinSearchKey, matchesEveryWord } from './search.js';

for (const fold of [latinSearchKey, searchKey]) {
  test(`${fold.name} finds words in any order, whatever their case, accents or punctuation`, () => {
    const texts = ['Dr. José O’Brien-Weiß', null, 'Søren Łukasz', 'Иван'];
    for (const search of ["soren o'brien JOSE", 'obrien weiss', 'lukasz SØREN', 'иван', '']) {
      assert.equal(matchesEveryWord(texts, search, fold), true, search);
    }
    assert.equal(matchesEveryWord(texts, 'jose hillside', fold), false);
  });
}

test('searchKey finds a name in another script from a Latin keyboard', () => {
  assert.equal(matchesEveryWord(['Иван Петров', '王芳'], 'petrov wang', searchKey), true);
});

test('both folds agree on the letters of European names', () => {
  const letters = [...'ÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖØÙÚÛÜÝÞßĂĄĆČĎĐĘĚĞĦİıŁŃŇŐŒŘŚŞŠȘȚŤŮŰŹŻŽ'];
  for (const letter of letters.flatMap(one => [one, one.toLowerCase()])) {
    assert.equal(latinSearchKey(letter), searchKey(letter), letter);
  }
});

test('searchKey gives the search names that existing databases hold', () => {
  const stored = text =>
    anyAscii(text)
      .toLowerCase()
      .replace(/['`]/g, '')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim();
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(texts, text => searchKey(text) === stored(text)),
    { seed: 1, numRuns: 500 },
  );
});
