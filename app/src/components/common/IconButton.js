import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  plain: { box: '', color: 'ink' },
  main: { box: 'bg-brand', color: 'on-brand' },
  secondary: { box: 'bg-brand-tint', color: 'link' },
  danger: { box: 'bg-bad-tint', color: 'bad' },
};

export function IconButton({ icon, label, variant = 'plain', color, className, ...props }) {
  const styles = variants[variant];
  return (
    <Touchable
      aria-label={label}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full',
        styles.box,
        className,
      )}
      {...props}>
      <Icon name={icon} size={24} color={color ?? styles.color} />
    </Touchable>
  );
}
