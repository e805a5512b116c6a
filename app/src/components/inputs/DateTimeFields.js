import { useId } from 'react';
import { DateTimeInput } from './DateTimeInput';
import { bindToForm, Field } from './Field';

const fieldFor = mode =>
  bindToForm(function DateTimeField({ label, hint, error, className, ...input }) {
    const noteId = useId();
    return (
      <Field {...{ label, hint, error, noteId, className }}>
        <DateTimeInput {...{ mode, label, error, noteId }} {...input} />
      </Field>
    );
  });

// Values, `min` and `max` are 'YYYY-MM-DD' or 'HH:MM', never instants, so no zone can shift them.
export const DateField = fieldFor('date');
export const TimeField = fieldFor('time');
