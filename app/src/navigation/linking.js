import { getPathFromState } from '@react-navigation/native';
import { expo } from '../../app.json';

const pathsOf = routes => Object.fromEntries(routes.map(({ name, path }) => [name, `app/${path}`]));

// URLs end up in browser histories and proxy logs, so they carry ids and nothing else.
function onlyIds(url) {
  const [path, query = ''] = url.split('?');
  const ids = query.split('&').filter(pair => /^\w+Id=(?!undefined$|null$)[\w-]+$/.test(pair));
  return ids.length > 0 ? `${path}?${ids.join('&')}` : path;
}

export function linkingFor({ tabs, stack }) {
  const hasTabs = tabs.length > 0;
  const first = hasTabs ? { name: 'Tabs' } : stack[0];
  return {
    prefixes: [`${expo.scheme}://`],
    config: {
      initialRouteName: first.name,
      screens: { ...(hasTabs && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
    },
    getPathFromState: (state, config) => onlyIds(getPathFromState(state, config)),
  };
}
