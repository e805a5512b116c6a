import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../common/Text';

// Lets an input that takes `value`, `onChange` and `error` take a form's `control` and `name`.
export function bindToForm(Input) {
  function Bound({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
      <Input
        ref={field.ref}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...props}
      />
    );
  }
  return function FormInput(props) {
    return props.control ? <Bound {...props} /> : <Input {...props} />;
  };
}

export const inputBox = error =>
  `min-h-12 w-full rounded-lg border bg-card px-3.5 py-2.5 font-normal text-base text-ink ${error ? 'border-bad' : 'border-edge'}`;

// An input's label above it, and its error or hint below.
export function Field({ label, hint, error, counter, noteId, className, children }) {
  useAnnouncement(error);
  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <Text
            key={error ? 'error' : 'hint'}
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="quiet"
            className={`flex-1 ${error ? 'text-bad' : ''}`}>
            {error || hint}
          </Text>
          {counter ? <Text variant="quiet">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
