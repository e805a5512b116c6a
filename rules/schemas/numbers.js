import * as z from 'zod';
import { daysBetween } from '../calendar.js';
import { schemaMsg } from '../text.js';
import { date } from './common.js';

const MAX_DAYS = 2 * 366;

export const numbersRange = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: schemaMsg('The last day cannot be before the first.'),
  })
  .refine(({ from, to }) => !(daysBetween(from, to) > MAX_DAYS), {
    path: ['to'],
    error: schemaMsg('Choose two years or less.'),
  });
