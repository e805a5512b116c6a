import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { CODE_DIGITS, CODE_MINUTES } from '../../../../rules/limits.js';
import { digitsIn } from '../../../../rules/schemas/accounts.js';
import { t } from '../../utils/i18n';
import { Text } from '../common';
import { bindToForm, Field } from '../inputs';

const DIGIT_INDEXES = [...Array(CODE_DIGITS).keys()];

// A complete code that is pasted or autofilled replaces the digits already typed.
function codeIn(typed, before) {
  const digits = digitsIn(typed);
  const isPasted = digits.length === before.length + CODE_DIGITS && digits.startsWith(before);
  return isPasted ? digits.slice(before.length) : digits.slice(0, CODE_DIGITS);
}

// The boxes are only decoration. One invisible input covers them, so that paste, autofill and
// screen readers work as with any field.
export const CodeField = bindToForm(function CodeField({ value, onChange, error, ...input }) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, CODE_DIGITS - 1) : null;
  const outline = index => {
    if (index === current) return 'border-2 border-brand';
    return error ? 'border border-bad' : 'border border-edge';
  };

  return (
    <Field
      label={t('Code')}
      hint={t('It works for {{minutes}} minutes.', { minutes: CODE_MINUTES })}
      {...{ error, noteId }}>
      <View>
        <View aria-hidden className="flex-row gap-[8px]">
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-xl bg-card ${outline(index)}`}>
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('Code')}
          aria-invalid={Boolean(error)}
          aria-describedby={noteId}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={typed => onChange(codeIn(typed, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // iOS gives no touches to a view that is fainter than this.
          style={{ opacity: 0.02, color: 'transparent' }}
          className="absolute inset-0 h-full w-full text-base"
          {...input}
        />
      </View>
    </Field>
  );
});
