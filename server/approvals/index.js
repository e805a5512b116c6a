import { sql } from 'kysely';
import * as z from 'zod';
import { id as idInput, idParams, instant as instantInput } from '../../rules/schemas/common.js';
import { approvalChoice } from '../../rules/schemas/invitations.js';
import { selectOpenApprovals } from '../access/approvals.js';
import { wordsOfRequest } from '../access/effects.js';
import { pageOf, pageQuery } from '../http/paging.js';
import { count, id, instant, pagedListOf, text, textOrNull } from '../http/replies.js';
import { approve, approveMany, decline, measureEarlierRequests, WORK } from './decide.js';

const requestReply = z.strictObject({
  id,
  kind: z.enum(Object.keys(WORK)),
  summary: text.describe("What is asked, in words. It gives only a child's initials."),
  lines: z.array(text).describe('The start of `summary`: the change, and who gains and loses.'),
  warnings: z.array(text).describe('The rest of it: doubts about a merge, and who was removed.'),
  requestedBy: id.nullable(),
  requestedByName: textOrNull,
  createdAt: instant,
  expiresAt: instant,
});

async function listApprovals(db, { cursor, limit }) {
  const rows = await selectOpenApprovals(db)
    .select(sql`(select full_name from users where id = requested_by)`.as('requestedByName'))
    .$if(Boolean(cursor), query =>
      query.where(sql`(created_at, id) > (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const views = rows.map(({ details, effect, approvedBy, closedAt, ...view }) => ({
    ...view,
    ...wordsOfRequest({ ...view, effect }),
  }));
  return pageOf(views, limit, row => [row.createdAt, row.id]);
}

const roles = ['admin'];

const routes = [
  {
    method: 'GET',
    path: '/approvals',
    summary: 'List what the desk has asked an admin to approve, oldest first',
    roles,
    query: pageQuery(instantInput, idInput),
    reply: pagedListOf(requestReply),
    handle: ({ db }, { query }) => listApprovals(db, query),
  },
  {
    method: 'POST',
    path: '/approvals/:id/approve',
    summary: 'Approve a request, which carries it out',
    roles,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => approve(context, actor, params.id),
  },
  {
    method: 'POST',
    path: '/approvals/approve',
    summary: 'Approve many requests at once',
    roles,
    body: approvalChoice,
    reply: z.strictObject({
      approved: count,
      refused: z.array(z.strictObject({ id, message: text })),
    }),
    handle: (context, { actor, body }) => approveMany(context, actor, body.ids),
  },
  {
    method: 'DELETE',
    path: '/approvals/:id',
    summary: 'Decline a request',
    roles,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => decline(context, actor, params.id),
  },
];

export const approvals = { routes, start: measureEarlierRequests };
