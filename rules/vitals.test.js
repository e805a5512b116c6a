import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatVitalBothWays,
  formatVitalInUsUnits,
  implausibleVitals,
  readVital,
} from './vitals.js';

const AS_TYPED = [
  [
    'weightKg',
    3.43,
    ['7 lb 9 oz', '7lb9oz', '7 lbs, 9 oz', '7 lb 9', '7#9', '121 oz', '７ ｌｂ ９'],
  ],
  ['weightKg', 3.45, ['3450 g', '3,450 g', '3.450g', '3 450 grams', '3,45', '3.45 KG']],
  ['weightKg', 9.98, ['22 lb', '22 pounds', '22lbs.']],
  ['heightCm', 54.6, ['21.5 in', '21,5"', '21 1/2 in', '21½″', '21.5”', '54.6', '0.546 m']],
  ['heightCm', 127, ['4 ft 2 in', `4'2"`, '4’ 2', '4′2″', '1,27m']],
  ['tempC', 38.5, ['101.3 F', '101.3°f', '101.3 ℉', '101.3', '38,5', '38.5 ºC', '38.5°']],
];

test('vitals are read in the units that people type', () => {
  for (const [name, value, spellings] of AS_TYPED) {
    for (const typed of spellings) assert.equal(readVital(name, typed), value, typed);
  }
});

test('what is no measurement of that vital is not guessed at', () => {
  const wrong = {
    weightKg: ['3450', '7 lb 19 oz', '21 in', '7 9', 'lb', '-4', '1e1', '1'.repeat(10_000)],
    heightCm: ['1,10', '4 ft 14', '7 lb'],
    tempC: ['38.5 F', '101 C', '60'],
  };
  for (const [name, spellings] of Object.entries(wrong)) {
    for (const typed of spellings) assert.equal(readVital(name, typed), undefined, typed);
  }
});

test('a vital typed in US units reads back as it was typed', () => {
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(n => n / 10);
  const ounces = fc.integer({ min: 16, max: 29 * 16 });
  const typedVital = fc.oneof(
    ounces.map(all => ['weightKg', `${Math.floor(all / 16)} lb ${all % 16} oz`]),
    tenths(31, 400).map(pounds => ['weightKg', `${pounds} lb`]),
    tenths(10, 85).map(inches => ['heightCm', `${inches} in`]),
    tenths(90, 110).map(degrees => ['tempC', `${degrees} °F`]),
  );
  const readsBack = ([name, typed]) =>
    assert.equal(formatVitalInUsUnits(name, readVital(name, typed)), typed);
  fc.assert(fc.property(typedVital, readsBack), { seed: 1, numRuns: 500 });
  assert.equal(formatVitalBothWays('tempC', readVital('tempC', '101 F')), '38.3 °C (101 °F)');
});

test('a slipped digit or a wrong unit is implausible for the age, and a real child is not', () => {
  assert.deepEqual(implausibleVitals({ weightKg: 280, heightCm: 86 }, 24), ['weightKg']);
  assert.deepEqual(implausibleVitals({ weightKg: 28, heightCm: 34 }, 24), ['weightKg', 'heightCm']);
  assert.deepEqual(implausibleVitals({ weightKg: null, tempC: 28.5 }, 24), ['tempC']);
  for (const [months, weightKg, heightCm] of [
    [0, 2.4, 46],
    [9, 9, 72],
    [84, 23, 122],
    [230, 95, 188],
  ]) {
    assert.deepEqual(implausibleVitals({ weightKg, heightCm, tempC: 40.2 }, months), []);
  }
});
