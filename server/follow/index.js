import * as z from 'zod';
import { isCheckedIn } from '../../rules/appointment-status.js';
import { HOUR } from '../../rules/calendar.js';
import { links } from '../../rules/links.js';
import { alongWith } from '../../rules/schemas/booking.js';
import { idParams } from '../../rules/schemas/common.js';
import { PUBLIC } from '../http/roles.js';
import { travelMinutes } from '../queue/step-routes.js';
import { applyTripStep, withTripLocked } from '../queue/trip-steps.js';
import { viewsWithQueue } from '../queue/view.js';
import { addLink, endLinks, forgetOldLinks, requireFollowed } from './links.js';
import { followReply, followView, linkReply, slipLinesOf } from './replies.js';

const tokenOf = request => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

const readFollowed = async (context, token) =>
  followView(await viewsWithQueue(context, await requireFollowed(context.db, token)));

// Whoever brings the children checks them in by saying where they are. Once some are checked in,
// a child who was left out stays out.
function stepFor(action, rows) {
  const checkedIn = rows.filter(isCheckedIn);
  if (checkedIn.length > 0) return [action, checkedIn];
  const booked = rows.filter(row => row.status === 'booked' && !row.doctorAway);
  return ['check-in', booked.length > 0 ? booked : rows];
}

const stepRoute = (action, route) => ({
  method: 'POST',
  path: `/follow/${action}`,
  roles: PUBLIC,
  hasOwnToken: true,
  reply: followReply,
  ...route,
  async handle(context, { request, body }) {
    const token = tokenOf(request);
    await withTripLocked(
      context,
      db => requireFollowed(db, token),
      (trx, rows) => {
        // A link has a family's rights, also when the desk made it.
        const actor = { id: rows[0].madeBy, role: 'guardian' };
        return applyTripStep(trx, actor, ...stepFor(action, rows), body);
      },
    );
    return readFollowed(context, token);
  },
});

const sharing = {
  path: '/appointments/:id/follow-link',
  roles: ['guardian', 'staff'],
  params: idParams,
};

const routes = [
  {
    ...sharing,
    method: 'POST',
    summary: 'Make a link that follows the wait without an account',
    body: z.object({ alongWith }),
    status: 201,
    reply: linkReply,
    async handle(context, { actor, params, body, request }) {
      const { token, rows } = await context.transaction(trx =>
        addLink(trx, actor, params.id, body.alongWith),
      );
      // Unlike a link in mail, this one goes only to the sender, so the request's own host is safe.
      const origin = context.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
      return {
        url: origin + links.follow(token),
        slip: actor.role === 'staff' ? slipLinesOf(rows) : [],
      };
    },
  },
  {
    ...sharing,
    method: 'DELETE',
    summary: "End one's own links to a visit; the desk ends all",
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => endLinks(trx, actor, params.id)),
  },
  {
    method: 'GET',
    path: '/follow',
    summary: "Read the wait of a link's visits, with the link's token",
    roles: PUBLIC,
    hasOwnToken: true,
    reply: followReply,
    handle: (context, { request }) => readFollowed(context, tokenOf(request)),
  },
  stepRoute('arrive', { summary: "Say that a link's family is here, which also checks it in" }),
  stepRoute('wait-elsewhere', {
    summary: "Say how far away a link's family waits, which also checks it in",
    body: z.object({ travelMinutes: travelMinutes(1) }),
  }),
];

export const follow = {
  routes,
  jobs: [{ name: 'forget old follow links', everyMs: HOUR, run: forgetOldLinks }],
};
