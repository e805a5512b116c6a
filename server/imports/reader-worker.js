// Runs in a worker thread, so that a large file holds up no request.
import { readFile } from 'node:fs/promises';
import { Refusal } from '../http/refusal.js';
import { readColumns, readFamilies } from './read-families.js';

const FAMILIES_PER_CHUNK = 100;

// A thrown Refusal would lose its class on the way to the main thread.
const task =
  read =>
  async ({ path, ...options }) => {
    try {
      return { result: read(await readFile(path), options) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: { code: error.code, text: error.text, fields: error.fields } };
    }
  };

export const columns = task(readColumns);

// Each chunk is a Blob of JSON, which passes between threads without being copied. The main thread
// unpacks one at a time.
export const families = task((bytes, options) => {
  const { families: all, ...rest } = readFamilies(bytes, options);
  const chunks = [];
  while (all.length > 0) {
    chunks.push(new Blob([JSON.stringify(all.splice(0, FAMILIES_PER_CHUNK))]));
  }
  return { chunks, ...rest };
});
