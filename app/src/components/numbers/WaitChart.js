import { View } from 'react-native';
import { formatClock } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Card, Text } from '../common';
import { formatMinutes } from './Figures';

// One bar for each hour. The bars lie on their sides, so that a long day fits a phone.
export function WaitChart({ hours }) {
  const longest = Math.max(1, ...hours.map(({ medianWaitMinutes }) => medianWaitMinutes));
  return (
    <Card title={t('Median wait by hour of arrival')}>
      {hours.length === 0 ? (
        <Text variant="quiet">{t('Nobody was called in on these days.')}</Text>
      ) : null}
      {hours.map(({ hour, medianWaitMinutes }) => (
        <View key={hour} accessible className="flex-row items-center gap-2">
          <Text variant="quiet" className="w-[4.5rem] shrink">
            {formatClock(`${String(hour).padStart(2, '0')}:00`)}
          </Text>
          <View className="h-5 flex-1">
            <View
              className="h-5 min-w-0.5 rounded bg-brand"
              style={{ width: `${(100 * medianWaitMinutes) / longest}%` }}
            />
          </View>
          <Text variant="label" className="w-16 shrink text-right">
            {formatMinutes(medianWaitMinutes)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
