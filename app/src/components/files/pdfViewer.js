// PDF.js, for the web. Browsers' own viewers will not do: those on iPhones and iPads draw only the
// first page of a PDF in a frame, and Android's have none.
import { version } from 'pdfjs-dist/package.json';

// scripts/web/pdf-viewer.js puts its files there.
const FOLDER = `/assets/pdfjs-${version}/`;

// A page is fitted to the width of the window, but is not blown up beyond reading size.
const FIT = 'auto';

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
    throw new DOMException('The viewer could not be loaded.', 'NetworkError');
  }
}

// Shows the PDF in `container` until `signal` aborts, and gives `{ pageCount, setScale }`. Fails
// with the name NetworkError without the library, and PasswordException without the right password.
export async function showPdf(container, { uri, password, signal, onPage }) {
  const pdfjs = await loadLibrary(signal);
  const data = await (await fetch(uri, { signal })).arrayBuffer();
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
