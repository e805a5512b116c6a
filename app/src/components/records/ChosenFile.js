import { View } from 'react-native';
import { formatBytes, isImage } from '../../../../rules/files.js';
import { t } from '../../utils/i18n';
import { Button, Card, IconCircle, Text } from '../common';
import { LocalImage } from '../files/LocalImage';

export function ChosenFile({ file, action, disabled, onAction }) {
  const isPicture = isImage(file.mime);
  return (
    <Card>
      {isPicture ? (
        <LocalImage file={file} label={t('Preview')} fit="contain" className="h-52 rounded-lg" />
      ) : null}
      <View className="flex-row flex-wrap items-center gap-3">
        {isPicture ? null : <IconCircle name="picture-as-pdf" />}
        <View className="grow basis-24">
          <Text variant="label" numberOfLines={2}>
            {file.name ?? t('Photo')}
          </Text>
          <Text variant="quiet">{formatBytes(file.size)}</Text>
        </View>
        <Button pill variant="secondary" label={action} disabled={disabled} onPress={onAction} />
      </View>
    </Card>
  );
}
