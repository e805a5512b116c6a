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
      return { result: await read(await readFile(path), options) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: { code: error.code, message: error.message, fields: error.fields } };
    }
  };

export const columns = task(readColumns);

// Each chunk travels as JSON, so that the main thread unpacks one at a time.
export const families = task(async (bytes, options) => {
  const { families: all, ...rest } = await readFamilies(bytes, options);
  const chunks = [];
  for (let start = 0; start < all.length; start += FAMILIES_PER_CHUNK) {
    chunks.push(JSON.stringify(all.slice(start, start + FAMILIES_PER_CHUNK)));
  }
  return { chunks, ...rest };
});
