import * as z from 'zod';
import { CARE_ROLES } from '../../rules/roles.js';
import { id, idParams, instant, searchQuery } from '../../rules/schemas/common.js';
import {
  conversationPair,
  messagesToPassOn,
  newMessage,
  seq,
} from '../../rules/schemas/messages.js';
import { pageQuery } from '../http/paging.js';
import { listOf, pagedListOf } from '../http/replies.js';
import { openConversation, readConversation } from './conversations.js';
import { listMessages, markRead } from './history.js';
import { countNeedingReply, countUnread, listConversations } from './inbox.js';
import { listDestinations, passOn } from './pass-on.js';
import { listRecipients } from './recipients.js';
import {
  conversationReply,
  messagesReply,
  passedOnReply,
  recipientReply,
  totalReply,
} from './replies.js';
import { sendMessage } from './send.js';
import { setDone } from './waiting.js';

const roles = CARE_ROLES;
const PRACTICE_ROLES = ['doctor', 'staff'];

const seenUpTo = z.object({ upToSeq: seq.optional() });

const routes = [
  {
    method: 'POST',
    path: '/conversations',
    summary: "Open a child's one conversation with a doctor or a front desk",
    roles,
    body: conversationPair,
    reply: conversationReply,
    handle: (context, { actor, body }) => openConversation(context, actor, body),
  },
  {
    method: 'GET',
    path: '/conversations',
    summary:
      'List or search your conversations, latest first; with `needsReply`, longest waiting first',
    roles,
    query: pageQuery(instant, id).extend({
      ...searchQuery.shape,
      unread: z.stringbool().optional(),
      needsReply: z.stringbool().optional(),
      own: z.stringbool().optional().describe('Leaves out those that you cover for a colleague.'),
    }),
    reply: pagedListOf(conversationReply),
    handle: ({ db }, { actor, query }) => listConversations(db, actor, query),
  },
  {
    method: 'GET',
    path: '/conversations/unread',
    summary: 'Count your unread messages, up to 100',
    roles,
    reply: totalReply,
    handle: ({ db }, { actor }) => countUnread(db, actor),
  },
  {
    method: 'GET',
    path: '/conversations/needs-reply',
    summary: 'Count your conversations that need a reply, up to 100',
    roles: PRACTICE_ROLES,
    reply: totalReply,
    handle: ({ db }, { actor }) => countNeedingReply(db, actor),
  },
  {
    method: 'GET',
    path: '/conversations/recipients',
    summary: 'List the doctors and desks to whom a family can write',
    roles: ['guardian'],
    reply: listOf(recipientReply),
    handle: ({ db }, { actor }) => listRecipients(db, actor),
  },
  {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read who is in a conversation',
    roles,
    params: idParams,
    reply: conversationReply,
    handle: ({ db }, { actor, params }) => readConversation(db, actor, params.id),
  },
  {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "List a conversation's messages, newest first, or those whose seq is below `before`",
    roles,
    params: idParams,
    query: pageQuery(seq).extend({ before: z.coerce.number().pipe(seq).optional() }),
    reply: messagesReply,
    handle: ({ db }, { actor, params, query }) => listMessages(db, actor, params.id, query),
  },
  {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: "Mark others' messages as read: all, or those up to `upToSeq`",
    roles,
    params: idParams,
    body: seenUpTo,
    status: 204,
    handle: (context, { actor, params, body }) =>
      context.transaction(trx => markRead(trx, actor, params.id, body.upToSeq)),
  },
  {
    method: 'POST',
    path: '/conversations/:id/done',
    summary: 'Say that a conversation needs no reply; refused if it has a message after `upToSeq`',
    roles: PRACTICE_ROLES,
    params: idParams,
    body: seenUpTo,
    status: 204,
    handle: (context, { actor, params, body }) =>
      context.transaction(trx => setDone(trx, actor, params.id, { ...body, isDone: true })),
  },
  {
    method: 'DELETE',
    path: '/conversations/:id/done',
    summary: 'Take back a Done',
    roles: PRACTICE_ROLES,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => setDone(trx, actor, params.id, { isDone: false })),
  },
  {
    method: 'GET',
    path: '/conversations/:id/pass-on',
    summary: "List the doctors or desks to whom a conversation's messages can be passed",
    roles: PRACTICE_ROLES,
    params: idParams,
    reply: listOf(recipientReply),
    handle: ({ db }, { actor, params }) => listDestinations(db, actor, params.id),
  },
  {
    method: 'POST',
    path: '/conversations/:id/pass-on',
    summary: "Copy a family's messages, once, from the desk to a doctor or from a doctor to a desk",
    roles: PRACTICE_ROLES,
    params: idParams,
    body: messagesToPassOn,
    reply: passedOnReply,
    handle: (context, { actor, params, body }) => passOn(context, actor, params.id, body),
  },
];

const frames = [
  {
    type: 'message.send',
    roles,
    schema: newMessage,
    async handle(context, { actor, frame, reply }) {
      const { message, isNew } = await sendMessage(context, actor, frame);
      if (!isNew) reply({ type: 'message.new', message });
    },
  },
];

export const messages = { routes, frames };
