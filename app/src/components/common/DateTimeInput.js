import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatClock, formatDate } from '../../../../rules/clinic-time.js';
import { useAppearance } from '../../context/AppearanceContext';
import { inputBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Hermes gives a past instant the zone's present offset, and the picker gives it the true one.
// So a date stands at the device's noon, and a time is picked in UTC.
const modes = {
  date: {
    toPicker: date => parseISO(`${date}T12:00`),
    fromPicker: moment => format(moment, 'yyyy-MM-dd'),
    present: () => format(Date.now(), 'yyyy-MM-dd'),
    inWords: formatDate,
  },
  time: {
    timeZoneName: 'UTC',
    toPicker: time => new Date(`2001-01-15T${time}:00Z`),
    fromPicker: moment => moment.toISOString().slice(11, 16),
    present: () => format(Date.now(), 'HH:mm'),
    inWords: formatClock,
  },
};

// Android's picker is a dialog. That of iOS unfolds under the field until it is tapped again.
export function DateTimeInput({ mode, label, error, value, onChange, min, max }) {
  const { scheme } = useAppearance();
  const [unfolded, setUnfolded] = useState(false);
  const { timeZoneName, toPicker, fromPicker, present, inWords } = modes[mode];
  const text = value ? inWords(value) : `Choose a ${mode}`;
  const shown = value || (min > present() ? min : present());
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
    // The wheel reports only changes, so what it shows at first could not be chosen otherwise.
    if (!value) onChange(shown);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={unfolded}
        onPress={open}
        className={`${inputBox(error)} flex-row items-center justify-between`}>
        <Text className={value ? '' : 'text-quiet'}>{text}</Text>
        <Icon name={mode === 'date' ? 'calendar-today' : 'schedule'} />
      </Touchable>
      {unfolded ? <DateTimePicker {...picker} display="spinner" themeVariant={scheme} /> : null}
    </>
  );
}
