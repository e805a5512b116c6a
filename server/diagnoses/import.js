import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MEGABYTE } from '../../rules/files.js';
import { parseCodeFile } from './code-file.js';

const MAX_CODE_FILE_MB = 32;

export const importedCodesPath = dataDir => path.join(dataDir, 'diagnoses.txt');

async function readCodeFile(file) {
  const maxOutputLength = MAX_CODE_FILE_MB * MEGABYTE;
  if ((await stat(file)).size > maxOutputLength) {
    throw new Error(`${file} is over ${MAX_CODE_FILE_MB} MB, which no code file is.`);
  }
  const bytes = await readFile(file);
  const unpacked = file.endsWith('.gz') ? gunzipSync(bytes, { maxOutputLength }) : bytes;
  return new TextDecoder().decode(unpacked);
}

// The codes are a file in the data folder, replaced in one step. So an import needs no database,
// which a running server may hold, and every server sees it at its next search.
export async function importDiagnoses(dataDir, file) {
  const text = await readCodeFile(file);
  const { size } = parseCodeFile(text);
  const target = importedCodesPath(dataDir);
  const draft = `${target}.${randomUUID()}`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  try {
    await writeFile(draft, text, { flush: true });
    await rename(draft, target);
  } finally {
    await rm(draft, { force: true });
  }
  return size;
}
