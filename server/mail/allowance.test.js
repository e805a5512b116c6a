import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { bulkEnd, kindsAllowed, limitsOf, outageAfterFailure, PRIORITY } from './allowance.js';

const limits = limitsOf({ MAIL_PER_MINUTE: 30, MAIL_PER_DAY: 2000 });
const unused = () => ({ connections: 0, minute: 0, day: 0 });
const noUsage = () =>
  Object.fromEntries(['all', ...Object.keys(PRIORITY)].map(kind => [kind, unused()]));

test('in any order, bulk mail gets at most half, and other mail leaves room for an urgent one', () => {
  const allowance = fc.integer({ min: 2, max: 60 });
  const offers = fc.array(fc.constantFrom('bulk', 'ordinary'), { minLength: 100 });
  const property = fc.property(allowance, allowance, offers, (minute, day, kinds) => {
    const usage = noUsage();
    const state = { limits: limitsOf({ MAIL_PER_MINUTE: minute, MAIL_PER_DAY: day }), usage };
    for (const kind of kinds) {
      if (!kindsAllowed(state).includes(kind)) continue;
      for (const used of [usage.all, usage[kind]]) {
        used.minute += 1;
        used.day += 1;
      }
    }
    assert.ok(usage.bulk.minute <= Math.min(minute, day) / 2);
    assert.ok(kindsAllowed(state).includes('urgent'));
  });
  fc.assert(property, { seed: 1 });
});

test('a day of refusals costs a connection every two minutes, and holds urgent mail 5 seconds', () => {
  const usage = noUsage();
  let outage;
  let connections = 0;
  for (let now = 0; now < DAY; now += 1000) {
    const kinds = kindsAllowed({ limits, usage, outage, now });
    if (!kinds.includes('firstCode')) assert.ok(now - outage.failedAt < 5000);
    if (!kinds.includes('bulk')) continue;
    connections += 1;
    outage = outageAfterFailure(outage, now);
  }
  assert.equal(connections, 724);
});

test('the end of a bulk run allows for the minute and for the day', () => {
  const minutesFor = (count, bulk) =>
    Math.round(bulkEnd({ limits, usage: { bulk }, now: 0 }, count) / MINUTE);
  assert.equal(minutesFor(500, unused()), 35);
  assert.equal(minutesFor(4000, unused()), 3 * 1440 + 68);
  assert.equal(minutesFor(15, { day: 1000, firstAt: new Date(-DAY / 2) }), 720 + 1);
});
