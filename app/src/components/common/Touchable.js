import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { acceptTap } from './doubleTap';

// The activation key of each role that react-native-web does not handle itself.
const activates = (role, key) =>
  role === 'link'
    ? key === 'Enter'
    : key === ' ' && ['checkbox', 'radio', 'switch', 'tab'].includes(role);

// The base of everything that can be tapped: thumb-sized, with feedback, and usable by keyboard.
// A double tap counts once, unless the control is `repeatable`, as an arrow that steps through days.
export function Touchable({ role = 'button', onPress, disabled, repeatable, className, ...props }) {
  function press(event) {
    if (repeatable || acceptTap(event)) onPress?.();
  }

  function onKeyDown(event) {
    // A browser clicks again and again while Enter is held.
    if (event.repeat && event.key === 'Enter' && !repeatable) event.preventDefault();
    if (!activates(role, event.key) || disabled || !onPress) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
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
