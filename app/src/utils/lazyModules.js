// From a function that imports a module to that module, once it has arrived.
const loaded = new Map();

export const loadedModule = load => loaded.get(load);

export async function loadModule(load) {
  loaded.set(load, await load());
  return loaded.get(load);
}
