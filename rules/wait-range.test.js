import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIN_TIMED_CONSULTS, RECENT_CONSULTS, waitRanges } from './wait-range.js';

const TRIALS = 1200;
const DEPTHS = [1, 2, 3, 5, 8, 12];

function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
}

// Skewed to the right, as real consults are.
const skewed = (mean, deviation) => random => {
  const spread = Math.log(1 + (deviation / mean) ** 2);
  const normal = Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return mean * Math.exp(Math.sqrt(spread) * normal - spread / 2);
};

// The first has the mean and deviation of 6,637 outpatient consults (Feng et al., Data 8(3):47, 2023).
const DOCTORS = {
  'a typical doctor': skewed(13.4, 6.2),
  'a doctor slower than their slots': skewed(22, 9),
  'a doctor with quick checks and long work-ups': random =>
    (random() < 0.7 ? skewed(8, 3) : skewed(28, 7))(random),
};

// The share of true waits that fell inside the range, for each depth. `midConsult` looks at the
// card at a random moment of the day's consults instead of between two.
function hitRates(consultLength, { known, midConsult }) {
  const random = seededRandom(2027);
  const consults = count => Array.from({ length: count }, () => consultLength(random));
  const hits = DEPTHS.map(() => 0);
  for (let trial = 0; trial < TRIALS; trial++) {
    const ahead = consults(DEPTHS.at(-1));
    let elapsed = 0;
    while (midConsult && (elapsed = random() * 90) > ahead[0]) ahead[0] = consultLength(random);
    const ranges = waitRanges(consults(known), ahead.length + 1, elapsed);
    DEPTHS.forEach((depth, index) => {
      const wait = ahead.slice(0, depth).reduce((sum, minutes) => sum + minutes, -elapsed);
      if (wait >= ranges[depth].lowMinutes && wait <= ranges[depth].highMinutes) hits[index]++;
    });
  }
  return hits.map(count => Math.round((100 * count) / TRIALS));
}

for (const [doctor, consultLength] of Object.entries(DOCTORS)) {
  for (const known of [MIN_TIMED_CONSULTS, RECENT_CONSULTS]) {
    for (const midConsult of [false, true]) {
      const moment = midConsult ? 'during a consult' : 'between consults';
      test(`the range holds 75-88% of the time for ${doctor}, from ${known} consults, ${moment}`, t => {
        const rates = hitRates(consultLength, { known, midConsult });
        const figures = DEPTHS.map((depth, index) => `${depth} ahead ${rates[index]}%`).join(', ');
        t.diagnostic(figures);
        assert.ok(Math.min(...rates) >= 75 && Math.max(...rates) <= 88, figures);
      });
    }
  }
}

test('there is no range before 30 timed consults, nor with nobody ahead', () => {
  assert.deepEqual(waitRanges(Array(29).fill(10), 3), [null, null, null]);
  assert.deepEqual(waitRanges(Array(30).fill(10), 2), [null, { lowMinutes: 10, highMinutes: 10 }]);
});

test('a Complete that was tapped hours late does not stretch the range', () => {
  const ranges = waitRanges([...Array(30).fill(10), 300, 400, 500, 600], 4);
  assert.deepEqual(ranges[3], { lowMinutes: 30, highMinutes: 30 });
});

test('a consult that outlasts all before it still leaves a wait', () => {
  const lengths = Array.from({ length: 40 }, (_, index) => 5 + index / 2);
  const [, { lowMinutes, highMinutes }] = waitRanges(lengths, 2, 90);
  assert.ok(lowMinutes >= 0 && highMinutes > lowMinutes);
});
