import { filetypeinfo } from 'magic-bytes.js';
import { Image } from 'react-native';
import {
  isImage,
  JPEG,
  MAX_FILE_BYTES,
  MAX_IMAGE_PIXELS,
  PDF,
  storedSize,
  tooLargeMessage,
  wrongTypeMessage,
} from '../../../rules/files.js';
import { inspectFile } from './localFiles';
import { toJpeg } from './toJpeg';

const SIGNATURE_BYTES = 100;
const MAX_BYTES_TO_SHRINK = 10 * MAX_FILE_BYTES;

const measure = uri =>
  new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

// A JPEG that the server would scale down is scaled here first, to save upload time.
const needsNoConversion = ({ mime, size, width, height }) =>
  size <= MAX_FILE_BYTES &&
  (mime === JPEG
    ? storedSize({ width, height }).width === width
    : width * height <= MAX_IMAGE_PIXELS);

async function prepareImage(file) {
  const measured = isImage(file.mime) && { ...file, ...(await measure(file.uri)) };
  if (measured && needsNoConversion(measured)) return measured;
  const { uri, width, height } = await toJpeg(file.uri);
  const { size } = await inspectFile(uri, 0);
  return { uri, name: file.name, mime: JPEG, size, width, height };
}

// Turns what a picker gave into a file that the server accepts, or throws the reason why not.
export async function prepareFile({ uri, name }, { imagesOnly } = {}) {
  const { size, head } = await inspectFile(uri, SIGNATURE_BYTES);
  const { mime, extension } = filetypeinfo(head).find(type => type.mime) ?? {};
  let file = { uri, name, mime, size };
  if (mime?.startsWith('image/') && size <= MAX_BYTES_TO_SHRINK) {
    file = await prepareImage(file).catch(() => {
      const damaged = 'This picture cannot be read. Choose another.';
      throw new Error(isImage(mime) ? damaged : wrongTypeMessage(extension));
    });
  }
  if (file.size > MAX_FILE_BYTES) throw new Error(tooLargeMessage(file.size));
  if (isImage(file.mime)) return file;
  if (imagesOnly) throw new Error('This is not a picture. Choose a JPEG or PNG.');
  if (mime !== PDF) throw new Error(size > 0 ? wrongTypeMessage(extension) : 'This file is empty.');
  return file;
}
