import * as z from 'zod';
import { childChanges, newChild } from '../../rules/schemas/children.js';
import { id, idParams } from '../../rules/schemas/common.js';
import { requireChild } from '../access/access.js';
import { addChild, changeChild, childrenOf, childView, guardianIdFor } from './children.js';

const routes = [
  {
    method: 'GET',
    path: '/children',
    summary: "List a family's children",
    roles: ['guardian', 'staff'],
    query: z.object({ guardianId: id.optional() }),
    async handle({ db }, { actor, query }) {
      const found = await childrenOf(db, guardianIdFor(actor, query.guardianId));
      return { items: found.map(child => childView(actor, child)) };
    },
  },
  {
    method: 'POST',
    path: '/children',
    summary: 'Add a child',
    roles: ['guardian', 'staff'],
    body: newChild,
    status: 201,
    handle: async ({ db }, { actor, body }) => childView(actor, await addChild(db, actor, body)),
  },
  {
    method: 'GET',
    path: '/children/:id',
    summary: "Read a child's profile",
    roles: ['guardian', 'doctor', 'staff'],
    params: idParams,
    handle: async ({ db }, { actor, params }) =>
      childView(actor, await requireChild(db, actor, params.id, 'contact')),
  },
  {
    method: 'PATCH',
    path: '/children/:id',
    summary: "Change a child's profile",
    roles: ['guardian'],
    params: idParams,
    body: childChanges,
    handle: async ({ db }, { actor, params, body }) =>
      childView(actor, await changeChild(db, actor, params.id, body)),
  },
];

export const children = { routes };
