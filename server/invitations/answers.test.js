import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { plainInvitationCode } from '../../rules/invitations.js';
import { childNamedBy } from './answers.js';
import { digestOfInvitationCode, newInvitationCode } from './codes.js';

const dateOfBirth = '2020-04-05';
const fits = (fullName, childName, childDateOfBirth = dateOfBirth) =>
  Boolean(childNamedBy([{ fullName, dateOfBirth }], { childName, childDateOfBirth }));

test('a child is named by the first word or the whole name, whatever the case and accents', () => {
  for (const typed of ['zoe', 'ZOË', 'Zoe-Ann', 'zoe ann', 'zoe ann oneil', "O'Neil, Zoë-Ann"]) {
    assert.ok(fits("Zoë-Ann O'Neil", typed), typed);
  }
  for (const typed of ['Zo', "O'Neil", 'Ann', 'Zoe Smith', '%', '.']) {
    assert.ok(!fits("Zoë-Ann O'Neil", typed), typed);
  }
  assert.ok(fits('李明', '李明'));
  assert.ok(!fits('Zoe', 'Zoe', '2020-05-04'));
});

test('any name fits itself', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1 });
  fc.assert(
    fc.property(names, name => fits(name, name)),
    { seed: 1 },
  );
});

test('a code is the same however it is typed', async () => {
  const { code, codeDigest } = await newInvitationCode();
  assert.equal(await digestOfInvitationCode(plainInvitationCode(code.toLowerCase())), codeDigest);
  assert.equal(plainInvitationCode(' oO0 iIl1–ａb\u200b'), '0001111AB');
});
