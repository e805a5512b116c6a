export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 120_000_000;
export const MAX_IMAGE_SIDE = 30_000;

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

export const tooLargeMessage = bytes =>
  `This file is ${bytes ? formatBytes(bytes) : 'too large'}. ` +
  `The limit is ${formatBytes(MAX_FILE_BYTES)}.`;

export const wrongTypeMessage = format =>
  `${format ? `This file is in ${format.toUpperCase()} format` : 'This kind of file is not accepted'}. ` +
  'Choose a JPEG, PNG or PDF.';

// Why a picture of this size is refused, or null.
export function pictureSizeProblem({ width, height }) {
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    return `This picture is longer than ${MAX_IMAGE_SIDE.toLocaleString('en-US')} pixels. Send it in parts.`;
  }
  if (width * height > MAX_IMAGE_PIXELS) {
    return `This picture has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`;
  }
  return null;
}

// A scrolling screenshot or a till receipt: read from the top down, not seen at a glance.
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
