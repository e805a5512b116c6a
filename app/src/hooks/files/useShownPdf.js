import { useEffect, useState } from 'react';
import { showPdf } from '../../services/pdfViewer';

// For the web. Draws the PDF in the element `container`. `shown` is null until it is drawn.
export function useShownPdf(container, { uri, password, onProblem }) {
  const [shown, setShown] = useState(null);
  const [page, setPage] = useState(1);

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    showPdf(container.current, { uri, password, signal, onPage: setPage }).then(
      setShown,
      error => signal.aborted || onProblem(error),
    );
    return () => closing.abort();
  }, [container, uri, password, onProblem]);

  return { shown, page };
}
