import { msg } from './text.js';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
const MAX_IMAGE_PIXELS = 120_000_000;
const MAX_IMAGE_SIDE = 30_000;

export const JPEG = 'image/jpeg';
export const PNG = 'image/png';
export const PDF = 'application/pdf';

export const EXTENSIONS = { [JPEG]: '.jpg', [PNG]: '.png', [PDF]: '.pdf' };

export const isImage = mime => mime === JPEG || mime === PNG;

// Rounded up, so that a file just over the limit never reads as the limit itself.
export function formatBytes(bytes) {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`;
  return `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;
}

export function tooLargeMessage(bytes) {
  const limit = formatBytes(MAX_FILE_BYTES);
  return bytes
    ? msg('This file is {{size}}. The limit is {{limit}}.', { size: formatBytes(bytes), limit })
    : msg('This file is too large. The limit is {{limit}}.', { limit });
}

export const wrongTypeMessage = format =>
  format
    ? msg('This file is in {{format}} format. Choose a JPEG, PNG or PDF.', {
        format: format.toUpperCase(),
      })
    : msg('This kind of file is not accepted. Choose a JPEG, PNG or PDF.');

// Why a picture of this size is refused, or null.
export function pictureSizeProblem({ width, height }) {
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    return msg('This picture is longer than {{max, number}} pixels. Send it in parts.', {
      max: MAX_IMAGE_SIDE,
    });
  }
  if (width * height > MAX_IMAGE_PIXELS) {
    return msg('This picture has more than {{max}} megapixels.', { max: MAX_IMAGE_PIXELS / 1e6 });
  }
  return null;
}

// A scrolling screenshot or a store receipt: read from the top down, not seen at a glance.
export const isTallPicture = ({ width, height }) => height > 3 * width;

// About 7 megapixels: small print on a photographed page stays sharp.
const USUAL_STORED_PIXELS = 3072 * 2304;
// A long picture keeps the width of a phone's screen, or its text could not be read.
const READABLE_SIDE = 1080;
// Android refuses to draw a bitmap of more than 100 MB.
const MAX_STORED_PIXELS = 24_000_000;

export function storedSize({ width, height }) {
  const scaleFor = pixels => Math.sqrt(pixels / (width * height));
  const wanted = Math.max(scaleFor(USUAL_STORED_PIXELS), READABLE_SIDE / Math.min(width, height));
  const scale = Math.min(1, wanted, scaleFor(MAX_STORED_PIXELS));
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
