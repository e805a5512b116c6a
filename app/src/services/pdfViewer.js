// PDF.js, for the web. Browsers' own viewers will not do: those on iPhones and iPads draw only the
// first page of a PDF in a frame, and Android's have none.
import { version } from 'pdfjs-dist/package.json';
import { t } from '../utils/i18n';

// scripts/web/pdf-viewer.js puts its files there.
const FOLDER = `/assets/pdfjs-${version}/`;

// A page is fitted to the width of the window, but is not blown up beyond reading size.
const FIT = 'auto';

// A PDF measures in 72nds of an inch. This is 150 dots an inch, as PDF.js itself prints.
const PRINT_SCALE = 150 / 72;
const MAX_PRINTED_SIDE = 2500;

let failedLoads = 0;

function addStyles(signal) {
  return new Promise((onload, onerror) => {
    const link = document.createElement('link');
    Object.assign(link, { rel: 'stylesheet', href: `${FOLDER}pdf_viewer.css`, onload, onerror });
    document.head.append(link);
    signal.addEventListener('abort', () => link.remove());
  });
}

async function importModules() {
  // A browser remembers a failed import by its address.
  const retry = failedLoads > 0 ? `?retry=${failedLoads}` : '';
  const load = name => import(/* @metro-ignore */ `${FOLDER}${name}${retry}`);
  // The viewer finds the core in a global, so the order matters.
  return { ...(await load('pdf.min.mjs')), ...(await load('pdf_viewer.mjs')) };
}

async function loadLibrary(signal) {
  try {
    const [pdfjs] = await Promise.all([importModules(), addStyles(signal)]);
    pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
    return pdfjs;
  } catch {
    failedLoads += 1;
    throw new DOMException(t('The viewer could not be loaded.'), 'NetworkError');
  }
}

async function openPdf(pdfjs, { data, password, signal }) {
  const loading = pdfjs.getDocument({
    data,
    password,
    isEvalSupported: false,
    cMapUrl: `${FOLDER}cmaps/`,
    standardFontDataUrl: `${FOLDER}standard_fonts/`,
    wasmUrl: `${FOLDER}wasm/`,
  });
  signal.addEventListener('abort', () => loading.destroy());
  const pdf = await loading.promise;
  signal.throwIfAborted();
  return pdf;
}

async function pictureOfPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(PRINT_SCALE, MAX_PRINTED_SIDE / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas.toDataURL('image/jpeg', 0.92);
}

// Every page of a PDF as a data URI, for printing.
export async function picturesOfPdf(blob) {
  const closing = new AbortController();
  const { signal } = closing;
  try {
    const pdf = await openPdf(await loadLibrary(signal), {
      data: await blob.arrayBuffer(),
      signal,
    });
    const pictures = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pictures.push(await pictureOfPage(await pdf.getPage(number)));
    }
    return pictures;
  } catch (cause) {
    const message =
      cause.name === 'NetworkError'
        ? t('Printing this PDF needs a connection.')
        : t('This PDF cannot be printed here. Open it, save it, and print the saved file.');
    throw new Error(message, { cause });
  } finally {
    closing.abort();
  }
}

// Shows the PDF in `container` until `signal` aborts, and gives `{ pageCount, setScale }`. Fails
// with the name NetworkError without the library, and PasswordException without the right password.
export async function showPdf(container, { uri, password, signal, onPage }) {
  const pdfjs = await loadLibrary(signal);
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  const pdf = await openPdf(pdfjs, { data, password, signal });

  const eventBus = new pdfjs.EventBus();
  const linkService = new pdfjs.PDFLinkService({
    eventBus,
    externalLinkTarget: pdfjs.LinkTarget.BLANK,
  });
  const viewer = new pdfjs.PDFViewer({
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    // A form shows as it was filled in, and cannot be changed.
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    imageResourcesPath: `${FOLDER}images/`,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  signal.addEventListener('abort', () => viewer.setDocument(null));
  eventBus.on('pagechanging', ({ pageNumber }) => onPage(pageNumber));
  await new Promise((resolve, reject) => {
    eventBus.on('pagesinit', resolve);
    viewer.pagesPromise.catch(reject);
  });

  let scale = 1;
  const refit = () => (viewer.currentScaleValue = FIT);
  refit();
  window.addEventListener('resize', () => scale === 1 && refit(), { signal });
  return {
    pageCount: pdf.numPages,
    setScale(next) {
      viewer.currentScale *= next / scale;
      scale = next;
    },
  };
}
