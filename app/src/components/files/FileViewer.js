import { useState } from 'react';
import { View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { idOfFile, useFile, useStoredFile } from '../../hooks/files/useFileContent';
import { useSaveStoredFile } from '../../hooks/files/useSaveStoredFile';
import { t } from '../../utils/i18n';
import { Button, EmptyState, IconButton, Notice, QueryState, Text } from '../common';
import { FullScreen } from './FullScreen';
import { ImageDocument } from './ImageDocument';
import { PdfDocument } from './PdfDocument';

function FileContent({ file, title, saving }) {
  const { query, uri } = useFile(file);
  const Content = file.mime === PDF ? PdfDocument : ImageDocument;
  const isOutOfReach = !uri && (query.isPaused || query.error?.code === 'unreachable');
  const needsSmallCopy = isOutOfReach && file.mime !== PDF;
  const smallCopy = useStoredFile(needsSmallCopy ? file.fileKey : null, { thumb: true }).uri;
  const fallback = (
    <EmptyState
      icon="picture-as-pdf"
      message={t('This PDF cannot be shown here.')}
      action={saving && { ...saving, label: t('Open in another app') }}
    />
  );

  return smallCopy ? (
    <>
      <Notice
        role="status"
        message={t('This is a small copy. The full picture loads when you reconnect.')}
        className="rounded-none"
      />
      <ImageDocument uri={smallCopy} label={title} />
    </>
  ) : (
    <QueryState query={query}>
      {() => (uri ? <Content uri={uri} label={title} fallback={fallback} /> : null)}
    </QueryState>
  );
}

// It goes around at both ends, so that a button never loses the keyboard's focus by being disabled.
function Pager({ index, total, onMove }) {
  const step = by => ({
    repeatable: true,
    variant: 'secondary',
    onPress: () => onMove((index + by + total) % total),
  });
  return (
    <View className="flex-row items-center justify-between border-t border-line px-5 py-2">
      <IconButton icon="chevron-left" label={t('Previous file')} {...step(-1)} />
      <Text variant="label" role="status">
        {t('{{number}} of {{total}}', { number: index + 1, total })}
      </Text>
      <IconButton icon="chevron-right" label={t('Next file')} {...step(1)} />
    </View>
  );
}

function Viewer({ file: first, files = [first], title: sharedTitle, onClose }) {
  const [file, setFile] = useState(first);
  const index = files.findIndex(one => idOfFile(one) === idOfFile(file));
  const title = file.title ?? sharedTitle;
  const { save, busy } = useSaveStoredFile(file, title);
  const saving = file.fileKey && { icon: 'save-alt', busy, onPress: save };

  return (
    <FullScreen
      title={title}
      action={saving ? <Button variant="link" label={t('Save')} {...saving} /> : null}
      onClose={onClose}>
      <View className="flex-1">
        <FileContent key={idOfFile(file)} {...{ file, title, saving }} />
      </View>
      {files.length > 1 ? (
        <Pager index={index} total={files.length} onMove={to => setFile(files[to])} />
      ) : null}
    </FullScreen>
  );
}

// `file` is the one to open, or null while nothing is open: `{ fileKey, mime, title? }`, or one that
// was picked on this device. With `files`, the list that holds it, the viewer moves between them.
export const FileViewer = props =>
  props.file ? <Viewer key={idOfFile(props.file)} {...props} /> : null;
