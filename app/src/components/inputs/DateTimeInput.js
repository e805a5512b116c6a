import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { formatClock, formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { inputBox } from './Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

// Hermes applies a zone's current UTC offset to past dates, while the native picker applies the
// historical one. To keep the two from disagreeing, dates are passed as local noon and times in
// UTC.
const modes = {
  date: {
    toPicker: date => parseISO(`${date}T12:00`),
    fromPicker: moment => format(moment, 'yyyy-MM-dd'),
    current: () => format(Date.now(), 'yyyy-MM-dd'),
    formatValue: formatDate,
    prompt: () => t('Choose a date'),
  },
  time: {
    timeZoneName: 'UTC',
    toPicker: time => new Date(`2001-01-15T${time}:00Z`),
    fromPicker: moment => moment.toISOString().slice(11, 16),
    current: () => format(Date.now(), 'HH:mm'),
    formatValue: formatClock,
    prompt: () => t('Choose a time'),
  },
};

// Android's picker is a dialog. On iOS it expands under the field until the field is tapped again.
export function DateTimeInput({ mode, label, error, value, onChange, min, max }) {
  const { scheme } = useAppearance();
  const [expanded, setExpanded] = useState(false);
  const { timeZoneName, toPicker, fromPicker, current, formatValue, prompt } = modes[mode];
  const text = value ? formatValue(value) : prompt();
  const shown = value || (min > current() ? min : current());
  const picker = {
    mode,
    timeZoneName,
    value: toPicker(shown),
    minimumDate: min ? toPicker(min) : undefined,
    maximumDate: max ? toPicker(max) : undefined,
    onValueChange: (_event, moment) => onChange(fromPicker(moment)),
  };

  useEffect(() => {
    if (Platform.OS === 'android') return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  function open() {
    Keyboard.dismiss();
    // As a component, the dialog would jump back to `value` each time the screen is redrawn.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The iOS wheel fires only on a change, so its initial value is selected here.
    if (!value) onChange(shown);
    setExpanded(!expanded);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={expanded}
        onPress={open}
        className={`${inputBox(error)} flex-row items-center justify-between`}>
        <Text className={value ? '' : 'text-quiet'}>{text}</Text>
        <Icon name={mode === 'date' ? 'calendar-today' : 'schedule'} />
      </Touchable>
      {expanded ? <DateTimePicker {...picker} display="spinner" themeVariant={scheme} /> : null}
    </>
  );
}
