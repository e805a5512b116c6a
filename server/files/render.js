import sharp from 'sharp';
import { PNG } from '../../rules/files.js';

const THUMBNAIL = { width: 480, height: 480, fit: 'inside', withoutEnlargement: true };

// Optimised coding would hold the whole picture in memory to save 4% of its bytes.
const PHOTO = { quality: 88, optimiseCoding: false };

sharp.cache(false);
sharp.concurrency(1);

// Writes the picture afresh beside its source: upright, in sRGB, and with no metadata.
export async function render({ source, mime, width, height }) {
  const [contentPath, thumbnailPath] = [`${source}-content`, `${source}-thumbnail`];
  // Phones write JPEGs with harmless flaws, so only errors refuse a picture, not warnings.
  const upright = sharp(source, { autoOrient: true, failOn: 'error' });
  const image = upright.resize(width, height, { fit: 'fill' });
  const { size } = await (mime === PNG ? image.png() : image.jpeg(PHOTO)).toFile(contentPath);
  await sharp(contentPath)
    .resize(THUMBNAIL)
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toFile(thumbnailPath);
  return { contentPath, thumbnailPath, size, width, height };
}
