import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useAppearance } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  main: {
    box: 'bg-brand active:bg-brand-pressed active:opacity-100',
    text: 'text-on-brand',
    color: 'on-brand',
  },
  secondary: { box: 'bg-brand-tint', text: 'text-link', color: 'link' },
  danger: { box: 'bg-bad-tint', text: 'text-bad', color: 'bad' },
  link: { box: 'min-h-11 px-2', text: 'text-sm text-link', color: 'link' },
};

// `pill` is the shape for an action inside a card. A busy button keeps the keyboard focus.
export function Button({
  label,
  icon,
  variant = 'main',
  pill,
  busy,
  onPress,
  className,
  ...props
}) {
  const { colors } = useAppearance();
  const { box, text, color } = variants[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={twMerge(
        'max-w-full flex-row items-center justify-center gap-2 py-2',
        pill ? 'rounded-full px-4' : 'min-h-12 rounded-lg px-5',
        box,
        className,
      )}
      {...props}>
      {busy ? <ActivityIndicator aria-hidden size="small" color={colors[color]} /> : null}
      {icon && !busy ? <Icon name={icon} size={pill ? 18 : 20} color={color} /> : null}
      <Text variant={pill ? 'label' : 'strong'} className={`shrink text-center ${text}`}>
        {label}
      </Text>
    </Touchable>
  );
}
