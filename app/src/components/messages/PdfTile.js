import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Icon, Text } from '../common';

export function PdfTile({ name }) {
  return (
    <View className="min-h-14 w-56 max-w-full flex-row items-center gap-2.5 rounded-xl bg-inset p-3">
      <Icon name="picture-as-pdf" size={28} color="link" />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {name ?? t('PDF')}
      </Text>
    </View>
  );
}
