import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';
import { Avatar, Card, StatusPill, Text } from '../common';

export function ProfileCard() {
  const { user } = useSession();
  return (
    <Card className="flex-row flex-wrap items-center gap-4">
      <Avatar name={user.fullName} size={64} />
      <View className="shrink grow basis-[9rem] gap-0.5">
        <Text variant="title">{user.fullName}</Text>
        <Text variant="quiet">{user.email}</Text>
        {user.emailProven ? (
          <StatusPill label={t('Confirmed')} tone="good" icon="verified" className="mt-1" />
        ) : null}
      </View>
    </Card>
  );
}
