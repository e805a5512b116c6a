import { getStateFromPath } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import { identityOf } from '../utils/identityOf';

const KEY = 'place';

// The URL to open after sign-in. It is stored, since a phone may reload the page while its owner
// fetches a code from the mail.
const REDIRECT_KEY = 'redirect';

// The user who was last signed in.
let lastIdentity = null;

const currentUrl = () => location.pathname + location.search;

const withOnlyIds = ({ index, routes }) => ({
  index,
  routes: routes.map(({ name, params = {}, state }) => ({
    name,
    params: Object.fromEntries(Object.entries(params).filter(([key]) => key.endsWith('Id'))),
    state: state && withOnlyIds(state),
  })),
});

function rememberRedirect({ config }, hasExpired) {
  sessionStorage.removeItem(KEY);
  // A sign-out from Settings is deliberate, so the next sign-in does not return there.
  const hasSignedOut = lastIdentity && !hasExpired && currentUrl().startsWith('/app/settings');
  const isVisitorsScreen = Boolean(getStateFromPath(currentUrl(), config));
  if (hasSignedOut) sessionStorage.removeItem(REDIRECT_KEY);
  else if (!isVisitorsScreen) {
    sessionStorage.setItem(
      REDIRECT_KEY,
      JSON.stringify({ url: currentUrl(), person: lastIdentity }),
    );
  }
}

function initialStateFor(person, { config, getPathFromState }) {
  const redirect = JSON.parse(sessionStorage.getItem(REDIRECT_KEY));
  sessionStorage.removeItem(REDIRECT_KEY);
  lastIdentity = person;
  if (redirect && (redirect.person ?? person) === person) {
    return getStateFromPath(redirect.url, config);
  }

  const saved = JSON.parse(sessionStorage.getItem(KEY));
  const requested = getStateFromPath(currentUrl(), config);
  if (!requested || saved?.person !== person) return undefined;
  const isReload = getPathFromState(saved.state, config) === getPathFromState(requested, config);
  return isReload ? saved.state : undefined;
}

// Props for the navigation container. A link opened while signed out leads there after sign-in,
// and a reload also keeps the screens under the open one, so that Back leads where it did.
export function useNavigationRestore(user, linking) {
  const { hasExpired } = useSession();
  const person = identityOf(user);
  const [initialState] = useState(() =>
    user ? initialStateFor(person, linking) : rememberRedirect(linking, hasExpired),
  );
  const onStateChange = state =>
    sessionStorage.setItem(KEY, JSON.stringify({ person, state: withOnlyIds(state) }));
  return user ? { initialState, onStateChange } : null;
}
