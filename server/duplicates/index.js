import * as z from 'zod';
import { idParams } from '../../rules/schemas/common.js';
import {
  childMerge,
  childPair,
  childToMatch,
  familyMerge,
  newGuardian,
} from '../../rules/schemas/guardians.js';
import { childView } from '../children/children.js';
import { childForDesk } from '../children/replies.js';
import { readFamilies } from '../guardians/families.js';
import { familyReply } from '../guardians/replies.js';
import { listOf } from '../http/replies.js';
import { approvalReply } from '../invitations/replies.js';
import { childrenLike, familiesLike, findLikelyDoubles, markDistinct } from './find.js';
import { mergeChildren } from './merge-children.js';
import { mergeFamilies } from './merge-families.js';

const childInFamily = childForDesk
  .extend({ family: familyReply.omit({ children: true }).describe("The main guardian's entry.") })
  .meta({ id: 'ChildInFamily' });

// Gives `view(child)` for these children.
async function viewWithFamily(db, actor, children) {
  const found = await readFamilies(db, actor, [
    ...new Set(children.map(child => child.guardianId)),
  ]);
  const families = new Map(found.map(({ children, ...family }) => [family.id, family]));
  return child => ({ ...childView(actor, child), family: families.get(child.guardianId) });
}

const roles = ['staff'];

const routes = [
  {
    method: 'GET',
    path: '/duplicates',
    summary: 'List pairs of children who look like one, the earlier entry first',
    roles,
    reply: listOf(z.strictObject({ children: z.array(childInFamily) })).extend({
      hasMore: z.boolean(),
    }),
    async handle({ db }, { actor }) {
      const { pairs, hasMore } = await findLikelyDoubles(db);
      const view = await viewWithFamily(db, actor, pairs.flat());
      return { items: pairs.map(pair => ({ children: pair.map(view) })), hasMore };
    },
  },
  {
    method: 'POST',
    path: '/duplicates/dismiss',
    summary: 'Say that two children who look like one are two',
    roles,
    body: childPair,
    status: 204,
    handle: (context, { actor, body }) => markDistinct(context, actor, body.childIds),
  },
  {
    method: 'POST',
    path: '/duplicates/children',
    summary: 'Before adding a child, list those that it looks like; nothing is saved',
    roles,
    body: childToMatch,
    reply: listOf(childInFamily),
    async handle({ db }, { actor, body }) {
      const children = await childrenLike(db, body);
      return { items: children.map(await viewWithFamily(db, actor, children)) };
    },
  },
  {
    method: 'POST',
    path: '/duplicates/families',
    summary: 'Before registering a family, list those with its address, phone or name',
    roles,
    body: newGuardian,
    reply: listOf(familyReply),
    handle: async (context, { actor, body }) => ({
      items: await readFamilies(context.db, actor, await familiesLike(context, body)),
    }),
  },
  {
    method: 'POST',
    path: '/children/:id/merge',
    summary: 'Merge a child into its double; an admin approves if that gives anyone access',
    roles,
    params: idParams,
    body: childMerge,
    reply: approvalReply,
    handle: async (context, { actor, params, body }) => ({
      approvalId: await mergeChildren(context, actor, { childId: params.id, ...body }),
    }),
  },
  {
    method: 'POST',
    path: '/guardians/:id/merge',
    summary: 'Merge a family into its double; an admin approves if that changes who has access',
    roles,
    params: idParams,
    body: familyMerge,
    reply: approvalReply,
    handle: async (context, { actor, params, body }) => ({
      approvalId: await mergeFamilies(context, actor, { guardianId: params.id, ...body }),
    }),
  },
];

export const duplicates = { routes };
