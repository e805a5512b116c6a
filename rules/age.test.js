import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addYears, differenceInYears, format, parseISO } from 'date-fns';
import fc from 'fast-check';
import * as age from './age.js';
import { addDays } from './calendar.js';
import { createTranslator } from './translator.js';

const { translate } = createTranslator();
const ageInWords = (...dates) => translate('en', age.ageInWords(...dates));
const birthDateProblem = (...dates) => translate('en', age.birthDateProblem(...dates));

const seeded = { seed: 18, numRuns: 1000 };
const birthDates = fc.integer({ min: 0, max: 40 * 365 }).map(days => addDays('2000-01-01', days));
const daysOld = fc.oneof(fc.nat(800), fc.nat(20 * 365));
const noon = date => parseISO(`${date}T12:00`);

test('an age is said as a pediatrician says it', () => {
  const ages = {
    '2020-04-05': 'Newborn',
    '2020-04-06': '1 day',
    '2020-05-02': '27 days',
    '2020-05-03': '4 weeks',
    '2020-06-04': '8 weeks',
    '2020-06-05': '2 months',
    '2022-04-04': '23 months',
    '2022-04-05': '2 years',
  };
  for (const [today, words] of Object.entries(ages)) {
    assert.equal(ageInWords('2020-04-05', today), words);
  }
});

test('a child born on 29 February is a year older on 1 March', () => {
  assert.equal(ageInWords('2020-02-29', '2027-02-28'), '6 years');
  assert.equal(ageInWords('2020-02-29', '2027-03-01'), '7 years');
});

test('a night leaves an age as it was, adds one, or moves on to the next unit', () => {
  const read = words => (words === 'Newborn' ? [0, 'day'] : words.replace(/s$/, '').split(' '));
  const changesOfUnit = { day: '4 weeks', week: '2 months', month: '2 years' };
  const property = fc.property(birthDates, daysOld, (born, days) => {
    const [amount, unit] = read(ageInWords(born, addDays(born, days)));
    const next = ageInWords(born, addDays(born, days + 1));
    const [nextAmount, nextUnit] = read(next);
    return unit === nextUnit ? [0, 1].includes(nextAmount - amount) : next === changesOfUnit[unit];
  });
  fc.assert(property, seeded);
});

test('years agree with date-fns', () => {
  const property = fc.property(birthDates, fc.integer({ min: 731, max: 7300 }), (born, days) => {
    const today = addDays(born, days);
    return ageInWords(born, today) === `${differenceInYears(noon(today), noon(born))} years`;
  });
  fc.assert(property, seeded);
});

test('a birth date is accepted from that day until the eve of the 18th birthday', () => {
  const property = fc.property(birthDates, born => {
    fc.pre(!born.endsWith('02-29'));
    const adult = format(addYears(noon(born), 18), 'yyyy-MM-dd');
    assert.match(birthDateProblem(born, addDays(born, -1)), /future/);
    assert.equal(birthDateProblem(born, born), null);
    assert.equal(birthDateProblem(born, addDays(adult, -1)), null);
    assert.match(birthDateProblem(born, adult), /under 18/);
  });
  fc.assert(property, seeded);
});
