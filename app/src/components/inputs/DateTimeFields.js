import { useId } from 'react';
import { Platform } from 'react-native';
import { date } from '../../../../rules/schemas/common.js';
import { formatDate } from '../../utils/dates';
import { Text } from '../common/Text';
import { DateTimeInput } from './DateTimeInput';
import { bindToForm, Field } from './Field';

// In a browser a date is typed in digits, and many people write the day first. Showing it back in
// words makes a swap easy to see. A phone's picker shows words already.
function DateInWords({ value }) {
  if (Platform.OS !== 'web' || !date.safeParse(value).success) return null;
  return <Text className="text-sm">{formatDate(value, 'longDate')}</Text>;
}

const fieldFor = mode =>
  bindToForm(function DateTimeField({ label, hint, error, className, ...input }) {
    const noteId = useId();
    return (
      <Field {...{ label, hint, error, noteId, className }}>
        <DateTimeInput {...{ mode, label, error, noteId }} {...input} />
        {mode === 'date' ? <DateInWords value={input.value} /> : null}
      </Field>
    );
  });

// Values, `min` and `max` are 'YYYY-MM-DD' or 'HH:MM', never instants, so no zone can shift them.
export const DateField = fieldFor('date');
export const TimeField = fieldFor('time');
