import { JPEG, storedSize } from '../../../rules/files.js';
import { contentOf } from './localFiles';

// The manipulator's web version resizes in JavaScript, which freezes the page for a large photo.
export async function toJpeg(uri) {
  const bitmap = await createImageBitmap(await contentOf({ uri }));
  const { width, height } = storedSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await new Promise(resolve => canvas.toBlob(resolve, JPEG, 0.85));
  return { uri: URL.createObjectURL(blob), width, height };
}
