import { View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { useFile } from '../../hooks/files/useFileContent';
import { t } from '../../utils/i18n';
import { Icon, Text } from '../common';
import { Picture } from './Picture';

function SmallPicture({ file, ...picture }) {
  return <Picture content={useFile(file, { thumb: true })} {...picture} />;
}

// A small picture of a stored or a picked file. The caller sets the size.
export function Thumbnail({ file, label, className }) {
  if (file.mime !== PDF) return <SmallPicture {...{ file, label, className }} />;
  return (
    <View className={`items-center justify-center overflow-hidden bg-inset p-1 ${className}`}>
      <Icon name="picture-as-pdf" size={24} color="link" />
      <Text variant="caption" numberOfLines={1} className="max-w-full text-ink">
        {file.name ?? t('PDF')}
      </Text>
    </View>
  );
}
