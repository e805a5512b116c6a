import * as z from 'zod';

// Building blocks for a route's `reply`. Replies are checked in tests and shown in OpenAPI, and are
// never parsed in production. Objects are strict, so a field that leaks out fails a test.

export const id = z.guid();
export const instant = z.iso.datetime();
export const date = z.iso.date();
export const count = z.int().min(0);
export const text = z.string();
export const textOrNull = text.nullable();

export const listOf = item => z.strictObject({ items: z.array(item) });

export const pagedListOf = item =>
  listOf(item).extend({
    next: text
      .optional()
      .describe('Pass it as `cursor` for the next page. The last page has none.'),
  });

export const errorReply = z
  .strictObject({
    error: z.strictObject({ code: text, message: text, fields: z.record(text, text).optional() }),
  })
  .meta({ id: 'Error' });

// A route's successful statuses, each with its JSON schema, or with undefined if it sends no JSON.
export const repliesByStatus = ({ status = 200, reply, otherReplies }) => ({
  [status]: reply,
  ...otherReplies,
});
