import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Chip, Text } from '../common';

const TRAVEL_MINUTES = [5, 10, 15, 20, 30, 45];

export function TravelChoice({ disabled, onChoose }) {
  return (
    <>
      <Text>
        {t('You keep your place while you wait somewhere else. We will tell you when to leave.')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {TRAVEL_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={t('{{minutes}} min away', { minutes })}
            disabled={disabled}
            className="grow basis-[8rem]"
            onPress={() => onChoose(minutes)}
          />
        ))}
      </View>
    </>
  );
}
