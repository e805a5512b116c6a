import { filetypeinfo } from 'magic-bytes.js';
import { Image } from 'react-native';
import { fileFormatOf, SIGNATURE_BYTES } from '../../../rules/file-format.js';
import {
  isImage,
  isTallPicture,
  JPEG,
  MAX_FILE_BYTES,
  PDF,
  pictureSizeProblem,
  storedSize,
  tooLargeMessage,
  wrongTypeMessage,
} from '../../../rules/files.js';
import { t } from '../utils/i18n';
import { inspectFile } from './localFiles';
import { toJpeg } from './toJpeg';

const MAX_BYTES_TO_SHRINK = 10 * MAX_FILE_BYTES;

const measure = uri =>
  new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

// A JPEG that the server would scale down is scaled here first, to save upload time. A tall one is
// left to the server, because it may not fit on a browser's canvas.
const needsNoConversion = file =>
  file.size <= MAX_FILE_BYTES &&
  !pictureSizeProblem(file) &&
  (file.mime !== JPEG || isTallPicture(file) || storedSize(file).width === file.width);

async function convert({ uri, name }) {
  const jpeg = await toJpeg(uri);
  const { size } = await inspectFile(jpeg.uri, 0);
  return { uri: jpeg.uri, name, mime: JPEG, size, width: jpeg.width, height: jpeg.height };
}

async function prepareImage(file, extension) {
  const refuse = () => {
    const damaged = t('This picture cannot be read. Choose another.');
    throw new Error(isImage(file.mime) ? damaged : t(wrongTypeMessage(extension)));
  };
  if (!isImage(file.mime)) return convert(file).catch(refuse);
  const measured = { ...file, ...(await measure(file.uri).catch(refuse)) };
  if (needsNoConversion(measured)) return measured;
  // Scaling down mends too many pixels, but not too long a side.
  const problem = pictureSizeProblem(storedSize(measured));
  if (problem) throw new Error(t(problem));
  return convert(file).catch(refuse);
}

// Turns what a picker gave into a file that the server accepts, or throws the reason why not.
export async function prepareFile({ uri, name }, { imagesOnly } = {}) {
  const { size, head } = await inspectFile(uri, SIGNATURE_BYTES);
  const { mime, extension } = fileFormatOf(
    head,
    filetypeinfo(head).find(type => type.mime),
  );
  let file = { uri, name, mime, size };
  if (mime?.startsWith('image/') && size <= MAX_BYTES_TO_SHRINK) {
    file = await prepareImage(file, extension);
  }
  if (file.size > MAX_FILE_BYTES) throw new Error(t(tooLargeMessage(file.size)));
  if (isImage(file.mime)) return file;
  if (imagesOnly) throw new Error(t('This is not a picture. Choose a JPEG or PNG.'));
  if (mime !== PDF)
    throw new Error(size > 0 ? t(wrongTypeMessage(extension)) : t('This file is empty.'));
  return file;
}
