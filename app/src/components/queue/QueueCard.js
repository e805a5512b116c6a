import { View } from 'react-native';
import { firstToLeaveFor } from '../../../../rules/trips.js';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tones } from '../../theme/tones';
import { t } from '../../utils/i18n';
import { leadOf } from '../../utils/tripCards';
import { Icon, Notice, Text, Touchable } from '../common';
import {
  isTimeToComeIn,
  leaveText,
  needsTheDesk,
  queueCardText,
  stageOf,
  turnsText,
  zoneText,
} from './queueCardText';

const IN_LINE = { background: 'bg-brand', text: 'text-on-brand', color: 'on-brand' };
const NOT_YET = { ...tones.brand, icon: 'schedule' };
const STUCK = { ...tones.caution, icon: 'event-busy' };
const STAGE_STYLES = {
  expected: NOT_YET,
  unplaced: NOT_YET,
  waiting: IN_LINE,
  next: IN_LINE,
  called: { ...IN_LINE, background: 'bg-good', icon: 'medical-services' },
  left: STUCK,
  stranded: STUCK,
  missed: STUCK,
};

function Position({ position }) {
  return (
    <View className="items-center">
      <Text className="font-semibold text-xs text-on-brand">{t('Position')}</Text>
      <Text
        className="font-bold text-[60px] leading-[62px] text-on-brand"
        maxFontSizeMultiplier={1.3}>
        {position}
      </Text>
    </View>
  );
}

function Travel({ title, minutes, isDue, onPress }) {
  const { text, color } = isDue ? tones.caution : { text: '', color: 'link' };
  return (
    <Touchable
      aria-label={t('{{title}}. {{minutes}} min away. Change your travel time', { title, minutes })}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-lg px-3 py-2 ${isDue ? 'bg-caution-tint' : 'bg-card'}`}>
      <Icon name="directions-walk" size={24} color={color} />
      <View className="flex-1">
        <Text className={`font-bold ${text}`}>{title}</Text>
        <Text variant="quiet" className={text}>
          {t('{{minutes}} min away', { minutes })}
        </Text>
      </View>
      <Icon name="edit" size={18} color={color} />
    </Touchable>
  );
}

// The live status of a trip's `visits`, or of the one in `only`. `staleness` says how old the data
// is, if it is not live. A card that is out of view is `silent` to screen readers.
export function QueueCard({ visits, only, now, label, staleness, silent, onChangeTravel }) {
  const visit = only ?? leadOf(visits);
  const stage = stageOf(visit, now);
  const { headline, forecast, detail } = queueCardText(visit, now);
  const { background, text, color, icon } = STAGE_STYLES[stage];
  const position = icon ? null : visit.queue.position;
  const away = needsTheDesk(stage) ? null : firstToLeaveFor(visits);
  const leave = away && leaveText(visit, away, now);
  const turns = !only && visits.length > 1 && turnsText(visit, visits);
  // In line, the minutes include the delay, so only the visit's own page explains it.
  const saysLate = visit.lateMinutes > 0 && (stage === 'expected' || (stage === 'waiting' && only));
  const lateness =
    saysLate &&
    t('The doctor is running about {{minutes}} min late.', { minutes: visit.lateMinutes });
  const zone = (stage === 'expected' || stage === 'waiting') && zoneText(visit, now);
  // The visit's own page gives the booked time among its facts.
  const hasHeadline = !only || stage !== 'expected';
  const spoken = [
    visit.child?.fullName,
    position && t('position {{position}}', { position }),
    headline,
    leave,
    lateness,
  ];
  useAnnouncement(!silent && spoken.filter(Boolean).join(', '));

  return (
    <View role="status" aria-label={label} className="gap-2">
      <View className={`gap-3 rounded-xl p-4 ${background}`}>
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          {position ? (
            <Position position={position} />
          ) : (
            <Icon name={icon} size={36} color={color} />
          )}
          <View className="shrink grow basis-32 gap-0.5">
            {hasHeadline ? (
              <Text className={`font-bold ${needsTheDesk(stage) ? 'text-lg' : 'text-2xl'} ${text}`}>
                {headline}
              </Text>
            ) : null}
            {/* Screen readers announce the headline, and leave its times to be read. */}
            {forecast ? (
              <Text aria-live="off" className={`font-semibold text-sm ${text}`}>
                {forecast}
              </Text>
            ) : null}
            {turns || detail ? <Text className={`text-sm ${text}`}>{turns || detail}</Text> : null}
            {zone ? <Text className={`text-xs ${text}`}>{zone}</Text> : null}
          </View>
        </View>
        {away ? (
          <Travel
            title={leave}
            minutes={away.travelMinutes}
            isDue={isTimeToComeIn(away, now)}
            onPress={onChangeTravel}
          />
        ) : null}
      </View>
      {lateness ? <Notice tone="caution" icon="hourglass-top" message={lateness} /> : null}
      {staleness ? <Notice tone="caution" icon="sync-problem" message={staleness} /> : null}
    </View>
  );
}
