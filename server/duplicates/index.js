import { MINUTE } from '../../rules/calendar.js';
import { idParams } from '../../rules/schemas/common.js';
import {
  childMerge,
  childPair,
  childToMatch,
  familyMerge,
  familyPair,
  newGuardian,
} from '../../rules/schemas/guardians.js';
import { readFamilies } from '../guardians/families.js';
import { familyReply } from '../guardians/replies.js';
import { listOf } from '../http/replies.js';
import { approvalReply } from '../invitations/replies.js';
import { startComparing } from './compare.js';
import {
  childrenLike,
  familiesLike,
  findPossibleDuplicates,
  restorableChildrenLike,
  tellChildrenApart,
  tellFamiliesApart,
} from './find.js';
import { mergeChildren } from './merge-children.js';
import { mergeFamilies } from './merge-families.js';
import { childInFamily, comparisonReply, duplicatesReply, restorableChild } from './replies.js';
import { childrenInFamilies, comparisonOf, viewOfPairs } from './views.js';

const roles = ['staff'];

const routes = [
  {
    method: 'GET',
    path: '/duplicates',
    summary: 'List pairs of children, and of families, that look like one; the earlier entry first',
    roles,
    reply: duplicatesReply,
    handle: async (context, { actor }) =>
      viewOfPairs(context.db, actor, await findPossibleDuplicates(context)),
  },
  {
    method: 'POST',
    path: '/duplicates/compare',
    summary: 'Set two children side by side before a merge; nothing is saved',
    roles,
    body: childPair,
    reply: comparisonReply,
    handle: ({ db }, { actor, body }) => comparisonOf(db, actor, body.childIds),
  },
  {
    method: 'POST',
    path: '/duplicates/dismiss',
    summary: 'Say that two children who look like one are two',
    roles,
    body: childPair,
    status: 204,
    handle: (context, { actor, body }) =>
      tellChildrenApart(context, actor, body.childIds, { areTwo: true }),
  },
  {
    method: 'POST',
    path: '/duplicates/undismiss',
    summary: 'Take back that two children are two, so that they can be merged',
    roles,
    body: childPair,
    status: 204,
    handle: (context, { actor, body }) =>
      tellChildrenApart(context, actor, body.childIds, { areTwo: false }),
  },
  {
    method: 'POST',
    path: '/duplicates/families/dismiss',
    summary: 'Say that two families that look like one are two',
    roles,
    body: familyPair,
    status: 204,
    handle: ({ db }, { body }) => tellFamiliesApart(db, body.guardianIds),
  },
  {
    method: 'POST',
    path: '/duplicates/children',
    summary: 'Before adding a child, list those that it looks like; nothing is saved',
    roles,
    body: childToMatch,
    reply: listOf(childInFamily).extend({ restorable: restorableChild.array() }),
    handle: async ({ db }, { actor, body }) => ({
      items: await childrenInFamilies(db, actor, await childrenLike(db, body)),
      restorable: await restorableChildrenLike(db, body),
    }),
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
    handle: (context, { actor, params, body }) =>
      mergeChildren(context, actor, { childId: params.id, ...body }),
  },
  {
    method: 'POST',
    path: '/guardians/:id/merge',
    summary: 'Merge a family into its double; an admin approves if that changes who has access',
    roles,
    params: idParams,
    body: familyMerge,
    reply: approvalReply,
    handle: (context, { actor, params, body }) =>
      mergeFamilies(context, actor, { guardianId: params.id, ...body }),
  },
];

const jobs = [
  { name: 'look for duplicates', everyMs: MINUTE, run: context => context.compareEntries() },
];

export const duplicates = { routes, jobs, start: startComparing };
