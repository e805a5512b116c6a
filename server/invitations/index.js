import * as z from 'zod';
import { CARE_ROLES } from '../../rules/roles.js';
import { id, idParams } from '../../rules/schemas/common.js';
import { invitationAcceptance, newInvitation } from '../../rules/schemas/invitations.js';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { childView } from '../children/children.js';
import { childProfile } from '../children/replies.js';
import { listOf } from '../http/replies.js';
import { acceptInvitation } from './accept.js';
import { countUninvited, inviteImported, inviteOnPaper } from './imported.js';
import { invite, inviteFamilyToChild } from './issue.js';
import { listAccess, listWaiting } from './lists.js';
import { mailingProgress } from './mailed.js';
import { removeGuardian, withdrawInvitation } from './removal.js';
import {
  accessReply,
  approvalReply,
  invitedReply,
  mailingReply,
  newInvitationReply,
  printedInvitationReply,
  uninvitedReply,
  waitingInvitationReply,
} from './replies.js';

// Each can send a mail, to any address.
const INVITATIONS_PER_GUARDIAN = {
  name: 'invitations',
  points: 20,
  seconds: 60 * 60,
  tooMany: msg('Too many invitations.'),
};

// For a route that answers 204, or 202 where an admin is needed.
export function doneOrAsked(response, outcome) {
  if (!outcome?.approvalId) return undefined;
  response.status(202);
  return outcome;
}

const routes = [
  {
    method: 'POST',
    path: '/invitations',
    summary: "Invite a guardian to children; or, at the desk, offer a family's own place",
    roles: ['guardian', 'staff'],
    body: newInvitation,
    status: 201,
    reply: newInvitationReply,
    handle: (context, { actor, body }) => invite(context, actor, body),
  },
  {
    method: 'GET',
    path: '/invitations',
    summary: 'List the invitations that wait for your confirmed address; they name no child',
    roles: ['guardian'],
    reply: listOf(waitingInvitationReply),
    handle: async ({ db }, { actor }) => ({ items: await listWaiting(db, actor) }),
  },
  {
    method: 'POST',
    path: '/invitations/accept',
    summary: "Accept an invitation with a child's name and birth date",
    roles: ['guardian'],
    body: invitationAcceptance,
    reply: listOf(childProfile),
    async handle(context, { actor, body }) {
      const children = await acceptInvitation(context, actor, body);
      return { items: children.map(child => childView(actor, child)) };
    },
  },
  {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Withdraw an invitation, or decline one to your address',
    roles: ['guardian', 'staff'],
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => withdrawInvitation(context, actor, params.id),
  },
  {
    method: 'GET',
    path: '/children/:id/guardians',
    summary: "List a child's guardians, the main one first, and the open invitations",
    roles: CARE_ROLES,
    params: idParams,
    reply: accessReply,
    handle: async ({ db }, { actor, params }) =>
      listAccess(db, actor, await requireChild(db, actor, params.id, 'contact')),
  },
  {
    method: 'DELETE',
    path: '/children/:id/guardians/:guardianId',
    summary: 'Remove a guardian from a child, or leave; the desk may need an admin',
    roles: ['guardian', 'staff'],
    params: idParams.extend({ guardianId: id }),
    status: 204,
    otherReplies: { 202: approvalReply },
    handle: async (context, { actor, params, response }) =>
      doneOrAsked(
        response,
        await removeGuardian(context, actor, { childId: params.id, guardianId: params.guardianId }),
      ),
  },
  {
    method: 'GET',
    path: '/imports/uninvited',
    summary: 'Count the imported families that have not been invited',
    roles: ['staff'],
    reply: uninvitedReply,
    async handle(context) {
      await context.takeBackUnsentInvitations();
      return countUninvited(context.db);
    },
  },
  {
    method: 'GET',
    path: '/imports/invitations',
    summary: 'Read how far the mailing of the invitations has got',
    roles: ['staff'],
    reply: mailingReply,
    handle: context => mailingProgress(context),
  },
  {
    method: 'POST',
    path: '/imports/invitations',
    summary: 'Mail an invitation to every imported family that has an address',
    roles: ['staff'],
    reply: invitedReply,
    handle: (context, { actor }) => inviteImported(context, actor),
  },
  {
    method: 'POST',
    path: '/imports/invitations/printed',
    summary:
      'Invite the next imported families that no mail can reach, and get their codes; a repeated clientId gives the same families new codes',
    roles: ['staff'],
    body: z.object({ clientId: id.optional() }),
    reply: listOf(printedInvitationReply),
    handle: async (context, { actor, body }) => ({
      items: await inviteOnPaper(context, actor, body),
    }),
  },
];

export const invitations = {
  routes,
  listeners: {
    'child.awaits_guardian': (_context, trx, { actor, ...offer }) =>
      inviteFamilyToChild(trx, actor, offer),
  },
  start: ({ rateLimits }) => ({
    limitInvitations: rateLimits.approximate(INVITATIONS_PER_GUARDIAN),
  }),
};
