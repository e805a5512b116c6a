import { useIsFocused } from '@react-navigation/native';
import { Text as NativeText, View } from 'react-native';
import { useFreshness } from '../../hooks/queue/useFreshness';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { Icon, Notice, Text } from '../common';
import { journeyText, ORDER_SENTENCES, queueCardText } from './queueCardText';
import { QueueLine } from './QueueLine';

const IN_QUEUE = { background: 'bg-brand', text: 'text-on-brand', color: 'on-brand' };
const STAGE_STYLES = {
  expected: { background: 'bg-brand-tint', text: 'text-link', color: 'link' },
  stranded: {
    background: 'bg-caution-tint',
    text: 'text-caution',
    color: 'caution',
    icon: 'event-busy',
  },
  waiting: IN_QUEUE,
  next: IN_QUEUE,
  called: { background: 'bg-good', text: 'text-on-brand', color: 'on-brand' },
};

function Position({ position }) {
  return (
    <View className="items-center self-start">
      <Text className="font-semibold text-xs text-on-brand">Position</Text>
      <Text
        className="font-bold text-[64px] leading-[68px] text-on-brand"
        maxFontSizeMultiplier={1.3}>
        {position}
      </Text>
    </View>
  );
}

function Journey({ title, message }) {
  return (
    <View className="flex-row items-center gap-3 rounded-lg bg-card p-3">
      <Icon name="directions-walk" size={28} color="link" />
      <View className="flex-1">
        <Text className="font-bold">{title}</Text>
        <Text variant="quiet">{message}</Text>
      </View>
    </View>
  );
}

// A browser would otherwise end a line at the dash.
const withRangeUnbroken = sentence =>
  sentence.split(/(\(.*\))/).map((part, index) => (
    <NativeText key={part} className={index === 1 ? 'web:whitespace-nowrap' : ''}>
      {part}
    </NativeText>
  ));

function aheadText(position, stage) {
  if (position === 1) return 'Nobody ahead of you';
  return stage === 'next' ? 'Those ahead of you are not here' : `${position - 1} ahead of you`;
}

// A family's live status card for today's appointment. `query` is the query that loaded it, which
// tells how old the data is.
export function QueueCard({ appointment, query }) {
  const now = useNow();
  const { stage, headline, forecast, detail } = queueCardText(appointment, now);
  const { isLive, label: freshness } = useFreshness(query);
  const { background, text, color, icon = 'schedule' } = STAGE_STYLES[stage];
  const position = STAGE_STYLES[stage] === IN_QUEUE ? appointment.queue.position : null;
  const isLate = (stage === 'expected' || stage === 'waiting') && appointment.lateMinutes > 0;
  const journey = position && appointment.queue.away ? journeyText(appointment.queue, now) : null;
  const order = stage === 'waiting' && ORDER_SENTENCES[appointment.clinic.queueOrder];
  const lateness = isLate
    ? `The doctor is running about ${appointment.lateMinutes} min late.`
    : null;
  const { fullName } = appointment.child;
  const spoken = [fullName, position && `position ${position}`, headline, journey?.title, lateness];
  useAnnouncement(useIsFocused() && spoken.filter(Boolean).join(', '));

  return (
    <View role="status" aria-live="polite" aria-label={`Queue for ${fullName}`} className="gap-2">
      <View className={`gap-4 rounded-2xl p-5 ${background}`}>
        <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
          {position ? (
            <Position position={position} />
          ) : (
            <Icon
              name={stage === 'called' ? TYPE_DISPLAY[appointment.type].icon : icon}
              size={44}
              color={color}
            />
          )}
          <View className={`shrink grow basis-32 gap-1 ${stage === 'waiting' ? 'self-start' : ''}`}>
            {stage === 'waiting' ? (
              <Text className={`font-semibold text-xs ${text}`}>Estimated wait</Text>
            ) : null}
            <Text className={`font-bold text-2xl ${text}`}>{headline}</Text>
            {/* Screen readers announce the headline, and leave its times to be read. */}
            {forecast ? (
              <Text aria-live="off" className={`font-semibold text-sm ${text}`}>
                {withRangeUnbroken(forecast)}
              </Text>
            ) : null}
            {detail ? <Text className={`text-sm ${text}`}>{detail}</Text> : null}
          </View>
        </View>
        {journey ? <Journey {...journey} /> : null}
        {position ? <QueueLine ahead={position - 1} /> : null}
        {position ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text className={`text-sm ${text}`}>{aheadText(position, stage)}</Text>
            {isLive ? (
              <View className="flex-row items-center gap-1.5">
                <View className="h-2 w-2 rounded-full bg-on-brand" />
                <Text className={`font-semibold text-sm ${text}`}>{freshness}</Text>
              </View>
            ) : null}
          </View>
        ) : null}
      </View>
      {lateness ? <Notice tone="caution" icon="hourglass-top" message={lateness} /> : null}
      {order ? (
        <Text variant="caption" className="px-1">
          {order}
        </Text>
      ) : null}
      {isLive ? null : <Notice tone="caution" icon="sync-problem" message={freshness} />}
    </View>
  );
}
