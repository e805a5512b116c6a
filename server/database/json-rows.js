// Lets one statement carry the rows of several queries. A round trip costs more than most queries
// do, and JSON is quicker to read than many wide rows.
import { sql } from 'kysely';
import { memoized } from '../../rules/memoized.js';

// A SQL expression: the rows of a query, which is a builder or SQL in brackets.
export const jsonRows = query => sql`(select coalesce(json_agg(found), '[]') from ${query} found)`;

const fieldOf = column => ({
  column,
  name: column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
  isInstant: /_(at|since)$/.test(column),
});

const shapeOf = memoized(columns => {
  const fields = columns.split(',').map(fieldOf);
  // A wide object that gains its fields one by one becomes a hash table, which is slow to read.
  return { fields, blank: Object.fromEntries(fields.map(({ name }) => [name, null])) };
});

// Turns a JSON row into an ordinary one. Columns that end in "_at" or "_since" become Dates.
export function fromJsonRow(stored) {
  const { fields, blank } = shapeOf(Object.keys(stored).join());
  const row = { ...blank };
  for (const { column, name, isInstant } of fields) {
    const value = stored[column];
    if (value !== null) row[name] = isInstant ? new Date(value) : value;
  }
  return row;
}
