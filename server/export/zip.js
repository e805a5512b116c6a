import { finished, pipeline } from 'node:stream/promises';
import yazl from 'yazl';

// Writes `{ name, stream, compress }` entries one at a time, at the pace of the reader, so that
// memory and open files stay flat. A failure cuts the download short: it never looks complete.
export async function writeZip(entries, destination) {
  const zip = new yazl.ZipFile();
  const stopped = new AbortController();
  const { signal } = stopped;
  const written = pipeline(zip.outputStream, destination).catch(() => stopped.abort());
  try {
    for await (const { name, stream, compress } of entries) {
      zip.addReadStream(stream, name, { compress });
      await finished(stream, { signal }).finally(() => stream.destroy());
    }
    zip.end();
    await written;
  } catch (error) {
    // A download that its user canceled is not an error.
    if (!signal.aborted) throw error;
  }
}
