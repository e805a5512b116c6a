import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const signingKeyFile = dataFolder => path.join(dataFolder, 'signing.key');

// Linking never replaces a file, so servers that start together all end up with the first key.
export async function loadSigningKey(dataFolder) {
  const file = signingKeyFile(dataFolder);
  const offer = `${file}.${randomUUID()}`;
  return createSecretKey(
    await readFile(file).catch(async error => {
      if (error.code !== 'ENOENT') throw error;
      await writeFile(offer, randomBytes(32), { mode: 0o600, flush: true });
      await link(offer, file).catch(failure => {
        if (failure.code !== 'EEXIST') throw failure;
      });
      await rm(offer);
      return readFile(file);
    }),
  );
}
