import { appointmentsQuery } from '../hooks/appointments/useAppointments';
import { childrenQuery } from '../hooks/children/useChildren';
import { deskQuery } from '../hooks/queue/deskQuery';
import { routesFor } from './routes';

// Once React has shown a spinner for a screen, it keeps it up for about this long.
const SPINNER_MS = 300;

const prefetchByRole = {
  guardian(queryClient) {
    queryClient.prefetchQuery(childrenQuery());
    queryClient.prefetchInfiniteQuery(appointmentsQuery({ view: 'upcoming' }));
  },
  staff: queryClient => queryClient.prefetchQuery(deskQuery),
};

// Asks for the first tab's data and code before anything is drawn, so that they travel meanwhile.
export async function prepareFirstScreen(queryClient, { role, mustChangePassword }) {
  if (mustChangePassword) return;
  prefetchByRole[role]?.(queryClient);
  const [firstTab] = routesFor(role).tabs;
  await new Promise(resolve => {
    firstTab.preload().then(resolve, resolve);
    setTimeout(resolve, SPINNER_MS);
  });
}
