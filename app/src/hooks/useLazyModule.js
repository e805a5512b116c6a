import { useEffect, useState } from 'react';
import { loadedModule, loadModule } from '../utils/lazyModules';

// The module that `load` imports, or undefined while it is on its way or cannot be fetched.
// Define `load` outside the component.
export function useLazyModule(load) {
  const [module, setModule] = useState(loadedModule(load));
  useEffect(() => {
    loadModule(load).then(setModule, () => {});
  }, [load]);
  return module;
}
