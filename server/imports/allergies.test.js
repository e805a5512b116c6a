import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAllergies } from './allergies.js';

function read(cell, kind) {
  const warnings = [];
  const { allergies, noKnownAllergies } = readAllergies([{ cell, kind }], text =>
    warnings.push(text),
  );
  return [allergies, noKnownAllergies, warnings.length];
}

function assertAll(cells, expected) {
  for (const cell of cells.split(/\s*\|\s*/)) assert.deepEqual(read(cell), expected, cell);
}

test('these mean None known', () => {
  assertAll(
    `No Known Active Allergies | Denies | NKA | N.K.A. | none | None known. | No | Nil known
    | Patient denies any allergies | No known allergy (situation) | No Known Allergies (NKA)
    | NKA, NKDA | No known allergies or intolerances | NKA per mom | Negative | No allergies reported
    | None per parent | None that we know of | Allergies: none | Not allergic
    | No allergies known at this time | None so far | Ninguna | Sin alergias conocidas | Allergies: NKA`,
    [[], true, 0],
  );
});

test('these mean Not recorded', () => {
  assertAll(
    `Not on File | Unknown | N/A | - | ? | Unable to assess | Not asked | None recorded | #N/A
    | No allergies on file | No allergy information available | Allergies not documented | NULL
    | Don't know | Declined to answer | Desconocido`,
    [[], false, 0],
  );
});

test('these rule out only one kind, and the preview says so', () => {
  assertAll(
    `NKDA | N.K.D.A. | nkfa | NKDA/NKFA | No known food allergies | No Known Drug Allergies (NKDA)
    | No known drug, food or environmental allergies | Denies medication allergies | No latex allergy
    | No known allergies to medications | Not allergic to penicillin | Drug: none | Allergies: NKDA
    | Medications: NKDA | Food allergies: none, Drug: none | Negative for drug allergies
    | Sin alergias a medicamentos | Food: no known allergies`,
    [[], false, 1],
  );
  assert.deepEqual(read('None', 'Drug allergies'), [[], false, 1]);
});

test('a real allergy is kept, whatever stands beside it', () => {
  assertAll(
    `NKDA; peanuts | NKDA, but peanuts | NKDA - peanuts | peanuts (NKDA) | NKDA (peanuts)
    | No known allergies except peanuts | peanuts; Active | Yes - peanuts | peanuts. NKDA.
    | None, except peanuts | Drug: none; peanuts | Allergies: peanuts`,
    [['peanuts'], false, 0],
  );
  for (const cell of [
    'Nuts (cashew, pistachio)',
    'Red 40',
    'No nuts',
    'Food: no nuts',
    'Mayonnaise 2019',
    '花生',
  ]) {
    assert.deepEqual(read(cell), [[cell], false, 0]);
  }
  assert.deepEqual(read('Penicillin, Severe, Active'), [['Penicillin'], false, 1]);
  assert.deepEqual(read('#REF!'), [[], false, 1]);
  assert.deepEqual(read('Y', 'Latex allergy'), [['Latex allergy'], false, 0]);
});
