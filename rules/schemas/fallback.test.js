import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { fromSchema } from '../text.js';
import { createTranslator } from '../translator.js';
import { fullName } from './common.js';
import { fallbackMessage } from './fallback.js';

const { translate } = createTranslator();

test('a schema without a sentence of its own gets one that names the cause', () => {
  for (const [schema, input, expected] of [
    [z.string(), undefined, 'Fill this in.'],
    [z.int(), 1.5, 'Enter a whole number.'],
    [z.int().min(1), 0, 'This number is too low. The limit is 1.'],
    [z.string().max(2), 'abc', 'Use at most 2 characters.'],
    [z.array(z.int()).max(1), [1, 2], 'This list is too long. The limit is 1.'],
    [z.enum(['a', 'b']), 'c', 'Choose one of these: a, b.'],
    [z.object({}), [], 'Send this as a JSON object.'],
    [z.guid(), 'x', 'This is not in the right format. Check it.'],
    [fullName, undefined, 'Enter a name.'],
  ]) {
    const [issue] = schema.safeParse(input, { error: fallbackMessage }).error.issues;
    assert.equal(translate('en', fromSchema(issue.message)), expected);
  }
});
