// Metro puts whatever two screens share into one file, which every first load then waits for. This
// divides that file by who needs what, and lists in the page which parts each screen must load.
import fs from 'node:fs';
import path from 'node:path';
import { addScript, importedBy, readScript } from './modules.js';

// More parts spare a screen more bytes, and cost it more requests.
const MAX_PARTS = 16;

const modulesIn = file => readScript(file).modules;

// Gives a part for each set of chunks that need the same shared modules.
function partsByUsers(shared, chunks) {
  const usersOf = new Map(shared.map(({ id }) => [id, new Set()]));
  for (const [address, neededIds] of chunks) {
    for (const id of importedBy(neededIds, shared)) usersOf.get(id)?.add(address);
  }
  const parts = new Map();
  for (const { id, code } of shared) {
    const users = usersOf.get(id);
    const key = [...users].join();
    parts.set(key, { users, code: `${parts.get(key)?.code ?? ''}${code}\n` });
  }
  return [...parts.values()];
}

// The bytes that chunks would load for nothing if these two were one part.
function wasteOfMerging(one, other) {
  const needless = (part, { users }) => [...users].filter(user => !part.users.has(user)).length;
  return one.code.length * needless(one, other) + other.code.length * needless(other, one);
}

function mergeCheapestPair(parts) {
  const [one, other] = parts
    .flatMap((part, index) => parts.slice(index + 1).map(later => [part, later]))
    .map(pair => [...pair, wasteOfMerging(...pair)])
    .reduce((best, pair) => (pair[2] < best[2] ? pair : best));
  const merged = { users: new Set([...one.users, ...other.users]), code: one.code + other.code };
  return [...parts.filter(part => part !== one && part !== other), merged];
}

export function divideSharedChunk(folder) {
  const fileOf = address => path.join(folder, address);
  const page = fs.readFileSync(fileOf('index.html'), 'utf8');
  const [tag, commonAddress] = /<script src="([^"]*__common-\w+\.js)"[^>]*><\/script>/.exec(page);
  const [, entryAddress] = /<script src="([^"]*\/index-\w+\.js)"/.exec(page);
  const shared = modulesIn(fileOf(commonAddress));

  const modules = modulesIn(fileOf(entryAddress));
  const sharedIds = new Set(shared.map(({ id }) => id));
  if (modules.some(({ imports }) => imports.some(id => sharedIds.has(id)))) {
    throw new Error('A lazy import names a module that screens share. Give it a file of its own.');
  }

  // From each chunk's address to the ids that it imports.
  const chunks = new Map();
  modules.push(...shared);
  for (const { paths } of modules) {
    for (const address of Object.values(paths)) {
      if (address === entryAddress || chunks.has(address)) continue;
      const own = modulesIn(fileOf(address));
      chunks.set(
        address,
        own.flatMap(module => module.imports),
      );
      modules.push(...own);
    }
  }

  let parts = partsByUsers(shared, chunks);
  while (parts.length > MAX_PARTS) parts = mergeCheapestPair(parts);
  const manifest = { parts: [], needs: {} };
  for (const [index, { users, code }] of parts.entries()) {
    manifest.parts.push(addScript(folder, 'shared', code));
    for (const user of users) (manifest.needs[user] ??= []).push(index);
  }
  fs.rmSync(fileOf(commonAddress));
  const list = `<script type="application/json" id="shared-chunks">${JSON.stringify(manifest)}</script>`;
  fs.writeFileSync(fileOf('index.html'), page.replace(tag, list));
}
