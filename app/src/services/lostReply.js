// Finds out what became of a change whose reply was lost. It only reads: a change is never sent
// again unless the person asks.
import { MutationObserver } from '@tanstack/react-query';
import { isUnanswered } from '../utils/errors';
import { t } from '../utils/i18n';
import { api } from './api';
import { ApiError } from './ApiError';
import { currentToken } from './session';

const FIRST_LOOK_MS = 2000;
const LOOK_AGAIN_MS = 3000;

const unknown = message => new ApiError({ code: 'unreachable', message, mayHaveActed: true });

export const outcomeUnknown = () =>
  unknown(t("No answer came, so we don't know if that worked. We will check as soon as we can."));

export const perhapsSaved = () =>
  unknown(t("No answer came, so we don't know if this went through. Try again to make sure."));

export const notDone = () =>
  new ApiError({ code: 'not_done', message: t('That did not go through. Try again.') });

// Gives what `look` finds, or null if the server does not answer at once.
export function lookOnce(look) {
  const tooLate = new Promise(resolve => setTimeout(resolve, FIRST_LOOK_MS, null));
  return Promise.race([look().catch(() => null), tooLate]);
}

// Gives what `look` finds once the server can be reached, or null if the person has signed out by
// then. Without `look`, it only waits for the server.
export async function lookWhenReachable(queryClient, look = () => api.get('/account')) {
  const token = currentToken();
  const isSamePerson = () => currentToken() === token;
  const looking = new MutationObserver(queryClient, {
    mutationFn: async () => isSamePerson() && look(),
    networkMode: 'online',
    retry: (_failures, error) => isUnanswered(error),
    retryDelay: LOOK_AGAIN_MS,
  });
  const found = await looking.mutate().catch(() => null);
  return isSamePerson() ? found : null;
}

// A `findResult` for a deletion: it worked if `fetchIt` no longer finds the thing.
export const isGone = fetchIt =>
  fetchIt().then(
    () => false,
    error => error.status === 404 || Promise.reject(error),
  );
