import { lazy } from 'react';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// Each screen is a download of its own on the web. Once fetched it is drawn without a pause.
function withComponent(route) {
  let loaded;
  const preload = () => route.load().then(module => (loaded = module));
  const Screen = lazy(() => (loaded ? { then: resolve => resolve(loaded) } : preload()));
  return { ...route, preload, Screen };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
