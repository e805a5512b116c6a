import { showLanguageOf } from '../services/language';
import { peekAtSession } from '../services/session';
import { identityOf } from '../utils/identityOf';
import { appointmentsQuery } from './appointments/useAppointments';
import { childrenQuery } from './children/useChildren';
import { deskQuery } from './queue/deskQuery';

// What each role's first screen waits for.
const queriesByRole = {
  guardian: [childrenQuery(), appointmentsQuery({ view: 'upcoming' })],
  staff: [deskQuery],
};

const isHeld = user => user.mustChangePassword || user.mustAddAuthenticator;

const queriesOf = user => (!isHeld(user) && queriesByRole[user.role]) || [];

let askedAhead = null;

// Sends the query's request now. Its first fetch takes that reply, or asks again if it failed.
function withHeadStart(query) {
  const replies = [query.queryFn({}).catch(() => null)];
  return { ...query, queryFn: async context => (await replies.pop()) ?? query.queryFn(context) };
}

// For a time when there is no query client yet.
export async function askAhead() {
  const user = await peekAtSession();
  if (user) showLanguageOf(user);
  if (user) askedAhead = { person: identityOf(user), queries: queriesOf(user).map(withHeadStart) };
}

export const prefetch = (queryClient, query) =>
  query.getNextPageParam
    ? queryClient.prefetchInfiniteQuery(query)
    : queryClient.prefetchQuery(query);

export function prefetchFirstQueries(queryClient, user) {
  const queries = askedAhead?.person === identityOf(user) ? askedAhead.queries : queriesOf(user);
  askedAhead = null;
  for (const query of queries) prefetch(queryClient, query);
}
