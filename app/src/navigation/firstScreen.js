import { prefetchFirstQueries } from '../hooks/firstQueries';
import { routesFor } from './routes';

// React keeps a screen's spinner up for about this long, so a shorter wait for the code is quicker.
const SPINNER_MS = 300;

// Asks for the first tab's data and code before anything is drawn, so that they travel meanwhile.
export async function prepareFirstScreen(queryClient, user) {
  prefetchFirstQueries(queryClient, user);
  const [firstTab] = routesFor(user.role).tabs;
  await new Promise(resolve => {
    firstTab.preload().then(resolve, resolve);
    setTimeout(resolve, SPINNER_MS);
  });
}
