import { Linking, Platform } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useFormattedPhone } from '../../hooks/useFormattedPhone';
import { toast } from '../../utils/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PhoneLink({ phone, className }) {
  const formatted = useFormattedPhone(phone);
  if (!phone) return null;
  const href = `tel:${phone}`;
  const dial = () =>
    Linking.openURL(href).catch(() => toast("This device can't make calls.", { tone: 'bad' }));

  return (
    <Touchable
      role="link"
      aria-label={`Call ${formatted}`}
      {...Platform.select({ web: { href }, default: { onPress: dial } })}
      className={twMerge('max-w-full flex-row items-center gap-1.5 self-start', className)}>
      <Icon name="call" size={16} color="link" />
      <Text variant="label" className="shrink text-link">
        {formatted}
      </Text>
    </Touchable>
  );
}
