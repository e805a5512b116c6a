import { HOUR, MINUTE } from '../../rules/calendar.js';
import { CARE_ROLES } from '../../rules/roles.js';
import { newFollowUp } from '../../rules/schemas/booking.js';
import { date, id, idParams } from '../../rules/schemas/common.js';
import { pageQuery } from '../http/paging.js';
import { listOf, pagedListOf } from '../http/replies.js';
import { announceFollowUps, announceFollowUpsOf } from './announce.js';
import { addFollowUp, listFollowUps, listOverdue, removeFollowUp } from './follow-ups.js';
import { followUpReply, overdueReply } from './replies.js';
import { matchFollowUpToVisit, settlePastVisits } from './visits.js';

const routes = [
  {
    method: 'POST',
    path: '/children/:id/follow-ups',
    summary: 'Ask that a child come back around a date; a repeat gives the first, with 200',
    roles: ['doctor', 'staff'],
    params: idParams,
    body: newFollowUp,
    status: 201,
    reply: followUpReply,
    otherReplies: { 200: followUpReply },
    async handle(context, { actor, params, body, response }) {
      const { followUp, isRepeat } = await addFollowUp(context, actor, params.id, body);
      if (isRepeat) response.status(200);
      return followUp;
    },
  },
  {
    method: 'GET',
    path: '/children/:id/follow-ups',
    summary: "List a child's follow-ups that have no visit booked, soonest first",
    roles: CARE_ROLES,
    params: idParams,
    reply: listOf(followUpReply),
    handle: async ({ db }, { actor, params }) => ({
      items: await listFollowUps(db, actor, params.id),
    }),
  },
  {
    method: 'GET',
    path: '/follow-ups/overdue',
    summary: "List the clinic's follow-ups whose date has passed with no visit booked",
    roles: ['staff'],
    query: pageQuery(date, id),
    reply: pagedListOf(overdueReply),
    handle: ({ db }, { actor, query }) => listOverdue(db, actor, query),
  },
  {
    method: 'DELETE',
    path: '/follow-ups/:id',
    summary: 'Remove a follow-up that is no longer needed',
    roles: ['doctor', 'staff'],
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => removeFollowUp(context, actor, params.id),
  },
];

const listeners = {
  'appointment.changed': matchFollowUpToVisit,

  // The old notices link to the duplicate profile, which is gone, so the family gets new ones.
  async 'child.merged'(_context, trx, { childId, mergedId }) {
    await trx
      .updateTable('followUps')
      .set({ childId, isAnnounced: false })
      .where('childId', '=', mergedId)
      .execute();
    await announceFollowUpsOf(trx, childId);
  },

  'child.deleted': (_context, trx, { childId }) =>
    trx.deleteFrom('followUps').where('childId', '=', childId).execute(),
};

const jobs = [
  { name: 'announce follow-ups', everyMs: MINUTE, run: announceFollowUps },
  { name: 'settle follow-ups', everyMs: HOUR, run: ({ db }) => settlePastVisits(db) },
];

export const followUps = { routes, listeners, jobs };
