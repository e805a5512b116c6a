// Has Metro load the shared parts that a chunk needs before the chunk. scripts/web/shared-chunks.js
// makes them; the development server has none.
export function loadSharedChunksOnDemand() {
  const list = document.getElementById('shared-chunks');
  if (!list) return;
  const { parts, needs } = JSON.parse(list.textContent);
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async address => {
    await Promise.all((needs[address] ?? []).map(index => load(parts[index])));
    return load(address);
  };
}
