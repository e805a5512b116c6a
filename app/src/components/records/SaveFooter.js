import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Button, ErrorNotice, ProgressBar } from '../common';

function UploadProgress({ progress, onCancel }) {
  const percent = Math.round(progress * 100);
  return (
    <View className="flex-row items-center gap-4">
      <ProgressBar
        name={t('Upload', { context: 'noun' })}
        label={percent < 100 ? t('Uploading… {{percent}}%', { percent }) : t('Finishing…')}
        share={progress}
        className="flex-1"
      />
      <Button variant="secondary" label={t('Cancel')} onPress={onCancel} />
    </View>
  );
}

// The footer of a useRecordForm: its button, or the upload that the button started.
export function SaveFooter({ form: { progress, cancel, error, busy, submit }, label, icon }) {
  if (progress !== null) return <UploadProgress progress={progress} onCancel={cancel} />;
  const buttonProps = error ? { label: t('Try again'), icon: 'refresh' } : { label, icon };
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} busy={busy} onPress={submit} />
    </>
  );
}
