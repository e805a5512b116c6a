import { useState } from 'react';
import { View } from 'react-native';
import { addDays } from '../../../../rules/calendar.js';
import { date as dateSchema } from '../../../../rules/schemas/common.js';
import { formatFullDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, IconButton, Text } from '../common';
import { DateTimeInput } from '../inputs/DateTimeInput';

// `children` are more buttons for the end of the row.
export function DayChooser({ date, today, onChoose, children }) {
  // The field holds partial dates while someone types. The day follows the last valid one.
  const [typed, setTyped] = useState(date);
  function enter(value) {
    setTyped(value);
    if (dateSchema.safeParse(value).success) onChoose(value);
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-full flex-row flex-wrap items-center">
        <IconButton
          icon="chevron-left"
          repeatable
          label={t('Previous day')}
          onPress={() => enter(addDays(date, -1))}
        />
        <View className="w-[10.5rem] max-w-full">
          <DateTimeInput mode="date" label={t('Day')} value={typed} onChange={enter} />
        </View>
        <IconButton
          icon="chevron-right"
          repeatable
          label={t('Next day')}
          onPress={() => enter(addDays(date, 1))}
        />
      </View>
      <Text variant="heading" aria-live="polite" className="shrink grow">
        {date === today ? t('Today, {{day}}', { day: formatFullDay(date) }) : formatFullDay(date)}
      </Text>
      {date === today ? null : (
        <Button variant="link" label={t('Today')} onPress={() => enter(today)} />
      )}
      {children}
    </View>
  );
}
