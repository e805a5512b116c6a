import { writeFile } from 'node:fs/promises';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { MAX_IMAGE_PIXELS, PNG, storedSize } from '../../rules/files.js';
import { Refusal } from '../http/refusal.js';

const THUMBNAIL = { width: 480, height: 480, fit: 'inside', withoutEnlargement: true };

// Two of Node's four pool threads stay free for the disk, and a costly image has both turns.
const TURNS = 2;
const COSTLY_PIXELS = 25_000_000;
const turns = new Semaphore(TURNS);
sharp.cache(false);
sharp.concurrency(1);

function refuseDamaged() {
  throw new Refusal('unsupported_type', 'This picture is damaged or cut off. Choose it again.');
}

async function measure(source) {
  const { autoOrient, isProgressive } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  const pixels = autoOrient.width * autoOrient.height;
  if (pixels > MAX_IMAGE_PIXELS) {
    const limit = MAX_IMAGE_PIXELS / 1e6;
    throw new Refusal('too_large', `This picture has more than ${limit} megapixels.`);
  }
  // A progressive image is decoded whole, the others strip by strip.
  return { upright: autoOrient, isCostly: isProgressive || pixels > COSTLY_PIXELS };
}

async function render(source, mime, size) {
  // Phones write JPEGs with harmless flaws, so only errors refuse a picture, not warnings.
  const image = sharp(source, { autoOrient: true, failOn: 'error' }).resize({
    ...size,
    fit: 'fill',
  });
  const content = await (mime === PNG ? image.png() : image.jpeg({ quality: 88 })).toBuffer();
  const thumbnail = await sharp(content)
    .resize(THUMBNAIL)
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { content, thumbnail };
}

// Writes the picture afresh beside its source: upright, in sRGB, and with no metadata.
export async function prepareImage(source, mime) {
  const { upright, isCostly } = await measure(source);
  const size = storedSize(upright);
  const paths = { contentPath: `${source}.content`, thumbnailPath: `${source}.thumbnail` };
  return turns.runExclusive(
    async () => {
      const { content, thumbnail } = await render(source, mime, size).catch(refuseDamaged);
      await writeFile(paths.contentPath, content);
      await writeFile(paths.thumbnailPath, thumbnail);
      return { ...paths, ...size, size: content.length };
    },
    isCostly ? TURNS : 1,
  );
}
