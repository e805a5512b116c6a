import { PDF } from './files.js';

// PDF readers accept a header that starts anywhere in the first 1,024 bytes.
export const SIGNATURE_BYTES = 1024 + '%PDF-1.'.length - 1;

const PDF_HEADER = /%PDF-\d\./;
const HEIF_BRAND = /^.{4}ftyp(he[iv][cxms]|mif[12]|msf1)/s;

// These may hold a PDF's header without being one.
const MAY_CONTAIN_PDF = /^image\/|zip|tar|officedocument/;

// `detected` is a file type library's `{ mime, extension }` for a file that starts with `head`.
// The libraries miss a PDF after stray bytes, and take the rarer HEIF brands for MP4.
export function fileFormatOf(head, detected = {}) {
  const text = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  if (HEIF_BRAND.test(text)) return { mime: 'image/heic', extension: 'heic' };
  const isPdf = PDF_HEADER.test(text) && !MAY_CONTAIN_PDF.test(detected.mime ?? '');
  return isPdf ? { mime: PDF, extension: 'pdf' } : detected;
}
