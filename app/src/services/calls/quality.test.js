import { qualityBetween, sampleOf } from './quality';

const before = { received: 1000, lost: 500 };
const after = change => ({ received: 1100, lost: 500, lossOfSent: 0, roundTrip: 0.05, ...change });

test.each([
  ['good', 'losses that are past', {}],
  ['good', 'late packets that lower the count of lost ones', { lost: 490 }],
  ['fair', 'a few lost packets', { lost: 505 }],
  ['fair', 'a long round trip', { roundTrip: 0.5 }],
  ['poor', 'many lost packets', { lost: 520 }],
  ['poor', 'losses on the way out', { lossOfSent: 0.2 }],
  ['poor', 'nothing arriving', { received: 1000 }],
])('quality is %s with %s', (grade, _cause, change) => {
  expect(qualityBetween(before, after(change))).toBe(grade);
});

test('a sample adds up both tracks and reads the route in use', () => {
  const reports = {
    a: { type: 'inbound-rtp', packetsReceived: 10, packetsLost: 1 },
    v: { type: 'inbound-rtp', packetsReceived: 20 },
    r: { type: 'remote-inbound-rtp', fractionLost: 0.1 },
    unused: { type: 'candidate-pair', currentRoundTripTime: 9 },
    used: { type: 'candidate-pair', currentRoundTripTime: 0.2 },
    t: { type: 'transport', selectedCandidatePairId: 'used' },
  };
  const sample = sampleOf(new Map(Object.entries(reports)));
  expect(sample).toEqual({ received: 30, lost: 1, lossOfSent: 0.1, roundTrip: 0.2 });
});
