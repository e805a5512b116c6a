// Lets one statement carry the rows of several queries. A round trip costs more than most queries
// do, and JSON is quicker to read than many wide rows.
import { sql } from 'kysely';

// A SQL expression: the rows of a query, which is a builder or SQL in brackets.
export const jsonRows = query => sql`(select coalesce(json_agg(found), '[]') from ${query} found)`;

const fields = new Map();

function fieldOf(column) {
  if (!fields.has(column)) {
    const name = column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
    fields.set(column, { name, isInstant: /_(at|since)$/.test(column) });
  }
  return fields.get(column);
}

// Gives the rows as a query of their own would have. An instant's column ends in "_at" or "_since".
export const fromJsonRows = rows =>
  rows.map(stored => {
    const row = {};
    for (const column in stored) {
      const { name, isInstant } = fieldOf(column);
      row[name] = isInstant && stored[column] ? new Date(stored[column]) : stored[column];
    }
    return row;
  });
