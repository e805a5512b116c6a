import { View } from 'react-native';
import { useRowGuard } from './useRowGuard';

const GONE = { opacity: 0.5, pointerEvents: 'none' };

// A row of `useHeldList`, at index `place`. It takes no press just after it has moved. One that
// `isGone` only keeps its place: it is dimmed, and takes no press at all.
export function HeldRow({ id, place, isGone, style, className, ...props }) {
  return (
    <View
      {...useRowGuard({ id, place, isGone })}
      aria-disabled={isGone || undefined}
      style={isGone ? { ...style, ...GONE } : style}
      // On the web, a View with a style is a plain element only if it has this prop too.
      className={className}
      {...props}
    />
  );
}

// Draws each of the `rows` of `useHeldList` with `children(item, isGone)`.
export const HeldRows = ({ rows, children, ...props }) =>
  rows.map(({ key, item, isGone }, place) => (
    <HeldRow key={key} id={key} {...{ place, isGone }} {...props}>
      {children(item, isGone)}
    </HeldRow>
  ));
