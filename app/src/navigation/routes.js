import { lazy } from 'react';
import { useLanguage } from '../hooks/useLanguage';
import GuardianHome from '../screens/home/GuardianHome';
import { loadedModule, loadModule } from '../utils/lazyModules';
import { stackScreens } from './stack';
import { tabsByRole } from './tabs';

// The screens that the tables mark as `eager`.
const eagerScreens = { GuardianHome };

// Every other screen is a separate chunk on the web. A preloaded one is handed to `lazy` as a
// synchronous thenable, so it renders without suspending.
const lazyScreen = load =>
  lazy(() =>
    loadedModule(load) ? { then: resolve => resolve(loadedModule(load)) } : loadModule(load),
  );

function withComponent(route) {
  const { eager, load } = route;
  const Content = eager ? eagerScreens[eager] : lazyScreen(load);
  function Screen(props) {
    useLanguage();
    return <Content {...props} />;
  }
  return { ...route, Screen, preload: async () => load && loadModule(load) };
}

export const routesFor = role => ({
  tabs: (tabsByRole[role] ?? []).map(withComponent),
  stack: stackScreens.filter(({ roles }) => roles.includes(role)).map(withComponent),
});
