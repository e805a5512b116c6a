import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HOUR, MINUTE, offsetAt } from '../../../../rules/calendar.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { tones } from '../../theme/tones';
import { formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { restrictionsOf } from '../../utils/slotDisplay';
import { Text, Touchable } from '../common';
import { HeldRow } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { entriesOf, idOfEntry, keyOfEntry, neighbourOf, timeOffText } from './entries';
import { standingOf, topicOf } from './DayBookRow';

// The day's shortest slot is this high, and the others are in proportion.
const SHORTEST_HEIGHT = 44;
const MIN_COLUMN_WIDTH = 130;
// The side rail, the gutters and the times.
const WIDTH_BESIDE_COLUMNS = 340;

const lacksSlot = entry => !entry.hasSlot;

function linesOf({ slot, appointment, period }, timezone) {
  const time = formatTime(period[0], timezone);
  if (slot) return { time, title: time, detail: [t('Free'), ...restrictionsOf(slot)].join(' · ') };
  const facts = [time, standingOf(appointment)?.label, topicOf(appointment)];
  return { time, title: appointment.child.fullName, detail: facts.filter(Boolean).join(' · ') };
}

const Cell = memoRow(function Cell({
  entry,
  timezone,
  top,
  height,
  isTabStop,
  isMoving,
  register,
  onFocus,
  onPress,
}) {
  const { key, doctor, appointment, isGone } = entry;
  const { title, detail } = linesOf(entry, timezone);
  const tone = appointment && tones[standingOf(appointment)?.tone ?? 'brand'];
  const box = tone
    ? `${tone.background} ${isMoving ? 'border-brand' : 'border-card'}`
    : 'border-dashed border-line';
  return (
    <HeldRow
      id={idOfEntry(entry)}
      isGone={isGone}
      style={entry.hasSlot ? { position: 'absolute', top, height, left: 0, right: 0 } : undefined}>
      <Touchable
        ref={node => register(key, node)}
        aria-label={`${title}, ${detail}, ${doctor.fullName}`}
        tabIndex={isTabStop ? 0 : -1}
        onFocus={() => onFocus(key)}
        onPress={() => onPress(entry)}
        className={`grow justify-center overflow-hidden rounded-md border px-2 web:scroll-mb-28 web:scroll-mt-20 ${box}`}>
        <Text variant={tone ? 'label' : 'quiet'} numberOfLines={1} className={tone?.text}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} className={tone?.text}>
          {detail}
        </Text>
      </Touchable>
    </HeldRow>
  );
});

function scaleOf(lists, timezone) {
  const periods = lists
    .flat()
    .filter(entry => entry.hasSlot)
    .map(({ period }) => period);
  if (periods.length === 0) return { hours: [], heightOf: () => 0, start: 0, end: 0 };
  const start = Math.min(...periods.map(period => period[0]));
  const end = Math.max(...periods.map(period => period[1]));
  const shortest = Math.max(10 * MINUTE, Math.min(...periods.map(([from, to]) => to - from)));
  const pastTheHour = (start + offsetAt(timezone, start)) % HOUR;
  const hours = [];
  for (let hour = start + ((HOUR - pastTheHour) % HOUR); hour < end; hour += HOUR) hours.push(hour);
  return { start, end, hours, heightOf: length => (length / shortest) * SHORTEST_HEIGHT };
}

// The grid is one tab stop, and the arrow keys move within it.
function useArrowKeys(lists) {
  const nodes = useRef(new Map()).current;
  const [focusedKey, setFocusedKey] = useState(null);
  const all = lists.flat();
  const tabStop = (all.find(({ key }) => key === focusedKey) ?? all[0])?.key;
  const register = useCallback(
    (key, node) => void (node ? nodes.set(key, node) : nodes.delete(key)),
    [nodes],
  );
  function onKeyDown(event) {
    const next = neighbourOf(lists, tabStop, event.key);
    if (!next) return;
    event.preventDefault();
    nodes.get(next.key)?.focus?.();
  }
  return { tabStop, register, onFocus: setFocusedKey, onKeyDown };
}

function Grid({ columns, hold, timezone, movingId, onPress }) {
  const { rows } = useHeldList(columns.flatMap(entriesOf), { keyOf: keyOfEntry, hold });
  const entries = rows.map(({ item, isGone }) => ({ ...item, isGone }));
  // Visits with no slot go above the day's hours, where they are in view.
  const lists = columns.map(({ doctor }) =>
    entries
      .filter(entry => entry.doctor.id === doctor.id)
      .sort((one, other) => one.hasSlot - other.hasSlot),
  );
  const { start, end, hours, heightOf } = scaleOf(lists, timezone);
  const aboveHours =
    SHORTEST_HEIGHT * Math.max(...lists.map(list => list.filter(lacksSlot).length));
  // The cells in view show first, and the rest follow.
  const isWhole = useDeferredValue(true, false);
  const { height } = useWindowDimensions();
  const isDrawn = entry => entry.hasSlot && (isWhole || heightOf(entry.period[0] - start) < height);
  const { tabStop, onKeyDown, ...focus } = useArrowKeys(lists);
  const cellOf = entry => (
    <Cell
      key={entry.key}
      {...{ entry, timezone, onPress, ...focus }}
      {...(entry.hasSlot && {
        top: heightOf(entry.period[0] - start),
        height: heightOf(entry.period[1] - entry.period[0]),
      })}
      isTabStop={entry.key === tabStop}
      isMoving={idOfEntry(entry) === movingId}
    />
  );

  return (
    <View className="rounded-2xl bg-card px-3 pb-3" onKeyDown={onKeyDown} {...hold.props}>
      <View className="z-10 mb-2 flex-row gap-1 border-b border-line bg-card py-2 pl-[68px] web:sticky web:top-0">
        {columns.map(column => (
          <View key={column.doctor.id} className="flex-1 px-2">
            <Text variant="label" numberOfLines={2}>
              {column.doctor.fullName}
            </Text>
            {timeOffText(column) ? (
              <Text variant="caption" className="text-caution">
                {timeOffText(column)}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
      <View className="flex-row gap-1">
        <View aria-hidden className="w-16">
          {hours.map(hour => (
            <View
              key={hour}
              className="absolute w-full border-t border-edge"
              style={{ top: aboveHours + heightOf(hour - start) }}>
              <Text variant="caption">{formatTime(hour, timezone)}</Text>
            </View>
          ))}
        </View>
        {lists.map((list, index) => (
          <View
            key={columns[index].doctor.id}
            role="group"
            aria-label={columns[index].doctor.fullName}
            className="flex-1">
            <View style={{ minHeight: aboveHours }}>{list.filter(lacksSlot).map(cellOf)}</View>
            <View style={{ height: heightOf(end - start) }}>
              {list.filter(isDrawn).map(cellOf)}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

// Doctors as columns and times as rows. More doctors than fit go on in another grid below.
export function DayGrid({ columns, ...props }) {
  const { rows, hold } = useHeldList(columns, { keyOf: column => column.doctor.id });
  const fitting = Math.floor(
    (useWindowDimensions().width - WIDTH_BESIDE_COLUMNS) / MIN_COLUMN_WIDTH,
  );
  const count = Math.ceil(rows.length / fitting);
  const size = Math.ceil(rows.length / count);
  return Array.from({ length: count }, (_, index) => (
    <Grid
      key={index}
      columns={rows.slice(index * size, (index + 1) * size).map(row => row.item)}
      hold={hold}
      {...props}
    />
  ));
}
