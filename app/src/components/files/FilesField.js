import { useState } from 'react';
import { View } from 'react-native';
import { MAX_ATTACHMENTS } from '../../../../rules/limits.js';
import { Button } from '../common';
import { FilePicker } from './FilePicker';
import { FileStrip } from './FileStrip';

// A form's list of up to `max` files, which can be opened, removed and added to. `title` names them.
export function FilesField({
  files,
  onChange,
  title,
  addLabel,
  imagesOnly,
  max = MAX_ATTACHMENTS,
}) {
  const [picking, setPicking] = useState(false);
  return (
    <View className="gap-3">
      <FileStrip
        files={files}
        title={title}
        onRemove={file => onChange(files.filter(one => one !== file))}
      />
      {files.length < max ? (
        <Button
          pill
          variant="secondary"
          icon="add-a-photo"
          label={addLabel}
          onPress={() => setPicking(true)}
          className="self-start"
        />
      ) : null}
      <FilePicker
        title={addLabel}
        visible={picking}
        imagesOnly={imagesOnly}
        limit={max - files.length}
        onPicked={(...picked) => onChange([...files, ...picked])}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
