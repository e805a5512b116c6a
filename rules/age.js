import { daysBetween } from './calendar.js';
import { counted } from './words.js';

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
  if (days <= 0) return 'Newborn';
  if (days < 28) return counted(days, 'day');
  const months = wholeMonths(dateOfBirth, today);
  if (months < 2) return counted(Math.floor(days / 7), 'week');
  if (months < 24) return counted(months, 'month');
  return counted(Math.floor(months / 12), 'year');
}

// `today` is the latest date that any of the practice's clinics has reached.
export function birthDateProblem(dateOfBirth, today) {
  if (dateOfBirth > today) return 'The date of birth cannot be in the future.';
  if (isAdult(dateOfBirth, today)) {
    return `The practice sees children under ${ADULT_YEARS}. Check the year.`;
  }
  return null;
}
