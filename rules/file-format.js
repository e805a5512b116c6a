import { PDF } from './files.js';

// PDF readers accept a header that starts anywhere in the first 1,024 bytes.
export const SIGNATURE_BYTES = 1024 + '%PDF-1.'.length - 1;

const PDF_HEADER = /%PDF-\d\./;
const HEIF_BRAND = /^(he[iv][cxms]|mif[12]|msf1)$/;

// These may hold a PDF's header without being one.
const MAY_CONTAIN_PDF = /^image\/|zip|tar|officedocument/;

// The first box gives its own length, then "ftyp", a main brand, and the brands that it also meets.
// A HEIF picture with any other main brand names one of these among the rest.
function hasHeifBrand(head, text) {
  if (!text.startsWith('ftyp', 4)) return false;
  const length = head.subarray(0, 4).reduce((sum, byte) => sum * 256 + byte);
  const brands = text.slice(8, Math.max(12, length)).match(/.{4}/gs) ?? [];
  return brands.some(brand => HEIF_BRAND.test(brand));
}

// `detected` is a file type library's `{ mime, extension }` for a file that starts with `head`.
// The libraries miss a PDF after stray bytes, and take the rarer HEIF brands for MP4.
export function fileFormatOf(head, detected = {}) {
  const text = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  if (hasHeifBrand(head, text) && detected.mime !== 'image/avif') {
    return { mime: 'image/heic', extension: 'heic' };
  }
  const isPdf = PDF_HEADER.test(text) && !MAY_CONTAIN_PDF.test(detected.mime ?? '');
  return isPdf ? { mime: PDF, extension: 'pdf' } : detected;
}
