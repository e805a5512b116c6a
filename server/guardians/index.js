import { idParams, searchQuery } from '../../rules/schemas/common.js';
import {
  addressCorrection,
  childMove,
  guardianContact,
  newGuardian,
} from '../../rules/schemas/guardians.js';
import { deleteChild } from '../children/deletion.js';
import { withLanguage } from '../http/language.js';
import { doneOrAsked } from '../invitations/index.js';
import { approvalReply } from '../invitations/replies.js';
import { correctAddress } from './address-correction.js';
import { correctContact, readFamilies, registerFamily, requireFamily } from './families.js';
import { moveChild, removeFromRegister, restoreChild } from './misplaced-children.js';
import { familyReply, familySearchReply } from './replies.js';
import { searchGuardians } from './search.js';

const routes = [
  {
    method: 'GET',
    path: '/guardians',
    summary:
      "Find families by a guardian's name, phone or e-mail address, or a child's name or birth date",
    roles: ['staff'],
    query: searchQuery,
    reply: familySearchReply,
    async handle(context, { actor, query }) {
      const { ids, hasMore } = await searchGuardians(context, query.q);
      return { items: await readFamilies(context.db, actor, ids), hasMore };
    },
  },
  {
    method: 'POST',
    path: '/guardians',
    summary: 'Register a family that has no account',
    roles: ['staff'],
    body: withLanguage(newGuardian),
    status: 201,
    reply: familyReply,
    handle: async (context, { actor, body }) =>
      requireFamily(context.db, actor, await registerFamily(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/guardians/:id',
    summary: "Read a family's contact details and its children's names",
    roles: ['staff'],
    params: idParams,
    reply: familyReply,
    handle: ({ db }, { actor, params }) => requireFamily(db, actor, params.id),
  },
  {
    method: 'PUT',
    path: '/guardians/:id/contact',
    summary: 'Correct the name or phone number of a family that has never signed in',
    roles: ['staff'],
    params: idParams,
    body: withLanguage(guardianContact.partial()),
    reply: familyReply,
    async handle(context, { actor, params, body }) {
      await correctContact(context, actor, params.id, body);
      return requireFamily(context.db, actor, params.id);
    },
  },
  {
    method: 'PATCH',
    path: '/guardians/:id',
    summary:
      'Add or correct the address of a family that has never signed in; it may need an admin',
    roles: ['staff'],
    params: idParams,
    body: addressCorrection,
    reply: familyReply.extend(approvalReply.shape),
    async handle(context, { actor, params, body }) {
      const asked = await correctAddress(context, actor, params.id, body.email);
      return { ...(await requireFamily(context.db, actor, params.id)), ...asked };
    },
  },
  {
    method: 'POST',
    path: '/children/:id/move',
    summary: 'Move a child who was entered under the wrong family; it may need an admin',
    roles: ['staff'],
    params: idParams,
    body: childMove,
    reply: approvalReply,
    handle: (context, { actor, params, body }) =>
      moveChild(context, actor, { childId: params.id, ...body }),
  },
  {
    method: 'POST',
    path: '/children/:id/restore',
    summary: 'Ask an admin to restore a child whose family deleted its account',
    roles: ['staff'],
    params: idParams,
    body: childMove,
    reply: approvalReply,
    handle: (context, { actor, params, body }) =>
      restoreChild(context, actor, { childId: params.id, ...body }),
  },
  {
    method: 'DELETE',
    path: '/children/:id',
    summary: 'Delete a child, unless a visit is upcoming; the desk may need an admin',
    roles: ['guardian', 'staff'],
    params: idParams,
    status: 204,
    otherReplies: { 202: approvalReply },
    async handle(context, { actor, params, response }) {
      if (actor.role !== 'staff') return deleteChild(context, actor, params.id);
      return doneOrAsked(
        response,
        await removeFromRegister(context, actor, { childId: params.id }),
      );
    },
  },
];

export const guardians = { routes };
