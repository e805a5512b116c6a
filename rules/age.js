import { daysBetween } from './calendar.js';
import { msg } from './text.js';

const ADULT_YEARS = 18;

export function wholeMonths(dateOfBirth, today) {
  const [birthYear, birthMonth, birthDay] = dateOfBirth.split('-').map(Number);
  const [year, month, day] = today.split('-').map(Number);
  return (year - birthYear) * 12 + (month - birthMonth) - (day < birthDay ? 1 : 0);
}

export const isAdult = (dateOfBirth, today) => wholeMonths(dateOfBirth, today) >= ADULT_YEARS * 12;

// As a pediatrician says it: days for a newborn, then weeks, months until two, then years.
export function ageInWords(dateOfBirth, today) {
  const days = daysBetween(dateOfBirth, today);
  if (days <= 0) return msg('Newborn');
  if (days < 28) return msg('{{count}} days', { count: days, defaultValue_one: '1 day' });
  const months = wholeMonths(dateOfBirth, today);
  const [weeks, years] = [Math.floor(days / 7), Math.floor(months / 12)];
  if (months < 2) return msg('{{count}} weeks', { count: weeks, defaultValue_one: '1 week' });
  if (months < 24) return msg('{{count}} months', { count: months, defaultValue_one: '1 month' });
  return msg('{{count}} years', { count: years, defaultValue_one: '1 year' });
}

// `today` is the latest date that any of the practice's clinics has reached.
export function birthDateProblem(dateOfBirth, today) {
  if (dateOfBirth > today) return msg('The date of birth cannot be in the future.');
  if (isAdult(dateOfBirth, today)) {
    return msg('The practice sees children under {{age}}. Check the year.', { age: ADULT_YEARS });
  }
  return null;
}
