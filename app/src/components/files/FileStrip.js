import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { idOfFile } from '../../hooks/files/useFileContent';
import { t } from '../../utils/i18n';
import { Icon, Touchable } from '../common';
import { FileViewer } from './FileViewer';
import { Thumbnail } from './Thumbnail';

const labelsOf = (file, number) =>
  file.mime === PDF
    ? { open: t('Open PDF {{number}}', { number }), remove: t('Remove PDF {{number}}', { number }) }
    : {
        open: t('Open photo {{number}}', { number }),
        remove: t('Remove photo {{number}}', { number }),
      };

function Tile({ file, number, onOpen, onRemove }) {
  const labels = labelsOf(file, number);
  return (
    <View className={onRemove ? 'pr-4 pt-4' : 'pr-2 pt-2'}>
      <Touchable aria-label={labels.open} onPress={() => onOpen(file)}>
        <Thumbnail file={file} className="h-20 w-20 rounded-lg" />
      </Touchable>
      {onRemove ? (
        <Touchable
          aria-label={labels.remove}
          onPress={() => onRemove(file)}
          className="absolute right-0 top-0 items-center justify-center rounded-full">
          <View className="rounded-full border-2 border-card bg-ink p-0.5">
            <Icon name="close" size={18} color="card" />
          </View>
        </Touchable>
      ) : null}
    </View>
  );
}

// Thumbnails of stored or picked `files`, which open in the viewer under `title`. With
// `onRemove(file)` each has a button to remove it. They wrap, or with `oneLine` scroll sideways.
export function FileStrip({ files, title, oneLine, onRemove }) {
  const [opened, setOpened] = useState(null);
  if (files.length === 0) return null;
  const tiles = files.map((file, index) => (
    <Tile
      key={idOfFile(file)}
      file={file}
      number={index + 1}
      onOpen={setOpened}
      onRemove={onRemove}
    />
  ));
  return (
    <View role="group" aria-label={title}>
      {oneLine ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {tiles}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap">{tiles}</View>
      )}
      <FileViewer file={opened} files={files} title={title} onClose={() => setOpened(null)} />
    </View>
  );
}
