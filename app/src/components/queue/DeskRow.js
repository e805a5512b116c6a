import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { isCall } from '../../../../rules/visit-type.js';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { Icon, Text, Touchable } from '../common';
import { useSiblingsText } from '../trips/DeskTrips';

// With a mouse, a row's tools lie over its end and show only while it is pointed at or has the focus.
const ON_HOVER =
  'right-0 bg-card web:[@media(hover:hover)]:absolute web:[@media(hover:hover)]:[:not(:hover)>&:not(:focus-within)]:opacity-0';

// A long name wraps short of the three tools, so that they never cover it.
const CLEAR_OF_TOOLS = 'web:[@media(hover:hover)]:max-w-[calc(100%-8rem)]';

function iconsOf({ type, stranded, interpreterLanguage }) {
  return [
    isCall(type) && { ...TYPE_DISPLAY[type], color: 'note' },
    interpreterLanguage && { icon: 'translate', label: t('Needs an interpreter'), color: 'note' },
    stranded && { icon: 'event-busy', label: STRANDED_DISPLAY.label, color: 'caution' },
  ].filter(Boolean);
}

// One visit in a doctor's column. `note` is a word or two at its end, and `goneNote` takes its place
// once the visit has left this list.
export function DeskRow({
  appointment,
  left,
  note,
  goneNote,
  isNoteUrgent,
  tools,
  action,
  className,
}) {
  const navigation = useNavigation();
  const isWide = useDeskWidth();
  const hasTools = Boolean(tools) && !(isWide && goneNote);
  const { id: appointmentId, child, reason } = appointment;
  const siblings = useSiblingsText(appointment);
  const nameAndReason = (
    <>
      <View className={`shrink ${isWide && tools ? CLEAR_OF_TOOLS : ''}`}>
        <Text variant="label">{child.fullName}</Text>
        {siblings ? (
          <Text variant="caption" className="text-link">
            {siblings}
          </Text>
        ) : null}
      </View>
      {reason || isWide ? (
        <Text variant="quiet" numberOfLines={1} className={isWide ? 'flex-1' : ''}>
          {reason}
        </Text>
      ) : null}
    </>
  );
  return (
    <View className={twMerge('flex-row items-center border-t border-line bg-card', className)}>
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <Touchable
          role="link"
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
          className="shrink grow basis-[7rem] flex-row items-center gap-1.5 px-1.5">
          {isWide ? nameAndReason : <View className="flex-1 py-1">{nameAndReason}</View>}
          {iconsOf(appointment).map(({ icon, label, color }) => (
            <View key={icon} role="img" aria-label={label}>
              <Icon name={icon} size={16} color={color} />
            </View>
          ))}
          {goneNote || note ? (
            <Text
              variant="caption"
              className={`shrink ${isNoteUrgent ? 'font-semibold text-caution' : ''}`}>
              {goneNote || note}
            </Text>
          ) : null}
        </Touchable>
        {hasTools ? <View className={`flex-row ${isWide ? ON_HOVER : ''}`}>{tools}</View> : null}
      </View>
      {action}
    </View>
  );
}
