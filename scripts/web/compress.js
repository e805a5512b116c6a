import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesIn } from './sources.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

async function compress(file) {
  const bytes = await fs.readFile(file);
  await fs.writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
  await fs.writeFile(`${file}.br`, await brotli(bytes));
}

export const compressFolder = folder =>
  Promise.all(
    filesIn(folder)
      .filter(file => /\.(m?js|css|html|ico|svg)$/.test(file))
      .map(compress),
  );
