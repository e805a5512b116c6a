import { getStateFromPath } from '@react-navigation/native';
import { useState } from 'react';

const KEY = 'place';

// The address that Sign in stood in front of, and who was signed in until then.
let wanted = null;
let lastPerson = null;

const address = () => location.pathname + location.search;

const withOnlyIds = ({ index, routes }) => ({
  index,
  routes: routes.map(({ name, params = {}, state }) => ({
    name,
    params: Object.fromEntries(Object.entries(params).filter(([key]) => key.endsWith('Id'))),
    state: state && withOnlyIds(state),
  })),
});

function meetVisitor() {
  sessionStorage.removeItem(KEY);
  // Whoever leaves from Settings has signed out on purpose, and starts afresh.
  const hasSignedOut = lastPerson && address().startsWith('/app/settings');
  wanted = hasSignedOut ? null : address();
}

function startingState(person, { config, getPathFromState }) {
  const link = (lastPerson ?? person) === person && wanted;
  [wanted, lastPerson] = [null, person];
  if (link) return getStateFromPath(link, config);

  const saved = JSON.parse(sessionStorage.getItem(KEY));
  const asked = getStateFromPath(address(), config);
  if (!asked || saved?.person !== person) return undefined;
  const isReload = getPathFromState(saved.state, config) === getPathFromState(asked, config);
  return isReload ? saved.state : undefined;
}

// Props for the navigation container. A link opened while signed out leads there after sign-in,
// and a reload also keeps the screens under the open one, so that Back leads where it did.
export function usePlace(user, linking) {
  const person = user && `${user.id}:${user.role}`;
  const [initialState] = useState(() => (user ? startingState(person, linking) : meetVisitor()));
  const onStateChange = state =>
    sessionStorage.setItem(KEY, JSON.stringify({ person, state: withOnlyIds(state) }));
  return user ? { initialState, onStateChange } : null;
}
