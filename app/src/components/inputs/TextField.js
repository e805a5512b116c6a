import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../utils/i18n';
import { bindToForm, Field, inputBox } from './Field';
import { IconButton } from '../common/IconButton';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

const keyboards = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  // Digits first on an iPhone, with the letters of a unit within reach.
  measurement: { ...verbatim, keyboardType: 'numbers-and-punctuation', autoComplete: 'off' },
};

// `kind` picks the keyboard and autofill. `limit` shows a counter, but cuts off nothing pasted.
export const TextField = bindToForm(function TextField(props) {
  const { label, hint, error, kind, limit, value, onChange, className, ...input } = props;
  const { colors } = useAppearance();
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const secret = kind === 'password' || kind === 'newPassword';
  const text = String(value ?? '');
  const counter = limit && `${text.length}/${limit}`;

  return (
    <Field {...{ label, hint, error, counter, noteId, className }}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={text}
          onChangeText={onChange}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.quiet}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={twMerge(
            inputBox(error),
            'web:scroll-mb-8',
            secret && 'pr-12',
            input.multiline && 'min-h-28',
          )}
          {...keyboards[kind]}
          {...input}
        />
        {secret ? (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={revealed ? t('Hide password') : t('Show password')}
            color="quiet"
            onPress={() => setRevealed(!revealed)}
            className="absolute right-1"
          />
        ) : null}
      </View>
    </Field>
  );
});
