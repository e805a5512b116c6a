import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withTypedAllergies } from './allergies.js';
import { childForm } from './schemas/children.js';

test('several allergies are typed at once, and none is listed twice', () => {
  const typed = ' peanuts,Nuts (cashew, pistachio); Egg\negg, ,';
  assert.deepEqual(withTypedAllergies(['Peanuts'], typed), [
    'Peanuts',
    'Nuts (cashew, pistachio)',
    'Egg',
  ]);
});

test('an allergy that was typed but not added is saved, or refused at its field', () => {
  const form = { fullName: 'Mia', dateOfBirth: '2020-04-05', sex: 'f', allergies: ['Egg'] };
  assert.deepEqual(childForm.parse({ ...form, typedAllergy: 'Latex' }).allergies, ['Egg', 'Latex']);
  const { error } = childForm.safeParse({ ...form, typedAllergy: 'x'.repeat(81) });
  assert.deepEqual(error.issues[0].path, ['typedAllergy']);
});

test("a medication's dose stays with it", () => {
  const form = { fullName: 'Mia', dateOfBirth: '2020-04-05', sex: 'f', typedAllergy: '' };
  const { medicines } = childForm.parse({ ...form, typedMedicine: 'Iron 2,5 ml, daily; Zinc' });
  assert.deepEqual(medicines, ['Iron 2,5 ml, daily', 'Zinc']);
});
