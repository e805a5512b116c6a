import { twMerge } from 'tailwind-merge';
import { acceptTap } from './doubleTap';
import { Pressable } from './Pressable';

// A browser clicks again and again while Enter is held.
const ignoreHeldEnter = event => event.repeat && event.key === 'Enter' && event.preventDefault();

// The base of everything that can be tapped: thumb-sized, with feedback, and usable by keyboard.
// A double tap counts once, unless the control is `repeatable`, as an arrow that steps through days.
export function Touchable({ role = 'button', onPress, disabled, repeatable, className, ...props }) {
  function press(event) {
    if (repeatable || acceptTap(event)) onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={repeatable ? undefined : ignoreHeldEnter}
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
