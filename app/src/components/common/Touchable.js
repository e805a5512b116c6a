import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

const pressedBySpace = ['checkbox', 'radio', 'switch', 'tab'];

// The base of everything that can be tapped: thumb-sized, with feedback, and usable by keyboard.
export function Touchable({ role = 'button', onPress, disabled, className, ...props }) {
  function onKeyDown(event) {
    if (event.key !== ' ' || disabled || !pressedBySpace.includes(role)) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={onKeyDown}
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
