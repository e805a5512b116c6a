import { MINUTE } from '../../../rules/calendar.js';
import { ownDate } from '../utils/dates';
import { useNow } from './useNow';

// The reader's own date, for what belongs to no clinic, such as a birthday.
export const useToday = () => ownDate(useNow(10 * MINUTE));
