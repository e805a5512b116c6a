import * as z from 'zod';
import { CARE_ROLES } from '../../rules/roles.js';
import { childChanges, newChild } from '../../rules/schemas/children.js';
import { id, idParams } from '../../rules/schemas/common.js';
import { guardianIdFor, requireChild } from '../access/access.js';
import { pageOf, pageQuery } from '../http/paging.js';
import { listOf, pagedListOf } from '../http/replies.js';
import { openingView, selectChartOpenings } from './chart-openings.js';
import { addChild, changeChild, childrenShownTo, profileView, profileViews } from './children.js';
import { listHistoryOf } from './list-changes.js';
import { chartOpeningReply, childReply, listItemReply } from './replies.js';

const routes = [
  {
    method: 'GET',
    path: '/children',
    summary: "List a family's children",
    roles: ['guardian', 'staff'],
    query: z.object({ guardianId: id.optional() }),
    reply: listOf(childReply),
    async handle({ db }, { actor, query }) {
      const found = await childrenShownTo(db, actor, guardianIdFor(actor, query.guardianId));
      return { items: await profileViews(db, actor, found) };
    },
  },
  {
    method: 'POST',
    path: '/children',
    summary: 'Add a child',
    roles: ['guardian', 'staff'],
    body: newChild,
    status: 201,
    reply: childReply,
    async handle(context, { actor, body }) {
      const child = await addChild(context, actor, body);
      return profileView(context.db, actor, child);
    },
  },
  {
    method: 'GET',
    path: '/children/:id',
    summary: "Read a child's profile",
    roles: CARE_ROLES,
    params: idParams,
    reply: childReply,
    handle: async ({ db }, { actor, params }) =>
      profileView(db, actor, await requireChild(db, actor, params.id, 'contact')),
  },
  {
    method: 'PATCH',
    path: '/children/:id',
    summary:
      "Change a child's profile; the desk changes nothing clinical, and a doctor only allergies and medicines",
    roles: CARE_ROLES,
    params: idParams,
    body: childChanges,
    reply: childReply,
    async handle(context, { actor, params, body }) {
      const child = await changeChild(context, actor, params.id, body);
      return profileView(context.db, actor, child);
    },
  },
  {
    method: 'GET',
    path: '/children/:id/list-history',
    summary: "List who added or removed each of a child's allergies and medicines, latest first",
    roles: ['guardian', 'doctor'],
    params: idParams,
    reply: listOf(listItemReply),
    async handle({ db }, { actor, params }) {
      await requireChild(db, actor, params.id, 'profile');
      return { items: await listHistoryOf(db, params.id) };
    },
  },
  {
    method: 'GET',
    path: '/children/:id/chart-openings',
    summary: "List who opened a child's chart, once for each doctor and day, latest first",
    roles: ['guardian'],
    params: idParams,
    query: pageQuery(z.int()),
    reply: pagedListOf(chartOpeningReply),
    async handle({ db }, { actor, params, query: { cursor, limit } }) {
      await requireChild(db, actor, params.id, 'records');
      const rows = await selectChartOpenings(db, params.id, cursor?.[0])
        .limit(limit + 1)
        .execute();
      return pageOf(rows.map(openingView), limit, opening => [opening.id]);
    },
  },
];

export const children = { routes };
