import { lazy } from 'react';
import GuardianHome from '../screens/home/GuardianHome';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// Each screen is a separate chunk on the web, except Home, which a parent on a bad signal opens first.
// A preloaded one is handed to `lazy` as a synchronous thenable, so it renders without suspending.
function withComponent(route) {
  if (route.name === 'Home') return { ...route, Screen: GuardianHome, preload() {} };
  let loaded;
  const preload = () => route.load().then(module => (loaded = module));
  const Screen = lazy(() => (loaded ? { then: resolve => resolve(loaded) } : preload()));
  return { ...route, preload, Screen };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
