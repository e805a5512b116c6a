import { lazy } from 'react';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// Each screen is a separate chunk on the web. A preloaded one is handed to `lazy` as a synchronous
// thenable, so it renders without suspending.
function withComponent(route) {
  if (route.Screen) return { ...route, preload() {} };
  let loaded;
  const preload = () => route.load().then(module => (loaded = module));
  const Screen = lazy(() => (loaded ? { then: resolve => resolve(loaded) } : preload()));
  return { ...route, preload, Screen };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
