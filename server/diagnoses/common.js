import { readFileSync } from 'node:fs';

// Model-compiled, and roughly by how often a pediatric practice uses each. The columns are the
// code, its official title, and the everyday words and abbreviations that should find it.
export const COMMON_DIAGNOSES = readFileSync(new URL('common.tsv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .map(line => {
    const [code, title, names] = line.split('\t');
    return { code, title, names: names.split(', ') };
  });
