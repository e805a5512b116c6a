import { useEffect, useState } from 'react';

const loaded = new Map();

// The module that `load` imports, or undefined while it is on its way or cannot be fetched.
// Define `load` outside the component.
export function useLazyModule(load) {
  const [module, setModule] = useState(loaded.get(load));
  useEffect(() => {
    load().then(
      arrived => {
        loaded.set(load, arrived);
        setModule(arrived);
      },
      () => {},
    );
  }, [load]);
  return module;
}
