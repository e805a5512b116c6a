import { View } from 'react-native';
import { Button, ErrorNotice, Text } from '../common';

function UploadProgress({ progress, onCancel }) {
  const percent = Math.round(progress * 100);
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text variant="label">{percent < 100 ? `Uploading… ${percent}%` : 'Finishing…'}</Text>
        <View
          accessible
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-2 overflow-hidden rounded-full bg-inset">
          <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

// The footer of a useRecordForm: its button, or the upload that the button started.
export function SaveFooter({ form: { progress, cancel, error, busy, submit }, label, icon }) {
  if (progress !== null) return <UploadProgress progress={progress} onCancel={cancel} />;
  const buttonProps = error ? { label: 'Try again', icon: 'refresh' } : { label, icon };
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} busy={busy} onPress={submit} />
    </>
  );
}
