import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatDate, formatFullDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { IconButton, Text, Touchable } from '../common';

const DAY_BOX = 'mr-2 w-[4rem]';
// The widest strip shows no more days than this beside the chosen one.
const NEAR_DAYS = 10;

const Day = memo(function Day({ date, freeSlots, heldSlots, isToday, selected, onChoose }) {
  useLanguage();
  const hasRoom = freeSlots > 0;
  const ink = usual => (selected ? 'text-on-brand' : hasRoom ? usual : 'text-quiet');
  const room = hasRoom
    ? t('{{count}} free', { count: freeSlots, defaultValue_one: '1 free' })
    : heldSlots
      ? t('Later', { context: 'times' })
      : t('None', { context: 'times' });
  const roomInWords = hasRoom ? room : heldSlots ? t('times open later') : t('no free times');
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${formatFullDay(date)}, ${roomInWords}`}
      disabled={!hasRoom && !heldSlots && !selected}
      // Only the selected day is a tab stop. Keyboard users change the day with the arrow buttons.
      tabIndex={selected ? 0 : -1}
      onPress={() => onChoose(date)}
      className={`${DAY_BOX} items-center rounded-xl py-2 ${selected ? 'bg-brand' : hasRoom ? 'bg-card' : 'bg-inset'}`}>
      <Text variant="caption" maxFontSizeMultiplier={1.5} className={ink('text-quiet')}>
        {isToday ? t('Today') : formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.5} className={ink('text-ink')}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5} className={ink('text-good')}>
        {room}
      </Text>
    </Touchable>
  );
});

export function DayStrip({ days, date, today, onChoose }) {
  const choose = useStableCallback(onChoose);
  const strip = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [width, setWidth] = useState(0);
  const index = days.findIndex(day => day.date === date);
  const center = ((index + 0.5) * contentWidth) / days.length;
  const isPlaced = useRef(false);
  useEffect(() => {
    if (width === 0 || center === 0) return;
    strip.current?.scrollTo({ x: Math.max(0, center - width / 2), animated: isPlaced.current });
    isPlaced.current = true;
  }, [center, width]);

  // The days in view show before the rest are drawn.
  const reach = useDeferredValue(Infinity, NEAR_DAYS);

  const hasRoom = day => day.freeSlots > 0 || day.heldSlots > 0;
  const arrow = day => ({ disabled: !day, onPress: () => onChoose(day.date) });
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Text variant="heading" aria-live="polite" className="flex-1">
          {formatFullDay(date)}
        </Text>
        <IconButton
          icon="chevron-left"
          repeatable
          label={t('Earlier day')}
          {...arrow(days.slice(0, index).findLast(hasRoom))}
        />
        <IconButton
          icon="chevron-right"
          repeatable
          label={t('Later day')}
          className="-mr-2"
          {...arrow(days.slice(index + 1).find(hasRoom))}
        />
      </View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        className="-mx-5 grow-0">
        <View role="radiogroup" aria-label={t('Day')} className="flex-row pl-5 pr-3">
          {days.map((day, at) =>
            Math.abs(at - index) > reach ? (
              <View key={day.date} className={DAY_BOX} />
            ) : (
              <Day
                key={day.date}
                {...day}
                isToday={day.date === today}
                selected={at === index}
                onChoose={choose}
              />
            ),
          )}
        </View>
      </ScrollView>
    </View>
  );
}
