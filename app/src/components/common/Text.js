import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

const variants = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-xl',
  heading: 'font-semibold',
  strong: 'font-semibold',
  body: '',
  label: 'font-semibold text-sm',
  quiet: 'text-sm text-quiet',
  caption: 'text-xs text-quiet',
};

export function Text({ variant = 'body', className, ...props }) {
  return (
    <NativeText
      {...(variant === 'heading' && { role: 'heading', 'aria-level': 2 })}
      className={twMerge('min-w-0 font-normal text-base text-ink', variants[variant], className)}
      {...props}
    />
  );
}
