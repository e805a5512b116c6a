import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

// A backup is a gzipped tar, written and read as a stream. Its entries, in order:
//   manifest.json         the format, the migrations, each table's columns and row count, sequences
//   tables/NAME/N.json    a batch of rows, each an array of its values as PostgreSQL text
//   files/PATH            the data folder
// gzip's checksum covers every byte.
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

const CHUNK_BYTES = 256 * 1024;

// `fill` is given `add(name, text)` and `addStream(name, size, stream)`.
export async function writeArchive(file, fill) {
  const pack = tar.pack();
  const written = pipeline(
    pack,
    // Photos and PDFs are packed already, so more effort would only cost time.
    createGzip({ level: 1, chunkSize: CHUNK_BYTES }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  const addStream = (name, size, source) =>
    pipeline(source, pack.entry({ name, size, mode: 0o600 }));
  const add = (name, text) => addStream(name, Buffer.byteLength(text), [Buffer.from(text)]);
  const filled = fill({ add, addStream }).then(
    () => pack.finalize(),
    error => pack.destroy(error),
  );
  await written.finally(() => filled);
}

export class DamagedBackup extends Error {
  constructor(reason) {
    super(`This file is not a whole backup (${reason}). Nothing was restored.`);
  }
}

// Gives each entry as a stream with a `header`. Reaching the end means that the checksum held.
export async function* readArchive(file) {
  const extract = tar.extract();
  const read = pipeline(createReadStream(file), createGunzip({ chunkSize: CHUNK_BYTES }), extract);
  read.catch(() => {});
  try {
    yield* extract;
    await read;
  } catch (error) {
    throw new DamagedBackup(error.message);
  }
}

export async function* bytesOf(entry) {
  try {
    yield* entry;
  } catch (error) {
    throw new DamagedBackup(error.message);
  }
}
