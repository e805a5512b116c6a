import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeSignIn } from './accounts.js';

const read = code => codeSignIn.safeParse({ email: 'pat@example.org', code }).data?.code;

test("a code is read with gaps, unseen marks and any keyboard's digits, but only whole", () => {
  for (const typed of [
    ' 041 524\n',
    '041–524',
    '\u200e041524',
    '０４１５２４',
    '٠٤١٥٢٤',
    '۰۴۱۵۲۴',
  ]) {
    assert.equal(read(typed), '041524', typed);
  }
  assert.deepEqual(['41524', '0415240', ''].map(read), [undefined, undefined, undefined]);
});
