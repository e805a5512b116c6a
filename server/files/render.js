import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { isTallPicture, PNG } from '../../rules/files.js';

const THUMBNAIL = { width: 480, height: 480, withoutEnlargement: true };
const WHOLE_PICTURE = { fit: 'inside' };
const TOP_OF_PICTURE = { fit: 'cover', position: 'top' };

// Optimized coding would hold the whole picture in memory to save 4% of its bytes.
const PHOTO = { quality: 88, optimiseCoding: false };

sharp.cache(false);
sharp.concurrency(1);

// Writes the picture afresh beside its source: upright, in sRGB, and with no metadata. Node does the
// writing, because sharp's errors have no code that would tell a full disk from a damaged picture.
export async function render({ source, mime, width, height }) {
  const [contentPath, thumbnailPath] = [`${source}-content`, `${source}-thumbnail`];
  // Phones write JPEGs with harmless flaws, so only errors refuse a picture, not warnings.
  const upright = sharp(source, { autoOrient: true, failOn: 'error' });
  const image = upright.resize(width, height, { fit: 'fill' });
  const content = await (mime === PNG ? image.png() : image.jpeg(PHOTO)).toBuffer();
  const part = isTallPicture({ width, height }) ? TOP_OF_PICTURE : WHOLE_PICTURE;
  const thumbnail = await sharp(content)
    .resize({ ...THUMBNAIL, ...part })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
  await writeFile(contentPath, content);
  await writeFile(thumbnailPath, thumbnail);
  return { contentPath, thumbnailPath, size: content.length, width, height };
}
