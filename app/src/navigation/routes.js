import { lazy } from 'react';
import GuardianHome from '../screens/home/GuardianHome';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// The screens that the tables mark as `eager`.
const eagerScreens = { GuardianHome };

// By each route's `load`.
const loadedModules = new Map();

// Every other screen is a separate chunk on the web. A preloaded one is handed to `lazy` as a
// synchronous thenable, so it renders without suspending.
function withComponent(route) {
  const { eager, load } = route;
  if (eager) return { ...route, Screen: eagerScreens[eager], preload: async () => {} };
  const preload = () => load().then(module => loadedModules.set(load, module).get(load));
  const Screen = lazy(() =>
    loadedModules.has(load) ? { then: resolve => resolve(loadedModules.get(load)) } : preload(),
  );
  return { ...route, preload, Screen };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
