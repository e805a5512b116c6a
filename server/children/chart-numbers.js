import { sql } from 'kysely';

// Letter case does not count, and neither do the leading zeros that spreadsheets drop.
export const chartKey = chartNumber => chartNumber.toUpperCase().replace(/^0+/, '');

// A condition on `children`, written as its index is.
export const hasChartNumber = (...chartNumbers) =>
  sql`(chart_number is not null
    and ltrim(upper(chart_number), '0') = any(${chartNumbers.map(chartKey)}))`;

// People type "#1001" as well as "1001".
export const hasTypedChartNumber = typed => hasChartNumber(typed.replace(/^#\s*/, ''));
