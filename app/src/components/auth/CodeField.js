import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { CODE_DIGITS, CODE_MINUTES } from '../../../../rules/limits.js';
import { digitsIn } from '../../../../rules/schemas/accounts.js';
import { bindToForm, Field, Text } from '../common';

const PLACES = [...Array(CODE_DIGITS).keys()];

// A whole code that is pasted or autofilled takes the place of what was there.
function codeIn(typed, before) {
  const digits = digitsIn(typed);
  const isPasted = digits.length === before.length + CODE_DIGITS && digits.startsWith(before);
  return isPasted ? digits.slice(before.length) : digits.slice(0, CODE_DIGITS);
}

// The boxes are a drawing. One unseen input lies over them, so that paste, autofill and screen
// readers meet an ordinary field.
export const CodeField = bindToForm(function CodeField({ value, onChange, error, ...input }) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, CODE_DIGITS - 1) : null;
  const outline = place => {
    if (place === current) return 'border-2 border-brand';
    return error ? 'border border-bad' : 'border border-edge';
  };

  return (
    <Field label="Code" hint={`It works for ${CODE_MINUTES} minutes.`} {...{ error, noteId }}>
      <View>
        <View aria-hidden className="flex-row gap-[8px]">
          {PLACES.map(place => (
            <View
              key={place}
              className={`min-h-14 flex-1 items-center justify-center rounded-xl bg-card ${outline(place)}`}>
              <Text variant="title">{value[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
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
