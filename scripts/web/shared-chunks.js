// Metro puts whatever two screens share into one file, which every first load then waits for. This
// divides that file by who needs what, and lists in the page which parts each screen must load.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const SCRIPTS = '/_expo/static/js/web';
// More parts spare a screen more bytes, and cost it more requests.
const MAX_PARTS = 16;

// A chunk is a list of `__d(factory, id, dependencies)` calls. Running it defines, and runs nothing.
function modulesIn(file) {
  const modules = [];
  function define(factory, id, dependencies) {
    const { paths = {}, ...byIndex } = dependencies;
    const imports = Object.values(byIndex);
    for (const lazyId of Object.keys(paths)) imports.splice(imports.indexOf(Number(lazyId)), 1);
    const code = `__d(${factory},${id},${JSON.stringify(dependencies)});`;
    modules.push({ id, imports, paths, code });
  }
  vm.runInNewContext(fs.readFileSync(file, 'utf8'), { __d: define, __r() {} });
  return modules;
}

// Gives a part for each set of chunks that need the same shared modules.
function partsByUsers(shared, chunks) {
  const usersOf = new Map(shared.map(({ id }) => [id, new Set()]));
  const importsOf = new Map(shared.map(({ id, imports }) => [id, imports]));
  for (const [address, neededIds] of chunks) {
    const pending = new Set(neededIds);
    for (const id of pending) {
      usersOf.get(id)?.add(address);
      for (const imported of importsOf.get(id) ?? []) pending.add(imported);
    }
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
    const address = `${SCRIPTS}/shared-${createHash('md5').update(code).digest('hex')}.js`;
    fs.writeFileSync(fileOf(address), code);
    manifest.parts.push(address);
    for (const user of users) (manifest.needs[user] ??= []).push(index);
  }
  fs.rmSync(fileOf(commonAddress));
  const list = `<script type="application/json" id="shared-chunks">${JSON.stringify(manifest)}</script>`;
  fs.writeFileSync(fileOf('index.html'), page.replace(tag, list));
}
