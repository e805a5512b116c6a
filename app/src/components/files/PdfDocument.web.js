export function PdfDocument({ uri, label, fallback }) {
  if (!navigator.pdfViewerEnabled) return fallback;
  return (
    <iframe src={`${uri}#view=FitH&navpanes=0`} title={label} style={{ flex: 1, border: 0 }} />
  );
}
