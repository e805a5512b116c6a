import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyListEdits, listEdits } from './list-edits.js';

const list = fc.subarray(['Egg', 'Latex', 'Dust', 'Peanuts', 'Soy']);

test("edits give the wanted list, whichever earlier try arrived, and keep another's addition", () => {
  const property = fc.property(
    list,
    list,
    list,
    fc.boolean(),
    (original, first, wanted, arrived) => {
      let stored = [...original, 'Penicillin'];
      if (arrived) stored = applyListEdits(stored, listEdits(original, first));
      stored = applyListEdits(stored, listEdits(original, wanted, [first]));
      assert.deepEqual(stored.toSorted(), [...wanted, 'Penicillin'].sort());
    },
  );
  fc.assert(property, { seed: 1 });
});

test('what another device removed stays removed, and a new spelling replaces the old', () => {
  const edits = listEdits(['Egg', 'dust'], ['Egg', 'Dust']);
  assert.deepEqual(applyListEdits(['dust'], edits), ['Dust']);
  assert.deepEqual(applyListEdits(['Dust'], { add: ['dust'] }), ['Dust']);
});
