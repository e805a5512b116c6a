import { lazy } from 'react';
import GuardianHome from '../screens/home/GuardianHome';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// The screens that the tables mark as `eager`.
const eagerScreens = { GuardianHome };

// From a route's `load` function to the module that it has fetched.
const loadedModules = new Map();

// Every other screen is a separate chunk on the web. A preloaded one is handed to `lazy` as a
// synchronous thenable, so it renders without suspending.
function withComponent(route) {
  const { eager, load } = route;
  if (eager) return { ...route, Screen: eagerScreens[eager], preload: async () => {} };
  async function preload() {
    const loaded = await load();
    loadedModules.set(load, loaded);
    return loaded;
  }
  const Screen = lazy(() =>
    loadedModules.has(load) ? { then: resolve => resolve(loadedModules.get(load)) } : preload(),
  );
  return { ...route, preload, Screen };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
