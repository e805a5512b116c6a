import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { msg } from '../../../../rules/text.js';
import { t } from '../../utils/i18n';
import { Card, IconCircle, Text, Touchable } from '../common';

const ACTIONS = [
  { label: msg('Book'), icon: 'event', tone: 'brand', screen: 'BookAppointment' },
  { label: msg('Write'), icon: 'chat', tone: 'good', screen: 'NewMessage' },
  { label: msg('Upload'), icon: 'upload', tone: 'caution', screen: 'UploadRecord' },
  { label: msg('Edit'), icon: 'edit', tone: 'quiet', screen: 'ChildProfile' },
];

export function QuickActions({ childId }) {
  const navigation = useNavigation();
  return (
    <Card className="px-2 py-3">
      <View className="flex-row flex-wrap gap-y-2">
        {ACTIONS.map(({ label, icon, tone, screen }) => (
          <Touchable
            key={screen}
            onPress={() => navigation.navigate(screen, { childId })}
            className="grow basis-[3.75rem] items-center gap-1.5 rounded-xl py-1">
            <IconCircle name={icon} tone={tone} size={52} />
            <Text variant="label">{t(label)}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
