export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 120_000_000;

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

// About 7 megapixels: small print on a photographed page stays sharp. Limiting the area rather
// than the longer side keeps a long screenshot readable too.
const STORED_PIXELS = 3072 * 2304;

export function storedSize({ width, height }) {
  const scale = Math.min(1, Math.sqrt(STORED_PIXELS / (width * height)));
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
