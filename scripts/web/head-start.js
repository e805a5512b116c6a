// Moves the entry's first import, app/headStart.web.js, to a script of its own. Being the smaller one,
// it arrives first, and runs while the browser would otherwise only wait.
import fs from 'node:fs';
import path from 'node:path';
import { addScript, importedBy, readScript } from './modules.js';

const scriptOf = (modules, runIds) =>
  [...modules.map(({ code }) => code), ...runIds.map(id => `__r(${id});`)].join('\n');

export function splitOffHeadStart(folder) {
  const pageFile = path.join(folder, 'index.html');
  const page = fs.readFileSync(pageFile, 'utf8');
  const [entryTag, entryAddress] = /<script src="([^"]*\/index-\w+\.js)"[^>]*><\/script>/.exec(
    page,
  );
  const entryFile = path.join(folder, entryAddress);
  const { modules, runIds } = readScript(entryFile);

  const mainId = runIds.pop();
  const earlyRunIds = [...runIds, modules.find(({ id }) => id === mainId).imports[0]];
  const earlyIds = importedBy(earlyRunIds, modules);
  const early = modules.filter(({ id }) => earlyIds.has(id));
  const rest = modules.filter(({ id }) => !earlyIds.has(id));

  const address = addScript(folder, 'head-start', scriptOf(early, earlyRunIds));
  fs.writeFileSync(entryFile, scriptOf(rest, [mainId]));
  fs.writeFileSync(
    pageFile,
    page.replace(entryTag, entryTag.replace(entryAddress, address) + entryTag),
  );
}
