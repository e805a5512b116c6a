import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newRecord } from './records.js';

const read = vitals => newRecord.safeParse({ kind: 'visit_note', title: 'Checkup', vitals });

test('a weight reads the same as a number, with a point, with a comma and with its unit', () => {
  const property = fc.property(fc.integer({ min: 200, max: 300_000 }), grams => {
    const kg = grams / 1000;
    for (const weightKg of [kg, `${kg}`, ` ${kg} `.replace('.', ','), `${kg} kg`]) {
      assert.equal(read({ weightKg }).data.vitals.weightKg, kg);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a blank vital is not taken', () => {
  assert.deepEqual(read({ weightKg: ' ', tempC: '38,5°C' }).data.vitals, {
    weightKg: null,
    tempC: 38.5,
  });
});

test('an impossible vital, or one in an unknown unit, is refused with the unit', () => {
  const wrong = [
    [{ tempC: 98.6 }, /°C/],
    [{ weightKg: 3500 }, /kg/],
    [{ weightKg: '2 stone' }, /kg/],
    [{ weightKg: '1,2,3' }, /kg/],
    [{ weightKg: -4 }, /kg/],
    [{ heightCm: '1,10' }, /cm/],
    [{ heightCm: '0x50' }, /cm/],
    [{ heightCm: true }, /cm/],
  ];
  for (const [vitals, unit] of wrong) assert.match(read(vitals).error.issues[0].message, unit);
});
