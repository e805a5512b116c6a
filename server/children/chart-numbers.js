import { sql } from 'kysely';
import { chartKey } from '../../rules/likeness.js';

// A condition on `children`, with the same expression as the index on chart numbers.
export const hasChartNumber = (...chartNumbers) =>
  sql`(chart_number is not null
    and ltrim(upper(chart_number), '0') = any(${chartNumbers.map(chartKey)}))`;

// People type "#1001" as well as "1001".
export const hasTypedChartNumber = typed => hasChartNumber(typed.replace(/^#\s*/, ''));
