import fc from 'fast-check';
import { SEED, sized } from '../support/soak.js';

const cursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [undefined, true, [], [null], ['a', 'a'], {}, { toString: 1, length: 1e9 }];
const NUMBERS = [0, -1, 1.5, 2 ** 15, 2 ** 31, 1e308];
const TEXTS = [
  '',
  ' ',
  '\ud800',
  '%_\\\'";',
  '<b>Al</b>\r\nX: y',
  '😀',
  '__proto__',
  'constructor',
  'ﷺ'.repeat(80),
  'x'.repeat(3000),
];
const TIMES = [
  ...['1900-01-01', '2027-02-30', '2999-12-31', '9999-12-31', '24:00'],
  ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59.9999999-23:59'],
];
const CURSORS = [[2 ** 53 - 1], ['a\0', NO_ID], ['1900-01-01T00:00:00+23:59', NO_ID]].map(cursor);

export const ROUNDS = sized({ test: 1, soak: 2 });

// Values that PostgreSQL would refuse are tried in every field; `npm test` samples the others.
const ALWAYS = [null, 'a\0b', Number.MAX_SAFE_INTEGER, '0000-01-01', NO_ID];
const ONE_IN = sized({ test: 5, soak: 1 });

export const deeplyNested = levels => `${'['.repeat(levels)}${']'.repeat(levels)}`;

export const BROKEN_JSON = [
  '',
  '{',
  '{"a":1,}',
  'null',
  '[]',
  '"text"',
  '7',
  '\0',
  '{"__proto__":{"role":"admin"}}',
  deeplyNested(30_000),
  `{"a":${deeplyNested(30_000)}}`,
  Buffer.from([0xff, 0xfe, 0x7b, 0]),
];

// Gives `pick(list)` and `spoilersFor(...scenes)`, which repeat exactly for a SEED and a `name`.
export function seeded(name) {
  const seed = [...name].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) | 0, SEED);
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 4999 });
  let turn = 0;
  const pick = list => list[numbers[turn++ % numbers.length] % list.length];
  const generated = () =>
    fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
      seed: pick(numbers),
      numRuns: 3,
    });
  return {
    pick,
    // Real ids are among them: of the wrong kind, in the wrong state, and of another clinic.
    spoilersFor: (scene, otherScene) => [
      ...ALWAYS,
      ...[
        ...[...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...TIMES, ...CURSORS, ...generated()],
        ...Object.values(scene.ids).flat(),
        ...Object.values(otherScene.ids).map(([id]) => id),
      ].filter(() => pick(numbers) % ONE_IN === 0),
    ],
  };
}
