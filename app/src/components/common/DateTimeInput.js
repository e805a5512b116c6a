import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { inputBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The picker works in the device's zone. Noon, and a day in January, avoid its clock changes.
const modes = {
  date: { read: date => parseISO(`${date}T12:00`), stored: 'yyyy-MM-dd', shown: 'PP' },
  time: { read: time => parseISO(`2001-01-15T${time}`), stored: 'HH:mm', shown: 'p' },
};

// Android's picker is a dialog. That of iOS unfolds under the field until it is tapped again.
export function DateTimeInput({ mode, label, error, value, onChange, min, max }) {
  const { scheme } = useAppearance();
  const [open, setOpen] = useState(false);
  const { read, stored, shown } = modes[mode];
  const picked = read(value || format(Date.now(), stored));
  const text = value ? format(picked, shown) : `Choose a ${mode}`;
  const inline = Platform.OS === 'ios';

  function toggle() {
    Keyboard.dismiss();
    // The wheel reports only changes, so what it shows at first could not be chosen otherwise.
    if (inline && !value) onChange(format(picked, stored));
    setOpen(!open);
  }

  function pick(_event, date) {
    setOpen(inline);
    onChange(format(date, stored));
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={open}
        onPress={toggle}
        className={`${inputBox(error)} flex-row items-center justify-between`}>
        <Text className={value ? '' : 'text-quiet'}>{text}</Text>
        <Icon name={mode === 'date' ? 'calendar-today' : 'schedule'} />
      </Touchable>
      {open ? (
        <DateTimePicker
          mode={mode}
          display={inline ? 'spinner' : 'default'}
          themeVariant={scheme}
          value={picked}
          minimumDate={min ? read(min) : undefined}
          maximumDate={max ? read(max) : undefined}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
