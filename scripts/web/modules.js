import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

// A script of Metro's is a list of `__d(factory, id, dependencies)` calls, which define modules and
// run nothing. The entry script ends with an `__r(id)` for each module to run.
export function readScript(file) {
  const modules = [];
  const runIds = [];
  function define(factory, id, dependencies) {
    const { paths = {}, ...byIndex } = dependencies;
    const imports = Object.values(byIndex);
    for (const lazyId of Object.keys(paths)) imports.splice(imports.indexOf(Number(lazyId)), 1);
    const code = `__d(${factory},${id},${JSON.stringify(dependencies)});`;
    modules.push({ id, imports, paths, code });
  }
  vm.runInNewContext(fs.readFileSync(file, 'utf8'), { __d: define, __r: id => runIds.push(id) });
  return { modules, runIds };
}

// Names it by its content, and gives its address.
export function addScript(folder, name, code) {
  const digest = createHash('md5').update(code).digest('hex');
  const address = `/_expo/static/js/web/${name}-${digest}.js`;
  fs.writeFileSync(path.join(folder, address), code);
  return address;
}

// These ids, and all that they import from among `modules`.
export function importedBy(ids, modules) {
  const importsOf = new Map(modules.map(({ id, imports }) => [id, imports]));
  const found = new Set(ids);
  for (const id of found) for (const imported of importsOf.get(id) ?? []) found.add(imported);
  return found;
}
