import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PDF } from '../../../rules/files.js';
import { withSystemDialog } from '../utils/systemDialog';
import { toDataUri } from './localFiles';

const print = document =>
  withSystemDialog(() => printAsync(document)).catch(error => {
    // iOS reports a dialog that was closed without printing as a failure.
    if (Platform.OS !== 'ios') throw error;
  });

export const printHtml = html => print({ html });

// Prints `htmlWith(pictures)` and all of `files`, each `{ content, mime }`. A phone cannot put a PDF
// inside a page, so each PDF is a print job of its own.
export async function printWithFiles(files, htmlWith) {
  const photos = files.filter(({ mime }) => mime !== PDF);
  await printHtml(
    htmlWith(await Promise.all(photos.map(({ content, mime }) => toDataUri(content, mime)))),
  );
  for (const { content } of files.filter(({ mime }) => mime === PDF)) await print({ uri: content });
}
