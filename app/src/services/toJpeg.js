import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { storedSize } from '../../../rules/files.js';

// Any picture that the phone can read, upright and at the size that the server keeps.
export async function toJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const fitted = await context.resize(storedSize(whole)).renderAsync();
  try {
    return await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  } finally {
    for (const bitmap of [whole, fitted, context]) bitmap.release();
  }
}
