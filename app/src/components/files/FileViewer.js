import { PDF } from '../../../../rules/files.js';
import { useStoredFile } from '../../hooks/files/useFileContent';
import { useSaveStoredFile } from '../../hooks/files/useSaveStoredFile';
import { Button, EmptyState, QueryState } from '../common';
import { FullScreen } from './FullScreen';
import { PdfDocument } from './PdfDocument';
import { ZoomableImage } from './ZoomableImage';

function Viewer({ file, title, onClose }) {
  const { query, uri } = useStoredFile(file.fileKey);
  const { save, busy } = useSaveStoredFile(file, title);
  const saving = { icon: 'save-alt', busy, onPress: save };
  const Content = file.mime === PDF ? PdfDocument : ZoomableImage;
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
      <QueryState query={query}>
        {() => (uri ? <Content uri={uri} label={title} fallback={fallback} /> : null)}
      </QueryState>
    </FullScreen>
  );
}

// `file` is { fileKey, mime }, or null while nothing is open.
export const FileViewer = props =>
  props.file ? <Viewer key={props.file.fileKey} {...props} /> : null;
