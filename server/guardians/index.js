import { idParams, searchQuery } from '../../rules/schemas/common.js';
import { addressCorrection, guardianContact, newGuardian } from '../../rules/schemas/guardians.js';
import { correctAddress } from '../accounts/address-correction.js';
import { correctContact, readFamilies, registerFamily, requireFamily } from './families.js';
import { familyReply, familySearchReply } from './replies.js';
import { searchGuardians } from './search.js';

const routes = [
  {
    method: 'GET',
    path: '/guardians',
    summary: "Find families by a guardian's name, phone or e-mail address, or by a child's name",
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
    body: newGuardian,
    status: 201,
    reply: familyReply,
    handle: (context, { actor, body }) => registerFamily(context, actor, body),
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
    body: guardianContact,
    reply: familyReply,
    async handle(context, { actor, params, body }) {
      await correctContact(context, actor, params.id, body);
      return requireFamily(context.db, actor, params.id);
    },
  },
  {
    method: 'PATCH',
    path: '/guardians/:id',
    summary: 'Add or correct an e-mail address that the family has not proven',
    roles: ['staff'],
    params: idParams,
    body: addressCorrection,
    reply: familyReply,
    async handle(context, { actor, params, body }) {
      await correctAddress(context, actor, params.id, body.email);
      return requireFamily(context.db, actor, params.id);
    },
  },
];

export const guardians = { routes };
