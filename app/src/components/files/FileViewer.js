import { PDF } from '../../../../rules/files.js';
import { useStoredFile } from '../../hooks/files/useFileContent';
import { useSaveStoredFile } from '../../hooks/files/useSaveStoredFile';
import { Button, EmptyState, Notice, QueryState } from '../common';
import { FullScreen } from './FullScreen';
import { ImageDocument } from './ImageDocument';
import { PdfDocument } from './PdfDocument';

const SMALL_COPY = 'This is a small copy. The full picture loads when you reconnect.';

function Viewer({ file, title, onClose }) {
  const { query, uri } = useStoredFile(file.fileKey);
  const { save, busy } = useSaveStoredFile(file, title);
  const saving = { icon: 'save-alt', busy, onPress: save };
  const Content = file.mime === PDF ? PdfDocument : ImageDocument;
  const isOutOfReach = !uri && (query.isPaused || query.error?.code === 'unreachable');
  const needsSmallCopy = isOutOfReach && file.mime !== PDF;
  const smallCopy = useStoredFile(needsSmallCopy ? file.fileKey : null, { thumb: true }).uri;
  const fallback = (
    <EmptyState
      icon="picture-as-pdf"
      message="This PDF cannot be shown here."
      action={{ ...saving, label: 'Open in another app' }}
    />
  );

  return (
    <FullScreen
      title={title}
      action={<Button variant="link" label="Save" {...saving} />}
      onClose={onClose}>
      {smallCopy ? (
        <>
          <Notice role="status" message={SMALL_COPY} className="rounded-none" />
          <ImageDocument uri={smallCopy} label={title} />
        </>
      ) : (
        <QueryState query={query}>
          {() => (uri ? <Content uri={uri} label={title} fallback={fallback} /> : null)}
        </QueryState>
      )}
    </FullScreen>
  );
}

// `file` is { fileKey, mime }, or null while nothing is open.
export const FileViewer = props =>
  props.file ? <Viewer key={props.file.fileKey} {...props} /> : null;
