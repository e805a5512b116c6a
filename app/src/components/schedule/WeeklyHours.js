import { useState } from 'react';
import { View } from 'react-native';
import { formatClock, zoneName } from '../../../../rules/clinic-time.js';
import { USUAL_SLOT_MINUTES } from '../../../../rules/queue.js';
import { slotsInBlock } from '../../../../rules/slots.js';
import { counted } from '../../../../rules/words.js';
import { IconButton, Notice, RowGroup, Text, Touchable } from '../common';
import { HoursSheet, WEEKDAYS } from './HoursSheet';

// The default for new hours: a day's first block copies another day's, and a further one starts
// where the last ends.
function suggestion(weekday, blocks) {
  const last = blocks.findLast(block => block.weekday === weekday);
  if (last) return { ...last, start: last.end === '24:00' ? '' : last.end, end: '' };
  return { start: '09:00', end: '17:00', slotMinutes: USUAL_SLOT_MINUTES, ...blocks[0], weekday };
}

function Block({ day, block, onPress }) {
  const hours = `${formatClock(block.start)} – ${formatClock(block.end)}`;
  const slots = `${counted(slotsInBlock(block), 'slot')} of ${block.slotMinutes} min`;
  return (
    <Touchable
      aria-label={`${day}, ${hours}, ${slots}`}
      onPress={onPress}
      className="max-w-full rounded-lg bg-brand-tint px-3 py-1.5">
      <Text variant="label" className="text-link">
        {hours}
      </Text>
      <Text variant="caption" className="text-link">
        {slots}
      </Text>
    </Touchable>
  );
}

export function WeeklyHours({ doctorId, hours: { blocks, timezone } }) {
  const [editing, setEditing] = useState(null);
  return (
    <>
      {blocks.length === 0 ? (
        <Notice message="Families cannot book you yet. Add your hours for a day." />
      ) : null}
      <RowGroup
        title="Weekly hours"
        footnote={`In ${zoneName(timezone)}. Tap hours to change them.`}>
        {WEEKDAYS.map(({ value: weekday, label, name }) => {
          const ofDay = blocks.filter(block => block.weekday === weekday);
          return (
            <View key={weekday} className="flex-row items-center gap-2 py-2 pl-4 pr-2">
              <View className="flex-1 flex-row flex-wrap items-center gap-2">
                <Text variant="strong" className="min-w-12">
                  {label}
                </Text>
                <View className="shrink gap-2">
                  {ofDay.length === 0 ? <Text variant="quiet">No hours</Text> : null}
                  {ofDay.map(block => (
                    <Block
                      key={block.start}
                      day={name}
                      block={block}
                      onPress={() => setEditing({ block })}
                    />
                  ))}
                </View>
              </View>
              <IconButton
                icon="add"
                color="link"
                label={`Add hours on ${name}`}
                onPress={() => setEditing({ block: suggestion(weekday, blocks), isNew: true })}
              />
            </View>
          );
        })}
      </RowGroup>
      {editing ? (
        <HoursSheet {...{ doctorId, blocks }} {...editing} onClose={() => setEditing(null)} />
      ) : null}
    </>
  );
}
