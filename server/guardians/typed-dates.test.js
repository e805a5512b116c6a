import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesMeantBy } from './typed-dates.js';

test('a birth date is read with English or Spanish month names', () => {
  const typedAs = {
    '2020-04-01': [
      'April 1st, 2020',
      '1st of april 2020',
      '1APR20',
      '1ro de abril de 2020',
      '1.º de abril del 2020',
      'abril 1, 2020',
      '1-abr-20',
    ],
    '2020-03-03': ['Mar 3 2020', 'Tue, March 3, 2020', 'martes, 3 de marzo de 2020'],
    '2019-09-15': ['Sept. 15, 2019', '15 de septiembre de 2019', '15 setiembre 2019'],
    '2021-12-24': ['24 DIC 2021'],
  };
  for (const [date, forms] of Object.entries(typedAs)) {
    for (const typed of forms) assert.deepEqual(datesMeantBy(typed), [date], typed);
  }
  for (const typed of ['', 'Abril de la Cruz', 'Julio']) assert.deepEqual(datesMeantBy(typed), []);
});
