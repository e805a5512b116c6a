import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A radio when `selected` is given (pass role="checkbox" where several can be), else a button.
export function Chip({ label, icon, selected, lines, className, ...props }) {
  return (
    <Touchable
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      className={twMerge(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-4 py-1.5',
        selected ? 'border-brand bg-brand' : 'border-line bg-card',
        className,
      )}
      {...props}>
      {icon ? <Icon name={icon} size={18} color={selected ? 'on-brand' : 'quiet'} /> : null}
      <Text
        variant="label"
        numberOfLines={lines}
        className={`shrink ${selected ? 'text-on-brand' : ''}`}>
        {label}
      </Text>
    </Touchable>
  );
}
