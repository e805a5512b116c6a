import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

// The activation key of each role that react-native-web does not handle itself.
const keys = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

// The base of everything that can be tapped: thumb-sized, with feedback, and usable by keyboard.
export function Touchable({ role = 'button', onPress, disabled, className, ...props }) {
  function onKeyDown(event) {
    if (!keys[role] || event.key !== keys[role] || disabled || !onPress) return;
    event.preventDefault();
    if (!event.repeat) onPress();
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
