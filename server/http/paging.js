import * as z from 'zod';
import { MAX_PAGE_SIZE } from '../../rules/limits.js';
import { schemaMsg } from '../../rules/text.js';

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

// The `cursor` and `limit` of a list whose rows are ordered by values of these schemas.
export const pageQuery = (...keySchemas) =>
  z.object({
    cursor: z
      .string()
      .max(1000)
      .transform(decodeCursor)
      .pipe(z.tuple(keySchemas, schemaMsg('Pass the "next" value of the page before.')))
      .optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  });

// `rows` are fetched with `limit + 1`: the extra one shows that there is a next page.
export function pageOf(rows, limit, keyOf) {
  if (rows.length <= limit) return { items: rows };
  const items = rows.slice(0, limit);
  return { items, next: Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') };
}
