import { PDF } from '../../../rules/files.js';
import { t } from '../utils/i18n';
import { toDataUri } from './localFiles';
import { picturesOfPdf } from './pdfViewer';
import { session } from './session';

const UNSEEN = { position: 'fixed', width: 0, height: 0, border: 0, visibility: 'hidden' };

let frame;

// A phone's browser fires `afterprint` before it has read the page. So the frame stays until the
// next print, or until its user signs out.
session.subscribe(({ token }, before) => token !== before.token && frame?.remove());

// expo-print would print the open screen, so the document gets an unseen frame of its own.
export async function printHtml(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: t('Print'), tabIndex: -1 });
  Object.assign(frame.style, UNSEEN);
  document.body.append(frame);
  const { contentDocument, contentWindow } = frame;
  contentDocument.documentElement.innerHTML = html;
  await Promise.allSettled([...contentDocument.images].map(image => image.decode()));
  contentWindow.print();
}

// Prints `htmlWith(pictures)`, with a picture for every page of `files`, each `{ content, mime }`.
export async function printWithFiles(files, htmlWith) {
  const pictures = [];
  for (const { content, mime } of files) {
    pictures.push(await (mime === PDF ? picturesOfPdf(content) : toDataUri(content)));
  }
  await printHtml(htmlWith(pictures.flat()));
}
