import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';
import { parseCodeFile, printedCode } from './code-file.js';
import { importedCodesPath } from './import.js';
import { buildSearch } from './search.js';

// Gives `await catalogue()`: the search over the latest import, built when it is first needed.
export function openCatalogue(dataDir) {
  const file = importedCodesPath(dataDir);
  const load = async isImported =>
    buildSearch(isImported ? parseCodeFile(await readFile(file, 'utf8')) : new Map());
  let loaded;
  return function catalogue() {
    const stats = statSync(file, { throwIfNoEntry: false });
    const version = stats ? `${stats.ino} ${stats.mtimeMs} ${stats.size}` : 'none';
    if (loaded?.version !== version) {
      loaded = { version, search: load(Boolean(stats)) };
      loaded.search.catch(() => (loaded = undefined));
    }
    return loaded.search;
  };
}

// A known code is stored with its official title. One that is not in the catalogue needs a title.
export async function diagnosisColumns({ catalogue }, { diagnosisCode, diagnosisTitle }) {
  if (!diagnosisCode) return {};
  const code = printedCode(diagnosisCode);
  const title = code && ((await catalogue()).titleOf(code) ?? diagnosisTitle);
  if (!title) throw invalid({ diagnosisCode: msg('Choose an ICD-10-CM code from the search.') });
  return { diagnosisCode: code, diagnosisTitle: title };
}
