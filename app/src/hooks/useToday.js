import { format } from 'date-fns/format';
import { MINUTE } from '../../../rules/calendar.js';
import { useNow } from './useNow';

// The reader's own date, for what belongs to no clinic, such as a birthday.
export const useToday = () => format(useNow(10 * MINUTE), 'yyyy-MM-dd');
