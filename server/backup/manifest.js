import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { MEGABYTE } from '../../rules/files.js';
import { bytesOf, DamagedBackup, FORMAT, MANIFEST } from './archive.js';

const MAX_MANIFEST_BYTES = MEGABYTE;

const manifest = z.object({
  format: z.literal(FORMAT),
  version: z.string(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  tables: z.record(z.string(), z.object({ columns: z.array(z.string()), rows: z.int().min(0) })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});

export async function readManifest(entry) {
  const { name, size } = entry.header;
  if (name !== MANIFEST || size > MAX_MANIFEST_BYTES) throw new DamagedBackup('it has no manifest');
  const given = await json(bytesOf(entry)).catch(() => null);
  if (given?.format > FORMAT) {
    throw new Error(
      `This backup comes from a newer version of this program (${given.version}). Nothing was changed.`,
    );
  }
  const { data } = manifest.safeParse(given);
  if (!data) throw new DamagedBackup('its manifest cannot be read');
  return data;
}
