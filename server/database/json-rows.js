// Lets one statement carry the rows of several queries. A round trip costs more than most queries
// do, and JSON is quicker to read than many wide rows.
import { sql } from 'kysely';

// A SQL expression: the rows of a query, which is a builder or SQL in brackets.
export const jsonRows = query => sql`(select coalesce(json_agg(found), '[]') from ${query} found)`;

const fields = new Map();

function fieldOf(column) {
  if (!fields.has(column)) {
    const name = column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
    fields.set(column, { column, name, isInstant: /_(at|since)$/.test(column) });
  }
  return fields.get(column);
}

// Gives the rows as a query of their own would have. An instant's column ends in "_at" or "_since".
export function fromJsonRows(rows) {
  const columns = Object.keys(rows[0] ?? {}).map(fieldOf);
  // A wide object that gains its fields one by one becomes a hash table, which is slow to read.
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return rows.map(stored => {
    const row = { ...blank };
    for (const { column, name, isInstant } of columns) {
      const value = stored[column];
      if (value !== null) row[name] = isInstant ? new Date(value) : value;
    }
    return row;
  });
}
